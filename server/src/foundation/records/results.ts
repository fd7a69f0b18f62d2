import { canSee } from '@incident/core/access/policy';
import { canSeeField } from '@incident/core/access/sensitivity';
import { parentOf } from '@incident/core/kinds/kinds';
import type { ProblemCode } from '@incident/core/problems';
import type { Records } from '@incident/core/records/entities';
import type { Overwritten } from '@incident/core/records/lostValues';
import { noteSchema } from '@incident/core/records/note';
import type { Actor } from '@incident/core/rules/permissions';
import type { ChangeResult, Edit } from '@incident/core/sync/protocol';
import { isAmong } from '../db/dialects';
import { statement } from '../db/statement';
import type { Db } from '../db/tables';
import { resultSubject } from './pendingRows';
import type { ResultRow } from './tables';

/** After a restore, the record that such a change waits for may still be on its way from another device. */
const worthAnotherTry: readonly ProblemCode[] = ['not_found', 'unknown_site', 'unknown_member'];

const findResults = statement(({ orgId, ids }: { orgId: string; ids: string }, db) =>
  db
    .selectFrom('change_results')
    .selectAll()
    .where('org_id', '=', orgId)
    .where(isAmong(db, 'id', ids)),
);

const findConflicts = statement(({ subjects }: { subjects: string }, db) =>
  db
    .selectFrom('change_results')
    .selectAll()
    .where(isAmong(db, 'subject', subjects))
    .where('subject', 'is not', null),
);

/** What changes were first answered, so that each applies once however often it is sent. For one transaction. */
export class Results {
  /** By member, and then by change id. */
  private readonly byMember = new Map<string, Map<string, ResultRow>>();
  /** The results that held a conflict, on the records that this transaction's notes are about. */
  private conflicts: ResultRow[] = [];

  constructor(
    private readonly db: Db,
    private readonly orgId: string,
    private readonly records: Records,
  ) {}

  async load(changes: readonly (Edit & { id?: string })[]) {
    const { db, orgId } = this;
    const ids: string[] = [];
    const noted: string[] = [];
    for (const { id, fields } of changes) {
      if (id) ids.push(id);
      const note = fields?.note ? noteSchema.safeParse(fields.note).data : undefined;
      if (note?.kind === 'overwritten') noted.push(resultSubject(orgId, note.recordId));
    }
    if (noted.length > 0) this.conflicts = await findConflicts(db, { subjects: JSON.stringify(noted) });
    if (ids.length === 0) return;
    for (const row of await findResults(db, { orgId, ids: JSON.stringify(ids) })) this.add(row);
  }

  private add(row: ResultRow) {
    const rows = this.byMember.get(row.uid);
    if (rows) rows.set(row.id, row);
    else this.byMember.set(row.uid, new Map([[row.id, row]]));
  }

  /** The first result again, less any values that the member has since lost the right to see. */
  repeat(actor: Actor, { id, entity, recordId }: Edit & { id?: string }): ChangeResult | undefined {
    const row = id && this.byMember.get(actor.uid)?.get(id);
    if (!row) return undefined;
    const result: ChangeResult = { id: row.id, ...JSON.parse(row.result) };
    const record = row.subject === resultSubject(this.orgId, recordId) && this.records.get(entity, recordId);
    if (!record || !row.overwritten) return result;
    if (!canSee(actor, entity, record, parentOf(entity, record, this.records))) return result;
    const lost: Overwritten[] = JSON.parse(row.overwritten);
    return { ...result, overwritten: lost.filter(({ field }) => canSeeField(actor, entity, field)) };
  }

  /** Gives the row to store, unless the change may be sent again for another answer. */
  remember(
    { uid }: Actor,
    { recordId, fields }: Edit,
    { id, status, number, error, dropped, overwritten }: ChangeResult,
  ): ResultRow | undefined {
    // A note's id follows from its change, and must stay free for the true note.
    if (error && (worthAnotherTry.includes(error.code) || fields?.note)) return undefined;
    const row = {
      org_id: this.orgId,
      id,
      uid,
      result: JSON.stringify({ status, number, error, dropped }),
      overwritten: overwritten ? JSON.stringify(overwritten) : null,
      subject: overwritten ? resultSubject(this.orgId, recordId) : null,
    };
    this.add(row);
    return row;
  }

  conflictsMetBy({ uid }: Actor, recordId: string) {
    const subject = resultSubject(this.orgId, recordId);
    // After a restore, a note can come in the same push as its change.
    return [...this.conflicts, ...(this.byMember.get(uid)?.values() ?? [])]
      .filter((row) => row.uid === uid && row.subject === subject)
      .flatMap(({ id, overwritten }) =>
        (JSON.parse(overwritten ?? '[]') as Overwritten[]).map((lost) => ({ ...lost, changeId: id })),
      );
  }
}
