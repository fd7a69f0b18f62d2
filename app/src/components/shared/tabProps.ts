import type { Incident } from '@incident/core/records/incident';

/** What every tab of an incident gets. */
export type TabProps = { incident: Incident };
