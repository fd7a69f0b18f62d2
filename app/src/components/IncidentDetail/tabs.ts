import type { Verb } from '@incident/core/rules/permissions';
import type { TextKey } from '@incident/core/text/translate';
import type { ComponentType } from 'react';
import { lazyComponent } from '../kit/lazyComponent';
import OverviewTab from './OverviewTab';
import type { TabProps } from '../shared/tabProps';

type Tab = {
  /** In the URL, and the key of its label. */
  name: TextKey<'incidentDetail'>;
  Content: ComponentType<TabProps>;
  /** Who gets it, if not all who see the incident. */
  verb?: Verb;
};

const lazyTab = (load: () => Promise<{ default: ComponentType<TabProps> }>) =>
  lazyComponent(async () => (await load()).default);

/** Overview is not lazy: a save leads straight to it. */
export const tabs = [
  { name: 'overview', Content: OverviewTab },
  {
    name: 'standard',
    Content: lazyTab(() => import('../StandardForm/StandardFormTab')),
    verb: 'investigate',
  },
  {
    name: 'investigation',
    Content: lazyTab(() => import('../Investigation/InvestigationTab')),
    verb: 'seeInjuries',
  },
  { name: 'analysis', Content: lazyTab(() => import('../Analysis/AnalysisTab')) },
  { name: 'actions', Content: lazyTab(() => import('../Actions/ActionsTab')) },
  { name: 'messages', Content: lazyTab(() => import('../Messages/MessagesTab')) },
  { name: 'share', Content: lazyTab(() => import('../Share/ShareTab')), verb: 'share' },
  { name: 'export', Content: lazyTab(() => import('../Export/ExportTab')), verb: 'export' },
] as const satisfies readonly [Tab, ...Tab[]];
