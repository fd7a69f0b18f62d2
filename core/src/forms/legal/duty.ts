import type { Party } from '../../records/notice';
import type { Phrase } from '../../text/languages';
import type { Case, InjuryAnswers } from '../injuryAnswers';

/** `probable`: the answers point to a duty. `check`: an answer is missing or uncertain. There is no "not reportable". */
export type FlagLevel = 'probable' | 'check';

export interface Ground<S> {
  code: string;
  level: FlagLevel;
  label: Phrase;
  /** A notice for one of these worse grounds covers this one too. */
  impliedBy?: readonly string[];
  /** What to find out, if it is in doubt. */
  question?: Phrase;
  applies(answers: S): boolean;
}

/** A ground that applies, with the person whom it is about. */
export type Finding = Omit<Ground<never>, 'applies'> & { person?: InjuryAnswers };

/** Someone who has to be told, and the grounds for it. */
export interface Duty {
  party: Party;
  /** A duty towards an authority, which also calls for the full investigation. */
  reportable: boolean;
  instruction: Phrase;
  source?: string;
  grounds: Ground<Case>[];
  personGrounds?: Ground<InjuryAnswers>[];
}

export interface LegalRules {
  duties: Duty[];
  /** Why an injured person goes on the accident register. */
  register: Ground<InjuryAnswers>[];
}
