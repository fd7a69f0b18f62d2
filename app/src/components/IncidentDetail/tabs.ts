import type { Incident } from '@incident/core/records/incident';
import { lazy, type ComponentType } from 'react';
import type { detailText } from '../../i18n/incidentDetail';
import OverviewTab from './OverviewTab';

export type TabProps = { incident: Incident };

type Tab = {
  /** In the URL, and the key of its label. */
  name: keyof typeof detailText.phrases;
  Content: ComponentType<TabProps>;
  /** For coordinators and admins. */
  staffOnly?: boolean;
};

/** Overview is not lazy: a save leads straight to it. */
export const tabs = [
  { name: 'overview', Content: OverviewTab },
  { name: 'standard', Content: lazy(() => import('../Standard/StandardTab')), staffOnly: true },

  { name: 'analysis', Content: lazy(() => import('../Analysis/AnalysisTab')) },
  { name: 'actions', Content: lazy(() => import('../Actions/ActionsTab')) },
  { name: 'messages', Content: lazy(() => import('../Messages/MessagesTab')) },
  { name: 'share', Content: lazy(() => import('../Share/ShareTab')), staffOnly: true },
  { name: 'export', Content: lazy(() => import('../Export/ExportTab')), staffOnly: true },
] as const satisfies readonly [Tab, ...Tab[]];
