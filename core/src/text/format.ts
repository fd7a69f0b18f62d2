import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { wallClock } from '../time/calendar';
import { locales, type Language } from './languages';
import { phrase } from './translate';

const DECIMAL_MARK = phrase('formats', 'decimalMark');

const patterns = {
  date: 'd MMM yyyy',
  dateTime: 'd MMM yyyy, HH:mm',
  dayMonth: 'd MMM',
  weekday: 'EEEE d MMMM',
  time: 'HH:mm',
  monthYear: 'MMMM yyyy',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthLetter: 'MMMMM',
} as const;
export type DateStyle = keyof typeof patterns;

/**
 * Formats an instant in `timeZone` (the device's by default). A plain date (`2027-01-07`) or month
 * (`2027-01`) reads the same in every zone.
 */
export function formatDate(
  value: string | number | Date,
  style: DateStyle,
  language: Language,
  timeZone?: string,
): string {
  const plain = typeof value === 'string' && !value.includes('T');
  let date = plain ? parseISO(value) : value;
  let pattern: string = patterns[style];
  if (timeZone && !plain) {
    // The time goes in as text: the device's own zone may skip the hour that the other one shows.
    const wall = wallClock(timeZone, value).toISOString();
    date = parseISO(wall.slice(0, 10));
    pattern = pattern.replace(patterns.time, wall.slice(11, 16));
  }
  const text = format(date, pattern, { locale: locales[language].dates });
  // date-fns ends Dutch short months with a point; Dutch forms leave it out.
  return text.replace('.', '');
}

/** Half away from zero, as browsers round. Hermes on iOS leaves it to the system, which rounds half to even. */
function rounded(value: number, digits: number): number {
  if (!Number.isFinite(value)) return value;
  // The point is moved in the text: 1.005 * 100 is just under 100.5.
  const [mantissa, exponent] = Math.abs(value).toExponential().split('e');
  return (Math.sign(value) * Math.round(Number(`${mantissa}e${Number(exponent) + digits}`))) / 10 ** digits;
}

const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, language: Language, maximumFractionDigits = 1): string {
  const key = `${language}${maximumFractionDigits}`;
  let numberFormat = numberFormats.get(key);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(locales[language].dates.code, { maximumFractionDigits });
    numberFormats.set(key, numberFormat);
  }
  return numberFormat.format(rounded(value, maximumFractionDigits));
}

/** Puts the language's decimal mark in a number that has no thousands marks. */
export const withDecimalMark = (digits: string, language: Language) =>
  digits.replace('.', DECIMAL_MARK[language]);

export function formatPercent(ratio: number, language: Language): string {
  return `${formatNumber(ratio * 100, language, 0)}%`;
}
