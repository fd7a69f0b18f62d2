import { addDays } from '../time/calendar';
import { controlPoints, type ControlPoint } from './control';
import { countBy, incidentDimensions, overdueCount } from './dimensions';
import type { Drill } from './drill';
import type { Facts } from './facts';
import type { Filter } from './filter';
import { historyOf } from './history';
import { addMonths, monthOf, monthsApart, overlap, wholeMonths, type Month } from './period';
import { incidentsIn, openActionsIn, openActionsOn, repeatsIn, unaddressedIn } from './populations';
import { largestFirst, type Group } from './ranking';
import { driedUp, QUIET_MONTHS } from './signals';

/** `count` is the number of records that `drill` selects. */
export type Insight = { count: number; drill: Drill } & (
  | { rule: 'highMonth'; month: Month; running: boolean; expected: number; mainCategory?: Group }
  | { rule: 'lowMonth'; month: Month; expected: number }
  | { rule: 'quietSite'; siteId: string; expected: number }
  | { rule: 'unaddressed' }
  | { rule: 'overduePile'; before: number }
  | { rule: 'repeatedCause'; cause: string }
);

export const MAX_INSIGHTS = 3;
export const PILE = { least: 5, days: 30 };
export const REPEAT_DAYS = 90;
/** An unusual month longer ago than this ranks below everything that can still be acted on. */
const RECENT_MONTHS = 3;

function unusualMonth(
  facts: Facts,
  filter: Filter,
  { month, count, running, limits }: ControlPoint,
): Insight[] {
  if (!limits?.signal) return [];
  const drill: Drill = { ...filter, ...wholeMonths(month), of: 'incidents' };
  const shared = { month, count, expected: limits.expected, drill };
  if (limits.signal === 'low') return [{ rule: 'lowMonth', ...shared }];
  const [mainCategory] = largestFirst(countBy(incidentsIn(facts, drill), incidentDimensions.category));
  return [{ rule: 'highMonth', running, mainCategory, ...shared }];
}

function quietSites(facts: Facts, filter: Filter): Insight[] {
  const lastComplete = addMonths(monthOf(facts.today), -1);
  const last = monthOf(filter.to) < lastComplete ? monthOf(filter.to) : lastComplete;
  const period = wholeMonths(addMonths(last, 1 - QUIET_MONTHS), last);
  const sites = facts.sites.filter((site) => !site.archived);
  return sites
    .filter((site) => !filter.siteId || site.id === filter.siteId)
    .flatMap(({ id: siteId }) => {
      const history = historyOf(facts, siteId);
      const quiet = driedUp(
        history,
        history.findIndex(({ month }) => month === last),
        sites.length,
      );
      const drill: Drill = { ...period, siteId, of: 'incidents' };
      return quiet ? [{ rule: 'quietSite' as const, siteId, drill, ...quiet }] : [];
    })
    .sort((a, b) => b.expected - a.expected);
}

function unaddressed(facts: Facts, filter: Filter): Insight[] {
  const count = unaddressedIn(facts, filter).length;
  return count > 0 ? [{ rule: 'unaddressed', count, drill: { ...filter, of: 'unaddressed' } }] : [];
}

function overduePile(facts: Facts, filter: Filter): Insight[] {
  const earlier = addDays(facts.today, -PILE.days);
  const count = overdueCount(openActionsIn(facts, filter), facts.today);
  const before = overdueCount(openActionsOn(facts, filter, earlier), earlier);
  const drill: Drill = { ...filter, of: 'openActions', by: 'overdue', is: 'true' };
  return count >= PILE.least && count > before ? [{ rule: 'overduePile', count, before, drill }] : [];
}

function repeatedCause(facts: Facts, filter: Filter): Insight[] {
  const to = filter.to < facts.today ? filter.to : facts.today;
  const lately = { ...filter, ...overlap(filter, { from: addDays(to, 1 - REPEAT_DAYS), to }) };
  return largestFirst(countBy(repeatsIn(facts, lately), incidentDimensions.rootCause))
    .slice(0, 1)
    .map(({ key, count }) => ({
      rule: 'repeatedCause',
      cause: key,
      count,
      drill: { ...lately, of: 'repeats', by: 'rootCause', is: key },
    }));
}

/** Everything that stands out, most pressing first. */
export function findInsights(facts: Facts, filter: Filter, points = controlPoints(facts, filter)): Insight[] {
  const latestFirst = [...points].reverse();
  const isRecent = ({ month }: ControlPoint) =>
    monthsApart(month, latestFirst[0]?.month ?? month) <= RECENT_MONTHS;
  const months = (wanted: (point: ControlPoint) => boolean) =>
    latestFirst.filter(wanted).flatMap((point) => unusualMonth(facts, filter, point));
  return [
    ...unaddressed(facts, filter),
    ...months(isRecent),
    ...quietSites(facts, filter),
    ...overduePile(facts, filter),
    ...repeatedCause(facts, filter),
    ...months((point) => !isRecent(point)),
  ];
}
