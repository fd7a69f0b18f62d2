import type { Action } from '../records/action';
import type { Incident } from '../records/incident';
import type { Organisation } from '../records/organisation';
import type { Site } from '../records/site';
import { isOpenAction } from '../rules/status';
import { defineText, type Language } from '../text/define';
import { formatDate } from '../text/format';
import { translator } from '../text/translate';
import {
  categoryLabels,
  incidentStatusLabels,
  nearMissLabel,
  severityLabels,
  yesNoUnknownLabels,
} from '../text/vocabulary';
import { describeWeather } from '../weather/describe';

const summaryText = defineText('summary', {
  incident: { en: 'Incident #{{number}}', nl: 'Incident #{{number}}' },
  occurredAt: { en: 'Date and time', nl: 'Datum en tijd' },
  category: { en: 'Category', nl: 'Categorie' },
  severity: { en: 'Severity', nl: 'Ernst' },
  status: { en: 'Status', nl: 'Status' },
  site: { en: 'Site', nl: 'Locatie' },
  weather: { en: 'Weather', nl: 'Weer' },
  actions: { en: 'Actions', nl: 'Acties' },
  actionsDone: { en: '{{done}} of {{total}} done', nl: '{{done}} van {{total}} gereed' },
});

export interface Fact {
  label: string;
  value: string;
}

/** All that an outsider gets: no names, injuries, messages, photos or exact position. */
export interface Summary {
  language: Language;
  heading: string;
  title: string;
  facts: Fact[];
}

/** The facts that have a value. */
export function factsOf(...candidates: [label: string, value: string | undefined][]): Fact[] {
  return candidates.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

interface Subject {
  incident: Incident;
  organisation: Organisation;
  site: Site | undefined;
  actions: readonly Action[];
}

/** The app previews with this and the server stores its result, so the page shows what the sharer saw. */
export function summarise({ incident, organisation, site, actions }: Subject, language: Language): Summary {
  const t = translator(summaryText, language);
  const { category, severity, weather } = incident;
  const done = actions.filter((action) => !isOpenAction(action)).length;
  return {
    language,
    heading: `${t('incident', { number: incident.number })} · ${organisation.name}`,
    title: incident.title,
    facts: factsOf(
      [t('occurredAt'), formatDate(incident.occurredAt, 'dateTime', language, organisation.timeZone)],
      [t('category'), category && categoryLabels[category][language]],
      [nearMissLabel[language], yesNoUnknownLabels[incident.nearMiss ? 'yes' : 'no'][language]],
      [t('severity'), severity && severityLabels[severity][language]],
      [t('status'), incidentStatusLabels[incident.status][language]],
      [t('site'), site?.name],
      [t('weather'), weather && describeWeather(weather, language)],
      [t('actions'), actions.length ? t('actionsDone', { done, total: actions.length }) : undefined],
    ),
  };
}
