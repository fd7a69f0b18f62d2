import type { Option } from '../definition';
import type { FormSettings } from '../library';
import { FULL, is, label, needed, NONE, optional, options, section, yes } from './build';

/** ESAW's list of body parts. */
export const BODY_PARTS = options(
  ['11', 'Head', 'Hoofd'],
  ['12', 'Face', 'Gezicht'],
  ['13', 'Eye', 'Oog'],
  ['14', 'Ear', 'Oor'],
  ['15', 'Teeth', 'Gebit'],
  ['21', 'Neck', 'Nek'],
  ['31', 'Back', 'Rug'],
  ['41', 'Ribs', 'Ribben'],
  ['42', 'Chest', 'Borst'],
  ['43', 'Abdomen, pelvis', 'Buik, bekken'],
  ['51', 'Shoulder', 'Schouder'],
  ['52', 'Arm, elbow', 'Arm, elleboog'],
  ['53', 'Hand'],
  ['54', 'Finger', 'Vinger'],
  ['55', 'Wrist', 'Pols'],
  ['61', 'Hip', 'Heup'],
  ['62', 'Leg, knee', 'Been, knie'],
  ['63', 'Ankle', 'Enkel'],
  ['64', 'Foot', 'Voet'],
  ['65', 'Toe', 'Teen'],
  ['71', 'Whole body', 'Hele lichaam'],
  ['78', 'Several parts', 'Meerdere delen'],
);

export const RELATION_OPTIONS = options(
  ['employee', 'Employee', 'Eigen medewerker'],
  ['agency', 'Agency worker', 'Uitzend- of inleenkracht'],
  ['self_employed', 'Self-employed under our direction', "Zzp'er onder gezag"],
  ['subcontractor', 'Subcontractor', 'Onderaannemer'],
  ['trainee', 'Trainee', 'Stagiair'],
  ['third_party', 'Third party', 'Derde'],
);

export const SIDES = options(['left', 'left', 'links'], ['right', 'right', 'rechts']);

export const hasSides = (part: string) => part === '13' || part === '14' || /^[56]/.test(part);

/** An answer is a part ('53', side not known) or a part and its side ('53_left'). */
export const bodyPartOf = (code: string) => code.slice(0, 2);

export const BODY_PART_OPTIONS: Option[] = BODY_PARTS.flatMap((part) => [
  part,
  ...(hasSides(part.code) ? SIDES : []).map((side) => ({
    code: `${part.code}_${side.code}`,
    label: label(`${part.label.en} (${side.label.en})`, `${part.label.nl} (${side.label.nl})`),
  })),
]);

export const CASE_CLASS_OPTIONS = options(
  ['fat', 'Fatal (FAT)', 'Dodelijk (FAT)'],
  ['lwc', 'Lost time (LWC)', 'Verzuim (LWC)'],
  ['rwc', 'Modified work (RWC)', 'Aangepast werk (RWC)'],
  ['mtc', 'Medical treatment (MTC)', 'Medische behandeling (MTC)'],
  ['fac', 'First aid (FAC)', 'EHBO (FAC)'],
);

const DETAIL = yes('injuryDetail');
const ABSENT = yes('absent');
const DAYS = { min: 0, max: 9999 };

export const INJURY = section('injury', 'Injured person', 'Getroffene', [
  needed('personName', 'text', 'Name', 'Naam', {
    help: label('No citizen service number and no diagnosis.', 'Geen BSN en geen diagnose.'),
  }),
  optional('jobTitle', 'text', 'Job', 'Functie'),
  needed('relation', 'one', 'Relation to us', 'Arbeidsrelatie', {
    options: RELATION_OPTIONS,
  }),
  needed('employer', 'text', 'Employer', 'Werkgever of uitlener', {
    when: is('relation', 'agency', 'self_employed', 'subcontractor', 'trainee', 'third_party'),
  }),
  needed('under18', 'ynu', 'Under 18', 'Jonger dan 18'),
  optional('experience', 'one', 'Time in this job', 'Ervaring in functie', {
    options: options(
      ['under_1_month', 'Under a month', 'Korter dan een maand'],
      ['1_12_months', '1 to 12 months', '1 tot 12 maanden'],
      ['1_5_years', '1 to 5 years', '1 tot 5 jaar'],
      ['over_5_years', 'Over 5 years', 'Langer dan 5 jaar'],
    ),
    when: FULL,
  }),
  needed('injuryType', 'one', 'Type of injury', 'Aard van het letsel', {
    options: options(
      ['010', 'Wound or superficial injury', 'Wond of oppervlakkig letsel'],
      ['020', 'Fracture', 'Botbreuk'],
      ['030', 'Dislocation, sprain', 'Ontwrichting, verstuiking'],
      ['040', 'Amputation', 'Amputatie'],
      ['050', 'Concussion, internal injury', 'Hersenschudding, inwendig letsel'],
      ['060', 'Burn, frostbite', 'Brandwond, bevriezing'],
      ['070', 'Poisoning, infection', 'Vergiftiging, infectie'],
      ['080', 'Drowning, asphyxia', 'Verdrinking, verstikking'],
      ['090', 'Noise, vibration, pressure', 'Geluid, trilling, druk'],
      ['100', 'Heat, cold, radiation', 'Hitte, kou, straling'],
      ['110', 'Shock'],
      ['120', 'Multiple injuries', 'Meervoudig letsel'],
      ['000', 'Not known', 'Niet bekend'],
      ['999', 'Other', 'Anders'],
    ),
    when: DETAIL,
  }),
  needed('bodyParts', 'many', 'Body part and side', 'Lichaamsdeel', {
    options: BODY_PART_OPTIONS,
    when: DETAIL,
  }),
  needed('mechanism', 'one', 'How it happened', 'Wijze van verwonding', {
    options: options(
      ['30_height', 'Fall from height', 'Val van hoogte'],
      ['30_level', 'Fall on the same level', 'Val op gelijke hoogte'],
      ['30_bump', 'Bumped into something', 'Gestoten'],
      ['40', 'Struck or run into', 'Geraakt of aangereden'],
      ['50', 'Sharp object', 'Gesneden of gestoken'],
      ['60', 'Trapped', 'Bekneld'],
      ['70', 'Strain', 'Overbelasting'],
      ['10', 'Electricity, heat, substance', 'Elektriciteit, hitte, stof'],
      ['20', 'Drowned, buried', 'Verdronken, bedolven'],
      ['80', 'Bite, blow', 'Beet, slag'],
      ['99', 'Other', 'Anders'],
    ),
  }),
  optional('agent', 'text', 'Object or substance', 'Betrokken voorwerp of stof'),
  needed('treatment', 'one', 'Treatment', 'Behandeling', {
    options: options(
      NONE,
      ['first_aid', 'First aid', 'EHBO'],
      ['doctor', 'Doctor', 'Huisarts'],
      ['outpatient', 'Emergency room or outpatient', 'SEH of polikliniek'],
      ['admitted', 'Admitted to hospital (day admission too)', 'Ziekenhuisopname (ook dagopname)'],
    ),
  }),
  needed('died', 'ynu', 'Died of the injury', 'Overleden aan het letsel'),
  needed('diedOn', 'date', 'Date of death', 'Datum overlijden', { when: yes('died') }),
  needed('permanent', 'one', 'Permanent injury', 'Blijvend letsel', {
    options: options(['no', 'No', 'Nee'], ['possibly', 'Possibly', 'Mogelijk'], ['yes', 'Yes', 'Ja']),
    when: yes('survived'),
  }),
  needed('absent', 'ynu', 'Absent after the day of the accident', 'Verzuim na de dag van het ongeval', {
    when: yes('survived'),
  }),
  needed('absenceFrom', 'date', 'First day absent', 'Eerste verzuimdag', { when: ABSENT }),
  optional('returnedOn', 'date', 'Back at work on', 'Werk hervat op', {
    help: label('Leave empty while the absence lasts.', 'Laat leeg zolang het verzuim duurt.'),
    when: ABSENT,
  }),
  needed('workDaysLost', 'int', 'Working days lost', 'Verzuimde werkdagen', {
    ...DAYS,
    help: label(
      'Counted Monday to Friday. Change it for another roster.',
      'Geteld van maandag tot en met vrijdag. Pas het aan bij een ander rooster.',
    ),
    when: ABSENT,
  }),
  optional('calendarDaysLost', 'int', 'Calendar days lost', 'Verzuim in kalenderdagen', {
    ...DAYS,
    when: ABSENT,
  }),
  needed('modifiedWork', 'ynu', 'Modified work', 'Aangepast werk', { when: yes('survived') }),
  needed('restrictedDays', 'int', 'Days on modified work', 'Dagen aangepast werk', {
    ...DAYS,
    when: yes('modifiedWork'),
  }),
  optional('caseClass', 'one', 'Case class', 'Letselklasse', {
    options: CASE_CLASS_OPTIONS,
    help: label(
      'Follows from the answers above. Another class needs a reason.',
      'Volgt uit de antwoorden hierboven. Voor een andere klasse is een reden nodig.',
    ),
  }),
  needed('caseClassReason', 'text', 'Reason for this class', 'Reden voor deze klasse', {
    when: yes('classOverridden'),
  }),
]);

/** Whether this is a question about the injury itself, in an organisation that has switched those off. */
export const isSwitchedOff = (key: string, { injuryDetails }: Pick<FormSettings, 'injuryDetails'>) =>
  injuryDetails === false &&
  INJURY.questions.some((question) => question.key === key && question.when === DETAIL);
