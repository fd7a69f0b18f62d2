import { isOpenAction } from '../rules/status';
import { addDays, dayIn } from '../time/calendar';
import type { CaseSheet } from './caseAnswers';
import { CASE_CLASSES } from './injuryAnswers';
import { dutiesOf } from './legal/flags';
import { formulas, yesIf, type Rules } from './answerSet';

const DAYS_TO_EFFECTIVENESS_CHECK = 90;
const VCA_CLASS_OF_CASE = {
  fat: 'fatal',
  lwc: 'lost_time',
  rwc: 'restricted',
  mtc: 'no_lost_time',
  fac: 'no_lost_time',
};

const worstClass = ({ people }: CaseSheet) =>
  CASE_CLASSES.find((caseClass) => people.some((person) => person.caseClass === caseClass));

function needsFullInvestigation(sheet: CaseSheet): boolean {
  const worst = worstClass(sheet);
  return (
    worst === 'fat' ||
    worst === 'lwc' ||
    sheet.is('severity', 'serious', 'fatal') ||
    sheet.is('potentialSeverity', 'serious', 'fatal') ||
    dutiesOf(sheet).some(({ duty, level }) => duty.reportable && level === 'probable')
  );
}

const happened = (sheet: CaseSheet, ...categories: string[]) =>
  !sheet.file.incident.nearMiss && sheet.is('category', ...categories);

const isDamage = (sheet: CaseSheet) => happened(sheet, 'equipment_damage', 'property_damage');

const usedEquipment = (sheet: CaseSheet) =>
  sheet.is('category', 'equipment_damage') ||
  sheet.value('equipment') !== undefined ||
  sheet.is('access', 'ladder', 'scaffold', 'tower', 'mewp') ||
  sheet.codes('vehicle').some((code) => code !== 'none');

const amountIn = (sheet: CaseSheet, ...units: string[]) =>
  sheet.is('quantityUnit', ...units) ? sheet.number('quantity') : undefined;

/** The formulas behind the form's "shown when" words, and the answers that need not be asked. */
export const CASE_RULES: Rules<CaseSheet> = {
  facts: formulas({
    category: ({ file }) => file.incident.category,
    nearMiss: ({ file }) => yesIf(file.incident.nearMiss),
    hurt: (sheet) => yesIf(sheet.people.length > 0 || sheet.is('anyoneHurt', 'yes')),
    full: (sheet) => sheet.value('fullInvestigation'),
    personInvolved: (sheet) => yesIf(sheet.is('hurt', 'yes') || sheet.is('involved', 'person')),
    equipmentInvolved: (sheet) => yesIf(usedEquipment(sheet) || sheet.is('involved', 'equipment')),
    environmentAffected: (sheet) =>
      yesIf(happened(sheet, 'environment') || sheet.is('alsoAffected', 'environment')),
    damaged: (sheet) => yesIf(isDamage(sheet) || sheet.is('alsoAffected', 'damage')),
    cannotDoOwnWork: ({ people }) =>
      yesIf(people.some((person) => person.is('absent', 'yes') || person.is('modifiedWork', 'yes'))),
    hasActions: ({ actions }) => yesIf(actions.length > 0),
    actionsDone: ({ actions }) => yesIf(actions.length > 0 && !actions.some(isOpenAction)),
    onlyWeakControls: ({ actions }) =>
      yesIf(
        actions.length > 0 &&
          actions.every(({ controlLevel }) => controlLevel === 'administrative' || controlLevel === 'ppe'),
      ),
    sevesoSite: ({ file }) => yesIf(file.site?.seveso === 'lower' || file.site?.seveso === 'upper'),
  }),

  fixed: formulas({
    fullInvestigation: (sheet) => (needsFullInvestigation(sheet) ? 'yes' : undefined),
    vcaClass(sheet) {
      const worst = worstClass(sheet);
      return worst && VCA_CLASS_OF_CASE[worst];
    },
    controlLevel({ actions }) {
      const levels = actions.flatMap(({ controlLevel }) => controlLevel ?? []);
      return levels.length && levels.length === actions.length ? [...new Set(levels)] : undefined;
    },
  }),

  proposed: formulas({
    anyoneHurt({ people, file }) {
      if (people.length) return 'yes';
      return file.incident.nearMiss ? 'no' : undefined;
    },
    fullInvestigation: () => 'no',
    involved(sheet) {
      const known = [
        ...(sheet.is('hurt', 'yes') ? ['person'] : []),
        ...(usedEquipment(sheet) ? ['equipment'] : []),
      ];
      return known.length ? known : undefined;
    },
    eventKind(sheet) {
      if (sheet.file.incident.nearMiss) return 'near_miss';
      if (sheet.is('category', 'health')) return 'ill_health';
      return sheet.is('hurt', 'yes') ? 'injury' : undefined;
    },
    vcaClass(sheet) {
      if (sheet.is('hurt', 'yes')) return sheet.people.length ? 'no_lost_time' : undefined;
      if (sheet.file.incident.nearMiss) return 'near_miss';
      if (isDamage(sheet)) return 'damage';
      return happened(sheet, 'environment') ? 'environment' : undefined;
    },
    lopc: (sheet) => (sheet.is('envType', 'spill', 'emission', 'discharge') ? 'yes' : undefined),
    quantityKg: (sheet) => amountIn(sheet, 'kg'),
    quantityLost: (sheet) => amountIn(sheet, 'kg', 'l') ?? (sheet.file.incident.nearMiss ? 0 : undefined),
    effectivenessDue({ actions, library }) {
      const days = actions.map(({ completedAt, dueDate }) =>
        completedAt ? dayIn(library.settings.timeZone, completedAt) : dueDate,
      );
      const last = days.sort().at(-1);
      return last && addDays(last, DAYS_TO_EFFECTIVENESS_CHECK);
    },
  }),
};
