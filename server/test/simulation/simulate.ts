import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { belongsTo, type QueueEntry } from '@incident/core/device/entry';
import type { Edit } from '@incident/core/sync/protocol';
import { DAY, MINUTE } from '@incident/core/time/calendar';
import { v4 } from 'uuid';
import { seededDice, type Dice } from '../../../bench/support/data';
import { pageLimits } from '../../src/features/sync/feed';
import { checkEqualsServer, checkNothingLost, checkNumbers, type Saved } from './checks';
import { editMaker, THEMES, type Theme } from './edits';
import { Guests } from './guests';
import { Inspector } from './inspector';
import { markersIn } from './markers';
import { Network } from './network';
import { all, type Json } from './oracle/records';
import { isStaff } from './oracle/rights';
import { Phone } from './phone';
import { READS } from './reads';
import type { Intent } from './referee';
import { count, type Tally } from './tally';
import type { Backup, World } from './world';

const STEPS = 200;
const ROUNDS_TO_REST = 12;

// prettier-ignore
const SCENES: Record<Theme, string[]> = {
  access: ['add an action', 'add an injured person', 'answer the form', 'write a message', 'share', 'ask to sign', 'ask to sign', 'observe'],
  conflicts: ['add an action', 'add an injured person', 'add an analysis', 'take a statement', 'add a site'],
  status: ['set the severity', 'set the severity', 'add an action', 'action step', 'action step', 'incident step', 'incident step'],
};

const deckOf = <Card>(cards: [weight: number, card: Card][]) =>
  cards.flatMap(([weight, card]) => Array<Card>(weight).fill(card));

class Run {
  private readonly dice: Dice;
  private readonly newId = () =>
    v4({ random: Uint8Array.from({ length: 16 }, () => this.dice.between(0, 255)) });
  private readonly inspector: Inspector;
  private readonly network: Network;
  private readonly phones: Phone[];
  private readonly guests: Guests;
  private readonly makeEdit: ReturnType<typeof editMaker>;
  private readonly saved: Saved[] = [];
  /** Edits that are typed and not saved yet. */
  private readonly openForms = new Map<Phone, { edit: Edit; intent: Intent; engine: unknown }>();
  /** Each reopens an incident for refused work only once, so that the game ends. */
  private readonly reopeners = new Set<Phone>();
  private readonly theme: Theme;
  private readonly faultPercent: number;
  private readonly mayRestore: boolean;
  private backup: Backup | undefined;

  constructor(
    private readonly world: World,
    seed: number,
    private readonly tally: Tally,
  ) {
    const dice = (this.dice = seededDice(seed));
    const inspector = (this.inspector = new Inspector(world, tally));
    this.network = new Network(world, dice, (call, copies) => inspector.serve(call, copies));
    // One member has two phones.
    this.phones = [...world.uids, world.uids[seed % world.uids.length]!].map(
      (uid) => new Phone(uid, world, this.network, inspector.markers, this.newId),
    );
    this.guests = new Guests(world, dice, this.newId, inspector, tally);
    this.theme = THEMES[seed % THEMES.length]!;
    this.makeEdit = editMaker(dice, world, this.newId, inspector.markers, this.theme);
    this.faultPercent = dice.pick([5, 15, 30]);
    this.mayRestore = dice.chance(40);
    Object.assign(pageLimits, { records: dice.pick([4, 20, 2500]) });
  }

  async play() {
    const { dice, world, tally } = this;
    await this.setScene();
    const deck = deckOf<(phone: Phone) => unknown>([
      [160, () => this.network.step(this.faultPercent)],
      [110, (phone) => this.edit(phone)],
      [16, (phone) => this.script(phone.uid)],
      [30, (phone) => void phone.sync()],
      [8, (phone) => void phone.engine.listen(new AbortController().signal)],
      [8, (phone) => this.kill(phone)],
      [8, (phone) => this.answerRefusal(phone)],
      [6, (phone) => this.switchNetwork(phone)],
      [9, (phone) => this.read(phone.uid)],
      [4, (phone) => (phone.clockAhead = dice.pick([0, 0, 2 * DAY, -2 * DAY, 5 * MINUTE]))],
      [6, () => this.guests.move(this.faultPercent)],
      [4, () => this.backUpOrRestore()],
      [4, (phone) => this.keepInput(phone)],
      [2, () => this.inspector.inspectOutgoing()],
      [1, (phone) => this.signOut(phone)],
    ]);
    for (let step = 0; step < STEPS; step++) {
      world.now += dice.between(1, 20) * 100;
      const phone = dice.pick(this.phones);
      await phone.wake();
      await dice.pick(deck)(phone);
      await setImmediate();
      for (const other of this.phones) this.inspector.inspectStore(other);
    }
    await this.comeToRest();
    await this.judge(tally);
  }

  /** Gives the phones something to disagree about from the first move on. */
  private async setScene() {
    const { dice, phones } = this;
    const [admin, ...others] = this.world.uids;
    await this.script(dice.pick(others), 'report');
    await this.script(dice.pick(others), 'report');
    if (dice.chance(40)) {
      await this.guests.write();
      await this.script(admin!, 'ask a guest');
    }
    for (const name of SCENES[this.theme]) await this.script(admin!, name);
    for (const phone of phones) await phone.signIn();
    for (const phone of phones) if (dice.chance(85)) void phone.sync();
    await this.network.drain();
  }

  private note(phone: Phone, entry: QueueEntry | undefined, intent?: Intent) {
    if (!entry) return;
    this.world.trace?.('saved', phone.uid, intent?.name, JSON.stringify(entry));
    this.saved.push({ phone, entry });
    if (intent) this.inspector.referee.intents.set(entry.change.id, intent);
    for (const marker of markersIn(JSON.stringify(entry))) phone.typed.add(marker);
    for (const id of entry.files ?? []) phone.photos.set(id, entry.incidentId);
  }

  /** The user saves a form that lay open, or does something new that their phone allows. */
  private async edit(phone: Phone) {
    const open = this.openForms.get(phone);
    if (this.openForms.delete(phone) && open!.engine === phone.engine) {
      count(this.tally, 'a form lay open');
      return this.save(phone, open!.edit, open!.intent);
    }
    for (let tries = 0; tries < 12; tries++) {
      const made = this.makeEdit(phone);
      if (!made || phone.engine.check(made.edit)) continue;
      const { edit, intent } = made;
      const base = phone.engine.records.get(edit.entity, edit.recordId)?.version;
      if (!base || !intent.name.startsWith('reword') || this.dice.chance(80))
        return this.save(phone, edit, intent);
      return void this.openForms.set(phone, { edit: { ...edit, base }, intent, engine: phone.engine });
    }
  }

  private async save(phone: Phone, edit: Edit, intent: Intent) {
    const seen = edit.base ?? phone.engine.records.get(edit.entity, edit.recordId)?.version;
    // Deleting a refused new record, or correcting it, is an answer to the refusal.
    for (const entry of phone.entries)
      if (entry.refusal && entry.change.recordId === edit.recordId)
        this.see(phone, entry, edit.op === 'delete');
    const entry = await phone.act((engine) => engine.save(edit));
    if (entry?.change.recordId === edit.recordId)
      assert.equal(
        entry.change.base,
        seen || undefined,
        'Conflict: a change claims another version than its author saw',
      );
    this.note(phone, entry, intent);
    if (this.dice.chance(40)) void phone.sync();
  }

  /** A program that speaks the protocol, knows every id, and leaves all checking to the server. */
  private async script(uid: string, name?: string) {
    const { world } = this;
    const made = this.makeEdit(
      { list: (entity) => all(world.mirror.records, entity), now: () => world.now },
      name,
    );
    if (!made) return;
    const { edit, intent } = made;
    const at = new Date(world.now).toISOString();
    const base = all(world.mirror.records, edit.entity).find(({ id }) => id === edit.recordId)?.version;
    const change = { op: 'put', base, ...edit, id: this.newId(), at };
    this.inspector.referee.intents.set(change.id, intent);
    const payload = JSON.stringify({ deviceId: 'script', sentAt: at, changes: [change] });
    const headers = { ...(await world.headersOf(uid)), 'content-type': 'application/json' };
    await this.inspector.serve({ uid, request: { method: 'POST', url: '/sync', payload, headers } });
  }

  private async read(uid: string) {
    const { world, dice, inspector } = this;
    const name = dice.pick(deckOf(Object.entries(READS).map(([name, [weight]]) => [weight, name])));
    const member = world.member(uid);
    if (await READS[name]![1]({ world, dice, member, markers: inspector.markers }))
      count(this.tally, `read: ${name}`);
    inspector.follow();
  }

  /** A message that is half written. */
  private async keepInput(phone: Phone) {
    const incident = this.dice.pick(phone.list('incident').toSorted((a, b) => (a.id < b.id ? -1 : 1))) as
      Json | undefined;
    if (!incident?.version) return;
    const { markers } = this.inspector;
    const text = markers.next();
    markers.plant({ entity: 'message', recordId: this.newId(), fields: { text } }, incident.id);
    phone.typed.add(text);
    await phone.act((engine) => engine.keep(`message/${incident.id}`, text));
    count(this.tally, 'a phone kept unfinished input');
  }

  private switchNetwork(phone: Phone) {
    phone.isOffline = !phone.isOffline;
    if (phone.isOffline) count(this.tally, 'a phone was offline');
    else void phone.sync();
  }

  private kill(phone: Phone) {
    count(this.tally, 'a phone was killed');
    phone.killAfter(this.dice.between(-1, 6));
    void phone.sync();
  }

  private see(phone: Phone, refused: QueueEntry, withDependants: boolean) {
    const goesWithIt = (entry: QueueEntry) =>
      withDependants && refused.creates && !entry.pushed && belongsTo(entry, refused.change.recordId);
    const ids = phone.entries
      .filter((entry) => entry.key === refused.key || goesWithIt(entry))
      .map(({ change }) => change.id);
    for (const saved of this.saved) if (ids.includes(saved.entry.change.id)) saved.wasShownRefused = true;
  }

  private async answerRefusal(phone: Phone, mustDiscard = false) {
    const refused = phone.entries.find((entry) => entry.refusal);
    if (!refused) return false;
    count(this.tally, 'a refusal was answered');
    const mayReopen = isStaff(this.world.member(phone.uid)) && !this.reopeners.has(phone);
    if (mayReopen && refused.refusal!.code === 'incident_closed')
      return this.reopenAndRetry(phone, refused.incidentId!);
    // The app offers no second try for a step, or for work on what was deleted.
    const isFinal =
      refused.refusal!.code === 'deleted' || (!refused.creates && refused.change.fields?.status);
    const discards = mustDiscard || Boolean(isFinal) || this.dice.chance(50);
    this.see(phone, refused, discards);
    this.note(
      phone,
      await phone.act((engine) => (discards ? engine.discard(refused.key) : engine.retry(refused.key))),
    );
    return true;
  }

  private async reopenAndRetry(phone: Phone, incidentId: string) {
    const before = phone.entries;
    this.reopeners.add(phone);
    for (const entry of before)
      if (entry.refusal?.code === 'incident_closed' && entry.incidentId === incidentId)
        this.see(phone, entry, false);
    await phone.act((engine) => engine.reopenAndRetry(incidentId));
    for (const entry of phone.entries) {
      if (before.some(({ change }) => change.id === entry.change.id)) continue;
      this.note(phone, entry);
      count(this.tally, 'work that met a closed incident went again');
    }
    return true;
  }

  private async backUpOrRestore() {
    const { world } = this;
    if (!this.mayRestore) return;
    if (!this.backup) return void (this.backup = await world.backUp());
    for (const saved of this.saved) saved.wasLost ||= world.mirror.wasApplied(saved.entry.change.id);
    await world.restore(this.backup);
    this.inspector.follow();
    this.openForms.clear();
    this.guests.noteRestore();
    if (this.dice.chance(70)) this.backup = undefined;
    count(this.tally, 'the store was restored');
  }

  private async signOut(phone: Phone) {
    const unsent = new Set(phone.entries.filter(({ pushed }) => !pushed).map(({ change }) => change.id));
    await phone.signOutAndIn();
    count(this.tally, 'a phone signed out');
    for (const saved of this.saved)
      if (saved.phone === phone && !unsent.has(saved.entry.change.id)) saved.wasCleared = true;
  }

  /** Syncs without faults until nothing moves. Then each user discards what was refused, which may free more. */
  private async comeToRest() {
    const { phones, network, world } = this;
    for (const phone of phones) {
      phone.killAfter(Infinity);
      phone.isOffline = false;
    }
    await this.guests.comeToRest();
    let before: unknown;
    for (let round = 0; round < ROUNDS_TO_REST; round++) {
      await network.drain();
      for (const phone of phones) await phone.wake();
      const synced = Promise.all(phones.map((phone) => phone.sync()));
      await network.drain();
      const { seq } = await world.services.db
        .selectFrom('organisations')
        .select('seq')
        .executeTakeFirstOrThrow();
      const isStill =
        (await synced).every(Boolean) && seq === before && !phones.some(({ engine }) => engine.hasWork);
      before = seq;
      if (!isStill) continue;
      for (const phone of phones) while (await this.answerRefusal(phone, true));
      if (!phones.some(({ engine }) => engine.hasWork)) return;
      round = 0;
    }
    throw new Error(
      `The devices do not come to rest: ${JSON.stringify(phones.map(({ engine }) => engine.status.current.failure))}`,
    );
  }

  private async judge(tally: Tally) {
    const { world, saved, inspector } = this;
    const snapshot = await world.snapshot();
    assert.deepEqual(
      snapshot,
      world.mirror.records,
      'The store differs from the changes that the server took',
    );
    for (const phone of this.phones) {
      inspector.inspectStore(phone);
      checkEqualsServer(phone, snapshot);
      await phone.restart();
      checkEqualsServer(phone, snapshot);
    }
    const { alwaysStaff, everDeleted } = inspector;
    await checkNothingLost(world, { saved, alwaysStaff, everDeleted }, tally);
    await this.guests.judge();
    await checkNumbers(world);
    await inspector.inspectOutgoing();
  }

  async close() {
    for (const phone of this.phones) await phone.engine?.close();
  }
}

/** Plays one seed, and throws if a promise was broken. */
export async function simulate(world: World, seed: number, tally: Tally): Promise<void> {
  await world.startOver();
  const limits = { ...pageLimits };
  const run = new Run(world, seed, tally);
  try {
    await run.play();
  } catch (cause) {
    throw new Error(`Seed ${seed} failed. To run it alone: npm run simulate -- 1 --first ${seed}`, { cause });
  } finally {
    await run.close();
    Object.assign(pageLimits, limits);
  }
}
