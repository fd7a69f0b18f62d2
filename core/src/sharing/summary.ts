import type { CaseAnswers } from '../forms/caseAnswers';
import type { Action } from '../records/action';
import type { Incident } from '../records/incident';
import type { Organisation } from '../records/organisation';
import type { Site } from '../records/site';
import { isOpenAction } from '../rules/status';
import { hasKnownTime } from '../rules/occurrence';
import { formatDate } from '../text/format';
import type { Language } from '../text/languages';
import { translator } from '../text/translate';
import { categoryLabels, nearMissLabel, severityLabels, yesNoUnknownLabels } from '../text/vocabulary';
import { describeWeather } from '../weather/describe';
import { describeStatus } from '../rules/statusWords';

export interface Detail {
  label: string;
  value: string;
}

/** What the sharer writes for outsiders. Either may be empty. */
export interface OwnWords {
  title: string;
  text: string;
}

/** All that an outsider gets: no names, injuries, messages, photos or place. */
export interface Summary extends OwnWords {
  language: Language;
  heading: string;
  facts: Detail[];
}

/** The facts that have a value. */
export function detailsOf(...candidates: [label: string, value: string | undefined][]): Detail[] {
  return candidates.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

interface Subject {
  incident: Incident;
  organisation: Organisation;
  site?: Site;
  actions: readonly Action[];
}

const numberOf = ({ number }: Incident, language: Language) =>
  translator('summary', language)('incident', { number });

export const headingOf = ({ incident, organisation }: Subject, language: Language) =>
  `${numberOf(incident, language)} · ${organisation.name}`;

export function mainDetails(
  { incident, organisation, site, actions }: Subject,
  language: Language,
): Detail[] {
  const t = translator('summary', language);
  const { category, severity, weather } = incident;
  const done = actions.filter((action) => !isOpenAction(action)).length;
  return detailsOf(
    [
      t('occurredAt'),
      formatDate(
        incident.occurredAt,
        hasKnownTime(incident, organisation.timeZone) ? 'dateTime' : 'date',
        language,
        organisation.timeZone,
      ),
    ],
    [t('category'), category && categoryLabels[category][language]],
    [nearMissLabel[language], yesNoUnknownLabels[incident.nearMiss ? 'yes' : 'no'][language]],
    [t('severity'), severity && severityLabels[severity][language]],
    [t('status'), describeStatus(incident, language)],
    [t('site'), site?.name],
    [t('weather'), weather && describeWeather(weather, language)],
    [t('actions'), actions.length ? t('actionsDone', { done, total: actions.length }) : undefined],
  );
}

/**
 * The app previews with this and the server stores its result, so the page shows what the sharer saw.
 * The site is left out, since its name is typed text and can be a client's or a home address.
 */
export function summarise(
  subject: Omit<Subject, 'site'>,
  { title, text }: OwnWords,
  language: Language,
): Summary {
  const { incident, organisation } = subject;
  const category = incident.category ? [categoryLabels[incident.category][language]] : [];
  return {
    language,
    heading: title ? headingOf(subject, language) : organisation.name,
    title: title || [numberOf(incident, language), ...category].join(' · '),
    text,
    facts: mainDetails(subject, language),
  };
}

/** The report's own words are offered only when it is known that nobody's health is involved. */
export function startingWords(answers: CaseAnswers): OwnWords {
  const { title, description, category, severity } = answers.file.incident;
  const nobodyHurt = answers.is('anyoneHurt', 'no') && answers.people.length === 0 && severity !== 'fatal';
  return nobodyHurt && category !== 'health' ? { title, text: description } : { title: '', text: '' };
}
