import type { CaseFile } from '../forms/caseFile';
import type { BaseRecord } from '../records/base';
import { derivedId } from '../records/ids';

// What a signature is for. Carrying out the measures, checking them, sharing and closing are no change to it.

type Part = (file: CaseFile) => unknown;

const isEmpty = (value: unknown) =>
  value === undefined || value === '' || (Array.isArray(value) && !value.length);

/** Not alphabetical: that order differs by the device's language. */
const byKey = ([a]: readonly [string, unknown], [b]: readonly [string, unknown]) => (a < b ? -1 : 1);

/** Empty fields are left out, so that a field that a later release adds changes no print. */
const filled = (record: object, isSigned: (field: string) => boolean) =>
  Object.entries(record)
    .filter(([field, value]) => isSigned(field) && !isEmpty(value))
    .sort(byKey);

const only = (names: string) => (field: string) => names.split(' ').includes(field);
const isContent = (field: string) =>
  !only('id orgId version incidentId authorUid createdAt personNumber presumedDead')(field);
const isFinding = (key: string) => !/^(effectiveness|managementSignoff)/.test(key);

const each = (records: readonly BaseRecord[] = [], isSigned = isContent) =>
  records
    .map((record) => [record.id, filled(record, isSigned)] as const)
    .filter(([, fields]) => fields.length > 0)
    .sort(byKey);

const reportParts = {
  report: ({ incident }) =>
    filled(
      incident,
      only('title description category nearMiss anyoneHurt severity occurredAt siteId address'),
    ),
  photos: ({ incident }) => [...incident.photoPaths].sort(),
  analyses: ({ analyses }) => each(analyses, only('method findings rootCauses attachmentPath')),
  measures: ({ actions }) => each(actions, only('title description ownerUid dueDate controlLevel')),
} satisfies Record<string, Part>;

const fileParts = {
  answers: ({ incident }) => filled({ ...incident.industryFields, ...incident.standardFields }, isFinding),
  people: ({ injuries }) => each(injuries),
  notices: ({ notices }) => each(notices, only('party notifiedAt notifiedBy reference reason')),
  timeline: ({ moments }) => each(moments),
  statements: ({ statements }) => each(statements),
  documents: ({ documents }) => each(documents),
  causes: ({ causes, analyses, actions }) => [
    each(causes),
    each(analyses, only('whys')),
    each(actions, only('causeIds')),
  ],
} satisfies Record<string, Part>;

export type SignedPart = keyof typeof reportParts | keyof typeof fileParts;

const printsOf = (parts: Record<string, Part>) => (file: CaseFile) =>
  Object.entries(parts).map(([part, read]) => `${part}:${derivedId(JSON.stringify(read(file)))}`);

export const reportPrints = printsOf(reportParts);
export const filePrints = printsOf(fileParts);

/** The parts that no longer read as they did. */
export const changedParts = (seen: readonly string[] | undefined, now: readonly string[]) =>
  seen ? now.filter((print) => !seen.includes(print)).map((print) => print.split(':')[0] as SignedPart) : [];
