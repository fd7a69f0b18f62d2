import { App } from '../../App';

// Loaded anew with each launch, so that the app, React and these helpers are of the same run.
export * from '@testing-library/react-native/pure';
export { Linking, Modal } from 'react-native';
export { confirm } from '../../src/components/kit/confirm';
export { Failure } from '../../src/components/kit/Failure';
export { screens } from '../../src/navigation/screens';

export const wholeApp = <App />;
