import { isNumeric, isPickList, labelIn } from '../forms/definition';
import { Refusal } from '../problems';
import { columnLetters } from '../spreadsheet/addresses';
import { answerHeading } from '../spreadsheet/answerCells';
import { spreadsheetColumns } from '../spreadsheet/columns';
import { fold } from '../text/fold';
import { languages } from '../text/languages';
import type { Day } from '../time/calendar';
import {
  listed,
  meansNothing,
  quoted,
  squash,
  textOf,
  withoutBrackets,
  type Cell,
  type SourceRow,
} from './cells';
import { parseMoment, parseTimeCell, timeAmongWords } from './dates';
import { parseNumberCell } from './numbers';
import { headingParts, headingSynonyms, listOf, otherDates } from './synonyms';
import { findTarget, isHeadcount, type Target } from './targets';
import { isNameList, Words } from './words';

/** The header is looked for among this many rows that are not empty. */
export const HEADER_SEARCH = 30;
const LONGEST_HEADING = 300;
/** Whether a cell is a date does not depend on today. */
const ANY_DAY = '2000-01-01';
const SAMPLE_SIZE = 200;
/** "Name" and "Employer" are as often about the reporter or the company as about who was hurt. */
const VAGUE_LABELS = ['injury.personName', 'injury.employer', 'injury.jobTitle'];
/** Proposed whatever they hold, as is any incident field under our own label: their faults must be shown. */
const ALWAYS_PROPOSED = ['occurredAt', 'category', 'severity', 'status'];

/** Per target, the index of its column. */
export type Mapping = Map<Target, number>;

const labelsOf = ({ key, question }: Target): string[] =>
  VAGUE_LABELS.includes(key)
    ? []
    : [
        ...languages.flatMap((language) => [
          answerHeading(question, language),
          labelIn(question.label, language),
        ]),
        key,
      ];

const synonymsOf = ({ key }: Target) => listOf(headingSynonyms[key]);
const headingText = (cell: Cell) => textOf(cell).slice(0, LONGEST_HEADING).replace(/\s+/g, ' ');

/** Picks the row that reads most like a header: by the names we know or were given, then by its width. */
export function headerFinder(targets: readonly Target[], given: readonly string[] = []) {
  const known = new Set(
    targets.flatMap((target) => [...labelsOf(target), ...synonymsOf(target)]).map(squash),
  );
  const wanted = new Set(given.map(squash));
  const worth = (name: string) => (!name ? 0 : wanted.has(name) ? 1e6 : known.has(name) ? 1e3 : 1);
  return (rows: readonly SourceRow[]): { index: number; score: number } => {
    let best = { index: 0, score: 0 };
    rows.slice(0, HEADER_SEARCH).forEach(({ cells }, index) => {
      const names = [...new Set(cells.map((cell) => squash(headingText(cell))))];
      // A date or a number is no heading.
      const score = names.reduce((sum, name) => sum + (/^\d+$/.test(name) ? 0 : worth(name)), 0);
      const isUnknown = score < 1e3 && best.score > 0;
      // "Letsel" or "Incident" in a row of data must not make it the header, which would drop the rows above.
      const isData = () => best.score > 0 && score < 1e6 && cells.some((cell) => parseMoment(cell, ANY_DAY));
      if (score > best.score * (isUnknown ? 2 : 1) && !isData()) best = { index, score };
    });
    return best;
  };
}

/** Each column gets a name of its own: an unnamed one its letter, a repeated one its letter as well. */
export function uniqueHeadings(cells: readonly Cell[]): string[] {
  const taken = new Set<string>();
  return cells.map((cell, index) => {
    const text = headingText(cell);
    const heading = text && !taken.has(fold(text)) ? text : `${text} [${columnLetters(index)}]`.trim();
    taken.add(fold(heading));
    return heading;
  });
}

export function isOwnExport(headings: readonly string[]): boolean {
  const present = new Set(headings.map(squash));
  const fixed = Object.values(spreadsheetColumns).filter(({ injuryData }) => !injuryData);
  return languages.some(
    (language) =>
      fixed.filter(({ heading }) => present.has(squash(heading[language]))).length > fixed.length * 0.75,
  );
}

export function givenMapping(
  targets: readonly Target[],
  headings: readonly string[],
  columns: Record<string, string>,
): Mapping {
  const mapping: Mapping = new Map();
  for (const [key, heading] of Object.entries(columns)) {
    const field = `columns.${key}`;
    const target = requireTarget(targets, key, field);
    mapping.set(target, requireColumn(headings, heading, field));
  }
  return mapping;
}

export function requireColumn(headings: readonly string[], heading: string, field: string): number {
  const index = [fold, squash]
    .map((plain) => headings.findIndex((one) => plain(one) === plain(heading)))
    .find((found) => found >= 0);
  if (index !== undefined) return index;
  const params = { column: quoted(heading), headings: listed(headings) };
  throw new Refusal('import_no_such_column', { field, params });
}

export function requireTarget(targets: readonly Target[], key: string, field: string): Target {
  const target = findTarget(targets, key);
  if (!target) throw new Refusal('unknown_field', { field, params: { name: quoted(key) } });
  return target;
}

function fitsCell(target: Target, today: Day): (cell: Cell) => boolean {
  const { question } = target;
  if (target.key === 'time')
    return (cell) => (parseTimeCell(cell, today) ?? timeAmongWords(cell)) !== undefined;
  if (question.type.startsWith('date')) return (cell) => parseMoment(cell, today) !== undefined;
  if (isNumeric(question)) return (cell) => parseNumberCell(question, cell).kind !== 'invalid';
  if (!isPickList(question) || isNameList(target)) return () => true;
  const words = new Words(target);
  return (cell) => words.split(textOf(cell)).every((word) => words.codeOf(word) !== undefined);
}

/** A heading alone can mislead: "Letsel" may hold yes and no, or "snijwond". */
function suits(target: Target, index: number, rows: readonly SourceRow[], today: Day): boolean {
  const sample = rows
    .slice(0, SAMPLE_SIZE)
    .map(({ cells }) => cells[index] ?? '')
    .filter((cell) => !meansNothing(textOf(cell)));
  const fitting = sample.filter(fitsCell(target, today)).length;
  // One time among many words is worth reading, since the words are kept.
  return (target.key === 'time' && fitting > 0) || fitting * 2 >= sample.length;
}

/** "Verzuim (uren)" does not hold days, nor "Kosten (x 1000)" euros. */
function hasOurUnit({ question }: Target, heading: string): boolean {
  const unit = /[([]([^()[\]]*)[)\]]/.exec(heading)?.[1];
  if (unit === undefined || !isNumeric(question)) return true;
  const ours =
    question.type === 'money' ? ['', 'eur', 'euro'] : /days/i.test(question.key) ? ['dagen', 'days'] : [];
  return [...ours, squash(question.unit ?? 'aantal')].includes(squash(unit).replace(/^in(?=..)/, ''));
}

export function proposeMapping(
  targets: readonly Target[],
  header: readonly Cell[],
  rows: readonly SourceRow[],
  today: Day,
): Mapping {
  const headings = header.map(headingText);
  const ownExport = isOwnExport(headings);
  const [whole, stripped] = [headings.map(squash), headings.map((one) => squash(withoutBrackets(one)))];
  const mapping: Mapping = new Map();
  const taken = new Set<number>();

  type Match = (index: number, name: string, target: Target) => boolean | undefined;
  const assign = (among: readonly Target[], namesOf: (target: Target) => string[], matches: Match) => {
    for (const target of among) {
      for (const name of namesOf(target).map(squash)) {
        if (mapping.has(target) || !name) continue;
        const isOwnLabel = namesOf === labelsOf && target.group === 'incident' && target.key !== 'time';
        const isSure = matches === exactly && (isOwnLabel || ALWAYS_PROPOSED.includes(target.key));
        const index = headings.findIndex(
          (_, at) =>
            !taken.has(at) &&
            matches(at, name, target) &&
            !(target.key === 'occurredAt' && otherDates.test(whole[at] ?? '')) &&
            (isSure || suits(target, at, rows, today)),
        );
        if (index < 0) continue;
        mapping.set(target, index);
        taken.add(index);
      }
    }
  };
  const exactly: Match = (index, name) => whole[index] === name;
  const loosely: Match = (index, name, target) =>
    stripped[index] === name && hasOurUnit(target, headings[index] ?? '');
  const inGroups = (...groups: Target['group'][]) => targets.filter(({ group }) => groups.includes(group));
  const own = inGroups('incident');

  assign(own, labelsOf, exactly);
  if (ownExport) {
    assign(inGroups('form', 'otherForm').concat(inGroups('person')), labelsOf, exactly);
    return mapping;
  }
  const others = inGroups('person', 'form');
  // "Injured" may hold yes and no, or how many. Numbers go first, or a 4 would be a word that nobody knows.
  const holdsNumbers = (index: number) => rows.some(({ cells }) => /^\d+$/.test(textOf(cells[index] ?? '')));
  assign(targets.filter(isHeadcount), synonymsOf, (...given) => exactly(...given) && holdsNumbers(given[0]));
  assign(own, synonymsOf, exactly);
  assign(others, labelsOf, exactly);
  assign(
    [...own, ...others],
    (target) => [...labelsOf(target).map(withoutBrackets), ...synonymsOf(target)],
    loosely,
  );
  assign(
    own,
    ({ key }) => listOf(headingParts[key]),
    (index, name) => whole[index]?.includes(name),
  );
  return mapping;
}
