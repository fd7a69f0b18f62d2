import type { Drill } from '../kpis/drill';
import { isNarrowed } from '../kpis/filter';
import { translator } from '../text/translate';
import { datumOf, type CardInput, type Datum } from './card';
import { casesDrill, intervalText, missingHoursText } from './rateCards';
import {
  daysToCloseStanding,
  latestRolling,
  onTimeStanding,
  rollingStanding,
  type Standing,
} from './targets';

export interface Tile {
  id: string;
  title: string;
  value: string;
  /** What the value is made of, or why there is none. */
  base: string;
  formula: string;
  previous: { value: string; period: string };
  target?: Standing;
  /** The records behind it. A tap on the tile opens the first. */
  parts: [Datum, ...Datum[]];
}

export function headlineTiles(input: CardInput): Tile[] {
  const { figures, filter, words } = input;
  const t = translator('tiles', words.language);
  const { number, percent } = words;
  const { previous, incidents, nearMisses, actionsDone, actionsOnTime, closedIncidents } = figures;
  const all = (of: Drill['of'], count: number): Datum => ({
    label: words.t(of),
    count,
    drill: { ...filter, of },
  });
  const done = (is: string, count: number) =>
    datumOf(words, count, { ...filter, of: 'doneActions', by: 'onTime', is });
  const tile = (id: 'nearMissRatio' | 'openActions' | 'onTime' | 'daysToClose', before: string) => ({
    id,
    title: t(id),
    formula: t(`${id}Formula`),
    previous: {
      value: before,
      period: words.period(id === 'openActions' ? { from: previous.to, to: previous.to } : previous),
    },
  });
  return [
    {
      ...tile('nearMissRatio', percent(previous.nearMissRatio)),
      value: percent(figures.nearMissRatio),
      base: incidents
        ? t('partOf', { part: number(nearMisses), whole: number(incidents) })
        : t('noIncidents'),
      parts: [all('nearMisses', nearMisses), all('incidents', incidents)],
    },
    {
      ...tile('openActions', number(previous.openActionsAtEnd)),
      value: number(figures.openActions),
      base: t('overdue', { number: number(figures.overdueActions) }),
      parts: [
        all('openActions', figures.openActions),
        datumOf(words, figures.overdueActions, { ...filter, of: 'openActions', by: 'overdue', is: 'true' }),
      ],
    },
    {
      ...tile('onTime', percent(previous.onTimeRatio)),
      value: percent(figures.onTimeRatio),
      target: onTimeStanding(input),
      base: actionsDone
        ? t('ofActions', { count: actionsDone, part: number(actionsOnTime), whole: number(actionsDone) })
        : t('noneCompleted'),
      parts: [
        done('true', actionsOnTime),
        done('false', actionsDone - actionsOnTime),
        all('doneActions', actionsDone),
      ],
    },
    {
      ...tile('daysToClose', number(previous.averageDaysToClose)),
      value: number(figures.averageDaysToClose),
      target: daysToCloseStanding(input),
      base: closedIncidents ? t('averageOf', { number: number(closedIncidents) }) : t('noneClosed'),
      parts: [all('closed', closedIncidents)],
    },
  ];
}

export function injuryFrequencyTile(input: CardInput): Tile {
  const { rates, previousRates } = input.figures;
  const { words } = input;
  const { rate, number } = words;
  const rolling = rollingStanding(input);
  const overYear = translator('targets', words.language)('rolling', {
    value: number(latestRolling(input)?.value ?? null),
  });
  const count = rates.cases.lostTime;
  const formula = translator('tiles', words.language)('injuryFrequencyFormula');
  const interval = `${rate('interval')}: ${intervalText(words, rates.injuryFrequency)}.`;
  return {
    id: 'injuryFrequency',
    title: rate('injuryFrequency'),
    value: number(rates.injuryFrequency?.value ?? null),
    base: rates.hours
      ? rate(isNarrowed(rates.filter) ? 'basePart' : 'base', {
          count,
          number: number(count),
          hours: number(rates.hours, 0),
        })
      : missingHoursText(words, rates),
    target: rolling && { ...rolling, text: `${overYear} · ${rolling.text}` },
    formula: rates.injuryFrequency ? `${formula} ${interval}` : formula,
    previous: {
      value: number(previousRates.injuryFrequency?.value ?? null),
      period: words.period(previousRates.filter),
    },
    parts: [datumOf(words, count, casesDrill(rates, 'lostTime'))],
  };
}
