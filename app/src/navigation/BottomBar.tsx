import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/kit/AppText';
import { Gradient } from '../components/kit/Gradient';
import { Icon } from '../components/kit/Icon';
import { Touchable } from '../components/kit/Touchable';
import { useText } from '../i18n/useText';
import { colors, radius, shadow, size, space } from '../theme';
import { menuItems } from './screens';

const tabs = menuItems.filter(({ placement }) => placement === 'tab');

/** Five labels share the width, so they follow the system's text size only this far. */
const LABEL_GROWTH = 1.15;

export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useText('navigation');
  const label = (text: string, active = false) => (
    <AppText
      variant="small"
      color={active ? 'primary' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={LABEL_GROWTH}
    >
      {text}
    </AppText>
  );

  function tab({ name, icon, activeIcon, keepsParams }: (typeof tabs)[number]) {
    if (!state.routeNames.includes(name)) return null;
    const active = state.routes[state.index]?.name === name;
    return (
      <Touchable
        key={name}
        aria-current={active ? 'page' : undefined}
        accessibilityState={{ selected: active }}
        onPress={() => navigation.navigate(name, undefined, { merge: keepsParams })}
        style={styles.tab}
      >
        <Icon name={active ? activeIcon : icon} size="lg" color={active ? colors.primary : colors.muted} />
        {label(t(name), active)}
      </Touchable>
    );
  }

  return (
    <View role="navigation" aria-label={t('menu')} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.half}>{tabs.slice(0, 2).map(tab)}</View>
      <Touchable onPress={() => navigation.navigate('QuickReport')} style={styles.report}>
        <Gradient style={styles.disc}>
          <Icon name="add" size="xl" color={colors.onPrimary} />
        </Gradient>
        {label(t('report'))}
      </Touchable>
      <View style={styles.half}>{tabs.slice(2).map(tab)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    backgroundColor: colors.card,
    borderTopWidth: size.hairline,
    borderColor: colors.border,
  },
  half: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: size.touch,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  report: {
    alignItems: 'center',
    gap: space.xs,
    marginTop: -(size.raisedButton - space.xxl),
    paddingBottom: space.sm,
  },
  disc: {
    ...shadow.raised,
    width: size.raisedButton,
    height: size.raisedButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
