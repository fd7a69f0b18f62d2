import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Params } from '../../src/navigation/screenProps';
import { Charts } from '../../src/screens/Charts';

// Loaded anew with each launch, so that the screen, React and these helpers are of the same run.
export * from '@testing-library/react-native/pure';
export { AccessibilityInfo } from 'react-native';

const { Navigator, Screen } = createNativeStackNavigator<Params>();
const frame = { x: 0, y: 0, width: 360, height: 740 };

export const chartsScreen = (
  <SafeAreaProvider initialMetrics={{ frame, insets: { top: 0, right: 0, bottom: 0, left: 0 } }}>
    <NavigationContainer>
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="Charts" component={Charts} />
        <Screen name="Incidents">{({ route }) => <Text>{route.params?.drill}</Text>}</Screen>
      </Navigator>
    </NavigationContainer>
  </SafeAreaProvider>
);
