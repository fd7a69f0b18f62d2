import { severityLabels } from '../../text/vocabulary';
import { optionsFrom, type Option } from '../definition';
import { FULL, label, needed, optional, options, section, yes } from './build';

const SEVERITY_OPTIONS: Option[] = [
  {
    code: 'minor',
    label: severityLabels.minor,
    help: label(
      'First aid at most; damage or a spill that is put right the same day.',
      'Hooguit EHBO; schade of een lekkage die dezelfde dag is verholpen.',
    ),
  },
  {
    code: 'moderate',
    label: severityLabels.moderate,
    help: label(
      'Medical treatment, modified work or a short absence; a repair or clean-up on site.',
      'Medische behandeling, aangepast werk of kort verzuim; herstel of opruiming op het terrein.',
    ),
  },
  {
    code: 'serious',
    label: severityLabels.serious,
    help: label(
      'Hospital admission, permanent injury or a long absence; major damage or harm beyond the site.',
      'Ziekenhuisopname, blijvend letsel of lang verzuim; grote schade of gevolgen buiten het terrein.',
    ),
  },
  {
    code: 'fatal',
    label: severityLabels.fatal,
    help: label('Someone died.', 'Er is iemand overleden.'),
  },
];

export const LIKELIHOOD_OPTIONS = options(
  ['1', 'Very unlikely', 'Zeer onwaarschijnlijk'],
  ['2', 'Unlikely', 'Onwaarschijnlijk'],
  ['3', 'Possible', 'Mogelijk'],
  ['4', 'Likely', 'Waarschijnlijk'],
  ['5', 'Almost certain', 'Vrijwel zeker'],
);

/** These two are fields of the incident itself. */
export const CLASSIFY = section('classify', 'Classification', 'Indeling', [
  needed('severity', 'one', 'Severity', 'Ernst', { options: SEVERITY_OPTIONS }),
  needed('anyoneHurt', 'ynu', 'Was anyone hurt?', 'Is er iemand gewond?'),
]);

export const EVENT = section('event', 'The event', 'De gebeurtenis', [
  needed('activity', 'text', 'Work being done', 'Werkzaamheden op dat moment'),
  needed('immediateAction', 'long', 'What was done straight away?', 'Direct genomen maatregelen'),
  needed('workRelation', 'one', 'Relation to work', 'Relatie met het werk', {
    options: options(
      ['at_work', 'At work', 'Tijdens werk'],
      ['business_travel', 'Business travel', 'Werkverkeer'],
      ['commute', 'Commute', 'Woon-werkverkeer'],
      ['none', 'Not work-related', 'Niet werkgerelateerd'],
    ),
  }),
  optional('involved', 'many', 'Who or what was involved?', 'Wie of wat was erbij betrokken?', {
    options: options(
      ['person', 'A person', 'Een persoon'],
      ['equipment', 'Work equipment', 'Een arbeidsmiddel'],
    ),
  }),
  optional('alsoAffected', 'many', 'Other consequences', 'Andere gevolgen', {
    options: options(
      ['environment', 'Harm to the environment', 'Gevolgen voor het milieu'],
      ['damage', 'Damage', 'Materiële schade'],
    ),
  }),
]);

export const RISK = section('risk', 'Risk', 'Risico', [
  needed('potentialSeverity', 'one', 'Worst credible outcome', 'Potentiële ernst', {
    options: optionsFrom(severityLabels),
  }),
  needed('likelihood', 'one', 'Chance of recurrence', 'Kans op herhaling', { options: LIKELIHOOD_OPTIONS }),
  optional('fullInvestigation', 'one', 'Depth of investigation', 'Diepgang van het onderzoek', {
    options: options(
      ['no', 'Short form', 'Kort formulier'],
      ['yes', 'Full investigation', 'Volledig onderzoek'],
    ),
    help: label(
      'Lost time, a serious or fatal (potential) outcome and a duty to report always get the full investigation.',
      'Bij verzuim, een (mogelijk) ernstige of dodelijke afloop en bij een meldplicht is het onderzoek altijd volledig.',
    ),
  }),
]);

export const INVESTIGATION = section(
  'investigation',
  'Investigation',
  'Onderzoek',
  [
    needed('investigator', 'member', 'Lead investigator', 'Onderzoeker'),
    optional('witnesses', 'long', 'Witnesses', 'Getuigen'),
  ],
  FULL,
);

/** Tripod's basic risk factors. "Human error" is left out on purpose: it is where an analysis starts. */
export const ROOT_CAUSE_OPTIONS = options(
  ['organisation', 'Organisation', 'Organisatie'],
  ['incompatible_goals', 'Incompatible goals', 'Strijdige doelstellingen'],
  ['communication', 'Communication', 'Communicatie'],
  ['procedures', 'Procedures'],
  ['design', 'Design', 'Ontwerp'],
  ['hardware', 'Hardware', 'Materieel'],
  ['maintenance', 'Maintenance', 'Onderhoud'],
  ['housekeeping', 'Housekeeping', 'Orde en netheid'],
  ['error_enforcing_conditions', 'Error-enforcing conditions', 'Omgevingsfactoren'],
  ['training', 'Training', 'Opleiding'],
  ['defences', 'Defences', 'Beschermingsmiddelen'],
);

export const DIRECT_CAUSE = needed('directCause', 'long', 'Direct cause', 'Directe oorzaak', {
  help: label(
    'The act or condition that led straight to the event.',
    'De handeling of situatie die direct tot de gebeurtenis leidde.',
  ),
});

export const ROOT_CAUSES = needed('rootCauses', 'many', 'Root causes', 'Basisoorzaken', {
  options: ROOT_CAUSE_OPTIONS,
  help: label(
    'The basic risk factors: what in the organisation made this possible?',
    'De basisrisicofactoren: wat in de organisatie maakte dit mogelijk?',
  ),
  when: FULL,
});

export const HURT = yes('hurt');
