import type { Role } from '@incident/core/records/role';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnsignedReports } from '../components/shared/UnsignedReports';
import { useRecoveredPhotos } from '../hooks/useRecoveredPhotos';
import { useWide } from '../hooks/useWide';
import { colors } from '../theme';
import { InviteNotice } from './InviteNotice';
import { linking } from './linking';
import { Stack } from './navigators';
import { OpenOnTap } from './OpenOnTap';
import { isOpenTo } from './screenEntry';
import { screenLayout } from './ScreenLayout';
import { isTab, screens } from './screens';
import { Sidebar } from './Sidebar';
import { Tabs } from './Tabs';

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page, text: colors.heading },
};

/** `role` is absent while nobody is signed in. */
export function Navigation({ role, lapsed }: { role: Role | undefined; lapsed: boolean }) {
  const wide = useWide();
  const [isReady, setIsReady] = useState(false);
  useRecoveredPhotos();
  const open = screens.filter((entry) => isOpenTo(entry, role, lapsed));
  return (
    // With `navigationInChildEnabled`, a tab is opened by its name like any other screen.
    <NavigationContainer
      linking={linking}
      theme={theme}
      navigationInChildEnabled
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        // A link opened while signed out is followed after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false }}
        screenLayout={screenLayout}
        layout={({ state, navigation, children }) => (
          <View style={styles.frame}>
            {wide && role && (
              <Sidebar state={state} navigation={navigation} available={open.map(({ name }) => name)} />
            )}
            {isReady && state.routeNames.includes('Tabs') && <OpenOnTap />}
            {isReady && <InviteNotice canSignUp={state.routeNames.includes('SignUp')} />}
            {role && <UnsignedReports />}
            <View role="main" style={styles.main}>
              {children}
            </View>
          </View>
        )}
      >
        {role && <Stack.Screen name="Tabs" component={Tabs} />}
        {open
          .filter(({ name }) => !isTab(name))
          .map(({ name, component, access }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              // A member's open report must not stay on screen when their sign-in ends.
              navigationKey={access === 'lapsedToo' && lapsed ? 'lapsed' : undefined}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
