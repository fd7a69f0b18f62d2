import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Button, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { UnfinishedReports } from '../../src/components/QuickReport/UnfinishedReports';
import type { Params, ScreenProps } from '../../src/navigation/screenProps';
import { useRecoveredPhotos } from '../../src/hooks/useRecoveredPhotos';
import { QuickReport } from '../../src/screens/QuickReport';

// Loaded anew with each launch, so that the screen, React and these helpers are of the same run.
export * from '@testing-library/react-native/pure';
export { AppState, Image, Linking } from 'react-native';

const Stack = createNativeStackNavigator<Params>();

const Home = ({ navigation }: ScreenProps) => {
  useRecoveredPhotos();
  return (
    <>
      <UnfinishedReports />
      <Button
        title="New report"
        accessibilityLabel="New report"
        onPress={() => navigation.navigate('QuickReport')}
      />
    </>
  );
};

const Saved = ({ navigation }: ScreenProps) => <Text onPress={navigation.goBack}>The saved incident</Text>;

/** The real report screen, between the least that leads to it and from it. */
export const reportScreen = (
  <SafeAreaProvider
    initialMetrics={{
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    }}
  >
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="QuickReport" component={QuickReport} />
        <Stack.Screen name="IncidentDetail" component={Saved} />
        <Stack.Screen name="ObservationDetail" component={Saved} />
      </Stack.Navigator>
    </NavigationContainer>
  </SafeAreaProvider>
);
