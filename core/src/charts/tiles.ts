import type { Drill } from '../kpis/drill';
import { defineText } from '../text/define';
import { translator } from '../text/translate';
import { datumOf, type CardInput, type Datum } from './card';
import { casesDrill, intervalText, missingHoursText } from './rateCards';

export const tileText = defineText('tiles', {
  nearMissRatio: { en: 'Near-miss ratio', nl: 'Bijna-ongevallen' },
  nearMissRatioFormula: {
    en: 'Near misses ÷ all incidents that occurred in the period. Drafts and observations do not count. A higher ratio is usually good news: people report what could have gone wrong.',
    nl: 'Bijna-ongevallen ÷ alle incidenten die in de periode plaatsvonden. Concepten en observaties tellen niet mee. Een hoger aandeel is meestal goed nieuws: mensen melden wat mis had kunnen gaan.',
  },
  openActions: { en: 'Open actions', nl: 'Open acties' },
  openActionsFormula: {
    en: 'Actions that are open or in progress now, whatever the period. Overdue means that the due date lies before today.',
    nl: 'Acties die nu open of in uitvoering zijn, ongeacht de periode. Te laat betekent dat de uiterste datum voor vandaag ligt.',
  },
  onTime: { en: 'Closed on time', nl: 'Op tijd gereed' },
  onTimeFormula: {
    en: 'Actions completed on or before their due date ÷ all actions completed in the period. Verified actions count as completed.',
    nl: 'Acties afgerond op of voor de uiterste datum ÷ alle acties die in de periode zijn afgerond. Gecontroleerde acties tellen als afgerond.',
  },
  daysToClose: { en: 'Days to close', nl: 'Dagen tot afsluiten' },
  daysToCloseFormula: {
    en: 'The time from creating a report to closing it, averaged over the incidents closed in the period.',
    nl: 'De tijd van het aanmaken van een melding tot het afsluiten, gemiddeld over de incidenten die in de periode zijn afgesloten.',
  },
  injuryFrequencyFormula: {
    en: '(Deaths + lost-time cases) × 1,000,000 ÷ hours worked, over whole months. It counts people, not incidents.',
    nl: '(Dodelijke ongevallen + gevallen met verzuim) × 1.000.000 ÷ gewerkte uren, over hele maanden. Het telt mensen, geen incidenten.',
  },
  partOf: { en: '{{part}} of {{whole}}', nl: '{{part}} van {{whole}}' },
  ofActions_one: { en: '{{part}} of {{whole}} action', nl: '{{part}} van {{whole}} actie' },
  ofActions_other: { en: '{{part}} of {{whole}} actions', nl: '{{part}} van {{whole}} acties' },
  overdue: { en: '{{number}} overdue', nl: '{{number}} te laat' },
  averageOf: { en: 'average of {{number}}', nl: 'gemiddelde van {{number}}' },
  noIncidents: { en: 'No incidents', nl: 'Geen incidenten' },
  noneCompleted: { en: 'No actions completed', nl: 'Geen acties afgerond' },
  noneClosed: { en: 'No incidents closed', nl: 'Niets afgesloten' },
  previous: { en: 'Previous: {{value}}', nl: 'Vorige: {{value}}' },
});

export interface Tile {
  id: string;
  title: string;
  value: string;
  /** What the value is made of, or why there is none. */
  base: string;
  formula: string;
  previous: { value: string; period: string };
  /** The records behind it. A tap on the tile opens the first. */
  parts: [Datum, ...Datum[]];
}

export function headlineTiles({ figures, filter, words }: CardInput): Tile[] {
  const t = translator(tileText, words.language);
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
      base: closedIncidents ? t('averageOf', { number: number(closedIncidents) }) : t('noneClosed'),
      parts: [all('closed', closedIncidents)],
    },
  ];
}

export function injuryFrequencyTile({ figures: { rates, previousRates }, words }: CardInput): Tile {
  const { rate, number } = words;
  const count = rates.cases.lostTime;
  const formula = translator(tileText, words.language)('injuryFrequencyFormula');
  const interval = `${rate('interval')}: ${intervalText(words, rates.injuryFrequency)}.`;
  return {
    id: 'injuryFrequency',
    title: rate('injuryFrequency'),
    value: number(rates.injuryFrequency?.value ?? null),
    base: rates.hours
      ? rate('base', { count, number: number(count), hours: number(rates.hours, 0) })
      : missingHoursText(words, rates),
    formula: rates.injuryFrequency ? `${formula} ${interval}` : formula,
    previous: {
      value: number(previousRates.injuryFrequency?.value ?? null),
      period: words.period(previousRates.filter),
    },
    parts: [datumOf(words, count, casesDrill(rates, 'lostTime'))],
  };
}
