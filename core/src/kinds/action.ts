import { z } from 'zod';
import { Refusal } from '../problems';
import { priorities, controlLevels, actionStatuses, type Action } from '../records/action';
import { derivedId } from '../records/ids';
import { id, title, description, day, photoList } from '../records/values';
import { actionMachine } from '../rules/machines';
import { can, allowIf, type Verb } from '../rules/permissions';
import { isOpenAction, canEditAction, canMoveAction, requireNotClosed } from '../rules/status';
import type { Proposal, Kind } from './kind';
import { requireMembers } from './references';
import { acknowledge, isUnhandled } from './urgency';

const progressFields = ['status', 'evidencePaths'];

/** A new action, or one that is opened again, puts its incident in `actions_open`; a closed one reopens with a note. */
function moveIncident(proposal: Proposal<Action>): void {
  const { actor, at, change, before, after, incident, alsoWrite } = proposal;
  if (!incident || incident.status === 'actions_open' || (before && isOpenAction(before))) return;
  if (!isOpenAction(after) && (before || incident.status === 'closed')) return;
  const { closedAt, ...open } = incident;
  if (isUnhandled(incident)) acknowledge(open, proposal);
  alsoWrite('incident', { ...open, status: 'actions_open' });
  if (incident.status !== 'closed') return;
  alsoWrite('message', {
    id: derivedId(change.id, 'reopened'),
    orgId: incident.orgId,
    version: 0,
    incidentId: incident.id,
    authorUid: actor.uid,
    createdAt: at,
    text: '',
    note: { kind: 'reopened', actionTitle: after.title },
  });
}

export const actionKind: Kind<Action> = {
  collection: 'actions',
  parent: { of: ['incident'] },
  fields: {
    incidentId: id,
    title,
    description,
    ownerUid: id,
    dueDate: day,
    priority: z.enum(priorities),
    controlLevel: z.enum(controlLevels),
    status: z.enum(actionStatuses),
  },
  lists: { evidencePaths: photoList },
  defaults: { description: '', priority: 'medium', status: 'open' },
  required: ['title', 'ownerUid', 'dueDate'],
  machine: actionMachine,
  create: ({ actor }, at) => ({ authorUid: actor.uid, createdAt: at, updatedAt: at }),

  permit({ actor, before, after, touched, incident }) {
    const onlyProgress = touched.every((field) => progressFields.includes(field));
    const may = (verb: Verb) => can(actor, verb, before ?? after, incident);
    if (!before || !onlyProgress) allowIf(canEditAction(actor, before ?? after, incident));
    if (touched.includes('evidencePaths')) allowIf(may('workOnAction'));
    if (touched.includes('status')) allowIf(canMoveAction(actor, before ?? after, after.status, incident));
    if (incident?.status === 'draft') throw new Refusal('incident_is_draft');
    // Evidence may still arrive late, but removing it destroys the file that a verification or closure rests on.
    const dropsEvidence = before?.evidencePaths.some((path) => !after.evidencePaths.includes(path));
    if (dropsEvidence) allowIf(may('investigate') || before?.status !== 'verified');
    if (dropsEvidence || (before && !onlyProgress)) requireNotClosed(incident);
  },

  decide(proposal) {
    const { actor, at, before, after, touched, incident } = proposal;
    if (touched.includes('ownerUid')) requireMembers(proposal, 'ownerUid', [after.ownerUid]);
    if (!before && incident) {
      after.incidentTitle = incident.title;
      if (incident.number) after.incidentNumber = incident.number;
    }
    if (before && touched.includes('ownerUid')) after.assignedBy = actor.uid;
    if (isOpenAction(after)) delete after.completedAt;
    else after.completedAt ??= at;
    moveIncident(proposal);
  },

  permitDelete(_action, { actor }, incident) {
    allowIf(can(actor, 'investigate'));
    requireNotClosed(incident);
  },

  audience: 'involved',
  files: { photos: 'evidencePaths' },
};
