import type { Question } from '../records/question';
import type { FieldChange, HistoryEntry } from '../sync/history';
import { answerMaps } from './catalogue';
import type { FormLibrary } from './library';

/** For an answer of the form: the question as it read for the old value, and for the new one. */
export type WordedChange = FieldChange & { fromQuestion?: Question; toQuestion?: Question };
export type WordedEntry = Omit<HistoryEntry, 'changes'> & { changes: WordedChange[] };

const STAMP = 'answerForms.';

/** One incident's history, oldest first, with each answer under the words and unit that it was given to. */
export function withQuestions(entries: readonly HistoryEntry[], library: FormLibrary): WordedEntry[] {
  const stamps = new Map<string, unknown>();
  const answeredTo = new Map<string, Question | undefined>();
  return entries.map((entry) => {
    if (entry.entity !== 'incident') return entry;
    for (const { field, to } of entry.changes)
      if (field.startsWith(STAMP)) stamps.set(field.slice(STAMP.length), to);
    // An answer from another system names no version.
    const versionThen = library.versions.find(({ createdAt }) => createdAt <= entry.at);

    const changes = entry.changes.map((change): WordedChange => {
      const [map, key = ''] = change.field.split('.');
      if (!answerMaps.some((name) => name === map)) return change;
      const before = answeredTo.get(key);
      const [place] = library.origin(key, stamps.get(key), versionThen);
      const after =
        change.to === undefined && before ? before : place && library.withEveryOption(place.question);
      answeredTo.set(key, after);
      return { ...change, fromQuestion: before ?? after, toQuestion: after };
    });
    return { ...entry, changes };
  });
}
