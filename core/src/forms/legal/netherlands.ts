import type { CaseSheet } from '../caseSheet';
import { label } from '../content/build';
import type { InjurySheet } from '../injurySheet';
import type { FlagLevel, Ground, LegalRules } from './duty';

const ground = <S = CaseSheet>(
  code: string,
  level: FlagLevel,
  en: string,
  nl: string,
  applies: (sheet: S) => boolean,
): Ground<S> => ({ code, level, label: label(en, nl), applies });

const ofOurPeople = ({ applies, ...rest }: Ground<InjurySheet>): Ground<CaseSheet> => ({
  ...rest,
  applies: ({ people }) => people.some((person) => person.countsForRates && applies(person)),
});

/** Arbowet art. 9(1). A day admission counts; outpatient care does not. */
const SERIOUS_OUTCOMES: Ground<InjurySheet>[] = [
  ground('death', 'probable', 'death', 'overlijden', (person) => person.is('died', 'yes')),
  ground('permanent', 'probable', 'permanent injury', 'blijvend letsel', (person) =>
    person.is('permanent', 'yes'),
  ),
  ground('admitted', 'probable', 'hospital admission', 'ziekenhuisopname', (person) =>
    person.is('treatment', 'admitted'),
  ),
];

const UNCERTAIN_OUTCOMES: Ground<InjurySheet>[] = [
  ground(
    'possibly_permanent',
    'check',
    'the injury may be permanent',
    'het letsel is mogelijk blijvend',
    (person) => person.is('permanent', 'possibly'),
  ),
  ground(
    'outcome_unknown',
    'check',
    'the treatment or outcome is not known',
    'de behandeling of afloop is niet bekend',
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
      instruction: label('Tell the Arbeidsinspectie at once.', 'Meld dit direct bij de Arbeidsinspectie.'),
      source: 'Arbowet art. 9(1)',
      grounds: [
        ...[...SERIOUS_OUTCOMES, ...UNCERTAIN_OUTCOMES].map(ofOurPeople),
        ground(
          'fatal',
          'probable',
          'classed as fatal',
          'ingedeeld als dodelijk',
          (sheet) =>
            sheet.is('severity', 'fatal') &&
            !sheet.file.incident.nearMiss &&
            isWorkRelated(sheet) &&
            !sheet.people.some((person) => person.is('died', 'yes')),
        ),
        ground(
          'nobody_recorded',
          'check',
          'someone was hurt, but no injured person is recorded',
          'er is iemand gewond, maar er is geen getroffene vastgelegd',
          (sheet) => nobodyRecorded(sheet) && sheet.is('anyoneHurt', 'yes'),
        ),
        ground(
          'hurt_unknown',
          'check',
          'it is not known whether anyone was hurt',
          'het is niet bekend of er iemand gewond is',
          (sheet) => nobodyRecorded(sheet) && sheet.is('anyoneHurt', 'unknown'),
        ),
      ],
    },
    {
      party: 'agency',
      reportable: false,
      instruction: label('Inform the agency.', 'Informeer het uitzendbureau.'),
      grounds: [
        ground(
          'agency_worker',
          'probable',
          'an agency worker was hurt',
          'een uitzendkracht is gewond',
          ({ people }) => people.some((person) => person.is('relation', 'agency')),
        ),
      ],
    },
    {
      party: 'environment_agency',
      reportable: true,
      instruction: label(
        'Tell the competent authority (omgevingsdienst) as soon as possible.',
        'Meld dit zo snel mogelijk bij het bevoegd gezag (omgevingsdienst).',
      ),
      source: 'Omgevingswet, ongewoon voorval',
      grounds: [
        ground('offsite', 'probable', 'an effect beyond the site', 'gevolgen buiten het terrein', (sheet) =>
          sheet.is('offsite', 'yes'),
        ),
        ground(
          'soil_or_water',
          'probable',
          'a release to soil, water or sewer',
          'vrijgekomen in bodem, water of riool',
          (sheet) => sheet.is('medium', 'soil', 'groundwater', 'surface_water', 'sewer'),
        ),
        ground(
          'unusual_event',
          'probable',
          'marked as an unusual event',
          'aangemerkt als ongewoon voorval',
          (sheet) => sheet.is('unusualEvent', 'yes'),
        ),
        ground(
          'effect_unknown',
          'check',
          'the effect on the environment is not known',
          'de gevolgen voor het milieu zijn niet bekend',
          (sheet) => sheet.is('offsite', 'unknown') || sheet.is('unusualEvent', 'unknown'),
        ),
      ],
    },
    {
      party: 'ilt',
      reportable: true,
      instruction: label('Tell the ILT at once.', 'Meld dit direct bij de ILT.'),
      source: 'Wvgs art. 47',
      grounds: [
        ground(
          'goods_released',
          'probable',
          'dangerous goods released in transport',
          'gevaarlijke stoffen vrijgekomen bij vervoer',
          (sheet) => (amountLost(sheet) ?? 0) > 0 && inTransport(sheet),
        ),
        ground(
          'goods_unknown',
          'check',
          'dangerous goods may have been released',
          'er zijn mogelijk gevaarlijke stoffen vrijgekomen',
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
    ground(
      'long_absence',
      'probable',
      'absent for more than three working days',
      'meer dan drie werkdagen verzuim',
      (person) => (person.workDaysLost ?? 0) > 3,
    ),
  ],
};
