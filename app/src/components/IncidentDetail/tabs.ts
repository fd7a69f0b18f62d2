import type { Incident } from '@incident/core/records/incident';
import type { ComponentType } from 'react';
import type { detailText } from '../../i18n/incidentDetail';
import { lazyScreen } from '../../navigation/lazyScreen';
import OverviewTab from './OverviewTab';

export type TabProps = { incident: Incident };

type Tab = {
  /** In the URL, and the key of its label. */
  name: keyof typeof detailText.phrases;
  Content: ComponentType<TabProps>;
  /** For coordinators and admins. */
  staffOnly?: boolean;
};

const lazyTab = (load: () => Promise<{ default: ComponentType<TabProps> }>) =>
  lazyScreen(async () => (await load()).default);

/** Overview is not lazy: a save leads straight to it. */
export const tabs = [
  { name: 'overview', Content: OverviewTab },
  { name: 'standard', Content: lazyTab(() => import('../Standard/StandardTab')), staffOnly: true },

  { name: 'analysis', Content: lazyTab(() => import('../Analysis/AnalysisTab')) },
  { name: 'actions', Content: lazyTab(() => import('../Actions/ActionsTab')) },
  { name: 'messages', Content: lazyTab(() => import('../Messages/MessagesTab')) },
  { name: 'share', Content: lazyTab(() => import('../Share/ShareTab')), staffOnly: true },
  { name: 'export', Content: lazyTab(() => import('../Export/ExportTab')), staffOnly: true },
] as const satisfies readonly [Tab, ...Tab[]];
