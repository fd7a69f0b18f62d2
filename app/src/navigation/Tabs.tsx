import { useWide } from '../hooks/useWide';
import { BottomBar } from './BottomBar';
import { Tab } from './navigators';
import { screenLayout } from './ScreenLayout';
import { isTab, screens } from './screens';

export function Tabs() {
  const wide = useWide();
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => !wide && <BottomBar {...props} />}
    >
      {screens
        .filter(({ name }) => isTab(name))
        .map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
    </Tab.Navigator>
  );
}
