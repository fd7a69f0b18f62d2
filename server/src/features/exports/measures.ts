import { causeName } from '@incident/core/investigation/causes';
import { measuresOf, type Measure } from '@incident/core/investigation/measures';
import type { Action, Effect } from '@incident/core/records/action';
import { isOverdue } from '@incident/core/rules/status';
import { describeActionStatus } from '@incident/core/rules/statusWords';
import { controlLevelLabels, effectLabels, priorityLabels } from '@incident/core/text/vocabulary';
import type { Tone } from '../../foundation/documents/colours';
import type { Block, Cell, Row } from '../../foundation/documents/model';
import { gallery } from './photos';
import { causeNote } from './story';
import { lines, paragraph, section, type Telling } from './telling';

const effectTones: Record<Effect, Tone> = { yes: 'success', partly: 'warning', no: 'danger' };

/** The same on the first page, in the table and above its evidence. */
const numbered = ({ actions }: Telling, action: Action) => `${actions.indexOf(action) + 1}. ${action.title}`;

function measureCells(telling: Telling, { action, check }: Measure, isRepeat: boolean): Cell[] {
  const { t, investigation, language, date, nameOf, answers } = telling;
  const { controlLevel, completedAt, priority } = action;
  const isLate = isOverdue(action, answers.today);
  const { result, on } = check;
  // Under "Verified", a bare date would read as that of the verification.
  const doneOn = completedAt && t('doneOn', { date: date(completedAt) });
  const urgency = t('priorityIs', { priority: priorityLabels[priority][language].toLowerCase() });
  return [
    { text: numbered(telling, action), note: isRepeat ? undefined : action.description },
    controlLevel ? controlLevelLabels[controlLevel][language] : '–',
    nameOf(action.ownerUid),
    { text: date(action.dueDate), note: urgency },
    isLate
      ? { text: t('overdue'), tone: 'danger', bold: true, note: describeActionStatus(action, language) }
      : { text: describeActionStatus(action, language), note: doneOn },
    result
      ? { text: effectLabels[result][language], tone: effectTones[result], note: on && date(on) }
      : on && answers.is('full', 'yes')
        ? investigation('checkDue', { date: date(on) })
        : '–',
  ];
}

/** Each cause with the measures that answer it, or a plain list while there are no causes. */
export function measureTable(telling: Telling): Block[] {
  const { t, investigation, answers, language } = telling;
  if (answers.actions.length === 0) return [];
  const groups = measuresOf(answers);
  const isLinked = groups.some(({ cause, measures }) => cause && measures.length > 0);
  const seen = new Set<Action>();
  const rows = groups.flatMap(({ cause, measures }): Row[] => {
    const own = measures.map((measure) => measureCells(telling, measure, seen.has(measure.action)));
    for (const { action } of measures) seen.add(action);
    if (!isLinked) return own;
    const group = cause
      ? { text: causeName(answers.library, cause, language), note: causeNote(telling, cause) }
      : investigation('noCause');
    return [
      { group },
      ...(own.length ? own : [[{ text: investigation('noMeasure'), tone: 'warning' as const }]]),
    ];
  });
  const columns = [
    { label: investigation('measure'), weight: 150 },
    { label: investigation('level'), weight: 80 },
    { label: t('owner'), weight: 66 },
    { label: t('dueDate'), weight: 72 },
    { label: t('status'), weight: 77 },
    { label: t('effect'), weight: 68 },
  ];
  return [{ type: 'table', columns, rows }];
}

/** What each owner did, and how its effect was checked. */
export function evidence(telling: Telling): Block[] {
  const { t } = telling;
  return telling.actions.flatMap((action) => {
    const { workDone, effectNote, attachmentName, evidencePaths } = action;
    const text = lines(
      workDone,
      effectNote && t('checked', { note: effectNote }),
      attachmentName && `${t('attachment')}: ${attachmentName}`,
    );
    return section(numbered(telling, action), [...paragraph(text), ...gallery(telling, evidencePaths)], 2);
  });
}
