import { monthOf, type Month } from '../kpis/period';
import { formatDate } from '../text/format';
import type { CardInput } from './card';
import type { Tick } from './timeAxes';

export const isWithinTrend = ({ figures, filter }: CardInput) => figures.trend.from < filter.from;

export function monthTick(input: CardInput, month: Month): Tick {
  const { language } = input.words;
  return {
    short: formatDate(month, 'shortMonth', language),
    narrow: formatDate(month, 'monthLetter', language),
    year: month.slice(0, 4),
    chosen: isWithinTrend(input) && month >= monthOf(input.filter.from),
  };
}

export function monthName({ facts, words }: CardInput, month: Month): string {
  const name = `${formatDate(month, 'shortMonth', words.language)} ${month.slice(0, 4)}`;
  return month === monthOf(facts.today) ? words.t('soFar', { name }) : name;
}
