import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fonts } from '../theme';

export function useFontsReady(): boolean {
  const [loaded, failure] = useFonts({
    [fonts.regular]: Inter_400Regular,
    [fonts.semibold]: Inter_600SemiBold,
    [fonts.bold]: Inter_700Bold,
    [fonts.icons]: Ionicons.font.ionicons,
  });
  // A font that won't load must not stop a report.
  return loaded || failure !== null;
}
