import type { ReportInput } from '@incident/core/report/input';
import { canEditIncident } from '@incident/core/rules/status';
import { useMe, useRecord } from '../../store/records';
import { lazyComponent } from '../kit/lazyComponent';

/** Whether this is an unsaved edit of a report that its writer may no longer change. */
export function useIsStranded({ incidentId, original }: ReportInput): boolean {
  const me = useMe();
  const incident = useRecord('incident', original && incidentId);
  return !!incident && !canEditIncident(me, incident);
}

/** Seldom needed, and it brings the words for every field. */
export const PostEdit = lazyComponent(async () => (await import('../SyncStatus/PostEdit')).PostEdit);
