// The libraries' own views bring headers, a tab bar and animations that the web app never shows, at 45 kB.
// These use the same routers, and only show the screen that is in front.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme';

type Options = Parameters<typeof useNavigationBuilder>[1];
type ScenesProps = { state: NavigationState; draw: (key: string) => ReactNode };

function Scenes({ state, draw }: ScenesProps) {
  return (
    <View style={styles.scenes}>
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          style={[styles.scene, index !== state.index && styles.behind]}
        >
          {draw(key)}
        </View>
      ))}
    </View>
  );
}

function StackNavigator(options: Options) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, options);
  return render(<Scenes state={state} draw={(key) => descriptors[key]!.render()} />);
}

function TabNavigator({ tabBar, ...options }: Options & { tabBar: (props: BottomTabBarProps) => ReactNode }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, options);
  const insets = useSafeAreaInsets();
  const inFront = state.routes[state.index]!.key;
  const [visited, setVisited] = useState([inFront]);
  if (!visited.includes(inFront)) setVisited([...visited, inFront]);
  return render(
    <>
      <Scenes state={state} draw={(key) => visited.includes(key) && descriptors[key]!.render()} />
      {tabBar({ state, descriptors, navigation, insets } as unknown as BottomTabBarProps)}
    </>,
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
export const Tab = createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({
  scenes: { flex: 1, overflow: 'hidden' },
  scene: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
  behind: { display: 'none' },
});
