import { chanceOfAtLeast, chanceOfAtMost, tailOfF, tailOfT, type Tally } from './statistics';

// Real reports come in bunches and follow the seasons, so they vary more than Poisson counts. As in
// Laney's u′ chart the spread is measured from the history. As in Farrington's method that is done on
// a scale that evens it out (here the square root), without an earlier spike, and with an eye on the
// same time of earlier years.

/** A month by its place in its history. */
export interface Sample extends Tally {
  index: number;
}

/** How much a history moves when nothing changes. Both are on the scale of a count's square root. */
export interface Pattern {
  squares: number;
  freedom: number;
  /** How far the months within `monthsAround` of this time of year lay above their level, in the years before. */
  season(index: number, monthsAround: number): number;
  /** Set where the seasons are beyond doubt, to the years that show them. The spread is then what they leave. */
  years?: number;
}

export type Side = 'high' | 'low';

const YEAR = 12;
/** The variance of the square root of a Poisson count. */
const POISSON_VARIANCE = 0.25;
const SPIKE_ALPHA = 0.0005;
const SEASON_ALPHA = 0.001;
/** Years at another level, such as a thin import, say little about today's spread. */
const LIKE_LEVEL = 1.5;

export const sum = <Item>(items: readonly Item[], value: (item: Item) => number) =>
  items.reduce((total, item) => total + value(item), 0);

export const tallyOf = (samples: readonly Tally[]): Tally => ({
  count: sum(samples, ({ count }) => count),
  exposure: sum(samples, ({ exposure }) => exposure),
});

/** The least-squares fit of a value to the square root of the exposure. */
const levelOf = (samples: readonly Sample[], value = ({ count }: Sample) => Math.sqrt(count)) =>
  sum(samples, (sample) => value(sample) * Math.sqrt(sample.exposure)) / tallyOf(samples).exposure;

function deviations(samples: readonly Sample[]): number[] {
  const level = levelOf(samples);
  return samples.map(({ count, exposure }) => Math.sqrt(count) - level * Math.sqrt(exposure));
}

/** Each stretch counts around its own level. */
const spreadOf = (...stretches: (readonly Sample[])[]) => ({
  squares: sum(stretches, (stretch) => sum(deviations(stretch), (deviation) => deviation ** 2)),
  freedom: sum(stretches, (stretch) => Math.max(0, stretch.length - 1)),
});

/** One bad month would otherwise hide the next for two years. */
export function withoutSpike(samples: readonly Sample[]): readonly Sample[] {
  if (samples.length < YEAR) return samples;
  const above = deviations(samples);
  const highest = above.indexOf(Math.max(...above));
  const rest = samples.filter((_, at) => at !== highest);
  const chance = chanceOf('high', samples.slice(highest, highest + 1), rest, {
    ...spreadOf(rest),
    season: () => 0,
  });
  return chance <= SPIKE_ALPHA && rest.some(({ count }) => count > 0) ? rest : samples;
}

/** An analysis of variance by month of the year, of the deviations by their place in the history. */
function regularSeasons(
  above: Map<number, number>,
  total: Pick<Pattern, 'squares' | 'freedom'>,
): Pattern | undefined {
  const freedom = total.freedom - (YEAR - 1);
  const months = Array.from({ length: YEAR }, (): number[] => []);
  for (const [index, deviation] of above) months[index % YEAR]?.push(deviation);
  if (months.some((month) => month.length < 2)) return undefined;
  const means = months.map((month) => sum(month, (deviation) => deviation) / month.length);
  const season = (index: number) => means[index % YEAR] ?? 0;
  const squares = sum([...above], ([index, deviation]) => (deviation - season(index)) ** 2);
  const ratio = (total.squares - squares) / (YEAR - 1) / Math.max(squares / freedom, POISSON_VARIANCE);
  const years = Math.floor(above.size / YEAR);
  return ratio > 1 && tailOfF(ratio, YEAR - 1, freedom) <= SEASON_ALPHA
    ? { squares, freedom, season, years }
    : undefined;
}

export function patternOf(recent: readonly Sample[], older: readonly Sample[]): Pattern {
  const ratio = levelOf(older) ** 2 / levelOf(recent) ** 2;
  const stretches = ratio <= LIKE_LEVEL && ratio >= 1 / LIKE_LEVEL ? [recent, older] : [recent];
  const above = new Map<number, number>();
  for (const stretch of stretches) {
    deviations(stretch).forEach((deviation, at) => above.set(stretch[at]?.index ?? -1, deviation));
  }
  const { squares, freedom } = spreadOf(...stretches);
  const regular = regularSeasons(above, { squares, freedom });
  if (regular) return regular;

  const beyondChance = Math.max(0, squares / freedom - POISSON_VARIANCE);
  const first = Math.min(...above.keys());

  function season(index: number, monthsAround: number): number {
    const alike: number[] = [];
    for (let then = index - YEAR; then + monthsAround >= first; then -= YEAR) {
      for (let month = then - monthsAround; month <= then + monthsAround; month++) {
        if (above.has(month)) alike.push(above.get(month) ?? 0);
      }
    }
    // Their mean, shrunk by as much as chance alone can account for it.
    return (
      (sum(alike, (deviation) => deviation) * beyondChance) / (alike.length * beyondChance + POISSON_VARIANCE)
    );
  }
  return { ...spreadOf(...stretches.map(withoutSpike)), season };
}

/** Bunched counts have a longer tail than their spread says, so the part beyond Poisson counts double. */
const widened = (variance: number) => variance + Math.max(0, variance - POISSON_VARIANCE);

/** The season is read from the month itself, and from the three months around it. */
const MONTHS_AROUND = [0, 1];

/**
 * The chance of counts this far to one side if nothing changed. They have to pass every test, so the largest counts: the exact test on Poisson counts,
 * and a t test on the history's own spread, both without the season and with it.
 */
export function chanceOf(
  side: Side,
  seen: readonly Sample[],
  usual: readonly Sample[],
  pattern: Pattern,
): number {
  const [now, before] = [tallyOf(seen), tallyOf(usual)];
  const own = pattern.years ? spreadOf() : spreadOf(seen);
  const freedom = pattern.freedom + own.freedom;
  const variance = (pattern.squares + own.squares) / freedom;
  const error =
    Math.sqrt(
      widened(variance) * (1 + 1 / (pattern.years ?? Infinity)) * (1 / now.exposure + 1 / before.exposure),
    ) || Number.EPSILON;
  const seasonOf = (samples: readonly Sample[], monthsAround: number) =>
    samples.length < YEAR ? levelOf(samples, ({ index }) => pattern.season(index, monthsAround)) : 0;
  const sign = side === 'high' ? 1 : -1;
  const seasons = MONTHS_AROUND.map(
    (monthsAround) => sign * (seasonOf(seen, monthsAround) - seasonOf(usual, monthsAround)),
  );
  const difference =
    sign * (levelOf(seen) - levelOf(usual)) - Math.max(pattern.years ? -Infinity : 0, ...seasons);
  const exact = side === 'high' ? chanceOfAtLeast(now, before) : chanceOfAtMost(now, before);
  return Math.max(exact, tailOfT(difference / error, freedom));
}
