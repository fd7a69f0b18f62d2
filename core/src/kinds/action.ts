import { z } from 'zod';
import { Refusal } from '../problems';
import { priorities, controlLevels, actionStatuses, effects, type Action } from '../records/action';
import { derivedId } from '../records/ids';
import { lostValuesSchema } from '../records/lostValues';
import { id, title, description, day, mediaPath, photoList, text, textLimits } from '../records/values';
import { actionMachine } from '../rules/machines';
import { originOf } from '../rules/origin';
import { can, allowIf } from '../rules/permissions';
import {
  isOpenAction,
  canEditAction,
  canMoveAction,
  canUndoEvidence,
  requireNotClosed,
} from '../rules/status';
import type { Proposal, Kind } from './kind';
import { ledUpTo, resumeClosure, suspendClosure } from './pendingClosure';
import { requireMembers } from './references';
import { acknowledge, isUnhandled } from './urgency';

const evidenceFields = ['evidencePaths', 'workDone', 'attachmentPath', 'attachmentName'];
/** Whether it worked shows only later, so these stay open after closing. */
const effectFields = ['effect', 'effectNote'];

const evidenceIn = ({ evidencePaths, workDone, attachmentPath }: Action) =>
  [...evidencePaths, workDone, attachmentPath].filter(Boolean);

/** A new action, or one that is opened again, puts its incident in `actions_open`; a closed one reopens with a note. */
function moveIncident(proposal: Proposal<Action>): void {
  const { actor, at, change, before, after, incident, alsoWrite } = proposal;
  if (incident && (!before || isOpenAction(before) !== isOpenAction(after)))
    resumeClosure(proposal, incident);
  if (!incident || incident.status === 'actions_open' || (before && isOpenAction(before))) return;
  if (!isOpenAction(after) && (before || incident.status === 'closed')) return;
  const open = { ...incident };
  suspendClosure(open, ledUpTo(proposal, incident.closedAt));
  if (isUnhandled(incident)) acknowledge(open, proposal);
  alsoWrite('incident', open);
  if (incident.status !== 'closed') return;
  alsoWrite('message', {
    id: derivedId(change.id, 'reopened'),
    orgId: incident.orgId,
    version: 0,
    incidentId: incident.id,
    authorUid: actor.uid,
    createdAt: at,
    text: '',
    note: { kind: 'reopened', actionTitle: after.title, ...(actor.via === 'system' && { byRule: true }) },
  });
}

/** An observation is not resolved while one of its actions is open. */
function reopenObservation({ records, after, alsoWrite }: Proposal<Action>): void {
  const observation = after.observationId && records.get('observation', after.observationId);
  if (!observation || !observation.resolved || !isOpenAction(after)) return;
  const { resolved, resolvedBy, resolvedAt, ...open } = observation;
  alsoWrite('observation', open);
}

export const actionKind: Kind<Action> = {
  collection: 'actions',
  parent: { of: ['incident', 'observation'] },
  fields: {
    incidentId: id,
    observationId: id,
    title,
    description,
    ownerUid: id,
    dueDate: day,
    dueDateReason: text(textLimits.address),
    priority: z.enum(priorities),
    controlLevel: z.enum(controlLevels),
    effect: z.enum(effects),
    effectNote: text(textLimits.message),
    status: z.enum(actionStatuses),
    workDone: text(textLimits.message),
    attachmentPath: mediaPath,
    attachmentName: text(255),
    lostValues: lostValuesSchema,
  },
  lists: { evidencePaths: photoList, causeIds: { item: text(2 * textLimits.address, 1), max: 100 } },
  sensitiveFields: {
    causeIds: 'confidential',
    effect: 'confidential',
    effectAt: 'confidential',
    effectNote: 'confidential',
  },
  defaults: { description: '', priority: 'medium', status: 'open' },
  required: ['title', 'ownerUid', 'dueDate'],
  machine: actionMachine,
  create: ({ actor }, at) => ({ authorUid: actor.uid, createdAt: at, updatedAt: at }),

  permit({ actor, records, before, after, touched, incident }) {
    const [action, origin] = [before ?? after, originOf(after, records)];
    const onlyProgress = touched.every((field) => field === 'status' || evidenceFields.includes(field));
    if (!before || !onlyProgress) allowIf(canEditAction(actor, action, origin));
    if (touched.some((field) => evidenceFields.includes(field)))
      allowIf(can(actor, 'workOnAction', action, origin));
    // Also as its next owner, so that one change cannot take an action over and verify it.
    for (const ownerUid of touched.includes('status') ? [action.ownerUid, after.ownerUid] : [])
      allowIf(canMoveAction(actor, { ...action, ownerUid }, after.status, origin));
    if (incident?.status === 'draft') throw new Refusal('incident_is_draft');
    // Evidence may still arrive late, but removing it destroys what a verification or closure rests on.
    const dropsEvidence = before && evidenceIn(before).some((one) => !evidenceIn(after).includes(one));
    if (dropsEvidence) allowIf(canUndoEvidence(actor, action, origin));
    const onlyEffect = touched.every((field) => effectFields.includes(field));
    if (dropsEvidence || (before && !onlyProgress && !onlyEffect)) requireNotClosed(incident);
  },

  decide(proposal) {
    const { actor, at, change, records, before, after, touched, incident } = proposal;
    if (touched.includes('ownerUid')) requireMembers(proposal, 'ownerUid', [after.ownerUid]);
    if (!before) after.incidentTitle = originOf(after, records)?.title ?? '';
    if (!before && incident?.number) after.incidentNumber = incident.number;
    if (!before && incident?.voidReason) after.voided = true;
    // An incident's thread takes the notes on what lost a conflict.
    if (after.incidentId) delete after.lostValues;
    if (touched.includes('dueDate') && !change.fields?.dueDateReason) delete after.dueDateReason;
    if (before && touched.includes('ownerUid')) after.assignedBy = actor.uid;
    if (isOpenAction(after)) delete after.completedAt;
    else after.completedAt ??= at;
    if (!after.effect) delete after.effectAt;
    else if (touched.includes('effect')) after.effectAt = at;
    moveIncident(proposal);
    reopenObservation(proposal);
  },

  permitDelete(_action, { actor }, incident) {
    allowIf(can(actor, 'investigate'));
    requireNotClosed(incident);
  },

  audience: 'involved',
  files: { photos: 'evidencePaths', attachment: true },
};
