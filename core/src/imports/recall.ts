import { optionsOf } from '../forms/definition';
import { fold } from '../text/fold';
import { LEAVE_EMPTY, type ColumnView, type ImportOptions, type Reading } from './protocol';
import { findTarget, type Target } from './targets';
import { isNameList } from './words';

export interface EarlierChoices {
  fileName: string;
  headings: string[];
  options: ImportOptions;
}

/** A register gains and loses a column over the years. */
const SHARED_HEADINGS = 0.75;

/**
 * What was chosen for the latest file with these columns, as far as it still applies: a site or a question may
 * be gone, and a new column keeps its proposal.
 */
export function recallChoices(
  earlier: readonly EarlierChoices[],
  present: readonly ColumnView[],
  targets: readonly Target[],
): Reading['remembered'] {
  const spellings = new Map(present.map(({ heading }) => [fold(heading), heading]));
  const spelled = (heading: string) => spellings.get(fold(heading));
  const last = earlier.find(
    ({ headings }) => headings.filter(spelled).length >= headings.length * SHARED_HEADINGS,
  );
  if (!last) return undefined;

  const { columns, leaveOut, words, defaults, dateOrder, dateOrders, decimalMark } = last.options;
  const known = new Set(last.headings.map(fold));
  const proposals = present.flatMap(({ heading, target }) =>
    target && !known.has(fold(heading)) ? [[target, heading]] : [],
  );
  /** By the target's whole key, without what `keep` gives nothing for. */
  function perTarget<Value>(
    given: Record<string, Value>,
    keep: (value: Value, target: Target) => Value | undefined,
  ) {
    return Object.fromEntries(
      Object.entries(given).flatMap(([key, value]) => {
        const target = findTarget(targets, key);
        const kept = target && keep(value, target);
        return target && kept !== undefined ? [[target.key, kept] as const] : [];
      }),
    );
  }
  // A name that had no site or member may have one by now.
  const isOffered = (target: Target, code: unknown) =>
    code === LEAVE_EMPTY ? !isNameList(target) : optionsOf(target.question).some((one) => one.code === code);

  const options: ImportOptions = {
    columns: columns && { ...Object.fromEntries(proposals), ...perTarget(columns, spelled) },
    leaveOut: leaveOut?.flatMap((heading) => spelled(heading) ?? []),
    words:
      words &&
      perTarget(words, (chosen, target) =>
        Object.fromEntries(Object.entries(chosen).filter(([, code]) => isOffered(target, code))),
      ),
    defaults: defaults && perTarget(defaults, (code, target) => (isOffered(target, code) ? code : undefined)),
    dateOrder,
    dateOrders: dateOrders && perTarget(dateOrders, (order) => order),
    decimalMark,
  };
  return Object.values(options).some(Boolean) ? { fileName: last.fileName, options } : undefined;
}
