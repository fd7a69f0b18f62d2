import { entities, kinds } from '../kinds/kinds';
import type { AnyRecord, Entity, RecordKey } from '../records/entities';
import type { RecordTexts } from '../sync/lines';
import type { PullReply, Watermark } from '../sync/protocol';
import type { Counts } from './glance';
import type { DeviceStorage, StorageWrite } from './ports';
import { takeTurns } from '../time/turns';

/** Small enough that rewriting one costs little, and far below the 2 MB that Android can read back. */
const CHUNK_CHARACTERS = 64_000;
/** Read and parsed between two chances for a tap. A copy with no more than this beside its glance opens whole. */
const CHUNKS_AT_ONCE = 8;
const PREFIX = 'copy/';
const HEAD = `${PREFIX}head`;

/** What is stored under such a key can be pulled from the server again. */
export const isCopyKey = (key: string) => key.startsWith(PREFIX);

/** Names the chunks that make up the copy. It is written last, so a kill leaves the copy as it was before. */
interface Head {
  chunks: string[];
  /** The kinds of record that the app knew when it pulled. It passed over all others. Absent in 0.1.0. */
  kinds?: readonly string[];
  cursor?: string;
  epoch?: string;
  pulled?: Watermark;
  glance?: StoredGlance;
}

/** The chunks to read first. A copy that was never complete has no counts. */
interface StoredGlance {
  chunks: string[];
  counts?: Counts;
}

/** Of the copy as it is now: what to read first at the next start. */
export type TakeGlance = () => { kinds: readonly Entity[]; needed: RecordKey[]; counts?: Counts };

interface Chunk {
  entity: Entity;
  ids: Set<string>;
  /** Absent while the chunk differs from what is stored. */
  key?: string;
  characters: number;
}

export const perEntity = <T>(create: () => T) =>
  Object.fromEntries(entities.map((entity) => [entity, create()])) as Record<Entity, T>;

export function covers(pulled: Watermark | undefined, pushed: Watermark | undefined): boolean {
  return Boolean(pulled && pushed && pulled.epoch === pushed.epoch && pulled.version >= pushed.version);
}

/** The server's records as they were last pulled. Nothing that the user does changes it. */
export class ServerCopy {
  records = perEntity(() => new Map<string, AnyRecord>());
  cursor: string | undefined;
  epoch: string | undefined;
  /** How far the copy is complete. Absent until a first pull has finished. */
  pulled: Watermark | undefined;
  /** The same, for what storage holds. */
  stored: Watermark | undefined;
  /** Goes up whenever records may have gone: the server says so, or the copy is replaced. */
  losses = 0;

  /** During a pull from the start: the records held from before, which go unless the server sends them again. */
  private unconfirmed = new Map<string, RecordKey>();
  /** False when those records are known to be of the current epoch, and are only being pulled again. */
  private mayBeRestored = false;
  private chunks = new Set<Chunk>();
  private chunkOf = perEntity(() => new Map<string, Chunk>());
  /** The records that are in no chunk yet, with their JSON if it came along. */
  private unplaced = perEntity(() => new Map<string, string | undefined>());
  private storedHead: string | undefined;
  private storedKeys: string[] = [];
  private isStoring = true;
  /** Absent once a record has changed. */
  private glance: StoredGlance | undefined;
  private unread: string[] = [];
  private readonly inTurn = takeTurns();

  constructor(
    private readonly storage: DeviceStorage,
    private readonly newId: () => string,
    private readonly takeGlance?: TakeGlance,
  ) {}

  /** A copy that cannot be read whole, or lacks a kind, loses its cursor, so that everything is pulled again. */
  async load(): Promise<void> {
    const values = await this.storage.read(PREFIX).catch(() => undefined);
    const storedHead = values ? values.get(HEAD) : await this.storage.get(HEAD).catch(() => undefined);
    const keys = values ? [...values.keys()] : await this.storage.keys(PREFIX);
    this.storedKeys = keys.filter((key) => key !== HEAD);
    this.clear(storedHead);
    if (!storedHead) return;
    try {
      const head = JSON.parse(storedHead) as Head;
      this.epoch = head.epoch;
      for (const key of head.chunks) this.readChunk(key, values?.get(key) ?? '');
      this.follow(head);
    } catch {
      this.cursor = undefined;
    }
  }

  /** Reads only the glance, if the copy is large and has one. Nothing may then change it until `loadRest` is done. */
  async loadGlance(): Promise<{ isWhole: boolean; counts?: Counts }> {
    try {
      const storedHead = await this.storage.get(HEAD);
      const head = JSON.parse(storedHead ?? '{}') as Partial<Head>;
      const first = new Set(head.glance?.chunks);
      const unread = head.glance ? head.chunks!.filter((key) => !first.has(key)) : [];
      if (unread.length > CHUNKS_AT_ONCE) {
        this.clear(storedHead);
        await this.readChunks([...first]);
        this.follow(head as Head);
        this.unread = unread;
        return { isWhole: false, counts: head.glance?.counts };
      }
    } catch {
      // Damaged, or replaced by another tab meanwhile. One read of it all settles which.
    }
    await this.load();
    return { isWhole: true };
  }

  /** Hands over what it reads, a little at a time. Resolves to false if it had to read everything afresh. */
  loadRest(onRead: (keys: RecordKey[]) => Promise<void>): Promise<boolean> {
    return this.inTurn(async () => {
      try {
        while (this.unread.length) await onRead(await this.readChunks(this.unread.splice(0, CHUNKS_AT_ONCE)));
        this.storedKeys = (await this.storage.keys(PREFIX)).filter((key) => key !== HEAD);
        return true;
      } catch {
        await this.load();
        return false;
      }
    });
  }

  private clear(storedHead: string | undefined): void {
    this.storedHead = storedHead;
    this.records = perEntity(() => new Map());
    this.chunkOf = perEntity(() => new Map());
    this.unplaced = perEntity(() => new Map());
    this.unconfirmed.clear();
    this.chunks.clear();
    this.losses++;
    this.cursor = this.epoch = this.pulled = this.stored = this.glance = undefined;
  }

  private follow(head: Head): void {
    this.epoch = head.epoch;
    if (entities.every((entity) => head.kinds?.includes(entity))) this.cursor = head.cursor;
    this.pulled = this.stored = head.pulled;
    this.glance = head.glance;
  }

  private async readChunks(keys: string[]): Promise<RecordKey[]> {
    const values = await Promise.all(keys.map((key) => this.storage.get(key)));
    return keys.flatMap((key, index) => {
      const { entity, ids } = this.readChunk(key, values[index] ?? '');
      return Array.from(ids, (id): RecordKey => [entity, id]);
    });
  }

  private readChunk(key: string, value: string): Chunk {
    const [entity, ...records] = JSON.parse(value) as [Entity, ...AnyRecord[]];
    const chunk = { entity, key, characters: value.length, ids: new Set<string>() };
    for (const record of records) {
      this.records[entity].set(record.id, record);
      this.chunkOf[entity].set(record.id, chunk);
      chunk.ids.add(record.id);
    }
    this.chunks.add(chunk);
    return chunk;
  }

  /** Whether another tab has stored a copy since this one was read. */
  isOutdated(): Promise<boolean> {
    return this.inTurn(async () => (await this.storage.get(HEAD)) !== this.storedHead);
  }

  /** Whether the record is there, and is known to be on the server in the current epoch. */
  confirms(entity: Entity, id: string): boolean {
    return this.records[entity].has(id) && !this.isUnconfirmed(entity, id);
  }

  isUnconfirmed(entity: Entity, id: string): boolean {
    return this.mayBeRestored && this.unconfirmed.size > 0 && this.unconfirmed.has(entity + id);
  }

  put(entity: Entity, record: AnyRecord, json?: string): void {
    this.glance = undefined;
    this.records[entity].set(record.id, record);
    const chunk = this.chunkOf[entity].get(record.id);
    if (chunk) chunk.key = undefined;
    else if (this.isStoring) this.unplaced[entity].set(record.id, json);
  }

  private remove(entity: Entity, id: string): void {
    this.glance = undefined;
    const chunk = this.chunkOf[entity].get(id);
    if (chunk) {
      chunk.ids.delete(id);
      chunk.key = undefined;
    }
    this.records[entity].delete(id);
    this.chunkOf[entity].delete(id);
    this.unplaced[entity].delete(id);
  }

  /** Takes in one page of a pull, and returns the records that it touched. */
  receive(page: PullReply, texts: RecordTexts = {}): RecordKey[] {
    if (page.reset || this.cursor === undefined) {
      this.losses++;
      this.mayBeRestored = page.pulled.epoch !== this.pulled?.epoch;
      this.pulled = this.glance = undefined;
      for (const entity of entities)
        for (const id of this.records[entity].keys()) this.unconfirmed.set(entity + id, [entity, id]);
    }
    const touched: RecordKey[] = [];
    const drop = (key: RecordKey) => {
      this.remove(...key);
      touched.push(key);
    };
    this.losses += page.removed.length;
    for (const { entity, id } of page.removed) if (this.records[entity]?.has(id)) drop([entity, id]);
    for (const entity of entities) {
      const { collection } = kinds[entity];
      page.records[collection]?.forEach((record, index) => {
        this.put(entity, record as AnyRecord, texts[collection]?.[index]);
        if (this.unconfirmed.size) this.unconfirmed.delete(entity + record.id);
        touched.push([entity, record.id]);
      });
    }
    this.cursor = page.cursor;
    this.epoch = page.pulled.epoch;
    if (!page.more) {
      this.unconfirmed.forEach(drop);
      this.unconfirmed.clear();
      this.pulled = page.pulled;
    }
    return touched;
  }

  /** Stores what changed. Resolves to false, having stored nothing, when another tab got there first. */
  store(): Promise<boolean> {
    return this.inTurn(async () => {
      if (!this.isStoring) return true;
      const written = entities.flatMap((entity) => this.serialise(entity));
      const { pulled, epoch } = this;
      const chunks = [...this.chunks].map((chunk) => chunk.key!);
      // A replacement that is cut short starts again: which records were still unconfirmed is not stored.
      const cursor = this.unconfirmed.size ? undefined : this.cursor;
      if (!this.glance || (pulled && !this.glance.counts)) this.glance = this.locateGlance();
      const head = { chunks, kinds: entities, cursor, epoch, pulled, glance: this.glance };
      try {
        if (!(await this.commit(written, head))) return false;
        this.stored = pulled;
      } catch {
        // Storage is full. The copy lives on in memory; the stored one stays whole, though older.
        this.isStoring = false;
        await this.removeStrays().catch(() => undefined);
      }
      return true;
    });
  }

  private locateGlance(): StoredGlance | undefined {
    const glance = this.takeGlance?.();
    if (!glance) return undefined;
    const holding = new Set(glance.needed.map(([entity, id]) => this.chunkOf[entity].get(id)));
    const first = [...this.chunks].filter(
      (chunk) => holding.has(chunk) || glance.kinds.includes(chunk.entity),
    );
    return { chunks: first.map(({ key }) => key!), counts: glance.counts };
  }

  private async commit(written: StorageWrite[], head: Head): Promise<boolean> {
    const value = JSON.stringify(head);
    const kept = new Set(head.chunks);
    const removed = this.storedKeys.filter((key) => !kept.has(key)).map((key): StorageWrite => [key, null]);
    // A kill may have left old chunks behind a head that is up to date.
    if (value === this.storedHead && !removed.length) return true;
    const guard = { key: HEAD, value: this.storedHead };
    if (!(await this.storage.write([...written, [HEAD, value], ...removed], guard))) return false;
    this.storedHead = value;
    this.storedKeys = head.chunks;
    return true;
  }

  private async removeStrays(): Promise<void> {
    const value = await this.storage.get(HEAD);
    const kept = new Set([HEAD, ...(value ? (JSON.parse(value) as Head).chunks : [])]);
    const strays = (await this.storage.keys(PREFIX)).filter((key) => !kept.has(key));
    await this.storage.write(
      strays.map((key) => [key, null]),
      { key: HEAD, value },
    );
  }

  /** Packs one entity's changed and new records into fresh chunks. */
  private serialise(entity: Entity): StorageWrite[] {
    const loose = this.unplaced[entity];
    const ids: string[] = [];
    for (const chunk of this.chunks) {
      if (chunk.entity !== entity) continue;
      const hasRoom = loose.size > 0 && chunk.characters < CHUNK_CHARACTERS / 4;
      if (chunk.key && !hasRoom) continue;
      this.chunks.delete(chunk);
      for (const id of chunk.ids) ids.push(id);
    }
    for (const id of loose.keys()) ids.push(id);

    const writes: StorageWrite[] = [];
    for (let next = 0; next < ids.length;) {
      const chunk = { entity, key: PREFIX + this.newId(), ids: new Set<string>(), characters: 0 };
      const parts = [`["${entity}"`];
      while (next < ids.length && chunk.characters < CHUNK_CHARACTERS) {
        const id = ids[next++]!;
        const json = loose.get(id) ?? JSON.stringify(this.records[entity].get(id));
        parts.push(json);
        chunk.characters += json.length;
        chunk.ids.add(id);
        this.chunkOf[entity].set(id, chunk);
      }
      this.chunks.add(chunk);
      writes.push([chunk.key, `${parts.join()}]`]);
    }
    loose.clear();
    return writes;
  }

  /** Frees the storage that the copy takes, and stores it no more. The next start pulls everything again. */
  giveUpStorage(): Promise<void> {
    return this.inTurn(async () => {
      this.isStoring = false;
      this.stored = this.storedHead = undefined;
      const chunks = (await this.storage.keys(PREFIX)).filter((key) => key !== HEAD);
      await this.storage.write([HEAD, ...chunks].map((key) => [key, null]));
    });
  }

  /** False once storage has been found full. */
  get isStored(): boolean {
    return this.isStoring;
  }
}
