import { phrase, type TextKey } from '../../text/translate';
import type { Case, InjuryAnswers } from '../injuryAnswers';
import type { FlagLevel, Ground, LegalRules } from './duty';

const ground = <S = Case>(
  code: TextKey<'grounds'>,
  level: FlagLevel,
  applies: (answers: S) => boolean,
): Ground<S> => ({ code, level, label: phrase('grounds', code), applies });

const ofOurPeople = ({ applies, ...rest }: Ground<InjuryAnswers>): Ground<Case> => ({
  ...rest,
  applies: ({ people }) => people.some((person) => person.countsForRates && applies(person)),
});

/** Arbowet art. 9(1). A day admission counts; outpatient care does not. */
const SERIOUS_OUTCOMES: Ground<InjuryAnswers>[] = [
  ground('death', 'probable', (person) => person.is('died', 'yes')),
  ground('permanent', 'probable', (person) => person.is('permanent', 'yes')),
  ground('admitted', 'probable', (person) => person.is('treatment', 'admitted')),
];

const UNCERTAIN_OUTCOMES: Ground<InjuryAnswers>[] = [
  ground('possibly_permanent', 'check', (person) => person.is('permanent', 'possibly')),
  ground(
    'outcome_unknown',
    'check',
    (person) => person.value('treatment') === undefined || person.is('died', 'unknown'),
  ),
];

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
      grounds: [
        ...[...SERIOUS_OUTCOMES, ...UNCERTAIN_OUTCOMES].map(ofOurPeople),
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
      grounds: [
        ground('agency_worker', 'probable', ({ people }) =>
          people.some((person) => person.is('relation', 'agency')),
        ),
      ],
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
        ),
      ],
    },
  ],
  register: [
    ...SERIOUS_OUTCOMES,
    ground('long_absence', 'probable', (person) => (person.workDaysLost ?? 0) > 3),
  ],
};
