import { StackActions, useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { useSession } from '../store/sessionState';
import { PaneContext } from './useWide';

/** Goes back. From a screen that was opened by its URL it goes to Home, or to Sign in without a sign-in. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const closePane = use(PaneContext);
  return () => {
    if (closePane) closePane();
    else if (navigation.canGoBack()) navigation.goBack();
    else if (useSession.getState().status === 'signedIn') navigation.navigate('Home');
    else navigation.dispatch(StackActions.popTo('SignIn'));
  };
}
