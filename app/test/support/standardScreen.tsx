import { NavigationContainer } from '@react-navigation/native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import StandardFormTab from '../../src/components/StandardForm/StandardFormTab';
import { useRecords } from '../../src/store/records';

// Loaded anew with each launch, so that the screen, React and these helpers are of the same run.
export * from '@testing-library/react-native/pure';
export { AccessibilityInfo, AppState, ScrollView, View } from 'react-native';
export { space } from '../../src/theme';

function OnlyIncident() {
  const [incident] = useRecords('incident');
  return incident && <StandardFormTab incident={incident} />;
}

export const standardScreen = (
  <SafeAreaProvider>
    <NavigationContainer>
      <OnlyIncident />
    </NavigationContainer>
  </SafeAreaProvider>
);
