import { useWindowDimensions } from 'react-native';

/** Whether the system's text is so large that two columns of it no longer fit a phone. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.3;
