import { z } from 'zod';
import { checkAnswers } from '../kinds/checkAnswers';
import { Refusal } from '../problems';
import { isAutomatic, keepTypedPlace, permitIncidentEdit } from '../kinds/incidentEdits';
import { incidentMachine } from '../rules/machines';
import { requireMembers, requireSite } from '../kinds/references';
import { allowIf, can } from '../rules/permissions';
import { canDeleteIncident, requireClosable } from '../rules/status';
import { correctOccurredAt, instantAt } from '../kinds/clock';
import type { Answers, BaseRecord, Kind, Step } from '../kinds/kind';
import { description, id, instant, latitude, longitude, photoList, text, textLimits, title } from './values';

export const categories = ['safety', 'health', 'environment', 'equipment_damage', 'property_damage'] as const;
export const severities = ['minor', 'moderate', 'serious', 'fatal'] as const;
export const incidentStatuses = ['draft', 'reported', 'investigating', 'actions_open', 'closed'] as const;
export const yesNoUnknown = ['yes', 'no', 'unknown'] as const;
const addressSources = ['auto', 'approximate', 'manual'] as const;

export type Category = (typeof categories)[number];
export type Severity = (typeof severities)[number];
export type IncidentStatus = (typeof incidentStatuses)[number];
export type YesNoUnknown = (typeof yesNoUnknown)[number];

/** A source, or a person, may know only some of the four values. */
export const weatherSchema = z.object({
  tempC: z.number().min(-90).max(60).optional(),
  /** WMO weather code. */
  code: z.int().min(0).max(99).optional(),
  windKmh: z.number().min(0).max(410).optional(),
  windDirDeg: z.int().min(0).max(360).optional(),
  source: z.enum(['auto', 'manual']),
});
export type Weather = z.infer<typeof weatherSchema>;

export interface Incident extends BaseRecord {
  /** Absent until the server has the incident. */
  number?: number;
  title: string;
  description: string;
  /** Only a draft can lack one. */
  category?: Category;
  nearMiss: boolean;
  anyoneHurt?: YesNoUnknown;
  severity?: Severity;
  status: IncidentStatus;
  occurredAt: string;
  siteId?: string;
  lat?: number;
  lng?: number;
  locationOff?: boolean;
  address?: string;
  addressSource?: (typeof addressSources)[number];
  weather?: Weather;
  standardFields: Answers;
  industryFields: Answers;
  /** The form that was last filled in, which a closed incident keeps. */
  formId?: string;
  /** Per answer to a custom question, the id of the version that it was given on. */
  answerForms?: Answers;
  photoPaths: string[];
  sharedWith: string[];
  /** Its number in another register or system. */
  reference?: string;
  /** The import that brought it in. */
  importId?: string;
  reporterUid: string;
  createdAt: string;
  updatedAt: string;
  /** When the server first had it, on the server's clock. */
  receivedAt?: string;
  closedAt?: string;
}

function decideStatus({ actor, at, before, after, records }: Step<Incident>): void {
  // History comes in as it stood: the status flow does not apply to it.
  if (!before && actor.via === 'import') return;
  if (!before && after.status !== 'draft' && after.status !== 'reported') {
    throw new Refusal('invalid_status', { field: 'status' });
  }
  if (after.status === before?.status) return;
  if (after.status === 'closed') {
    requireClosable(after, records.children('action', after.id));
    after.closedAt = at;
  } else delete after.closedAt;
}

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
    occurredAt: instant,
    siteId: id,
    lat: latitude,
    lng: longitude,
    locationOff: z.boolean(),
    address: text(textLimits.address),
    addressSource: z.enum(addressSources),
    weather: weatherSchema,
    reference: text(textLimits.name),
    formId: text(textLimits.name),
  },
  trustedFields: { importId: id, reporterUid: id, createdAt: instant, closedAt: instant },
  lists: { photoPaths: photoList, sharedWith: { item: id, max: 1000 } },
  maps: ['standardFields', 'industryFields', 'answerForms'],
  sensitiveFields: {
    standardFields: 'confidential',
    industryFields: 'confidential',
    formId: 'confidential',
    answerForms: 'confidential',
  },
  guardedFields: { severity: 'investigate', reference: 'investigate', sharedWith: 'share' },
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
  },

  isAutomatic,
  permit: permitIncidentEdit,

  decide(step) {
    const { before, after, touched, records, change } = step;
    if (after.status !== 'draft' && !after.category) throw new Refusal('required', { field: 'category' });
    decideStatus(step);
    requireSite(step);
    checkAnswers(step);
    if (touched.includes('sharedWith')) requireMembers(step, 'sharedWith', after.sharedWith);
    if (!before) return;

    // Looked-up weather belongs to the old time; the device looks it up again.
    if (touched.includes('occurredAt') && isAutomatic(after, 'weather') && !change.fields?.weather) {
      delete after.weather;
    }
    if (touched.includes('title')) {
      for (const action of records.children('action', after.id)) {
        step.alsoWrite('action', { ...action, incidentTitle: after.title });
      }
    }
  },

  permitDelete(incident, { actor }) {
    const undoesImport = actor.via === 'import' && can(actor, 'import') && incident.importId !== undefined;
    allowIf(undoesImport || canDeleteIncident(actor, incident));
  },

  audience: 'involved',
  files: (incident) => incident.photoPaths,
};
