import { phraseFrom } from '../../text/languages';
import { labelIn } from '../definition';
import type { Option } from '../../records/question';
import type { FormSettings } from '../../records/organisation';
import { FULL, is, needed, optional, options, section, yes } from './build';

/** ESAW's list of body parts. */
export const BODY_PARTS = options(
  'bodyParts',
  '11',
  '12',
  '13',
  '14',
  '15',
  '21',
  '31',
  '41',
  '42',
  '43',
  '51',
  '52',
  '53',
  '54',
  '55',
  '61',
  '62',
  '63',
  '64',
  '65',
  '71',
  '78',
);

export const RELATION_OPTIONS = options(
  'relation',
  'employee',
  'agency',
  'self_employed',
  'subcontractor',
  'trainee',
  'third_party',
);

export const SIDES = options('side', 'left', 'right');

export const hasSides = (part: string) => part === '13' || part === '14' || /^[56]/.test(part);

/** An answer is a part ('53', side not known) or a part and its side ('53_left'). */
export const bodyPartOf = (code: string) => code.slice(0, 2);

export const BODY_PART_OPTIONS: Option[] = BODY_PARTS.flatMap((part) => [
  part,
  ...(hasSides(part.code) ? SIDES : []).map((side) => ({
    code: `${part.code}_${side.code}`,
    label: phraseFrom((language) => `${labelIn(part.label, language)} (${labelIn(side.label, language)})`),
  })),
]);

export const CASE_CLASS_OPTIONS = options('caseClass', 'fat', 'lwc', 'rwc', 'mtc', 'fac');

const DETAIL = yes('injuryDetail');
const ABSENT = yes('absent');
const DAYS = { min: 0, max: 9999 };

export const INJURY = section('injury', [
  needed('personName', 'text', {
    help: true,
  }),
  optional('jobTitle', 'text'),
  needed('relation', 'one', {
    options: RELATION_OPTIONS,
  }),
  needed('employer', 'text', {
    when: is('relation', 'agency', 'self_employed', 'subcontractor', 'trainee', 'third_party'),
  }),
  needed('under18', 'ynu'),
  optional('experience', 'one', {
    options: ['under_1_month', '1_12_months', '1_5_years', 'over_5_years'],
    when: FULL,
  }),
  needed('injuryType', 'one', {
    options: [
      '010',
      '020',
      '030',
      '040',
      '050',
      '060',
      '070',
      '080',
      '090',
      '100',
      '110',
      '120',
      '000',
      '999',
    ],
    when: DETAIL,
  }),
  needed('bodyParts', 'many', {
    options: BODY_PART_OPTIONS,
    when: DETAIL,
  }),
  needed('mechanism', 'one', {
    options: ['30_height', '30_level', '30_bump', '40', '50', '60', '70', '10', '20', '80', '99'],
  }),
  optional('agent', 'text'),
  needed('treatment', 'one', {
    options: ['none', 'first_aid', 'doctor', 'outpatient', 'admitted'],
  }),
  needed('died', 'ynu'),
  needed('diedOn', 'date', { when: yes('died') }),
  needed('permanent', 'one', {
    options: ['no', 'possibly', 'yes'],
    when: yes('survived'),
  }),
  needed('absent', 'ynu', {
    when: yes('survived'),
  }),
  needed('absenceFrom', 'date', { when: ABSENT }),
  optional('returnedOn', 'date', {
    help: true,
    when: ABSENT,
  }),
  needed('workDaysLost', 'int', {
    ...DAYS,
    help: true,
    when: ABSENT,
  }),
  optional('workDaysReason', 'text', { help: true, when: yes('fewerWorkDays') }),
  optional('calendarDaysLost', 'int', {
    ...DAYS,
    when: ABSENT,
  }),
  needed('modifiedWork', 'ynu', { when: yes('survived') }),
  needed('restrictedDays', 'int', {
    ...DAYS,
    when: yes('modifiedWork'),
  }),
  optional('caseClass', 'one', {
    options: CASE_CLASS_OPTIONS,
    help: true,
  }),
  needed('caseClassReason', 'text', {
    when: yes('classOverridden'),
  }),
]);

/** Whether this is a question about the injury itself, in an organisation that has switched those off. */
export const isSwitchedOff = (key: string, { injuryDetails }: Pick<FormSettings, 'injuryDetails'>) =>
  injuryDetails === false &&
  INJURY.questions.some((question) => question.key === key && question.when === DETAIL);
