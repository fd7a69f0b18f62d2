import { isDeepStrictEqual } from 'node:util';
import type { ChangeResult } from '@incident/core/sync/protocol';
import { version } from 'uuid';
import { copyOf, find, keyOf, put, valueOf, type Json, type Snapshot } from './oracle/records';
import type { FieldEdit } from './oracle/winner';

/** What the server stored for one change. */
export interface Commit {
  uid: string;
  changeId: string;
  writes: { entity: string; id: string; after?: Json }[];
}

const ANSWER_MAPS = ['standardFields', 'industryFields', 'answerForms'];

export function fieldsThatDiffer(before: Json, after: Json): string[] {
  const fields = Object.keys({ ...before, ...after }).flatMap((name) =>
    ANSWER_MAPS.includes(name)
      ? Object.keys({ ...before[name], ...after[name] }).map((key) => `${name}.${key}`)
      : name,
  );
  return fields.filter((field) => !isDeepStrictEqual(valueOf(before, field), valueOf(after, field)));
}

/** The server's records, followed change by change, so that each change of a batch is judged on what it met. */
export class Mirror {
  /** Another object after every change. */
  state = {};

  constructor(
    readonly records: Snapshot = new Map(),
    readonly deleted = new Set<string>(),
    private readonly edits = new Map<string, readonly FieldEdit[]>(),
    /** The answer that each change got, by its id. */
    readonly answers = new Map<string, ChangeResult>(),
  ) {}

  copy(): Mirror {
    return new Mirror(
      copyOf(this.records),
      new Set(this.deleted),
      new Map(this.edits),
      new Map(this.answers),
    );
  }

  wasApplied(changeId: string): boolean {
    return this.answers.get(changeId)?.status === 'applied';
  }

  /** Oldest first. The value that a record was created with is no edit, unless its id is derived. */
  editsOf(entity: string, id: string, field: string): readonly FieldEdit[] {
    return this.edits.get(`${keyOf(entity, id)} ${field}`) ?? [];
  }

  /** Puts the step as its author meant it in the place of whatever that version did to the status. */
  noteStep(entity: string, id: string, step: FieldEdit) {
    const others = this.editsOf(entity, id, 'status').filter(({ version }) => version !== step.version);
    this.edits.set(`${keyOf(entity, id)} status`, [...others, step]);
  }

  take({ writes }: Commit, device: string, at: number) {
    this.state = {};
    for (const { entity, id, after } of writes) {
      const key = keyOf(entity, id);
      const before = find(this.records, entity, id);
      put(this.records, entity, id, after);
      if (!after) {
        this.deleted.add(key);
        continue;
      }
      // Two people can each be the first to write a record whose id is derived. Its first status is no step.
      const isShared = device !== 'server' && version(id) === 5;
      const first = isShared ? fieldsThatDiffer({}, after).filter((field) => field !== 'status') : [];
      for (const field of before ? fieldsThatDiffer(before, after) : first) {
        const edit = {
          version: after.version,
          device,
          at,
          from: before && valueOf(before, field),
          to: valueOf(after, field),
        };
        this.edits.set(`${key} ${field}`, [...this.editsOf(entity, id, field), edit]);
      }
    }
  }
}
