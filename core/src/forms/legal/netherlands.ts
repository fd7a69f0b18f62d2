import { phrase, type TextKey } from '../../text/translate';
import type { CaseSheet } from '../caseAnswers';
import type { InjurySheet } from '../injuryAnswers';
import type { FlagLevel, Ground, LegalRules } from './duty';

const ground = <S = CaseSheet>(
  code: TextKey<'grounds'>,
  level: FlagLevel,
  applies: (sheet: S) => boolean,
): Ground<S> => ({ code, level, label: phrase('grounds', code), applies });

const ofOurPeople = ({ applies, ...rest }: Ground<InjurySheet>): Ground<CaseSheet> => ({
  ...rest,
  applies: ({ people }) => people.some((person) => person.countsForRates && applies(person)),
});

/** Arbowet art. 9(1). A day admission counts; outpatient care does not. */
const SERIOUS_OUTCOMES: Ground<InjurySheet>[] = [
  ground('death', 'probable', (person) => person.is('died', 'yes')),
  ground('permanent', 'probable', (person) => person.is('permanent', 'yes')),
  ground('admitted', 'probable', (person) => person.is('treatment', 'admitted')),
];

const UNCERTAIN_OUTCOMES: Ground<InjurySheet>[] = [
  ground('possibly_permanent', 'check', (person) => person.is('permanent', 'possibly')),
  ground(
    'outcome_unknown',
    'check',
    (person) => person.value('treatment') === undefined || person.is('died', 'unknown'),
  ),
];

const isWorkRelated = (sheet: CaseSheet) => !sheet.is('workRelation', 'commute', 'none');
const nobodyRecorded = (sheet: CaseSheet) => !sheet.people.length && isWorkRelated(sheet);
const inTransport = (sheet: CaseSheet) => !sheet.is('operation', 'picking');
const amountLost = (sheet: CaseSheet) => sheet.number('quantityLost');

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
          (sheet) =>
            sheet.is('severity', 'fatal') &&
            !sheet.file.incident.nearMiss &&
            isWorkRelated(sheet) &&
            !sheet.people.some((person) => person.is('died', 'yes')),
        ),
        ground('nobody_recorded', 'check', (sheet) => nobodyRecorded(sheet) && sheet.is('anyoneHurt', 'yes')),
        ground(
          'hurt_unknown',
          'check',
          (sheet) => nobodyRecorded(sheet) && sheet.is('anyoneHurt', 'unknown'),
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
        ground('offsite', 'probable', (sheet) => sheet.is('offsite', 'yes')),
        ground('soil_or_water', 'probable', (sheet) =>
          sheet.is('medium', 'soil', 'groundwater', 'surface_water', 'sewer'),
        ),
        ground('unusual_event', 'probable', (sheet) => sheet.is('unusualEvent', 'yes')),
        ground(
          'effect_unknown',
          'check',
          (sheet) => sheet.is('offsite', 'unknown') || sheet.is('unusualEvent', 'unknown'),
        ),
      ],
    },
    {
      party: 'ilt',
      reportable: true,
      instruction: phrase('flags', 'instruction.ilt'),
      source: 'Wvgs art. 47',
      grounds: [
        ground('goods_released', 'probable', (sheet) => (amountLost(sheet) ?? 0) > 0 && inTransport(sheet)),
        ground(
          'goods_unknown',
          'check',
          (sheet) =>
            sheet.is('adr', 'yes', 'unknown') &&
            amountLost(sheet) === undefined &&
            !sheet.file.incident.nearMiss &&
            inTransport(sheet),
        ),
      ],
    },
  ],
  register: [
    ...SERIOUS_OUTCOMES,
    ground('long_absence', 'probable', (person) => (person.workDaysLost ?? 0) > 3),
  ],
};
