import {
  getFocusedRouteNameFromRoute,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/kit/AppText';
import { Icon } from '../components/kit/Icon';
import { Logo } from '../components/shared/Logo';
import { PillButton } from '../components/kit/PillButton';
import { Touchable } from '../components/kit/Touchable';
import { useText } from '../i18n/useText';
import { colors, radius, size, space, touchRow } from '../theme';
import { entryOf, isTab, menuItems } from './screens';

type Props = {
  state: NavigationState;
  navigation: Pick<NavigationHelpers<ParamListBase>, 'navigate'>;
  available: string[];
};

export function Sidebar({ state, navigation, available }: Props) {
  const t = useText('navigation');
  const insets = useSafeAreaInsets();
  const current = state.routes
    .map((route) => (route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route.name))
    .flatMap((name) => (entryOf(name)?.menu ? name : (entryOf(name)?.under ?? [])))
    .pop();

  function open(name: string) {
    if (isTab(name))
      navigation.navigate('Tabs', { screen: name, merge: entryOf(name)?.menu?.keepsParams }, { pop: true });
    else navigation.navigate(name, undefined, { pop: true });
  }

  return (
    <View
      role="navigation"
      aria-label={t('menu')}
      style={[
        styles.sidebar,
        { width: size.sidebar + insets.left, paddingTop: insets.top, paddingLeft: insets.left },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.logo}>
          <Logo />
        </View>
        <PillButton
          icon="add"
          label={t('reportIncident')}
          onPress={() => open('QuickReport')}
          style={styles.report}
        />
        {menuItems
          .filter(({ name }) => available.includes(name))
          .map(({ name, icon, activeIcon }) => {
            const active = name === current;
            return (
              <Touchable
                key={name}
                aria-current={active ? 'page' : undefined}
                onPress={() => open(name)}
                style={[styles.item, active && styles.active]}
              >
                <Icon
                  name={active ? activeIcon : icon}
                  size="lg"
                  color={active ? colors.primary : colors.body}
                />
                <AppText variant="strong" color={active ? 'primary' : 'body'} grow>
                  {t(name)}
                </AppText>
              </Touchable>
            );
          })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { backgroundColor: colors.card, borderRightWidth: size.hairline, borderColor: colors.border },
  content: { gap: space.xs, padding: space.lg },
  logo: { minHeight: size.touch, justifyContent: 'center', paddingLeft: space.sm },
  report: { marginVertical: space.sm },
  item: { ...touchRow, paddingHorizontal: space.md, borderRadius: radius.field },
  active: { backgroundColor: colors.primarySoft },
});
