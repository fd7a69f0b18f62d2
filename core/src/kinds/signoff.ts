import { z } from 'zod';
import { wholeFileOf } from '../forms/caseFile';
import { filePrints, reportPrints } from '../investigation/fingerprints';
import { Refusal } from '../problems';
import { isUnanswered, type Signoff } from '../records/investigation';
import { id, name, text, textLimits } from '../records/values';
import { actorOf } from '../rules/members';
import { allowIf, can } from '../rules/permissions';
import { partOfFile } from './investigation';
import type { Consequences, Kind, Proposal } from './kind';
import { requireMembers } from './references';

const prints = z.array(name).max(20);
const signature = ['signed', 'seenReport', 'seenFile'];

/** Nobody signs what they cannot open. */
function shareWithSigner({ records, after, incident, alsoWrite }: Proposal<Signoff>): void {
  const signer = records.get('member', after.ownerUid);
  if (!incident || !signer || can(actorOf(signer), 'see', incident)) return;
  alsoWrite('incident', { ...incident, sharedWith: [...incident.sharedWith, signer.uid] });
  after.didShare = true;
}

/** Asking the wrong person must not leave the incident open to them. Another request to them takes the share over. */
function unshare({ id: own, incidentId, ownerUid, didShare }: Signoff, { records, alsoWrite }: Consequences) {
  const incident = didShare && records.get('incident', incidentId);
  if (!incident || !incident.sharedWith.includes(ownerUid)) return;
  const other = records
    .children('signoff', incidentId)
    .find((one) => one.id !== own && one.ownerUid === ownerUid);
  if (other) alsoWrite('signoff', { ...other, didShare });
  else
    alsoWrite('incident', { ...incident, sharedWith: incident.sharedWith.filter((uid) => uid !== ownerUid) });
}

/** The device says what it showed. What it could not show is taken as it stands when the signature arrives. */
function sign({ actor, authority, records, at, after, incident }: Proposal<Signoff>): void {
  after.signedAt = at;
  delete after.declineReason;
  delete after.declinedAt;
  after.sawFile = can(actor, 'seeInjuries');
  if (!authority || !incident) return;
  const file = wholeFileOf(records, incident);
  after.seenReport ??= reportPrints(file);
  after.seenFile ??= filePrints(file);
}

export const signoffKind: Kind<Signoff> = {
  collection: 'signoffs',
  parent: partOfFile.parent,
  fields: {
    incidentId: id,
    ownerUid: id,
    signed: z.literal(true),
    seenReport: prints,
    seenFile: prints,
    declineReason: text(textLimits.message),
  },
  required: ['ownerUid'],
  sensitiveFields: { seenFile: 'health' },
  create: partOfFile.create,

  prepare(values, before) {
    // A signature stands, also when its signer signs again on a second device.
    if (before?.signed) for (const field of signature) values.delete(field);
  },

  permit({ actor, before, after, touched, incident }) {
    if (!before) allowIf(can(actor, 'investigate'));
    if (before && touched.includes('ownerUid')) throw new Refusal('fixed_field', { field: 'ownerUid' });
    // An API key acts under a member's name, but is not that member.
    const isSigner = actor.uid === after.ownerUid && actor.via !== 'api' && can(actor, 'see', incident);
    if (touched.some((field) => signature.includes(field))) allowIf(isSigner && after.signed === true);
    if (touched.includes('declineReason')) allowIf(isSigner && !before?.signed);
    if (incident?.status === 'draft') throw new Refusal('incident_is_draft');
  },

  decide(proposal) {
    const { at, before, after, touched } = proposal;
    if (!before) {
      requireMembers(proposal, 'ownerUid', [after.ownerUid]);
      shareWithSigner(proposal);
    }
    if (touched.includes('declineReason')) {
      if (!after.declineReason) throw new Refusal('required', { field: 'declineReason' });
      after.declinedAt = at;
    }
    if (after.signed && !before?.signed) sign(proposal);
  },

  beforeDelete: unshare,
  permitDelete: (signoff, { actor }) => allowIf(can(actor, 'investigate') && isUnanswered(signoff)),
  audience: 'involved',
};
