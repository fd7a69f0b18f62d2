import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, type TextVariant, touchRow } from '../../theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Stack } from '../kit/Stack';
import { Touchable } from '../kit/Touchable';

type Props = {
  title: string;
  variant: TextVariant;
  traits: (string | false | undefined)[];
  retired: boolean | undefined;
  error: string | undefined;
  open: boolean;
  onToggle: () => void;
  children: ReactNode;
};

/** A section's title or a question, which opens in place so that the preview stays in sight. */
export function EditorRow({ title, variant, traits, retired, error, open, onToggle, children }: Props) {
  const summary = traits.filter(Boolean).join(' · ');
  return (
    <View style={[styles.frame, open && styles.open]}>
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.row}>
        <Stack gap="none" grow>
          <AppText variant={variant} color={retired ? 'muted' : undefined} style={retired && styles.retired}>
            {title}
          </AppText>
          {!!summary && <AppText variant="caption">{summary}</AppText>}
          {!!error && (
            <AppText variant="caption" color="danger">
              {error}
            </AppText>
          )}
        </Stack>
        <Icon name={open ? 'chevron-up' : 'create-outline'} />
      </Touchable>
      {open && <Stack gap="lg">{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.transparent,
  },
  open: { gap: space.sm, paddingBottom: space.sm, borderColor: colors.fieldBorder },
  row: { ...touchRow, paddingVertical: space.xs },
  retired: { textDecorationLine: 'line-through' },
});
