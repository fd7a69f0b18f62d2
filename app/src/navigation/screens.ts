import { Home } from '../screens/Home';
import { QuickReport } from '../screens/QuickReport';
import { SignIn } from '../screens/SignIn';
import { IncidentDetail } from './afterReport';
import { screen, type MenuName, type ParamsOf } from './screenEntry';

/**
 * Every screen of the app, in the order of the menus. A path must not be one of the API's. Only what lies
 * on the way to the report form is loaded up front.
 */
export const screens = [
  // Accounts
  screen('SignIn', { path: 'sign-in', component: SignIn, access: 'signedOut' }),
  screen('SignUp', { path: 'join', load: () => import('../screens/SignUp'), access: 'signedOut' }),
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
  screen('Home', {
    path: '',
    component: Home,
    menu: { placement: 'tab', icon: 'home-outline', activeIcon: 'home' },
  }),
  screen('Notifications', { path: 'notifications', load: () => import('../screens/Notifications') }),

  // Reporting
  screen('QuickReport', { path: 'report', component: QuickReport, access: 'lapsedToo' }),
  screen('Emergency', { path: 'emergency', load: () => import('../screens/Emergency') }),

  // Incidents and follow-up
  screen('Incidents', {
    path: 'incidents',
    load: () => import('../screens/Incidents'),
    menu: { placement: 'tab', icon: 'documents-outline', activeIcon: 'documents' },
  }),
  screen('IncidentDetail', { path: 'incident/:id', component: IncidentDetail, under: 'Incidents' }),
  screen('IncidentHistory', {
    path: 'incident/:id/history',
    load: () => import('../screens/IncidentHistory'),
    access: 'seeConfidential',
    under: 'Incidents',
  }),
  screen('AccidentRegister', {
    path: 'accident-register',
    load: () => import('../screens/AccidentRegister'),
    access: 'seeInjuries',
    under: 'Incidents',
  }),
  screen('Import', {
    path: 'import',
    load: () => import('../screens/Import'),
    access: 'import',
    under: 'Incidents',
  }),
  screen('AnalysisEditor', {
    path: 'incident/:incidentId/analysis',
    load: () => import('../screens/AnalysisEditor'),
    access: 'investigate',
    under: 'Incidents',
  }),
  screen('Actions', {
    path: 'actions',
    load: () => import('../screens/Actions'),
    menu: { placement: 'tab', icon: 'checkbox-outline', activeIcon: 'checkbox' },
  }),
  screen('ActionEditor', { path: 'action', load: () => import('../screens/ActionEditor'), under: 'Actions' }),

  // Insight
  screen('Charts', {
    path: 'charts',
    load: () => import('../screens/Charts'),
    menu: { placement: 'tab', icon: 'stats-chart-outline', activeIcon: 'stats-chart', keepsParams: true },
  }),
  screen('Hours', {
    path: 'hours',
    load: () => import('../screens/Hours'),
    access: 'enterHours',
    under: 'Charts',
  }),
  screen('Injuries', {
    path: 'injuries',
    load: () => import('../screens/Injuries'),
    access: 'seeInjuries',
    under: 'Charts',
  }),

  // Observations
  screen('Observations', {
    path: 'observations',
    load: () => import('../screens/Observations'),
    menu: { placement: 'sidebar', icon: 'eye-outline', activeIcon: 'eye' },
  }),
  screen('ObservationDetail', {
    path: 'observation/:id',
    load: () => import('../screens/ObservationDetail'),
    under: 'Observations',
  }),
  screen('ObservationEditor', {
    path: 'observe',
    load: () => import('../screens/ObservationEditor'),
    under: 'Observations',
  }),

  // Administration
  screen('Admin', {
    path: 'admin',
    load: () => import('../screens/Admin'),
    access: 'administer',
    menu: { placement: 'sidebar', icon: 'people-outline', activeIcon: 'people' },
  }),
  screen('Members', {
    path: 'admin/members',
    load: () => import('../screens/Members'),
    access: 'administer',
    under: 'Admin',
  }),
  screen('Invite', {
    path: 'invite',
    load: () => import('../screens/Invite'),
    access: 'administer',
    under: 'Admin',
  }),
  screen('Sites', {
    path: 'admin/sites',
    load: () => import('../screens/Sites'),
    access: 'administer',
    under: 'Admin',
  }),
  screen('Posters', {
    path: 'admin/posters',
    load: () => import('../screens/Posters'),
    access: 'administer',
    under: 'Admin',
  }),
  screen('Contacts', {
    path: 'admin/contacts',
    load: () => import('../screens/Contacts'),
    access: 'administer',
    under: 'Admin',
  }),
  screen('Automation', {
    path: 'admin/automation',
    load: () => import('../screens/Automation'),
    access: 'administer',
    under: 'Admin',
  }),
  screen('Webhooks', {
    path: 'admin/webhooks',
    load: () => import('../screens/Webhooks'),
    access: 'administer',
    under: 'Admin',
  }),
  screen('ApiKeys', {
    path: 'admin/keys',
    load: () => import('../screens/ApiKeys'),
    access: 'administer',
    under: 'Admin',
  }),
  screen('OrganisationSettings', {
    path: 'admin/organisation',
    load: () => import('../screens/OrganisationSettings'),
    access: 'administer',
    under: 'Admin',
  }),
  screen('Names', {
    path: 'admin/names',
    load: () => import('../screens/Names'),
    access: 'administer',
    under: 'Admin',
  }),
  screen('Privacy', {
    path: 'admin/privacy',
    load: () => import('../screens/Privacy'),
    access: 'administer',
    under: 'Admin',
  }),
  screen('FormEditor', {
    path: 'admin/custom-profile',
    load: () => import('../screens/FormEditor'),
    access: 'administer',
    under: 'Admin',
  }),

  // Settings
  screen('Settings', {
    path: 'settings',
    load: () => import('../screens/Settings'),
    menu: { placement: 'sidebar', icon: 'settings-outline', activeIcon: 'settings' },
  }),
  screen('Account', {
    path: 'settings/account',
    load: () => import('../screens/Account'),
    under: 'Settings',
  }),
  screen('SyncStatus', { path: 'outbox', load: () => import('../screens/SyncStatus'), under: 'Settings' }),
];

type Declared = (typeof screens)[number];
type AllParams = { [Entry in Declared as Entry['name']]: ParamsOf<NonNullable<Entry['Screen']>> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllParams {}
  }
}

export const entryOf = (name: string) => screens.find((entry) => entry.name === name);

export const isTab = (name: string) => entryOf(name)?.menu?.placement === 'tab';

export const menuItems = screens.flatMap(({ name, menu }) =>
  menu ? { ...menu, name: name as MenuName } : [],
);
