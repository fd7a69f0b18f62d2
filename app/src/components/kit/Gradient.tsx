import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { gradient } from '../../theme';

export function Gradient(props: ViewProps) {
  return <LinearGradient {...props} colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} />;
}
