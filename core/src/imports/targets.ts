import { BUILT_IN_PLACES, isIncidentField, mapOf, type Places } from '../forms/catalogue';
import { INJURY, isSwitchedOff } from '../forms/content/injury';
import { optionsFrom } from '../forms/definition';
import type { Option, Question, QuestionType } from '../records/question';
import { placesOfCustom, type FormLibrary } from '../forms/library';
import { voidReasons } from '../records/incident';
import type { Member } from '../records/member';
import type { Site } from '../records/site';
import { describeStatus } from '../rules/statusWords';
import { spreadsheetColumns, type SpreadsheetField } from '../spreadsheet/columns';
import { inEveryLanguage, phraseFrom } from '../text/languages';
import { phrase } from '../text/translate';
import {
  categoryLabels,
  incidentStatusLabels,
  labelsFor,
  nearMissLabel,
  severityLabels,
} from '../text/vocabulary';
import { importLimits } from './protocol';

export const NEAR_MISS = 'near_miss';
/** Many registers say in their category how bad an accident was. The rates need that as an injured person's class. */
export const ACCIDENT_CLASSES = labelsFor('accidentClass');
/** An accident whose class the register does not give: someone is hurt, and the rates show that as a gap. */
export const ACCIDENT = 'accident';

/** Our own export writes the reason for voiding in place of the status. */
const VOIDED = Object.fromEntries(
  voidReasons.map((voidReason) => [
    voidReason,
    phraseFrom((language) => describeStatus({ status: 'closed', voidReason }, language)),
  ]),
);

export const isHeadcount = ({ key }: Target) => /^injury\.(injured|dead|victims)$/.test(key);

/** Somewhere a column can go. Each is described as a question, so that one reader serves them all. */
export interface Target {
  /** `title`, `standardFields.directCause`, `injury.treatment`. */
  key: string;
  group: 'incident' | 'form' | 'otherForm' | 'person';
  question: Question;
  /** The version of the custom form that asks it. */
  formVersion?: string;
}

export interface Setting {
  library: FormLibrary;
  sites: readonly Pick<Site, 'id' | 'name'>[];
  members: readonly Pick<Member, 'id' | 'name'>[];
}

export const namedOptions = (records: readonly { id: string; name: string }[]): Option[] =>
  records.map(({ id, name }) => ({ code: id, label: inEveryLanguage(name) }));

function field(key: SpreadsheetField, type: QuestionType, details?: Partial<Question>): Target {
  return {
    key,
    group: 'incident',
    question: { key, type, label: spreadsheetColumns[key].heading, ...details },
  };
}

function incidentTargets({ sites, members }: Setting): Target[] {
  const time: Question = { key: 'time', type: 'text', label: phrase('register', 'time') };
  return [
    field('occurredAt', 'datetime'),
    { key: 'time', group: 'incident', question: time },
    field('title', 'long'),
    field('description', 'long'),
    field('category', 'one', {
      options: optionsFrom({
        ...categoryLabels,
        [NEAR_MISS]: nearMissLabel,
        [ACCIDENT]: phrase('imports', 'accident'),
        ...ACCIDENT_CLASSES,
      }),
    }),
    field('nearMiss', 'ynu'),
    field('anyoneHurt', 'ynu'),
    field('severity', 'one', { options: optionsFrom(severityLabels) }),
    field('status', 'one', { options: optionsFrom({ ...incidentStatusLabels, ...VOIDED }) }),
    field('site', 'one', { options: namedOptions(sites) }),
    field('reference', 'text'),
    field('reporter', 'one', { options: namedOptions(members) }),
    field('createdAt', 'datetime'),
    field('closedAt', 'datetime'),
    field('address', 'text'),
    field('lat', 'number'),
    field('lng', 'number'),
    field('tempC', 'number'),
    field('windKmh', 'number'),
    field('windDirDeg', 'int'),
    field('weatherCode', 'int'),
  ];
}

function personTargets({ settings }: FormLibrary): Target[] {
  const questions = INJURY.questions
    .filter(({ key }) => !isSwitchedOff(key, settings))
    // Our own export lists a class for each injured person.
    .map((question): Question => (question.key === 'caseClass' ? { ...question, type: 'many' } : question));
  const range = { min: 0, max: importLimits.peoplePerRow };
  const counts = (['dead', 'victims'] as const).map((key): Question => ({
    key,
    type: 'int',
    label: phrase('imports', key),
    ...range,
  }));
  return [...questions, field('injured', 'int', range).question, ...counts].map((question) => ({
    key: `injury.${question.key}`,
    group: 'person',
    question,
  }));
}

/** Today's form first. Links to other incidents and answers about actions have nothing to point at. */
function formTargets({ current, versions }: FormLibrary): Target[] {
  const targets = new Map<string, Target>();
  const add = (places: Places, group: Target['group'], version = current.custom) => {
    for (const [key, [place]] of places) {
      if (!place || targets.has(key) || isIncidentField(key)) continue;
      if (place.question.type === 'incidents' || place.question.type === 'controls') continue;
      const formVersion = version && placesOfCustom(version).has(key) ? version.id : undefined;
      targets.set(key, { key: `${mapOf(place)}.${key}`, group, question: place.question, formVersion });
    }
  };
  add(current.places, 'form');
  for (const version of versions) add(placesOfCustom(version), 'otherForm', version);
  add(BUILT_IN_PLACES, 'otherForm');
  return [...targets.values()];
}

export function importTargets(setting: Setting): Target[] {
  return [...incidentTargets(setting), ...personTargets(setting.library), ...formTargets(setting.library)];
}

const OTHER_KEYS = new Map([
  ['siteId', 'site'],
  ['reporterUid', 'reporter'],
  ['daysLost', 'workDaysLost'],
]);

/** By its whole key, or by the part after the point. */
export function findTarget(targets: readonly Target[], key: string): Target | undefined {
  const last = key.slice(key.indexOf('.') + 1);
  const short = OTHER_KEYS.get(last) ?? last;
  return targets.find((one) => one.key === key) ?? targets.find(({ question }) => question.key === short);
}
