import type { CaseFile } from '../forms/caseFile';
import type { Moment } from '../records/investigation';
import type { Notice } from '../records/notice';
import { compareCodes } from '../text/order';

export const oldestFirst = <R extends { id: string; createdAt: string }>(records: readonly R[] = []) =>
  [...records].sort((a, b) => compareCodes(a.createdAt, b.createdAt) || compareCodes(a.id, b.id));

/** With neither a moment nor a notice, it is the incident itself. */
export interface TimelineEntry {
  id: string;
  at: string;
  moment?: Moment;
  notice?: Notice;
}

/** What the investigator wrote down, between what the record already knows: the incident and its notifications. */
export function timelineOf({ incident, moments, notices = [] }: CaseFile): TimelineEntry[] {
  return [
    { id: incident.id, at: incident.occurredAt },
    ...oldestFirst(moments).map((moment) => ({ id: moment.id, at: moment.happenedAt, moment })),
    ...notices.flatMap((notice) =>
      notice.notifiedAt ? { id: notice.id, at: notice.notifiedAt, notice } : [],
    ),
  ].sort((a, b) => compareCodes(a.at, b.at));
}
