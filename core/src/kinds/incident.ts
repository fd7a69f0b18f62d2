import { z } from 'zod';
import { Refusal } from '../problems';
import { byPosterFields } from '../records/guest';
import {
  categories,
  yesNoUnknown,
  severities,
  incidentStatuses,
  addressSources,
  voidReasons,
  keptColumnSchema,
  weatherSchema,
  type Incident,
} from '../records/incident';
import { siteNamesSchema } from '../records/site';
import {
  title,
  description,
  instant,
  id,
  latitude,
  longitude,
  accuracy,
  text,
  textLimits,
  photoList,
} from '../records/values';
import { incidentMachine } from '../rules/machines';
import { can, allowIf } from '../rules/permissions';
import { requireClosable, canDeleteIncident, isOpenAction, withMarkOf } from '../rules/status';
import { checkAnswers } from './checkAnswers';
import { instantAt, correctOccurredAt } from './clock';
import { keepTypedPlace, isAutomatic, permitIncidentEdit } from './incidentEdits';
import { keepClosedForm, keepNotices, keepSiteNames } from './keepShown';
import type { Proposal, Kind } from './kind';
import { suspendClosure } from './pendingClosure';
import { requireSite, requireMembers, soundActionsOf } from './references';
import { decideUrgency } from './urgency';

function decideStatus(proposal: Proposal<Incident>): void {
  const { actor, at, change, before, after } = proposal;
  const isReopened = change.fields?.status === 'investigating' && at > (after.pendingClosure?.closedAt ?? at);
  if (isReopened || after.status !== 'actions_open') delete after.pendingClosure;
  if (after.status !== 'closed') delete after.closeReason;
  // History comes in as it stood: the status flow does not apply to it.
  if (actor.via === 'import') return;
  if (!before && after.status !== 'draft' && after.status !== 'reported') {
    throw new Refusal('invalid_status', { field: 'status' });
  }
  if (after.status === before?.status) return;
  if (after.status === 'closed') {
    const actions = soundActionsOf(proposal, after.id);
    requireClosable(after, change.resent ? actions.filter(({ createdAt }) => createdAt > at) : actions);
    after.closedAt = at;
    if (actions.some(isOpenAction)) suspendClosure(after, true);
  } else delete after.closedAt;
}

const bearsOnFlags = (field: string) =>
  /^(severity|anyoneHurt|nearMiss|category|standardFields|industryFields)\b/.test(field);

export const incidentKind: Kind<Incident> = {
  collection: 'incidents',
  fields: {
    title,
    description,
    category: z.enum(categories),
    nearMiss: z.boolean(),
    anyoneHurt: z.enum(yesNoUnknown),
    severity: z.enum(severities),
    status: z.enum(incidentStatuses),
    voidReason: z.enum(voidReasons),
    occurredAt: instant,
    siteId: id,
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy,
    locationOff: z.boolean(),
    address: text(textLimits.address),
    addressSource: z.enum(addressSources),
    weather: weatherSchema,
    reference: text(textLimits.name),
    formId: text(textLimits.name),
    siteNames: siteNamesSchema,
    acknowledged: z.literal(true),
    closedFormId: text(textLimits.name),
    closeReason: text(textLimits.message),
  },
  trustedFields: {
    ...byPosterFields,
    importId: id,
    keptColumns: z.array(keptColumnSchema),
    reporterUid: id,
    createdAt: instant,
    closedAt: instant,
  },
  lists: { photoPaths: photoList, sharedWith: { item: id, max: 1000 } },
  maps: ['standardFields', 'industryFields', 'answerForms'],
  sensitiveFields: {
    standardFields: 'confidential',
    industryFields: 'confidential',
    formId: 'confidential',
    closedFormId: 'confidential',
    closeReason: 'health',
    pendingClosure: 'health',
    keptColumns: 'health',
    answerForms: 'confidential',
    siteNames: 'confidential',
    contactDetails: 'confidential',
  },
  guardedFields: {
    severity: 'investigate',
    voidReason: 'investigate',
    reference: 'investigate',
    sharedWith: 'share',
    acknowledged: 'hearOfReports',
  },
  defaults: { description: '', nearMiss: false, status: 'reported' },
  required: ['title', 'occurredAt'],
  machine: incidentMachine,

  create: ({ actor, authority }, at) => ({
    reporterUid: actor.uid,
    createdAt: at,
    updatedAt: at,
    ...(authority && { number: authority.nextNumber, receivedAt: instantAt(authority.now) }),
  }),

  prepare(values, before, change, { authority }) {
    const occurredAt = values.get('occurredAt');
    if (typeof occurredAt === 'string' && occurredAt !== before?.occurredAt) {
      values.set('occurredAt', correctOccurredAt(occurredAt, change, authority));
    } else if (!before && values.get('status') === 'draft') {
      values.set('occurredAt', correctOccurredAt(change.at, change, authority));
    }
    keepTypedPlace(values, before);
    // The reporter may have read the answer already, so it cannot be taken back.
    if (values.get('acknowledged') === null) values.delete('acknowledged');
  },

  isAutomatic,
  permit: permitIncidentEdit,

  decide(proposal) {
    const { before, after, touched, records, change } = proposal;
    if (after.status !== 'draft' && !after.category) throw new Refusal('required', { field: 'category' });
    keepClosedForm(proposal);
    decideStatus(proposal);
    decideUrgency(proposal);
    requireSite(proposal);
    keepSiteNames(proposal);
    checkAnswers(proposal);
    if (touched.includes('sharedWith')) requireMembers(proposal, 'sharedWith', after.sharedWith);
    if (!before) return;
    if (touched.some(bearsOnFlags)) keepNotices(proposal, after.id);

    // Looked-up weather belongs to the old time; the device looks it up again.
    if (touched.includes('occurredAt') && isAutomatic(after, 'weather') && !change.fields?.weather) {
      delete after.weather;
    }
    if (touched.includes('title') || touched.includes('voidReason')) {
      for (const action of records.children('action', after.id)) {
        proposal.alsoWrite('action', withMarkOf(after, { ...action, incidentTitle: after.title }));
      }
    }
  },

  permitDelete(incident, { actor }) {
    const undoesImport = actor.via === 'import' && can(actor, 'import') && incident.importId !== undefined;
    allowIf(undoesImport || canDeleteIncident(actor, incident));
  },

  audience: 'involved',
  files: { photos: 'photoPaths' },
};
