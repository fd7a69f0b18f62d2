import type { IconName } from '../components/Icon';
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

export const isTab = (name: string) => tabs.some((tab) => tab.name === name);

export const isSidebarDestination = (name: string) =>
  sidebarDestinations.some((entry) => entry.name === name);
