import { useNavigation } from '@react-navigation/native';

/** Goes back, or to Home from a screen that was opened by its URL. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home'));
}
