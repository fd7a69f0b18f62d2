import { App } from '../../App';

// Loaded anew with each launch, so that the app, React and these helpers are of the same run.
export * from '@testing-library/react-native/pure';
export { Linking } from 'react-native';

export const wholeApp = <App />;
