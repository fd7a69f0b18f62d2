import type { Party } from '../../records/notice';
import { isCounted } from '../../rules/status';
import type { Language } from '../../text/languages';
import { translator } from '../../text/translate';
import type { Case, InjuryAnswers } from '../injuryAnswers';
import { coverKey, uncovered } from './cover';
import type { Duty, Finding, FlagLevel, Ground, LegalRules } from './duty';
import { NETHERLANDS } from './netherlands';

const RULES_BY_COUNTRY: Partial<Record<string, LegalRules>> = { NL: NETHERLANDS };

export const hasLegalRules = (country: string) => RULES_BY_COUNTRY[country] !== undefined;

export interface Flag {
  duty: Duty;
  level: FlagLevel;
  /** Those of the flag's level. */
  grounds: Finding[];
}

const dutiesIn = ({ library }: Case) => RULES_BY_COUNTRY[library.settings.country]?.duties ?? [];

function findings(answers: Case, { grounds, personGrounds = [] }: Duty): Finding[] {
  const found: Finding[] = [
    ...answers.people.flatMap((person) =>
      personGrounds.filter((ground) => ground.applies(person)).map((ground) => ({ ...ground, person })),
    ),
    ...grounds.filter((ground) => ground.applies(answers)),
  ];
  // That the treatment is unknown adds nothing to a death.
  const isMoot = ({ level, impliedBy, person }: Finding) =>
    level === 'check' && found.some((worse) => worse.person === person && impliedBy?.includes(worse.code));
  return found.filter((finding) => !isMoot(finding));
}

/** Every ground for telling this party, whether or not anyone has acted on it. */
export const findingsFor = (answers: Case, party: Party | undefined): Finding[] =>
  dutiesIn(answers).flatMap((duty) => (duty.party === party ? findings(answers, duty) : []));

export const noticesTo = ({ file }: Case, party: Party | undefined) =>
  (file.notices ?? []).filter((notice) => notice.party === party);

function flagOf(duty: Duty, found: Finding[]): Flag | [] {
  if (!found.length) return [];
  const level = found.some((finding) => finding.level === 'probable') ? 'probable' : 'check';
  return { duty, level, grounds: found.filter((finding) => finding.level === level) };
}

/** The duties that the answers point to, whether or not anyone has acted on them. */
export const dutiesOf = (answers: Case): Flag[] =>
  dutiesIn(answers).flatMap((duty) => flagOf(duty, findings(answers, duty)));

/** Drafts raise no flags, nor does imported history until someone works on its form. Voiding clears none. */
export function flaggedDuties(answers: Case): Flag[] {
  const { status, importId, formId } = answers.file.incident;
  return status === 'draft' || (importId && !formId) ? [] : dutiesOf(answers);
}

/** The grounds for telling this party that no notification or written reason covers. */
export const openFindings = (answers: Case, party: Party | undefined) =>
  uncovered(findingsFor(answers, party), noticesTo(answers, party));

/** The flags that still need a notification or a written reason. */
export function openFlags(answers: Case): Flag[] {
  return flaggedDuties(answers).flatMap(({ duty }) => flagOf(duty, openFindings(answers, duty.party)));
}

/** The serious outcomes that the inspectorate has not been told of, although it may have been told of others. */
export const untoldOutcomes = (answers: Case): Finding[] =>
  openFlags(answers).flatMap(({ duty, level, grounds }) =>
    duty.party === 'inspectorate' && level === 'probable' ? grounds : [],
  );

/** What a new notice can be given for: what is open, or else all of it once more. */
export function coverable(answers: Case, party: Party | undefined): Finding[] {
  const open = openFindings(answers, party);
  return open.length ? open : findingsFor(answers, party);
}

/** What it covers unless its author says otherwise: not a doubt about someone whom the flag did not name. */
export function likelyCovers(answers: Case, party: Party | undefined): string[] {
  const found = coverable(answers, party);
  const probable = found.filter(({ level }) => level === 'probable');
  return found
    .filter(
      ({ person }) => !person || !probable.length || probable.some((finding) => finding.person === person),
    )
    .map(coverKey);
}

/** Why this person goes on the accident register; empty if nothing says so. */
export function registerGrounds(person: InjuryAnswers): Ground<InjuryAnswers>[] {
  const { library, file } = person.incident;
  if (!isCounted(file.incident) || !person.countsForRates) return [];
  return (RULES_BY_COUNTRY[library.settings.country]?.register ?? []).filter((ground) =>
    ground.applies(person),
  );
}

/** Among several people it gives the number, and never a name. */
export function describeFinding({ label, person }: Finding, language: Language): string {
  if (!person || person.incident.people.length === 1) return label[language];
  return translator('flags', language)('ofPerson', { ground: label[language], number: person.position });
}

export function describeFlag({ duty, level, grounds }: Flag, language: Language): string {
  const flag = translator('flags', language)(duty.reportable ? level : 'inform', {
    grounds: grounds.map((finding) => describeFinding(finding, language)).join(', '),
    instruction: duty.instruction[language],
  });
  return [flag, ...new Set(grounds.flatMap(({ question }) => question?.[language] ?? []))].join(' ');
}
