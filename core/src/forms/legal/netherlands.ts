import { phraseFrom } from '../../text/languages';
import { phrase, translator, type TextKey } from '../../text/translate';
import type { Case, InjuryAnswers } from '../injuryAnswers';
import type { FlagLevel, Ground, LegalRules } from './duty';

const ground = <S = Case>(
  code: TextKey<'grounds'>,
  level: FlagLevel,
  applies: (answers: S) => boolean,
  impliedBy?: TextKey<'grounds'>[],
): Ground<S> => ({ code, level, label: phrase('grounds', code), applies, impliedBy });

/** Arbowet art. 9(1). A day admission counts; outpatient care does not. */
const SERIOUS_OUTCOMES: Ground<InjuryAnswers>[] = [
  ground('death', 'probable', (person) => person.is('died', 'yes')),
  ground('permanent', 'probable', (person) => person.is('permanent', 'yes'), ['death']),
  ground('admitted', 'probable', (person) => person.is('treatment', 'admitted'), ['death']),
];

const POSSIBLY_PERMANENT = ground<InjuryAnswers>(
  'possibly_permanent',
  'check',
  (person) => person.is('permanent', 'possibly'),
  ['death', 'permanent'],
);

const OUTCOME_UNKNOWN = ground<InjuryAnswers>(
  'outcome_unknown',
  'check',
  (person) => person.value('treatment') === undefined || person.is('died', 'unknown'),
  ['death', 'permanent', 'admitted'],
);

const ofOurPeople = (outcome: Ground<InjuryAnswers>): Ground<InjuryAnswers> => ({
  ...outcome,
  applies: (person) => person.countsForRates && outcome.applies(person),
});

/** The duty lies with whoever directed the work, which a contract does not settle. */
const ofOthers = ({
  code,
  label,
  applies,
  impliedBy = [],
}: Ground<InjuryAnswers>): Ground<InjuryAnswers> => ({
  code: `outside_${code}`,
  level: 'check',
  label: phraseFrom((language) => translator('flags', language)('ofOutsider', { ground: label[language] })),
  question: phrase('flags', 'whoDirected'),
  impliedBy: [code, ...impliedBy.flatMap((worse) => [worse, `outside_${worse}`])],
  applies: (person) => person.isHurtAtWork && !person.countsForRates && applies(person),
});

/** Arbowet art. 9(2). */
const isLong = (workDays = 0) => workDays > 3;

const isWorkRelated = (answers: Case) => !answers.is('workRelation', 'commute', 'none');
const nobodyRecorded = (answers: Case) => !answers.people.length && isWorkRelated(answers);
const inTransport = (answers: Case) => !answers.is('operation', 'picking');
const amountLost = (answers: Case) => answers.number('quantityLost');

export const NETHERLANDS: LegalRules = {
  duties: [
    {
      party: 'inspectorate',
      reportable: true,
      instruction: phrase('flags', 'instruction.inspectorate'),
      source: 'Arbowet art. 9(1)',
      personGrounds: [
        ...[...SERIOUS_OUTCOMES, POSSIBLY_PERMANENT, OUTCOME_UNKNOWN].map(ofOurPeople),
        ...[...SERIOUS_OUTCOMES, POSSIBLY_PERMANENT].map(ofOthers),
      ],
      grounds: [
        ground(
          'fatal',
          'probable',
          (answers) =>
            answers.is('severity', 'fatal') &&
            !answers.file.incident.nearMiss &&
            isWorkRelated(answers) &&
            !answers.people.some((person) => person.is('died', 'yes')),
        ),
        ground(
          'nobody_recorded',
          'check',
          (answers) => nobodyRecorded(answers) && answers.is('anyoneHurt', 'yes'),
        ),
        ground(
          'hurt_unknown',
          'check',
          (answers) => nobodyRecorded(answers) && answers.is('anyoneHurt', 'unknown'),
        ),
      ],
    },
    {
      party: 'agency',
      reportable: false,
      instruction: phrase('flags', 'instruction.agency'),
      personGrounds: [ground('agency_worker', 'probable', (person) => person.is('relation', 'agency'))],
      grounds: [],
    },
    {
      party: 'environment_agency',
      reportable: true,
      instruction: phrase('flags', 'instruction.environment_agency'),
      source: 'Omgevingswet, ongewoon voorval',
      grounds: [
        ground('offsite', 'probable', (answers) => answers.is('offsite', 'yes')),
        ground('soil_or_water', 'probable', (answers) =>
          answers.is('medium', 'soil', 'groundwater', 'surface_water', 'sewer'),
        ),
        ground('unusual_event', 'probable', (answers) => answers.is('unusualEvent', 'yes')),
        ground(
          'effect_unknown',
          'check',
          (answers) => answers.is('offsite', 'unknown') || answers.is('unusualEvent', 'unknown'),
          ['offsite', 'unusual_event'],
        ),
      ],
    },
    {
      party: 'ilt',
      reportable: true,
      instruction: phrase('flags', 'instruction.ilt'),
      source: 'Wvgs art. 47',
      grounds: [
        ground(
          'goods_released',
          'probable',
          (answers) => (amountLost(answers) ?? 0) > 0 && inTransport(answers),
        ),
        ground(
          'goods_unknown',
          'check',
          (answers) =>
            answers.is('adr', 'yes', 'unknown') &&
            amountLost(answers) === undefined &&
            !answers.file.incident.nearMiss &&
            inTransport(answers),
          ['goods_released'],
        ),
      ],
    },
  ],
  register: [
    ...SERIOUS_OUTCOMES,
    ground('long_absence', 'probable', (person) => isLong(person.workDaysLost)),
    ground(
      'absence_in_doubt',
      'check',
      // Without a day of return, a typed number is all that is known.
      (person) =>
        !!person.value('returnedOn') && !isLong(person.workDaysLost) && isLong(person.disputedWorkDays),
    ),
  ],
};
