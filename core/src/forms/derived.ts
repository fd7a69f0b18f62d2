import { lastSignature } from '../investigation/signoffs';
import type { Action } from '../records/action';
import { siteNameKeys, type SiteNames } from '../records/site';
import { isOpenAction } from '../rules/status';
import { addDays, dayIn } from '../time/calendar';
import { CASE_CLASSES, type Case } from './injuryAnswers';
import { dutiesOf } from './legal/flags';
import { asMerged } from './names';
import { formulas, yesIf, type Rules } from './answerSet';

const DAYS_TO_EFFECTIVENESS_CHECK = 90;
const VCA_CLASS_OF_CASE = {
  fat: 'fatal',
  lwc: 'lost_time',
  rwc: 'restricted',
  mtc: 'no_lost_time',
  fac: 'no_lost_time',
};

export const effectivenessDueOf = ({ completedAt, dueDate }: Action, timeZone: string) =>
  addDays(completedAt ? dayIn(timeZone, completedAt) : dueDate, DAYS_TO_EFFECTIVENESS_CHECK);

const worstClass = ({ people }: Case) =>
  CASE_CLASSES.find((caseClass) => people.some((person) => person.caseClass === caseClass));

function needsFullInvestigation(answers: Case): boolean {
  const worst = worstClass(answers);
  return (
    worst === 'fat' ||
    worst === 'lwc' ||
    answers.is('severity', 'serious', 'fatal') ||
    answers.is('potentialSeverity', 'serious', 'fatal') ||
    dutiesOf(answers).some(({ duty, level }) => duty.reportable && level === 'probable')
  );
}

const happened = (answers: Case, ...categories: string[]) =>
  !answers.file.incident.nearMiss && answers.is('category', ...categories);

const isDamage = (answers: Case) => happened(answers, 'equipment_damage', 'property_damage');

const usedEquipment = (answers: Case) =>
  answers.is('category', 'equipment_damage') ||
  answers.value('equipment') !== undefined ||
  answers.is('access', 'ladder', 'scaffold', 'tower', 'mewp') ||
  answers.codes('vehicle').some((code) => code !== 'none');

const amountIn = (answers: Case, ...units: string[]) =>
  answers.is('quantityUnit', ...units) ? answers.number('quantity') : undefined;

const fromSite =
  (key: keyof SiteNames) =>
  ({ library, file }: Case) =>
    asMerged(library.settings, key, file.incident.siteNames?.[key]);

/** The formulas behind the form's "shown when" words, and the answers that need not be asked. */
export const CASE_RULES: Rules<Case> = {
  derived: formulas({
    category: ({ file }) => file.incident.category,
    nearMiss: ({ file }) => yesIf(file.incident.nearMiss),
    hurt: (answers) => yesIf(answers.people.length > 0 || answers.is('anyoneHurt', 'yes')),
    full: (answers) => answers.value('fullInvestigation'),
    personInvolved: (answers) => yesIf(answers.is('hurt', 'yes') || answers.is('involved', 'person')),
    equipmentInvolved: (answers) => yesIf(usedEquipment(answers) || answers.is('involved', 'equipment')),
    environmentAffected: (answers) =>
      yesIf(happened(answers, 'environment') || answers.is('alsoAffected', 'environment')),
    damaged: (answers) => yesIf(isDamage(answers) || answers.is('alsoAffected', 'damage')),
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
    fullInvestigation: (answers) => (needsFullInvestigation(answers) ? 'yes' : undefined),
    vcaClass(answers) {
      const worst = worstClass(answers);
      return worst && VCA_CLASS_OF_CASE[worst];
    },
    rootCauses(answers) {
      const { causes = [], analyses = [] } = answers.file;
      // An integration may have given an analysis causes in its own words.
      const isOption = (code: string) =>
        answers.library.question('rootCauses')?.options?.some((option) => option.code === code);
      const factors = [
        ...causes.map(({ factor }) => factor),
        ...analyses.flatMap(({ rootCauses }) => rootCauses),
      ].filter(isOption);
      if (factors.length === 0) return undefined;
      return [...new Set([...[answers.stored('rootCauses') ?? []].flat().map(String), ...factors])];
    },
    managementSignoff: ({ file }) => lastSignature(file)?.ownerUid,
    managementSignoffOn({ file, library }) {
      const signedAt = lastSignature(file)?.signedAt;
      return signedAt && dayIn(library.settings.timeZone, signedAt);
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
    ...Object.fromEntries(siteNameKeys.map((key) => [key, fromSite(key)])),
    involved(answers) {
      const known = [
        ...(answers.is('hurt', 'yes') ? ['person'] : []),
        ...(usedEquipment(answers) ? ['equipment'] : []),
      ];
      return known.length ? known : undefined;
    },
    eventKind(answers) {
      if (answers.file.incident.nearMiss) return 'near_miss';
      if (answers.is('category', 'health')) return 'ill_health';
      return answers.is('hurt', 'yes') ? 'injury' : undefined;
    },
    vcaClass(answers) {
      if (answers.is('hurt', 'yes')) return answers.people.length ? 'no_lost_time' : undefined;
      if (answers.file.incident.nearMiss) return 'near_miss';
      if (isDamage(answers)) return 'damage';
      return happened(answers, 'environment') ? 'environment' : undefined;
    },
    lopc: (answers) => (answers.is('envType', 'spill', 'emission', 'discharge') ? 'yes' : undefined),
    quantityKg: (answers) => amountIn(answers, 'kg'),
    quantityLost: (answers) =>
      amountIn(answers, 'kg', 'l') ?? (answers.file.incident.nearMiss ? 0 : undefined),
    effectivenessDue({ actions, library }) {
      return actions
        .map((action) => effectivenessDueOf(action, library.settings.timeZone))
        .sort()
        .at(-1);
    },
  }),
};
