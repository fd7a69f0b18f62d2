/** A browser does not tell, and react-native-web always answers yes. */
export const useScreenReader = (): boolean => false;
