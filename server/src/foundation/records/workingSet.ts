import { Refusal } from '@incident/core/problems';
import { parentKeyOf } from '@incident/core/kinds/kinds';
import type { BaseRecord } from '@incident/core/records/base';
import type { Records, Entity, RecordKey, RecordOf } from '@incident/core/records/entities';
import type { Stamps } from '@incident/core/records/stamps';
import { isStaff } from '@incident/core/rules/members';
import { isAmong } from '../db/dialects';
import { statement } from '../db/statement';
import type { Db } from '../db/tables';
import { isDamaged, recordIn } from './checksum';

/** A record as the transaction has it now. */
export interface Held {
  entity: Entity;
  id: string;
  parent: RecordKey | undefined;
  createdSeq: number;
  /** Undefined once deleted, or when damaged. */
  record: BaseRecord | undefined;
  isDamaged?: boolean;
  stamps: Stamps | undefined;
}

const inOrganisation = (db: Db, orgId: string) =>
  db
    .selectFrom('records')
    .select(['id', 'entity', 'parent_id', 'created_seq', 'stamps', 'data', 'checksum'])
    .where('org_id', '=', orgId);

const findBy = (column: 'id' | 'parent_id') =>
  statement(({ orgId, ids }: { orgId: string; ids: string }, db) =>
    inOrganisation(db, orgId).where(isAmong(db, column, ids)),
  );
const [findById, findByParent] = [findBy('id'), findBy('parent_id')];

const findStaff = statement(({ orgId }: { orgId: string }, db) =>
  db.selectFrom('staff').select('uid').where('org_id', '=', orgId),
);

/** Thrown through a rule that asks for something not loaded yet; `loadAndRead` loads it and runs the rule again. */
class NotLoaded {
  constructor(readonly load: () => Promise<void>) {}
}

/**
 * The records that one transaction has read or written. The rules in `core` are synchronous and the database
 * is not, so what a batch is likely to need is fetched in bulk, and anything else on demand.
 */
export class WorkingSet implements Records {
  /** Records of different kinds may share an id. */
  private readonly byId = new Map<string, Held[]>();
  private readonly loadedIds = new Set<string>();
  private readonly byParent = new Map<string, Held[]>();
  private readonly loadedParents = new Set<string>();
  private readonly lists = new Map<Entity, Held[]>();
  private readonly members: Held[] = [];
  private hasStaff = false;

  constructor(
    private readonly db: Db,
    private readonly orgId: string,
  ) {}

  /** Runs a function that only reads, loading what it asks for. */
  async loadAndRead<Value>(read: (records: this) => Value): Promise<Value> {
    for (;;) {
      try {
        return read(this);
      } catch (thrown) {
        if (!(thrown instanceof NotLoaded)) throw thrown;
        await thrown.load();
      }
    }
  }

  held(entity: Entity, id: string): Held | undefined {
    const found = this.known(entity, id);
    if (!found && !this.loadedIds.has(id)) throw new NotLoaded(() => this.load([id]));
    return found;
  }

  /** Looks no further than what is loaded. */
  known(entity: Entity, id: string): Held | undefined {
    return this.byId.get(id)?.find((held) => held.entity === entity);
  }

  get<E extends Entity>(entity: E, id: string) {
    return this.held(entity, id)?.record as RecordOf[E] | undefined;
  }

  /** A rule asks this of each record that it misses. A damaged one is neither gone nor free to be made anew. */
  isDeleted(entity: Entity, id: string): boolean {
    const held = this.held(entity, id);
    if (held?.isDamaged) throw new Refusal('record_damaged');
    return held !== undefined && !held.record;
  }

  private heldChildren(parentId: string): readonly Held[] {
    if (!this.loadedParents.has(parentId)) throw new NotLoaded(() => this.loadChildren([parentId]));
    return this.byParent.get(parentId) ?? [];
  }

  children<E extends Entity>(entity: E, parentId: string) {
    return living(entity, this.heldChildren(parentId));
  }

  hasDamagedChild(entity: Entity, parentId: string): boolean {
    return this.heldChildren(parentId).some((held) => held.entity === entity && held.isDamaged);
  }

  list<E extends Entity>(entity: E) {
    const list = this.lists.get(entity);
    if (!list) throw new NotLoaded(() => this.loadKind(entity));
    return living(entity, list);
  }

  staff() {
    if (!this.hasStaff) throw new NotLoaded(() => this.loadStaff());
    return living('member', this.members).filter(isStaff);
  }

  /** Takes in a record that this transaction creates. */
  create(held: Held): Held {
    // Its id may be that of an older record of another kind, which has children.
    if (!this.byId.has(held.id)) this.loadedParents.add(held.id);
    return this.add(held);
  }

  /** Loads the records with these ids, of whatever kind, and their parents. */
  async load(ids: Iterable<string>): Promise<void> {
    const wanted = [...new Set(ids)].filter((id) => !this.loadedIds.has(id));
    if (wanted.length === 0) return;
    const found = this.takeIn(await findById(this.db, { orgId: this.orgId, ids: JSON.stringify(wanted) }));
    for (const id of wanted) this.loadedIds.add(id);
    await this.load(found.flatMap(({ parent }) => parent?.[1] ?? []));
  }

  async loadChildren(parentIds: readonly string[]): Promise<void> {
    const wanted = parentIds.filter((id) => !this.loadedParents.has(id));
    if (wanted.length === 0) return;
    this.takeIn(await findByParent(this.db, { orgId: this.orgId, ids: JSON.stringify(wanted) }));
    for (const id of wanted) this.loadedParents.add(id);
  }

  private async loadStaff() {
    await this.load((await findStaff(this.db, { orgId: this.orgId })).map(({ uid }) => uid));
    this.hasStaff = true;
  }

  private async loadKind(entity: Entity) {
    // Planned each time: a plan that had to serve every kind would scan the table.
    this.takeIn(await inOrganisation(this.db, this.orgId).where('entity', '=', entity).execute());
    this.lists.set(
      entity,
      [...this.byId.values()].flat().filter((held) => held.entity === entity),
    );
  }

  private takeIn(rows: Awaited<ReturnType<typeof findById>>): Held[] {
    return rows.map((row) => {
      const { id, entity, created_seq: createdSeq } = row;
      const known = this.known(entity, id);
      if (known) return known;
      const [record, stamps] = [recordIn<BaseRecord>(row), stampsIn(row.stamps)];
      const held = this.add({
        entity,
        id,
        parent: record && parentKeyOf(entity, record),
        createdSeq,
        record,
        stamps,
        isDamaged: !record && isDamaged(row),
      });
      if (held.isDamaged && row.parent_id) append(this.byParent, row.parent_id, held);
      return held;
    });
  }

  private add(held: Held): Held {
    append(this.byId, held.id, held);
    if (held.parent) append(this.byParent, held.parent[1], held);
    this.lists.get(held.entity)?.push(held);
    if (held.entity === 'member') this.members.push(held);
    return held;
  }
}

/** Without its stamps a record takes the next edit as it comes, which is better than taking none. */
function stampsIn(json: string | null): Stamps | undefined {
  try {
    return json ? JSON.parse(json) : undefined;
  } catch {
    return undefined;
  }
}

function append(index: Map<string, Held[]>, key: string, held: Held) {
  const list = index.get(key);
  if (list) list.push(held);
  else index.set(key, [held]);
}

function living<E extends Entity>(entity: E, all: readonly Held[]): RecordOf[E][] {
  return all.flatMap((held) => (held.entity === entity && held.record ? [held.record as RecordOf[E]] : []));
}
