import { StackActions, useNavigation } from '@react-navigation/native';
import { useSession } from '../store/sessionState';

/** Goes back. From a screen that was opened by its URL it goes to Home, or to Sign in without a sign-in. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else if (useSession.getState().status === 'signedIn') navigation.navigate('Home');
    else navigation.dispatch(StackActions.popTo('SignIn'));
  };
}
