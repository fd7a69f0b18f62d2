import { Home } from '../screens/Home';
import { QuickReport } from '../screens/QuickReport';
import { Register } from '../screens/Register';
import { SignIn } from '../screens/SignIn';
import { screen } from './screenEntry';

/**
 * Every screen of the app. A path must not be one of the API's. Only what lies on the way to a saved
 * report is loaded up front.
 */
export const screens = [
  // Accounts
  screen('SignIn', { path: 'sign-in', component: SignIn, access: 'signedOut' }),
  screen('Register', { path: 'join', component: Register, access: 'signedOut' }),
  screen('Home', { path: '', component: Home }),
  screen('Invite', { path: 'invite', load: () => import('../screens/Invite'), access: ['admin'] }),
  screen('Settings', { path: 'settings', load: () => import('../screens/Settings') }),

  // Reporting
  screen('QuickReport', { path: 'report', component: QuickReport }),

  // Incidents and follow-up

  // Insight

  // Sync

  // Administration
];
