import { setImmediate } from 'node:timers/promises';
import type {} from '@incident/core/rules/permissions';
import { belongsTo, type QueueEntry } from '@incident/core/sync/device/entry';
import type { Edit } from '@incident/core/sync/protocol';
import { DAY, MINUTE } from '@incident/core/time/calendar';
import { v4 } from 'uuid';
import { seededDice, type Dice } from '../../../bench/support/data';
import { pageLimits } from '../../src/sync/feed';
import { checkEqualsServer, checkNothingLost, checkNumbers, checkReply, type Saved } from './checks';
import { editMaker } from './edits';
import { Network } from './network';
import { Phone } from './phone';
import type { Backup, World } from './world';

const STEPS = 220;
const ROUNDS_TO_REST = 12;

/** What happened in a run, to show that the faults were really met. */
export const noTally = () => ({ edits: 0, refused: 0, conflicts: 0, kills: 0, restores: 0, roleChanges: 0 });
export type Tally = ReturnType<typeof noTally>;

class Run {
  private readonly dice: Dice;
  private readonly network: Network;
  private readonly phones: Phone[];
  private readonly makeEdit: (phone: Phone) => Edit | undefined;
  private readonly saved: Saved[] = [];
  private readonly alwaysStaff: Set<string>;
  private readonly faultPercent: number;
  private readonly mayRestore: boolean;
  private backup: Backup | undefined;
  private wasRestored = false;

  constructor(
    private readonly world: World,
    seed: number,
    private readonly tally: Tally,
  ) {
    const dice = (this.dice = seededDice(seed));
    const newId = () => v4({ random: Uint8Array.from({ length: 16 }, () => dice.between(0, 255)) });
    this.network = new Network(world, dice, (...seen) => checkReply(world, ...seen));
    // One member has two phones.
    this.phones = [...world.uids, dice.pick(world.uids)].map(
      (uid) => new Phone(uid, world, this.network, newId),
    );
    this.makeEdit = editMaker(dice, world, newId);
    this.alwaysStaff = new Set(world.uids.slice(0, 2));
    this.faultPercent = dice.pick([5, 15, 30]);
    this.mayRestore = dice.chance(50);
    Object.assign(pageLimits, { records: dice.pick([3, 20, 2500]) });
  }

  async play() {
    const { dice, world } = this;
    for (const phone of this.phones) await phone.signIn();
    const moves: [weight: number, move: (phone: Phone) => unknown][] = [
      [76, () => this.network.step(this.faultPercent)],
      [56, (phone) => this.edit(phone)],
      [16, (phone) => void phone.engine.sync()],
      [4, (phone) => void phone.engine.listen(new AbortController().signal)],
      [4, (phone) => this.kill(phone)],
      [4, (phone) => this.answerRefusal(phone)],
      [2, (phone) => (phone.clockAhead = dice.pick([0, 0, 2 * DAY, -2 * DAY, 5 * MINUTE]))],
      [1, () => this.changeRole()],
      [2, () => this.backUpOrRestore()],
      [1, (phone) => dice.chance(30) && this.signOut(phone)],
    ];
    const deck = moves.flatMap(([weight, move]) => Array<typeof move>(weight).fill(move));
    for (let step = 0; step < STEPS; step++) {
      world.now += dice.between(1, 20) * 100;
      const phone = dice.pick(this.phones);
      await phone.wake();
      await dice.pick(deck)(phone);
      await setImmediate();
    }
    await this.comeToRest();
    await this.judge();
  }

  private note(phone: Phone, entry: QueueEntry | undefined) {
    if (!entry) return;
    this.saved.push({ phone, entry });
    this.tally.edits++;
    if (entry.change.entity === 'member') this.alwaysStaff.delete(entry.change.recordId);
  }

  private async edit(phone: Phone) {
    for (let tries = 0; tries < 5; tries++) {
      const edit = this.makeEdit(phone);
      if (!edit || phone.engine.check(edit)) continue;
      // Deleting a refused new record, or correcting it, is an answer to the refusal.
      for (const entry of phone.entries)
        if (entry.refusal && entry.change.recordId === edit.recordId)
          this.see(phone, entry, edit.op === 'delete');
      this.note(phone, await phone.act((engine) => engine.save(edit)));
      if (this.dice.chance(40)) void phone.engine.sync();
      return;
    }
  }

  private kill(phone: Phone) {
    this.tally.kills++;
    phone.killAfter(this.dice.between(-1, 6));
    void phone.engine.sync();
  }

  private see(phone: Phone, refused: QueueEntry, withDependants: boolean) {
    const goesWithIt = (entry: QueueEntry) =>
      withDependants && refused.creates && !entry.pushed && belongsTo(entry, refused.change.recordId);
    const ids = phone.entries
      .filter((entry) => entry.key === refused.key || goesWithIt(entry))
      .map(({ change }) => change.id);
    for (const saved of this.saved) if (ids.includes(saved.entry.change.id)) saved.wasShownRefused = true;
  }

  private async answerRefusal(phone: Phone, discards = this.dice.chance(50)) {
    const refused = phone.entries.find((entry) => entry.refusal);
    if (!refused) return false;
    this.tally.refused++;
    this.see(phone, refused, discards);
    this.note(
      phone,
      await phone.act((engine) => (discards ? engine.discard(refused.key) : engine.retry(refused.key))),
    );
    return true;
  }

  private async changeRole() {
    const { world, dice } = this;
    const uid = dice.pick(world.uids.slice(1));
    const { token } = await world.signIn(world.uids[0]!);
    const role = isStaff(await world.member(uid)) ? 'reporter' : 'coordinator';
    await world.api.inject({
      method: 'PATCH',
      url: `/members/${uid}`,
      headers: { authorization: `Bearer ${token}` },
      payload: { role },
    });
    this.alwaysStaff.delete(uid);
    this.tally.roleChanges++;
  }

  private async backUpOrRestore() {
    if (!this.mayRestore) return;
    if (!this.backup) return void (this.backup = await this.world.backUp());
    await this.world.restore(this.backup);
    if (this.dice.chance(70)) this.backup = undefined;
    this.wasRestored = true;
    this.tally.restores++;
  }

  private async signOut(phone: Phone) {
    const unsent = new Set(phone.entries.filter(({ pushed }) => !pushed).map(({ change }) => change.id));
    await phone.signOutAndIn();
    for (const saved of this.saved)
      if (saved.phone === phone && !unsent.has(saved.entry.change.id)) saved.wasCleared = true;
  }

  /** Syncs without faults until nothing moves. Then each user discards what was refused, which may free more. */
  private async comeToRest() {
    const { phones, network, world } = this;
    phones.forEach((phone) => phone.killAfter(Infinity));
    let before: unknown;
    for (let round = 0; round < ROUNDS_TO_REST; round++) {
      await network.drain();
      for (const phone of phones) await phone.wake();
      const synced = Promise.all(phones.map(({ engine }) => engine.sync()));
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

  private async judge() {
    const { world, saved, wasRestored, alwaysStaff } = this;
    const outcome = { snapshot: await world.snapshot(), saved, wasRestored, alwaysStaff };
    for (const phone of this.phones) {
      checkEqualsServer(phone, outcome.snapshot);
      await phone.restart();
      checkEqualsServer(phone, outcome.snapshot);
    }
    this.tally.conflicts += await checkNothingLost(world, outcome);
    await checkNumbers(world, outcome);
  }

  async close() {
    for (const phone of this.phones) await phone.engine?.close();
  }
}

/** Plays one seed, and throws if a promise of sync was broken. */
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
