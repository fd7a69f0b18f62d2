import { CaseAnswers } from '../forms/caseAnswers';
import type { CaseFile } from '../forms/caseFile';
import { BUILT_IN_PLACES, answerMaps } from '../forms/catalogue';
import { isSwitchedOff } from '../forms/content/injury';
import { partySensitivity } from '../forms/content/parties';
import { CONDITION_SUBJECTS } from '../forms/customForm';
import { testsOf } from '../forms/definition';
import { INJURY_PLACES } from '../forms/injuryAnswers';
import type { Incident } from '../records/incident';
import type { Notice } from '../records/notice';
import type { FormSettings } from '../records/organisation';
import type { Question } from '../records/question';
import type { Viewer } from '../rules/permissions';
import type { HistoryEntry } from '../sync/history';
import { canSeeField } from './sensitivity';

// The one place that takes health data out of what is derived from records: documents, spreadsheets, the public
// API and history. What counts as health data is declared on the kinds, questions and parties.

/** Wherever the key is or was declared: a copy of a profile cannot make a question less sensitive. */
function declarationsOf(answers: CaseAnswers, key: string): Question[] {
  const { library } = answers;
  const places = [...(BUILT_IN_PLACES.get(key) ?? []), ...library.origin(key), ...answers.origin(key)];
  return [
    ...places.map(({ question }) => question),
    ...CONDITION_SUBJECTS.filter((subject) => subject.key === key),
  ];
}

/** By its question, by the option that was picked, or because only a health answer brings the question up. */
function isHealthAnswer(answers: CaseAnswers, key: string, seen = new Set<string>()): boolean {
  if (seen.has(key)) return false;
  seen.add(key);
  // Another system may put a person's answers among the incident's.
  if (INJURY_PLACES.has(key)) return true;
  const isPicked = (code: string) => [answers.stored(key), answers.value(key)].flat().includes(code);
  const isDeclared = declarationsOf(answers, key).some(
    ({ sensitivity, options }) =>
      sensitivity === 'health' ||
      options?.some((option) => option.sensitivity === 'health' && isPicked(option.code)),
  );
  return (
    isDeclared ||
    [...(answers.places(key) ?? []), ...answers.origin(key)]
      .flatMap(({ section, question }) => [...testsOf(section.when), ...testsOf(question.when)])
      .some((test) => isHealthAnswer(answers, test.key, seen))
  );
}

const isHealthNotice = ({ party }: Notice) => partySensitivity(party) === 'health';

/** The lists of the investigation file that may tell of an injury, or that the inspectorate was told of one. */
const healthParts = ['moments', 'statements', 'documents', 'inquiries'] as const;

const answeredKeys = (incident: Incident) => answerMaps.flatMap((map) => Object.keys(incident[map] ?? {}));

/** Whether an export with injury data says more than one without. */
export function holdsInjuryData(answers: CaseAnswers): boolean {
  const { incident, notices = [] } = answers.file;
  return (
    answers.people.length > 0 ||
    notices.some(isHealthNotice) ||
    healthParts.some((list) => answers.file[list]?.length) ||
    answeredKeys(incident).some((key) => answers.mapValue(key) !== undefined && isHealthAnswer(answers, key))
  );
}

/** Its withheld answers stay empty, where the form would propose another. */
class RedactedAnswers extends CaseAnswers {
  private readonly whole: CaseAnswers;
  private readonly withheld: readonly string[];

  constructor(whole: CaseAnswers, file: CaseFile, withheld: readonly string[]) {
    const incident = { ...file.incident };
    for (const map of answerMaps) {
      incident[map] = Object.fromEntries(
        Object.entries(incident[map]).filter(([key]) => !withheld.includes(key)),
      );
    }
    super(whole.library, { ...file, incident }, whole.today);
    this.whole = whole;
    this.withheld = withheld;
  }

  /** What is withheld has not changed. */
  override signoffs() {
    return this.whole.signoffs();
  }

  override value(key: string) {
    return this.withheld.includes(key) ? undefined : super.value(key);
  }
}

/**
 * That someone was hurt is no secret. A full investigation that the injury forced reads as one that was chosen,
 * so that its answers stay. While it holds none, it reads as the short form.
 */
function withoutPeople(answers: CaseAnswers, withheld: readonly string[]): CaseAnswers {
  const { incident, notices = [] } = answers.file;
  const file = {
    ...answers.file,
    ...Object.fromEntries(healthParts.map((list) => [list, []])),
    injuries: [],
    notices: notices.filter((notice) => !isHealthNotice(notice)),
  };
  const redacted = (changes: Partial<Incident>) =>
    new RedactedAnswers(
      answers,
      {
        ...file,
        incident: {
          ...incident,
          closeReason: undefined,
          pendingClosure: undefined,
          keptColumns: undefined,
          ...changes,
        },
      },
      withheld,
    );
  if (answers.people.length === 0) return redacted({});
  const short = redacted({ anyoneHurt: 'yes' });
  if (!answers.is('full', 'yes')) return short;
  const standardFields = { ...incident.standardFields, fullInvestigation: 'yes' };
  const full = redacted({ anyoneHurt: 'yes', standardFields });
  const needsFull = (key: string) => short.mapValue(key) === undefined && full.mapValue(key) !== undefined;
  return answeredKeys(short.file.incident).some(needsFull) ? full : short;
}

/** The case as it may leave the app. What is withheld is not in it, so nothing made from it can tell of that. */
export function disclosedCase(answers: CaseAnswers, { injuryData }: { injuryData: boolean }): CaseAnswers {
  const withheld = answeredKeys(answers.file.incident).filter((key) =>
    injuryData ? isSwitchedOff(key, answers.library.settings) : isHealthAnswer(answers, key),
  );
  return injuryData ? new RedactedAnswers(answers, answers.file, withheld) : withoutPeople(answers, withheld);
}

/** Leaves out the fields that the viewer may not see or that are switched off, and edits of only such fields. */
export function disclosedHistory(
  entries: readonly HistoryEntry[],
  viewer: Viewer,
  settings: Pick<FormSettings, 'injuryDetails'>,
): HistoryEntry[] {
  return entries.flatMap(({ overwritten: allLost = [], ...entry }) => {
    const isShown = ({ field }: { field: string }) =>
      canSeeField(viewer, entry.entity, field) &&
      !isSwitchedOff(field.slice(field.indexOf('.') + 1), settings);
    const [changes, overwritten] = [entry.changes.filter(isShown), allLost.filter(isShown)];
    const isEmptied = changes.length + overwritten.length === 0 && entry.changes.length + allLost.length > 0;
    if (isEmptied && entry.op === 'update') return [];
    return { ...entry, changes, ...(overwritten.length > 0 && { overwritten }) };
  });
}
