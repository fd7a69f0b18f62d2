import { yesNoUnknown, type YesNoUnknown } from '@incident/core/records/incident';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, radius, size, space } from '../../theme';
import { CallFirst } from '../Emergency/CallFirst';
import { AppText } from '../kit/AppText';
import { Field } from '../kit/Field';
import { Row } from '../kit/Row';
import { Touchable } from '../kit/Touchable';

type Props = {
  value: YesNoUnknown | undefined;
  onChange: (value: YesNoUnknown | undefined) => void;
  /** Whom else to call. Shown under 112 once someone is hurt. */
  children?: ReactNode;
};

/** A second tap takes the answer back. */
export function AnyoneHurt({ value, onChange, children }: Props) {
  const label = useText('report')('anyoneHurt');
  const words = useText('vocabulary');
  return (
    <>
      <Field label={label}>
        <Row wrap role="radiogroup" aria-label={label} align="stretch">
          {yesNoUnknown.map((answer) => {
            const chosen = answer === value;
            return (
              <Touchable
                key={answer}
                role="radio"
                aria-checked={chosen}
                onPress={() => onChange(chosen ? undefined : answer)}
                style={[styles.answer, chosen && (answer === 'yes' ? styles.hurt : styles.chosen)]}
              >
                <AppText variant="label" align="center" color={chosen ? 'onPrimary' : 'heading'}>
                  {words(`yesNoUnknown.${answer}`)}
                </AppText>
              </Touchable>
            );
          })}
        </Row>
      </Field>
      {value === 'yes' && (
        <>
          <CallFirst />
          {children}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  hurt: { backgroundColor: colors.danger, borderColor: colors.danger },
});
