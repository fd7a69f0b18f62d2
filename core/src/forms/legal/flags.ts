import type { Notice } from '../../records/notice';
import type { Language } from '../../text/languages';
import { translator } from '../../text/translate';
import type { Case, InjuryAnswers } from '../injuryAnswers';
import type { Duty, FlagLevel, Ground, LegalRules } from './duty';
import { NETHERLANDS } from './netherlands';

const RULES_BY_COUNTRY: Partial<Record<string, LegalRules>> = { NL: NETHERLANDS };

export const hasLegalRules = (country: string) => RULES_BY_COUNTRY[country] !== undefined;

export interface Flag {
  duty: Duty;
  level: FlagLevel;
  grounds: Ground<Case>[];
}

/** The duties that the answers point to, whether or not anyone has acted on them. */
export function dutiesOf(answers: Case): Flag[] {
  const flags: Flag[] = [];
  for (const duty of RULES_BY_COUNTRY[answers.library.settings.country]?.duties ?? []) {
    const found = duty.grounds.filter((ground) => ground.applies(answers));
    if (!found.length) continue;
    const level = found.some((ground) => ground.level === 'probable') ? 'probable' : 'check';
    flags.push({ duty, level, grounds: found.filter((ground) => ground.level === level) });
  }
  return flags;
}

/** A written reason covers only the grounds that it was written for: a later hospital admission flags again. */
function isSettled({ duty, grounds }: Flag, notices: readonly Notice[]): boolean {
  const given = notices.filter(({ party }) => party === duty.party);
  return (
    given.some(({ notifiedAt }) => notifiedAt) ||
    grounds.every(({ code }) => given.some((notice) => notice.grounds.includes(code)))
  );
}

/** Drafts raise no flags, nor does imported history until someone works on its form. */
export function flaggedDuties(answers: Case): Flag[] {
  const { status, importId, formId } = answers.file.incident;
  return status === 'draft' || (importId && !formId) ? [] : dutiesOf(answers);
}

/** The flags that still need a notification or a written reason. */
export function openFlags(answers: Case): Flag[] {
  return flaggedDuties(answers).filter((flag) => !isSettled(flag, answers.file.notices ?? []));
}

/** Why this person goes on the accident register; empty if nothing says so. */
export function registerGrounds(person: InjuryAnswers): Ground<InjuryAnswers>[] {
  const { library, file } = person.incident;
  if (file.incident.status === 'draft' || !person.countsForRates) return [];
  return (RULES_BY_COUNTRY[library.settings.country]?.register ?? []).filter((ground) =>
    ground.applies(person),
  );
}

export function describeFlag({ duty, level, grounds }: Flag, language: Language): string {
  return translator('flags', language)(duty.reportable ? level : 'inform', {
    grounds: grounds.map(({ label }) => label[language]).join(', '),
    instruction: duty.instruction[language],
  });
}
