import { StyleSheet } from 'react-native';
import { colors, space, touchRow } from '../../theme';
import { AppText } from '../kit/AppText';
import { Field } from '../kit/Field';
import { Icon, type IconName } from '../kit/Icon';
import { Stack } from '../kit/Stack';
import { Touchable } from '../kit/Touchable';

type Props = {
  icon: IconName;
  label: string;
  value: string | undefined;
  /** Invites the user to fill it in while there is no value. */
  prompt?: string;
  note?: string;
  error?: string;
  onPress: () => void;
};

const keepBracketsWhole = (text: string) =>
  text.replace(/\(\S+ \S+\)/g, (pair) => pair.replace(' ', '\u00A0'));

/** One detail that fills itself in, and opens for correction on a tap. */
export function DetailRow({ icon, label, value, prompt, note, error, onPress }: Props) {
  const shown = value || prompt;
  return (
    <Field label={label} hideLabel error={error}>
      <Touchable
        aria-label={`${label}: ${[shown, note].filter(Boolean).join('. ')}`}
        onPress={onPress}
        style={styles.row}
      >
        <Icon name={icon} color={error ? colors.danger : colors.primary} />
        <Stack gap="none" grow>
          <AppText variant="label" color={value ? 'heading' : 'primary'}>
            {shown && keepBracketsWhole(shown)}
          </AppText>
          {!!note && <AppText variant="caption">{note}</AppText>}
        </Stack>
        <Icon name={value ? 'create-outline' : 'add'} color={colors.muted} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { ...touchRow, paddingVertical: space.xs },
});
