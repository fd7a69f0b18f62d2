import type { GeoContext } from '@incident/core/geo/context';
import { withFix, withLocationOff, withLookup, type ReportInput } from '@incident/core/report/input';
import { needsLookup } from '@incident/core/report/place';
import { MINUTE } from '@incident/core/time/calendar';
import { useEffect, useState } from 'react';
import { fetchGeoContext } from '../../api/geo';
import { usePosition } from '../../device/usePosition';
import { changeReport } from '../../store/unfinishedReports';
import { useOnline } from '../../store/sync';

/** `offline`, `failed`: it will be fetched on sync. `done`: there is nothing more to expect. */
type Progress = 'asking' | 'offline' | 'failed' | 'done';

/** Lookups are for the time in steps of this, so that a ticking "now" does not repeat them. */
const TIME_STEP = 5 * MINUTE;

/**
 * Fills the report's position, then its address and weather. All of it stops with the screen and goes to
 * this report's id only, so nothing late can land on another report.
 */
export function useAutomaticPlace(report: ReportInput, paused: boolean) {
  const { incidentId, values } = report;
  // A continued report keeps the place where it was begun; an edit asks only when told to.
  const [locating, setLocating] = useState(!report.fix && !report.original);
  const position = usePosition(locating);

  useEffect(() => {
    if (position.status === 'found')
      changeReport(incidentId, (held) => withFix(held, position.fix, Date.now()));
    if (position.status === 'off') changeReport(incidentId, withLocationOff);
  }, [incidentId, position]);

  const online = useOnline();
  const { lat, lng } = values;
  const at = Math.floor(Date.parse(values.occurredAt) / TIME_STEP) * TIME_STEP;
  const fromClock = report.time !== 'picked';
  const wanted = needsLookup(values) && !paused && online;
  const question = [lat, lng, at].join();
  const [answer, setAnswer] = useState<{ question: string; context?: GeoContext }>();

  useEffect(() => {
    if (!wanted || lat === undefined || lng === undefined) return;
    const abort = new AbortController();
    const settle = (context?: GeoContext) => {
      if (abort.signal.aborted) return;
      setAnswer({ question, context });
      if (context) changeReport(incidentId, (held) => withLookup(held, context));
    };
    fetchGeoContext({ lat, lng }, new Date(at).toISOString(), { fromClock, signal: abort.signal }).then(
      settle,
      () => settle(),
    );
    return () => abort.abort();
  }, [incidentId, wanted, lat, lng, at, fromClock, question]);

  function progressOf(value: unknown, status: 'addressStatus' | 'weatherStatus'): Progress {
    if (value || lat === undefined) return 'done';
    const isAnswered = answer?.question === question;
    if (isAnswered && answer.context && answer.context[status] !== 'failed') return 'done';
    if (!online) return 'offline';
    return isAnswered ? 'failed' : 'asking';
  }

  return {
    position: locating ? position.status : ('unasked' as const),
    lookup: {
      address: progressOf(values.address, 'addressStatus'),
      weather: progressOf(values.weather, 'weatherStatus'),
    },
    locate: () => setLocating((already) => already || !report.fix),
  };
}
