import type { CaseAnswers } from '../forms/caseAnswers';
import { labelIn } from '../forms/definition';
import { describeFinding, untoldOutcomes } from '../forms/legal/flags';
import { personTitle } from '../forms/people';
import type { Organisation } from '../records/organisation';
import { excerpt } from '../text/excerpt';
import type { Language } from '../text/languages';
import { translator, type TextKey } from '../text/translate';
import { causeName, causesOf } from './causes';
import { causesWithoutMeasure, measuresOf } from './measures';
import { signoffsOf } from './signoffs';

/** Where it can be filled in: in the organisation's settings, or on one of the incident's tabs. */
export type GapPlace = 'organisation' | 'overview' | 'standard' | 'investigation' | 'analysis' | 'actions';

export interface ReportGap {
  place: GapPlace;
  text: string;
}

export type Company = Pick<Organisation, 'address' | 'registrationNumber'>;

const QUESTIONS = ['activity', 'immediateAction', 'investigator', 'whyNotHigher'];
const PERSON_QUESTIONS = ['personName', 'jobTitle', 'relation', 'employer', 'injuryType', 'treatment'];

/** Only the Dutch inspectorate asks for this report, and only after someone was hurt. */
export const hasEmployerReport = (answers: CaseAnswers) =>
  answers.library.settings.country === 'NL' &&
  (answers.is('anyoneHurt', 'yes') || answers.people.length > 0 || !!answers.file.inquiries?.length);

export const notificationsOf = ({ file }: CaseAnswers) =>
  (file.notices ?? []).filter(({ party, notifiedAt }) => party === 'inspectorate' && notifiedAt);

export const riskDocumentsOf = ({ file }: CaseAnswers) =>
  (file.documents ?? []).filter(({ documentType }) => documentType === 'risk_assessment');

/** What the employer's report to the inspectorate still lacks, in the report's order. */
export function reportGaps(answers: CaseAnswers, company: Company, language: Language): ReportGap[] {
  const t = translator('reportGaps', language);
  const { file, library, people, actions } = answers;
  const { incident, site, moments = [], analyses = [] } = file;
  const gaps: ReportGap[] = [];
  const want = (isThere: unknown, place: GapPlace, key: TextKey<'reportGaps'>, name = '', list = '') => {
    if (!isThere) gaps.push({ place, text: t(key, { name: excerpt(name, 80), list }) });
  };
  const unanswered = (set: CaseAnswers | CaseAnswers['people'][number], keys: string[]) =>
    keys
      .flatMap((key) => (set.value(key) === undefined && set.placeOf(key)) || [])
      .map(({ question }) => labelIn(question.label, language))
      .join(', ');

  want(company.address && company.registrationNumber, 'organisation', 'company');
  want(notificationsOf(answers).length, 'standard', 'notification');
  for (const finding of notificationsOf(answers).length ? untoldOutcomes(answers) : [])
    want(false, 'standard', 'untold', describeFinding(finding, language));
  want(people.length, 'standard', 'nobody');
  for (const person of people) {
    const list = unanswered(person, PERSON_QUESTIONS);
    want(!list, 'standard', 'person', personTitle(person, language), list);
  }
  want(incident.description, 'overview', 'description');
  want(incident.address || site, 'overview', 'place');
  const list = unanswered(answers, QUESTIONS);
  want(!list, 'standard', 'answers', '', list);
  want(moments.length, 'investigation', 'timeline');
  want(analyses.length, 'analysis', 'method');

  const causes = causesOf(answers);
  const nameOf = (cause: (typeof causes)[number]) => causeName(library, cause, language);
  const underlying = causes.filter(({ source }) => source !== 'direct');
  want(causes.length > underlying.length, 'investigation', 'directCause');
  want(underlying.length, 'investigation', 'underlyingCauses');
  for (const cause of underlying) want(cause.text, 'investigation', 'onlyTicked', nameOf(cause));
  want(answers.value('riskAssessment') || riskDocumentsOf(answers).length, 'standard', 'riskAssessment');

  want(actions.length, 'actions', 'measures');
  for (const cause of actions.length ? causesWithoutMeasure(answers) : [])
    want(false, 'investigation', 'noMeasure', nameOf(cause));
  const loose = measuresOf(answers).find(({ cause }) => !cause)?.measures ?? [];
  for (const { action } of causes.length ? loose : []) want(false, 'actions', 'noCause', action.title);
  for (const { controlLevel, title } of actions) want(controlLevel, 'actions', 'noLevel', title);

  const states = signoffsOf(file).map(({ state }) => state);
  want(states.includes('signed'), 'investigation', states.includes('changed') ? 'signedEarlier' : 'unsigned');
  return gaps;
}

/** The inspectorate says that it always investigates these itself. */
export const isInspectoratesOwn = ({ people }: CaseAnswers) =>
  people.some((person) => person.is('died', 'yes') || person.is('under18', 'yes'));
