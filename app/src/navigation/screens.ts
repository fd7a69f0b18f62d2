import { QuickReport } from '../screens/QuickReport';
import { screen, type ScreenEntry } from './screenEntry';

/**
 * Every screen of the app. A path must not be one of the API's. Only what lies on the way to a saved
 * report is loaded up front.
 */
export const screens: ScreenEntry[] = [
  // Accounts

  // Reporting
  screen('QuickReport', { path: 'report', component: QuickReport }),

  // Incidents and follow-up

  // Insight

  // Sync

  // Administration
];
