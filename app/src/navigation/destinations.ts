import type { IconName } from '../components/kit/Icon';
import type { ScreenName } from './params';

type Entry = { name: ScreenName; icon: IconName; activeIcon: IconName };

/** The bottom bar's tabs, which also head the sidebar. */
export const tabs = [
  { name: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { name: 'Incidents', icon: 'documents-outline', activeIcon: 'documents' },
  { name: 'Actions', icon: 'checkbox-outline', activeIcon: 'checkbox' },
  { name: 'Charts', icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
] as const satisfies Entry[];

export const sidebarDestinations = [
  ...tabs,
  { name: 'Observations', icon: 'eye-outline', activeIcon: 'eye' },
  { name: 'Admin', icon: 'people-outline', activeIcon: 'people' },
  { name: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
] as const satisfies Entry[];

export type Destination = (typeof sidebarDestinations)[number];

/** The sidebar entry that a screen belongs under, however it was reached. */
const screensUnder: Partial<Record<Destination['name'], ScreenName[]>> = {
  Incidents: ['IncidentDetail', 'IncidentHistory', 'AnalysisEditor', 'AccidentRegister', 'Import'],
  Actions: ['ActionEditor'],
  Charts: ['Hours', 'Injuries'],
  Observations: ['ObservationDetail', 'ObservationEditor'],
  Admin: [
    'Members',
    'Invite',
    'Sites',
    'OrganisationSettings',
    'FormEditor',
    'Automation',
    'Webhooks',
    'ApiKeys',
  ],
  Settings: ['Account', 'SyncStatus'],
};

export const destinationOf = (screen: string) =>
  sidebarDestinations.find(
    ({ name }) => name === screen || screensUnder[name]?.some((under) => under === screen),
  );

export const isTab = (name: string) => tabs.some((tab) => tab.name === name);

export const isSidebarDestination = (name: string) =>
  sidebarDestinations.some((entry) => entry.name === name);
