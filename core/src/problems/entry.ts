import type { Phrase } from '../text/define';

/** A refusal's wording, and its HTTP status where that is not 400. */
export type ProblemEntry = Phrase & { status?: number };
