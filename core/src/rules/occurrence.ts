import type { Incident } from '../records/incident';
import { DAY, wallClock } from '../time/calendar';

/** A register's date without a time is stored as the start of that day, which must not be shown as midnight. */
export const hasKnownTime = (
  { importId, occurredAt }: Pick<Incident, 'importId' | 'occurredAt'>,
  timeZone: string,
): boolean => !importId || wallClock(timeZone, occurredAt).getTime() % DAY !== 0;
