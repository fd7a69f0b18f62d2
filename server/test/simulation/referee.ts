import assert from 'node:assert/strict';
import type { Change, ChangeResult } from '@incident/core/sync/protocol';
import { fieldsThatDiffer, type Commit } from './mirror';
import { actionsOf, all, find, valueOf, type Json } from './oracle/records';
import { among, hatsOf, isForStaff, mayWrite, RIGHTS, sees } from './oracle/rights';
import {
  brokenPromise,
  fateOf,
  isBackwards,
  isClosable,
  isOpenAction,
  missedSteps,
  type Button,
} from './oracle/steps';
import { trueTime, winnerOf, type Editor } from './oracle/winner';
import { count, type Tally } from './tally';
import type { World } from './world';

/** What the user did to make a change. */
export interface Intent {
  name: string;
  button?: Button;
}

export interface Push {
  deviceId: string;
  sentAt: string;
  changes: Change[];
}

/** One change, what it met and what became of it. */
interface Case {
  member: Json;
  editor: Editor;
  change: Change;
  result: ChangeResult;
  before: Json | undefined;
  after: Json | undefined;
  writes: Commit['writes'];
}

/** After a restore, what such a change lacks may still be on its way. Any other answer is final. */
const WORTH_ANOTHER_TRY: unknown[] = ['not_found', 'unknown_site', 'unknown_member'];

const namedIn = ({ fields, add, remove }: Change) => Object.keys({ ...fields, ...add, ...remove });

/** Holds each change that reaches the server against the oracle. */
export class Referee {
  /** By change id. */
  readonly intents = new Map<string, Intent>();
  /** What the server has yet to tell members of, in the push that is being judged. */
  private news: { kind: string; incidentId: string }[] = [];

  constructor(
    private readonly world: World,
    private readonly tally: Tally,
  ) {}

  private get records() {
    return this.world.mirror.records;
  }

  /** `member` is as they were when the request came in. */
  judgePush(member: Json, { deviceId, sentAt, changes }: Push, results: readonly ChangeResult[]) {
    const { commits, mirror, now } = this.world;
    this.news = [];
    for (const [index, change] of changes.entries()) {
      const result = results[index]!;
      const first = mirror.answers.get(change.id);
      if (first) {
        assert.deepEqual(
          [result.status, result.number],
          [first.status, first.number],
          'A repeat got another answer',
        );
        count(this.tally, 'a change came twice');
        continue;
      }
      const place = result.error ? -1 : commits.findIndex(({ changeId }) => changeId === change.id);
      const [commit] = place < 0 ? [] : commits.splice(place, 1);
      const writes = commit?.writes ?? [];
      const before = find(this.records, change.entity, change.recordId);
      const own = writes.find(({ entity, id }) => entity === change.entity && id === change.recordId);
      const editor = {
        device: `${member.uid}/${deviceId}`,
        at: trueTime(change.at, sentAt, now),
        base: change.base,
      };
      try {
        this.judge({ member, editor, change, result, before, after: own ? own.after : before, writes });
        if (commit) mirror.take(commit, editor.device, editor.at);
        // After a restore, a reopening counts as one even if what it undid is not back yet.
        const [from, to] = [change.from, change.fields?.status];
        if (own?.after && !change.base && isBackwards(from, to))
          mirror.noteStep(change.entity, change.recordId, {
            ...editor,
            version: own.after.version,
            from,
            to,
          });
        const broken = commit && brokenPromise(this.records);
        assert(!broken, `Status: ${broken}`);
      } catch (cause) {
        const details = { role: member.role, change, result, before, after: own?.after };
        throw new Error(`A change was mishandled: ${JSON.stringify(details)}`, { cause });
      }
      if (!WORTH_ANOTHER_TRY.includes(result.error?.code)) mirror.answers.set(change.id, result);
    }
    this.world.catchUp();
    this.checkAlerts(member);
  }

  private judge(one: Case) {
    const { change, result, before, writes } = one;
    this.checkRights(one);
    if (before && change.fields?.status && !change.createOnly) this.checkStep(one);
    this.checkIncident(one);
    if (result.error) return count(this.tally, 'a change was refused');
    if (before && change.op === 'put' && !change.createOnly) this.checkValues(one);
    if (!writes.length) return;
    count(this.tally, `stored: ${change.entity}`);
    const intent = this.intents.get(change.id);
    if (intent) count(this.tally, intent.button ? `step: ${intent.button.name}` : `edit: ${intent.name}`);
  }

  private checkRights({ member, change, result, before, after }: Case) {
    const { records } = this;
    const { entity } = change;
    const record = before ?? after;
    if (!record) return;
    const hats = hatsOf(member, entity, record, records);
    const isVisible = sees(member, entity, record, records);
    if (before && !isVisible)
      return assert.equal(result.error?.code, 'not_found', 'Access: a hidden record showed');

    if (!before) {
      // An action's owner notes a conflict in a thread that they may not read.
      const isOwnersNote = find(records, 'action', record.note?.recordId)?.ownerUid === member.uid;
      assert(among(hats, RIGHTS[entity]!.create) || isOwnersNote, 'Access: created by someone who may not');
      assert(
        !record.guestReportId || hats.has('staff'),
        'Access: a guest was written to by someone who may not',
      );
    } else if (!after) {
      assert(among(hats, RIGHTS[entity]!.delete), 'Access: deleted by someone who may not');
    } else if (change.op === 'put' && !change.createOnly) {
      const may = (field: string) => mayWrite(member, entity, before, field, records);
      const changed = fieldsThatDiffer(before, after);
      for (const field of namedIn(change))
        assert(may(field) || !changed.includes(field), `Access: ${field} was changed by someone who may not`);
      const dependsOnMore = change.fields?.status ?? change.fields?.workDone ?? change.remove?.evidencePaths;
      if (!dependsOnMore && namedIn(change).every(may))
        assert(
          !['forbidden', 'not_found'].includes(result.error?.code ?? ''),
          'Access: refused to someone who may',
        );
    }
  }

  private checkValues({ editor, change, result, before, after }: Case) {
    const { entity, recordId, fields = {}, add = {}, remove = {} } = change;
    // Nobody has read what came after they looked.
    if (entity === 'alert' && before!.kind === 'reply' && change.base && change.base < before!.version)
      return assert.equal(after!.read, before!.read, 'Conflict: unseen news was marked as read');
    const lost = [];
    for (const [field, given] of Object.entries(fields)) {
      // Steps have rules of their own, and lists merge. A chain of whys is one value.
      if (field === 'status' || (Array.isArray(given) && field !== 'whys')) continue;
      const last = this.world.mirror.editsOf(entity, recordId, field).at(-1);
      const expected = winnerOf(valueOf(before, field), last, given, editor);
      const isGoneSite = field === 'siteId' && !find(this.records, 'site', String(expected.value));
      if (!isGoneSite)
        assert.deepEqual(valueOf(after, field), expected.value, `Conflict: the wrong ${field} won`);
      if (!('lost' in expected)) continue;
      lost.push({ field, value: expected.lost });
      count(this.tally, expected.value === given ? 'an incoming edit won' : 'an incoming edit lost');
      if (isForStaff(entity, field)) count(this.tally, 'a conflict over a private value');
    }
    const byField = (values: typeof lost = []) =>
      Object.fromEntries(values.map(({ field, value }) => [field, value]));
    assert.deepEqual(
      byField(result.overwritten),
      byField(lost),
      'Conflict: the wrong values were said to be lost',
    );

    for (const field of Object.keys({ ...add, ...remove })) {
      const kept = (valueOf(before, field) ?? []).filter((item: string) => !remove[field]?.includes(item));
      const expected = new Set([...kept, ...(add[field] ?? [])]);
      assert.deepEqual(new Set(valueOf(after, field)), expected, `Conflict: ${field} did not merge`);
    }
  }

  private checkStep({ member, editor, change, result, before, after }: Case) {
    const { records } = this;
    const { entity, recordId } = change;
    const [status, moved] = [before!.status, after!.status !== before!.status];
    const steps = this.world.mirror.editsOf(entity, recordId, 'status');
    const missed = missedSteps(steps, editor);
    assert(!moved || after!.status === change.fields!.status, 'Status: a step led somewhere else');
    assert(
      !missed.length || !isBackwards(status, after!.status),
      'Status: a late step moved a record backwards',
    );

    const button = this.intents.get(change.id)?.button;
    if (!button) return;
    const isPermitted = among(hatsOf(member, entity, before!, records), button.by);
    // Without a base, nothing says for certain which of another device's steps were seen.
    const isCertain = editor.base !== undefined || steps.every(({ device }) => device === editor.device);
    // A bare status on an up-to-date base is how a program sets any status that it likes.
    const isJump = !change.from && !missed.length && !button.on.includes(status);
    const fate = isCertain && !isJump ? fateOf(button, status, missed) : undefined;
    if (!isPermitted)
      return assert(!moved || fate === undefined, 'Access: a step by someone who may not take it');
    // A restore can make a draft of an incident whose actions are on their way back.
    if (!fate || find(records, 'incident', before!.incidentId)?.status === 'draft') return;

    const isBlocked = fate === 'taken' && button.to === 'closed' && !isClosable(before!, records);
    // After a restore, a closure waits for the actions that are not back as done.
    const isLater = (action: Json) => isOpenAction(action) && Date.parse(action.createdAt) > editor.at;
    const waits = change.resent && before!.severity && !actionsOf(records, recordId).some(isLater);
    const met = moved ? 'taken' : result.error ? 'dropped' : 'silent';
    assert.equal(
      met,
      isBlocked ? (waits ? 'silent' : 'dropped') : fate,
      `Status: "${button.name}" on ${status} was ${met}`,
    );
    if (fate === 'dropped')
      assert.equal(result.error!.code, 'step_outdated', 'Status: dropped without the reason');
    if (missed.length) count(this.tally, `a late step was ${met}`);
  }

  /** What a change may do to the status of the incident that it belongs to, and to one that is closed. */
  private checkIncident({ change, before, after, writes }: Case) {
    const id = change.entity === 'incident' ? change.recordId : (before ?? after)?.incidentId;
    const was = find(this.records, 'incident', id);
    const written = writes.find((write) => write.entity === 'incident' && write.id === id);
    const is = written ? written.after : was;
    if (!is) return;
    if (is.status === 'reported' && was?.status !== 'reported')
      this.news.push({
        kind: is.anyoneHurt === 'yes' && !is.acknowledged ? 'urgent' : 'reported',
        incidentId: id,
      });
    if (was?.acknowledgedBy)
      assert.equal(is.acknowledgedBy, was.acknowledgedBy, 'Status: another member was on it first');
    if (!was) return;

    const opensWork =
      change.entity === 'action' && after && (!before || (isOpenAction(after) && !isOpenAction(before)));
    const waitedSince = change.resent && change.entity === 'action' && was.pendingClosure?.closedAt;
    if (waitedSince && is.status === 'closed')
      assert.equal(is.closedAt, waitedSince, 'Status: a closure came back with another date');
    else if (change.entity !== 'incident' || !change.fields?.status)
      assert.equal(
        is.status,
        opensWork ? 'actions_open' : was.status,
        'Status: the incident moved by itself',
      );
    if (was.status !== 'closed') return;
    if (is.status === 'closed') {
      const edited = fieldsThatDiffer(was, is).filter(
        (field) => !['version', 'updatedAt', 'sharedWith', 'voidReason'].includes(field),
      );
      assert.deepEqual(edited, [], 'Status: a closed incident was edited');
      assert(
        !['analysis', 'cause', 'moment', 'statement'].includes(change.entity) || !writes.length,
        'Status: the findings of a closed incident were edited',
      );
      return;
    }
    this.news.push({ kind: 'reopened', incidentId: id });
    if (opensWork) {
      assert(
        writes.some((write) => write.after?.note?.kind === 'reopened'),
        'Status: reopened without a note',
      );
      count(this.tally, 'an action reopened its incident');
    }
  }

  private checkAlerts(doer: Json) {
    const { records } = this;
    const alerts = all(records, 'alert');
    for (const { kind, incidentId } of this.news) {
      const incident = find(records, 'incident', incidentId);
      for (const member of incident ? all(records, 'member') : []) {
        const hats = hatsOf(member, 'incident', incident!, records);
        const isDue = hats.has('staff') || (kind !== 'reopened' && hats.has('supervisor'));
        const isTold = alerts.some(
          (alert) =>
            alert.recipientUid === member.uid &&
            alert.kind === kind &&
            (alert.count || alert.incidentId === incidentId),
        );
        assert(
          isTold || !isDue || member.uid === doer.uid,
          `Status: the ${member.role} was not told that it was ${kind}`,
        );
      }
    }
    for (const { recipientUid, incidentId } of alerts)
      assert(
        !incidentId || this.concerns(recipientUid, incidentId),
        'Access: an alert about a hidden incident',
      );
  }

  /** Whether the member may know that the incident exists. */
  concerns(uid: string, incidentId: string): boolean {
    const { records } = this;
    const incident = find(records, 'incident', incidentId);
    const ownsAction = () => actionsOf(records, incidentId).some(({ ownerUid }) => ownerUid === uid);
    return (
      incident !== undefined && (sees(this.world.member(uid), 'incident', incident, records) || ownsAction())
    );
  }
}
