import assert from 'node:assert/strict';
import type { HttpReply } from '@incident/core/device/ports';
import { fillInEcho, sentFieldsOf } from '@incident/core/sync/echo';
import type { PullReply } from '@incident/core/sync/protocol';
import { checkPull } from './checks';
import { Markers, markersIn } from './markers';
import type { Call } from './network';
import { all, find, type Json } from './oracle/records';
import { isStaff } from './oracle/rights';
import type { Phone } from './phone';
import { Referee } from './referee';
import { count, type Tally } from './tally';
import type { World } from './world';

/** Looks at all that leaves the server, and at all that phones store. */
export class Inspector {
  readonly markers = new Markers();
  readonly referee: Referee;
  /** The members who have been staff throughout. */
  readonly alwaysStaff: Set<string>;
  /** Whatever was deleted, also if a restore undid that. */
  readonly everDeleted = new Set<string>();

  constructor(
    private readonly world: World,
    private readonly tally: Tally,
  ) {
    this.referee = new Referee(world, tally);
    this.alwaysStaff = new Set(world.uids);
    this.follow();
  }

  /** Call it after anything that may have changed the server's records. */
  follow() {
    const { world } = this;
    world.catchUp();
    const members = all(world.mirror.records, 'member');
    this.markers.follow(world.mirror, members);
    for (const member of members) if (!isStaff(member)) this.alwaysStaff.delete(member.uid);
    for (const key of world.mirror.deleted) this.everDeleted.add(key);
  }

  /** Puts copies of a request to the server at the same moment, and judges each reply. */
  async serve({ uid, request }: Pick<Call, 'uid' | 'request'>, copies = 1): Promise<HttpReply> {
    const { world, markers } = this;
    // Read first: an admin may step down in the very request whose answer is judged.
    const member = world.member(uid);
    const since = markers.moment;
    const responses = await Promise.all(Array.from({ length: copies }, () => world.api.inject(request)));
    const replies = [];
    for (const { statusCode: status, body: text } of responses) {
      assert(status < 500, `${request.method} ${request.url} answered ${status}`);
      const body = text && JSON.parse(text);
      world.trace?.(member.role, uid, request.url, status, ...(body.results ? [request.payload] : []), text);
      const push = body.results && JSON.parse(String(request.payload));
      if (push) this.referee.judgePush(member, push, body.results);
      if (request.method === 'POST') this.follow();
      if (body.pulled) this.inspectPull(member, body);
      if (body.page) {
        const page = JSON.parse(text).page;
        fillInEcho(page, sentFieldsOf(push.changes));
        this.inspectPull(world.member(uid), page);
      }
      const sent = markersIn(push ? String(request.payload) : '');
      // A value that lost goes back to its own sender, who may not be able to see it any more.
      const news = markersIn(text).filter((marker) => !sent.includes(marker));
      markers.searchReply(news.join(), `a reply to a ${member.role}`, uid, since);
      replies.push({ status, body });
    }
    return replies[0]!;
  }

  private inspectPull(member: Json, reply: PullReply) {
    const { records } = this.world.mirror;
    checkPull(records, member, reply);
    if (member.role !== 'supervisor') return;
    const isOthers = ({ reporterUid, sharedWith }: Json) => reporterUid !== member.uid && !sharedWith.length;
    if (reply.records.incidents?.some(isOthers))
      count(this.tally, 'a supervisor received a report of their site');
    if (reply.removed.some(({ id }) => find(records, 'incident', id)))
      count(this.tally, 'a supervisor lost a report');
  }

  /** Runs the jobs that wait, and reads their mail and webhooks. */
  async inspectOutgoing() {
    const { world, markers, tally } = this;
    await world.services.jobs.drain();
    this.follow();
    for (const { to, text } of world.outside.mails.splice(0)) {
      markers.search(text, 'a mail', () => false);
      const recipient = all(world.mirror.records, 'member').find(({ email }) => email === to);
      const [, incidentId] = /\/incidents\/([\w-]{36})/.exec(text) ?? [];
      if (recipient && incidentId)
        assert(this.referee.concerns(recipient.uid, incidentId), 'Access: a mail about a hidden incident');
      count(tally, 'a mail went out');
    }
    for (const body of world.outside.calls.splice(0)) {
      const titles = markers.search(body, 'a webhook', ({ entity, field, recordId }) =>
        Boolean(entity === 'incident' && field === 'title' && find(world.mirror.records, entity, recordId)),
      );
      if (titles) count(tally, 'a webhook held a title');
    }
  }

  inspectStore(phone: Phone) {
    this.markers.searchStore(phone);
    for (const [id, incidentId] of phone.photos) {
      if (!this.markers.wasDeletedBy(incidentId, phone.syncedAt)) continue;
      assert(!phone.files.files.has(id), 'Access: a phone holds a photo of a deleted incident');
      phone.photos.delete(id);
      count(this.tally, 'a phone dropped a deleted incident');
    }
  }
}
