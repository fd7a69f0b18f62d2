import type { Party } from '../../records/notice';
import type { Phrase } from '../../text/languages';
import type { Case, InjuryAnswers } from '../injuryAnswers';

/** `probable`: the answers point to a duty. `check`: an answer is missing or uncertain. There is no "not reportable". */
export type FlagLevel = 'probable' | 'check';

export interface Ground<S> {
  code: string;
  level: FlagLevel;
  label: Phrase;
  applies(answers: S): boolean;
}

/** Someone who has to be told, and the grounds for it. */
export interface Duty {
  party: Party;
  /** A duty towards an authority, which also calls for the full investigation. */
  reportable: boolean;
  instruction: Phrase;
  source?: string;
  grounds: Ground<Case>[];
}

export interface LegalRules {
  duties: Duty[];
  /** Why an injured person goes on the accident register. */
  register: Ground<InjuryAnswers>[];
}
