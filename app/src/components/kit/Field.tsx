import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { useAnnouncement } from './announce';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';

export type FieldProps = {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
};

/** Puts a label above any control, and its hint or error below. */
export function Field({ label, hideLabel, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="none" style={styles.field}>
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <Row role="alert" gap="xs" align="flex-start">
          <Icon name="alert-circle" size="sm" color={colors.danger} />
          <AppText variant="caption" color="danger" grow>
            {error}
          </AppText>
        </Row>
      ) : (
        !!hint && <AppText variant="caption">{hint}</AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs + space.xxs } });

export const fieldBox = StyleSheet.create({
  box: {
    minHeight: size.touch + 2 * size.hairline,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 ${size.hairline}px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
});
