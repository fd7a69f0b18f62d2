import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { size } from '../theme';

/** Around a record that is shown beside its table. Its value closes the pane. */
export const PaneContext = createContext<(() => void) | undefined>(undefined);

/** True where the window is wide enough for the web companion's layout. */
export const useWideWindow = (): boolean => useWindowDimensions().width >= size.wide;

/** Whether to lay out for a wide window. A pane is as narrow as a phone. */
export function useWide(): boolean {
  const isInPane = use(PaneContext) !== undefined;
  return useWideWindow() && !isInPane;
}

/** Whether what is left beside the sidebar holds a full page: a tablet's wide window does not. */
export function useRoomy(): boolean {
  const { width } = useWindowDimensions();
  return useWide() && width >= size.page;
}
