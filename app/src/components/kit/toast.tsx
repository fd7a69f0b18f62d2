import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadow, size, space } from '../../theme';
import { announce } from './announce';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { showToast, Toaster, type ToastContent, type ToastKind } from './toaster';

const kinds = {
  success: { icon: 'checkmark-circle', fill: colors.primaryDark, visibilityTime: 3000 },
  info: { icon: 'information-circle', fill: colors.primaryDark, visibilityTime: 4000 },
  error: { icon: 'alert-circle', fill: colors.danger, visibilityTime: 7000 },
} satisfies Record<ToastKind, { icon: IconName; fill: string; visibilityTime: number }>;

/** A passing confirmation. What the user must act on belongs in a `Notice` or beside its field. */
export function toast(text: string, kind: ToastKind = 'success') {
  announce(text);
  showToast({ type: kind, text1: text }, kinds[kind].visibilityTime);
}

function ToastBody({ text1, type }: ToastContent) {
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: kinds[type].fill }]}>
      <Icon name={kinds[type].icon} color={colors.onPrimary} />
      <AppText variant="label" color="onPrimary" style={styles.text}>
        {text1}
      </AppText>
    </View>
  );
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toaster Body={ToastBody} top={insets.top + space.md} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadow.raised,
    maxWidth: size.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1 },
});
