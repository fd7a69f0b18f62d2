import { useWindowDimensions } from 'react-native';
import { size } from '../theme';

/** True where the window is wide enough for the web companion's layout. */
export function useWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}
