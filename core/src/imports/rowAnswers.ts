import { CaseAnswers } from '../forms/caseAnswers';
import { BUILT_IN_PLACES } from '../forms/catalogue';
import type { Answer, Answers } from '../records/base';
import type { Incident } from '../records/incident';
import type { Injury } from '../records/injury';
import { Fault, meansNothing } from './cells';
import type { Column, RowCells } from './rowCells';
import type { Target } from './targets';

/** A register fills these in for incidents in which nobody was hurt. */
const NO_INJURY: readonly Answer[] = [0, 'no', 'none', 'unknown'];

/** The dead come last, and are counted beside the injured. */
export function peopleOf(
  cells: RowCells,
  personal: readonly Column[],
  accidentClass: string | undefined,
  someoneHurt: boolean,
): Answers[] {
  const first: Answers = {};
  for (const { target } of personal) {
    const value = cells.stored(target.key);
    const isBlank = target.question.type === 'text' && meansNothing(String(value));
    if (value !== undefined && !isBlank) first[target.question.key] = value;
  }
  const { injured = 0, dead = 0, victims = 0, caseClass, ...injury } = first;
  const named = Array.isArray(caseClass) ? caseClass : accidentClass ? [accidentClass] : [];
  const deaths = Number(dead);
  const classes = deaths > 0 ? named.filter((code) => code !== 'fat') : named;
  const hasPerson = Object.values(injury).some((value) => someoneHurt || !NO_INJURY.includes(value));
  const living = Math.max(Number(injured), classes.length, Math.max(Number(victims), +hasPerson) - deaths);
  // The days of a row are its total, so they go to someone who lost time.
  const holder = deaths > 0 && injury.died === 'yes' ? living : Math.max(classes.indexOf('lwc'), 0);
  return Array.from({ length: living + deaths }, (_, index) => ({
    ...(injury.relation && { relation: injury.relation }),
    ...(index === holder && injury),
    ...(classes[index] && { caseClass: classes[index] }),
    ...(deaths > 0 && { died: index < living ? 'no' : 'yes' }),
  }));
}

export function addAnswers(
  cells: RowCells,
  questions: readonly Column[],
  incident: Partial<Incident>,
  people: Answers[],
) {
  const maps = { standardFields: {} as Answers, industryFields: {} as Answers };
  const conditional: Target[] = [];
  const { library, today } = cells.layout;
  for (const { target } of questions) {
    const value = cells.stored(target.key);
    if (value === undefined) continue;
    const { key } = target.question;
    maps[target.key.startsWith('industryFields.') ? 'industryFields' : 'standardFields'][key] = value;
    if (target.formVersion) incident.answerForms = { ...incident.answerForms, [key]: target.formVersion };
    const places = library.current.places.get(key) ?? BUILT_IN_PLACES.get(key);
    if (!places?.some(({ question, section }) => !question.when && !section.when)) conditional.push(target);
    Object.assign(incident, maps, { formId: library.current.id });
  }
  if (conditional.length === 0 || !incident.occurredAt) return;

  const injuries = people.map((person) => ({ bodyParts: [], createdAt: '', ...person }) as unknown as Injury);
  const hidden = () => {
    const answers = new CaseAnswers(library, { incident: incident as Incident, injuries }, today);
    return conditional.filter(({ question }) => answers.value(question.key) === undefined);
  };
  let lost = hidden();
  // Whoever answered the questions of a full investigation held one.
  if (lost.length > 0 && maps.standardFields.fullInvestigation === undefined) {
    maps.standardFields.fullInvestigation = 'yes';
    const stillLost = hidden();
    if (stillLost.length === lost.length) delete maps.standardFields.fullInvestigation;
    lost = stillLost;
  }
  for (const { key } of lost) cells.report(key, new Fault('import_answer_hidden'));
}
