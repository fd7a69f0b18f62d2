import { optionsOf } from '@incident/core/forms/definition';
import { StyleSheet } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { useFormat } from '../../i18n/useFormat';
import { colors, radius, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Field } from '../kit/Field';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { Touchable } from '../kit/Touchable';
import type { ControlProps } from './control';

/** Each severity with its definition, so that two coordinators class alike. */
export function SeverityAnswer({ question, value, onAnswer, label, error }: ControlProps) {
  const { phrase } = useFormat();
  const wide = useWide();
  return (
    <Field label={label} error={error}>
      <Row wrap align="stretch" role="radiogroup" aria-label={label}>
        {optionsOf(question).map(({ code, label: name, help }) => (
          <Touchable
            key={code}
            role="radio"
            aria-checked={code === value}
            onPress={() => onAnswer(code)}
            style={[styles.choice, wide && styles.half, code === value && styles.chosen]}
          >
            <Icon name={code === value ? 'radio-button-on' : 'radio-button-off'} />
            <Stack gap="none" grow>
              <AppText variant="label">{phrase(name)}</AppText>
              {help && <AppText variant="caption">{phrase(help)}</AppText>}
            </Stack>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexBasis: '100%',
    minHeight: size.touch,
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.fieldBorder,
  },
  half: { flexBasis: '40%' },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
});
