import type { Language } from '@incident/core/text/languages';
import { compareText } from '@incident/core/text/order';
import { wordsOf } from '@incident/core/text/translate';
import { getAllCountries } from 'countries-and-timezones';
import type { Option } from '../kit/option';

// These lists ship as data because Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf.

const IN_A_REGION = /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

const byLabel = (a: Option, b: Option) => compareText(a.label, b.label);

export function countryOptions(language: Language): Option[] {
  return Object.entries(wordsOf('countries', language))
    .map(([value, label]) => ({ value, label }))
    .sort(byLabel);
}

export function timeZoneOptions(chosen: string): Option[] {
  // Europe/Amsterdam and other capitals are links in the database, which this library calls deprecated.
  const cities = Object.values(getAllCountries({ deprecated: true })).flatMap(({ timezones }) => timezones);
  return [...new Set([chosen, 'UTC', ...cities])]
    .filter((zone) => zone === chosen || zone === 'UTC' || IN_A_REGION.test(zone))
    .map((value) => ({ value, label: value.replaceAll('_', ' ') }))
    .sort(byLabel);
}
