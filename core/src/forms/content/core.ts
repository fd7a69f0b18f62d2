import { phrase } from '../../text/translate';
import { severityLabels } from '../../text/vocabulary';
import { optionsFrom } from '../definition';
import type { Option } from '../../records/question';
import { FULL, needed, optional, options, section, yes } from './build';

const SEVERITY_OPTIONS: Option[] = [
  {
    code: 'minor',
    label: severityLabels.minor,
    help: phrase('questions', 'severity.minor.help'),
  },
  {
    code: 'moderate',
    label: severityLabels.moderate,
    help: phrase('questions', 'severity.moderate.help'),
  },
  {
    code: 'serious',
    label: severityLabels.serious,
    help: phrase('questions', 'severity.serious.help'),
  },
  {
    code: 'fatal',
    label: severityLabels.fatal,
    help: phrase('questions', 'severity.fatal.help'),
  },
];

export const LIKELIHOOD_OPTIONS = options('likelihood', '1', '2', '3', '4', '5');

/** These two are fields of the incident itself. */
export const CLASSIFY = section('classify', [
  needed('severity', 'one', { options: SEVERITY_OPTIONS }),
  needed('anyoneHurt', 'ynu'),
]);

export const EVENT = section('event', [
  needed('activity', 'text'),
  needed('immediateAction', 'long'),
  needed('workRelation', 'one', {
    options: ['at_work', 'business_travel', 'commute', 'none'],
  }),
  optional('involved', 'many', {
    options: ['person', 'equipment', 'none'],
  }),
  optional('alsoAffected', 'many', {
    options: ['environment', 'damage'],
  }),
]);

export const RISK = section('risk', [
  needed('potentialSeverity', 'one', {
    options: optionsFrom(severityLabels),
  }),
  needed('likelihood', 'one', { options: LIKELIHOOD_OPTIONS }),
  optional('fullInvestigation', 'one', {
    options: ['no', 'yes'],
    help: true,
  }),
]);

export const INVESTIGATION = section(
  'investigation',
  [needed('investigator', 'member'), optional('witnesses', 'long')],
  FULL,
);

/** Tripod's basic risk factors. "Human error" is left out on purpose: it is where an analysis starts. */
export const ROOT_CAUSE_OPTIONS = options(
  'rootCauses',
  'organisation',
  'incompatible_goals',
  'communication',
  'procedures',
  'design',
  'hardware',
  'maintenance',
  'housekeeping',
  'error_enforcing_conditions',
  'training',
  'defences',
);

export const DIRECT_CAUSE = needed('directCause', 'long', {
  help: true,
});

export const ROOT_CAUSES = needed('rootCauses', 'many', {
  options: ROOT_CAUSE_OPTIONS,
  help: true,
  when: FULL,
});

/** The employer's report to the inspectorate needs these, whichever the profile. */
export const riskAssessment = (ask: typeof needed) => [
  ask('riskAssessment', 'one', { options: ['adequate', 'updated', 'risk_missing'], when: FULL }),
  optional('riskAssessmentText', 'long', { when: { key: 'riskAssessment' } }),
];

export const HURT = yes('hurt');
