import { NavigationContainer } from '@react-navigation/native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import StandardTab from '../../src/components/Standard/StandardTab';
import { useRecords } from '../../src/store/records';

// Loaded anew with each launch, so that the screen, React and these helpers are of the same run.
export * from '@testing-library/react-native/pure';
export { AccessibilityInfo, AppState, ScrollView, View } from 'react-native';
export { space } from '../../src/theme';

function OnlyIncident() {
  const [incident] = useRecords('incident');
  return incident && <StandardTab incident={incident} />;
}

export const standardScreen = (
  <SafeAreaProvider>
    <NavigationContainer>
      <OnlyIncident />
    </NavigationContainer>
  </SafeAreaProvider>
);
