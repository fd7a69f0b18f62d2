import { use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { useAnnouncement } from './announce';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { FaultContext } from './useFaultScroll';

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
  const faults = use(FaultContext);
  const field = useRef<View>(null);
  useEffect(() => {
    if (error && field.current) faults?.show(field.current);
  }, [error, faults]);
  return (
    <View ref={field} style={styles.field}>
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
    </View>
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
