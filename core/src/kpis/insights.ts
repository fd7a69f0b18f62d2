import { addDays } from '../time/calendar';
import { controlPoints, type ControlPoint } from './control';
import { countBy, incidentDimensions, overdueCount } from './dimensions';
import type { Drill } from './drill';
import { sourceOf, type Source } from './excess';
import type { Facts } from './facts';
import type { Filter } from './filter';
import { alternativesTo, historyOf } from './history';
import { addMonths, monthOf, monthsApart, overlap, wholeMonths, type Month, type Period } from './period';
import {
  followedUpIn,
  incidentsIn,
  openActionsIn,
  openActionsOn,
  repeatsIn,
  unaddressedIn,
} from './populations';
import { largestFirst, type Group } from './ranking';
import { BASELINE_MONTHS, driedUp, lastingShift, QUIET_MONTHS, SHIFT_MONTHS } from './signals';

type Counted = { count: number; expected: number };
type Unusual = Counted & { source?: Source; drill: Drill };

/** `drill` selects `count` records, or those of the source where there is one. */
export type Insight = { count: number; drill: Drill; source?: Source } & (
  | {
      rule: 'highMonth';
      month: Month;
      running: boolean;
      expected: number;
      /** For readers of the API. */ mainCategory?: Group;
    }
  | { rule: 'lowMonth'; month: Month; expected: number }
  | { rule: 'lastingRise' | 'lastingFall'; /** The last of them. */ month: Month; expected: number }
  | { rule: 'outcome'; closed: number; actions: number; doneActions: number }
  | { rule: 'noOutcome' }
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

/** Where one group accounts for a rise, the insight opens that group's incidents. */
function unusual(facts: Facts, filter: Filter, period: Period, { count, expected }: Counted): Unusual {
  const drill: Drill = { ...filter, ...period, of: 'incidents' };
  const first = monthOf(period.from);
  const baseline = wholeMonths(addMonths(first, -BASELINE_MONTHS.most), addMonths(first, -1));
  const source =
    count > expected
      ? sourceOf(incidentsIn(facts, drill), incidentsIn(facts, { ...filter, ...baseline }), expected)
      : undefined;
  return { count, expected, source, drill: source ? { ...drill, by: source.by, is: source.is } : drill };
}

function unusualMonth(
  facts: Facts,
  filter: Filter,
  { month, count, running, limits }: ControlPoint,
): Insight[] {
  if (!limits?.signal) return [];
  const shared = {
    month,
    ...unusual(facts, filter, wholeMonths(month), { count, expected: limits.expected }),
  };
  if (limits.signal === 'low') return [{ rule: 'lowMonth', ...shared }];
  const incidents = incidentsIn(facts, { ...filter, ...wholeMonths(month) });
  const [mainCategory] = largestFirst(countBy(incidents, incidentDimensions.category));
  return [{ rule: 'highMonth', running, mainCategory, ...shared }];
}

/** Neighbouring half years tell of the same shift, so only the clearest that ends in the period is named. */
function clearestShift(facts: Facts, filter: Filter, points: readonly ControlPoint[]): Insight[] {
  const history = historyOf(facts, filter.siteId);
  const alternatives = alternativesTo(facts, filter.siteId);
  return points
    .flatMap(({ month }) => {
      const shift = lastingShift(
        history,
        history.findIndex((entry) => entry.month === month),
        alternatives,
      );
      return shift ? [{ month, ...shift }] : [];
    })
    .sort((a, b) => a.chance - b.chance)
    .slice(0, 1)
    .map(({ month, ...shift }) => ({
      rule: shift.count > shift.expected ? 'lastingRise' : 'lastingFall',
      month,
      ...unusual(facts, filter, wholeMonths(addMonths(month, 1 - SHIFT_MONTHS), month), shift),
    }));
}

/** What came of a reporter's reports. */
function outcome(facts: Facts, filter: Filter): Insight[] {
  const followed = followedUpIn(facts, filter);
  const reports = incidentsIn(facts, filter).length;
  if (reports === 0) return [];
  if (followed.length === 0)
    return [{ rule: 'noOutcome', count: reports, drill: { ...filter, of: 'incidents' } }];
  const actions = followed.flatMap((incident) => incident.actions);
  return [
    {
      rule: 'outcome',
      count: followed.length,
      closed: followed.filter(({ closed }) => closed).length,
      actions: actions.length,
      doneActions: actions.filter(({ completedOn }) => completedOn).length,
      drill: { ...filter, of: 'followedUp' },
    },
  ];
}

function quietSites(facts: Facts, filter: Filter): Insight[] {
  // Fewer incidents of one kind is no sign that a site has stopped reporting.
  if (facts.partOf) return [];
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
  if (facts.ownReports) return [...outcome(facts, filter), ...overduePile(facts, filter)];
  const latestFirst = [...points].reverse();
  const changes = [
    ...latestFirst.flatMap((point) => unusualMonth(facts, filter, point)),
    ...clearestShift(facts, filter, latestFirst),
  ];
  const isRecent = (insight: Insight) =>
    'month' in insight && monthsApart(insight.month, latestFirst[0]?.month ?? insight.month) <= RECENT_MONTHS;
  return [
    ...unaddressed(facts, filter),
    ...changes.filter(isRecent),
    ...quietSites(facts, filter),
    ...overduePile(facts, filter),
    ...repeatedCause(facts, filter),
    ...changes.filter((insight) => !isRecent(insight)),
  ];
}
