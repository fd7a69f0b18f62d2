import { Actions } from '../screens/Actions';
import { Home } from '../screens/Home';
import { IncidentDetail } from '../screens/IncidentDetail';
import { Incidents } from '../screens/Incidents';
import { QuickReport } from '../screens/QuickReport';
import { SignUp } from '../screens/SignUp';
import { SignIn } from '../screens/SignIn';
import { screen } from './screenEntry';

/**
 * Every screen of the app. A path must not be one of the API's. Only the daily lists and what lies on
 * the way to a saved report are loaded up front.
 */
export const screens = [
  // Accounts
  screen('SignIn', { path: 'sign-in', component: SignIn, access: 'signedOut' }),
  screen('SignUp', { path: 'join', component: SignUp, access: 'signedOut' }),
  screen('ForgotPassword', {
    path: 'forgot-password',
    load: () => import('../screens/ForgotPassword'),
    access: 'signedOut',
  }),
  screen('ResetPassword', {
    path: 'reset-password',
    load: () => import('../screens/ResetPassword'),
    access: 'anyone',
  }),
  screen('Home', { path: '', component: Home }),
  screen('Invite', { path: 'invite', load: () => import('../screens/Invite'), access: 'administer' }),
  screen('Settings', { path: 'settings', load: () => import('../screens/Settings') }),
  screen('Account', { path: 'settings/account', load: () => import('../screens/Account') }),
  screen('Notifications', { path: 'notifications', load: () => import('../screens/Notifications') }),

  // Reporting
  screen('QuickReport', { path: 'report', component: QuickReport, access: 'lapsedToo' }),

  // Incidents and follow-up
  screen('Incidents', { path: 'incidents', component: Incidents }),
  screen('IncidentDetail', { path: 'incident/:id', component: IncidentDetail }),
  screen('IncidentHistory', {
    path: 'incident/:id/history',
    load: () => import('../screens/IncidentHistory'),
    access: 'seeConfidential',
  }),
  screen('AccidentRegister', {
    path: 'accident-register',
    load: () => import('../screens/AccidentRegister'),
    access: 'seeInjuries',
  }),
  screen('Import', {
    path: 'import',
    load: () => import('../screens/Import'),
    access: 'import',
  }),
  screen('AnalysisEditor', {
    path: 'incident/:incidentId/analysis',
    load: () => import('../screens/AnalysisEditor'),
    access: 'investigate',
  }),
  screen('Actions', { path: 'actions', component: Actions }),
  screen('ActionEditor', { path: 'action', load: () => import('../screens/ActionEditor') }),
  screen('Observations', { path: 'observations', load: () => import('../screens/Observations') }),
  screen('ObservationDetail', {
    path: 'observation/:id',
    load: () => import('../screens/ObservationDetail'),
  }),
  screen('ObservationEditor', { path: 'observe', load: () => import('../screens/ObservationEditor') }),

  // Insight
  screen('Charts', { path: 'charts', load: () => import('../screens/Charts') }),
  screen('Hours', {
    path: 'hours',
    load: () => import('../screens/Hours'),
    access: 'enterHours',
  }),
  screen('Injuries', {
    path: 'injuries',
    load: () => import('../screens/Injuries'),
    access: 'seeInjuries',
  }),

  // Sync
  screen('SyncStatus', { path: 'outbox', load: () => import('../screens/SyncStatus') }),

  // Administration
  screen('Admin', { path: 'admin', load: () => import('../screens/Admin'), access: 'administer' }),
  screen('Members', {
    path: 'admin/members',
    load: () => import('../screens/Members'),
    access: 'administer',
  }),
  screen('Sites', { path: 'admin/sites', load: () => import('../screens/Sites'), access: 'administer' }),
  screen('Automation', {
    path: 'admin/automation',
    load: () => import('../screens/Automation'),
    access: 'administer',
  }),
  screen('Webhooks', {
    path: 'admin/webhooks',
    load: () => import('../screens/Webhooks'),
    access: 'administer',
  }),
  screen('ApiKeys', { path: 'admin/keys', load: () => import('../screens/ApiKeys'), access: 'administer' }),
  screen('OrganisationSettings', {
    path: 'admin/organisation',
    load: () => import('../screens/OrganisationSettings'),
    access: 'administer',
  }),
  screen('FormEditor', {
    path: 'admin/custom-profile',
    load: () => import('../screens/FormEditor'),
    access: 'administer',
  }),
];
