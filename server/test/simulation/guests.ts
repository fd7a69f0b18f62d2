import assert from 'node:assert/strict';
import { blankDraft } from '@incident/core/posters/draft';
import { isAllSent, newReport, Outbox, type KeptReport } from '@incident/core/posters/outbox';
import { Refusal } from '@incident/core/problems';
import type { InjectOptions } from 'fastify';
import type { Dice } from '../../../bench/support/data';
import type { Inspector } from './inspector';
import { multipartRequest } from './network';
import { all, find, keyOf, type Json } from './oracle/records';
import { receiptView } from './oracle/receipt';
import { count, type Tally } from './tally';
import type { World } from './world';

/** People without an account, with the guest page's real outbox, and the admin who hangs up their posters. */
export class Guests {
  private readonly reports = new Map<string, KeptReport>();
  private readonly written = new Map<string, { entity: string; id: string; photoPaths: string[] }>();
  /** By their text. A restore may lose one, as it may a message from a phone that was signed out. */
  private readonly answers = new Map<string, { receipt: string; mayBeLost?: boolean }>();
  private faultPercent = 0;

  private readonly outbox = new Outbox({
    call: (url, { receipt, body }) =>
      this.call({ method: body ? 'POST' : 'GET', url, payload: body }, receipt),
    upload: (url, receipt, path) =>
      this.call(multipartRequest(url, { id: path.split('/')[1] }, this.world.photo), receipt),
    read: (receipt) => this.reports.get(receipt),
    change: (receipt, step) => {
      const report = this.reports.get(receipt)!;
      this.reports.set(receipt, { ...report, ...step(report) });
    },
    dropPhoto: () => {},
    now: () => this.world.now,
  });

  /** The outbox takes any failure for a bad connection, so a broken promise is kept aside. */
  private broken: unknown;

  constructor(
    private readonly world: World,
    private readonly dice: Dice,
    private readonly newId: () => string,
    private readonly inspector: Inspector,
    private readonly tally: Tally,
  ) {}

  private async call(request: InjectOptions, receipt?: string) {
    const { dice, world } = this;
    const fault = dice.chance(this.faultPercent) && dice.pick(['request lost', 'reply lost', 'doubled']);
    if (fault === 'request lost') throw new Refusal('unreachable');
    const headers = { ...request.headers, ...(receipt && { authorization: `Bearer ${receipt}` }) };
    const copies = Array.from({ length: fault === 'doubled' ? 2 : 1 }, () => ({ ...request, headers }));
    const replies = await Promise.all(copies.map((copy) => world.api.inject(copy)));
    this.inspector.follow();
    const reply = replies[0]!.json();
    world.trace?.('guest', request.url, fault, JSON.stringify(reply));
    try {
      for (const { statusCode } of replies) assert(statusCode < 500, `${request.url} answered ${statusCode}`);
      if (reply.messages) this.judgeReceipt(receipt!, reply);
    } catch (failure) {
      this.broken ??= failure;
    }
    if (fault === 'reply lost') throw new Refusal('unreachable');
    if (reply.error) throw new Refusal(reply.error);
    return reply;
  }

  private judgeReceipt(receipt: string, reply: Json) {
    const { entity, id, photoPaths } = this.written.get(receipt)!;
    const { urgent: _seen, awaitedPhotos = [], ...rest } = reply;
    for (const path of awaitedPhotos)
      assert(photoPaths.includes(path), "Access: a receipt names another's photo");
    const shown = { ...rest, messages: reply.messages.map(({ text }: Json) => text).sort() };
    assert.deepEqual(shown, receiptView(this.world.mirror.records, entity, id), 'Access: a receipt is wrong');
    if (shown.messages.length > 0) count(this.tally, 'a guest read a question');
  }

  private async deliver(receipt: string) {
    await this.outbox.deliver(receipt);
    if (this.broken) throw this.broken;
  }

  /** The poster that hangs at a site, if the site is still there. */
  private async posterAt(siteId: string, replace = false): Promise<Json | undefined> {
    const { world } = this;
    const admin = world.uids[0]!;
    const hanging = (await world.ask(admin, 'GET', '/posters'))
      .json()
      .items.find((one: Json) => one.siteId === siteId);
    if (hanging && !replace) return hanging;
    const reply = await world.ask(admin, 'POST', '/posters', { siteId, replaces: hanging?.id });
    if (hanging) count(this.tally, 'a poster was replaced');
    return reply.statusCode === 200 ? reply.json() : undefined;
  }

  async write() {
    const { dice, world, newId } = this;
    const { markers } = this.inspector;
    const siteId = dice.pick(world.siteIds);
    const poster = await this.posterAt(siteId);
    if (!poster) return;
    const [id, receipt, entity] = [newId(), newId(), dice.chance(25) ? 'observation' : 'incident'];
    const photoPaths = dice.chance(30) ? [`media/${newId()}`] : [];
    const [title, name] = [markers.next(), dice.chance(60) ? markers.next() : ''];
    const fields = { title, contactDetails: { name } };
    markers.plant({ entity, recordId: id, fields }, entity === 'incident' ? id : undefined);
    const kind = entity === 'incident' ? 'incident' : 'unsafeSituation';
    const draft = { ...blankDraft, kind, category: 'safety', title, name, photoPaths };
    const written = { id, at: new Date(world.now).toISOString(), draft };
    this.written.set(receipt, { entity, id, photoPaths });
    this.reports.set(receipt, newReport(receipt, { written, token: poster.token, siteId }));
    await this.deliver(receipt);
  }

  private answer({ receipt, state, unsentAnswers }: KeptReport) {
    const { markers } = this.inspector;
    const question = find(this.world.mirror.records, 'message', state?.messages[0]?.id);
    if (!question) return;
    const answer = { id: this.newId(), text: markers.next() };
    markers.plant(
      { entity: 'message', recordId: answer.id, fields: { text: answer.text } },
      question.incidentId,
    );
    this.answers.set(answer.text, { receipt });
    this.reports.set(receipt, { ...this.reports.get(receipt)!, unsentAnswers: [...unsentAnswers, answer] });
  }

  async move(faultPercent: number) {
    const { dice } = this;
    this.faultPercent = faultPercent;
    const report = dice.pick([...this.reports.values()]) as KeptReport | undefined;
    if (!report || dice.chance(20)) return this.write();
    if (dice.chance(15)) await this.posterAt(report.siteId!, true);
    await this.deliver(report.receipt);
    this.answer(this.reports.get(report.receipt)!);
    await this.deliver(report.receipt);
  }

  noteRestore() {
    for (const answer of this.answers.values()) answer.mayBeLost = true;
  }

  /** Each writer scans the poster that now hangs at their site, with a good connection. */
  async comeToRest() {
    this.faultPercent = 0;
    for (const report of this.reports.values()) {
      const token = (await this.posterAt(report.siteId!))?.token ?? report.token;
      this.reports.set(report.receipt, { ...report, token });
      await this.deliver(report.receipt);
    }
  }

  async judge() {
    const { mirror, services } = this.world;
    const media = (await services.db.selectFrom('media').select('id').execute()).map(
      ({ id }) => `media/${id}`,
    );
    const byPoster = ['incident', 'observation'].flatMap((entity) => all(mirror.records, entity));
    const ids = [...this.written.values()].map(({ id }) => id);
    for (const { id, posterId } of byPoster)
      assert(!posterId || ids.includes(id), 'A guest report came twice');

    for (const [receipt, { entity, id, photoPaths }] of this.written) {
      const report = this.reports.get(receipt)!;
      const wasDeleted = [keyOf(entity, id), keyOf('site', report.siteId!)].some((key) =>
        this.inspector.everDeleted.has(key),
      );
      if (wasDeleted) continue;
      const record = find(mirror.records, entity, id);
      assert(record && report.state, `A guest's report never arrived: ${JSON.stringify(report)}`);
      count(this.tally, 'a report came by poster');
      for (const path of photoPaths.filter((listed) => record.photoPaths.includes(listed)))
        assert(media.includes(path), `A guest's photo never arrived: ${JSON.stringify(report)}`);

      const thread = receiptView(mirror.records, entity, id).messages;
      for (const [text, { receipt: writer, mayBeLost }] of this.answers) {
        if (writer !== receipt || thread.length === 0) continue;
        const copies = thread.filter((other) => other === text).length;
        assert(copies === 1 || (mayBeLost && copies === 0), `A guest's answer is there ${copies} times`);
        if (copies && isAllSent(report)) count(this.tally, 'a guest answered');
      }
    }
  }
}
