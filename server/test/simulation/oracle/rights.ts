import { everything, find, keyOf, type Json, type Snapshot } from './records';

/** What a member is to one record. */
export type Hat =
  | 'anyone'
  | 'staff'
  | 'staffUntilSigned'
  | 'admin'
  /** The member whose record or alert it is. */
  | 'self'
  /** Reported the incident. */
  | 'reporter'
  /** The same, until the investigation starts. */
  | 'earlyReporter'
  /** The same, until it is reported. */
  | 'drafter'
  | 'sharedWith'
  /** Of the site where it was reported. */
  | 'supervisor'
  /** The same, who added this action. */
  | 'addingSupervisor'
  /** The same, who does not own this action. */
  | 'verifyingSupervisor'
  | 'actionOwner'
  /** Is asked to sign, has not yet, and sees the incident. */
  | 'signer'
  /** Made the observation that it belongs to. */
  | 'observer'
  | 'author';

const NOBODY: Hat[] = [];
const ANYONE: Hat[] = ['anyone'];
const STAFF: Hat[] = ['staff'];
const ADMIN: Hat[] = ['admin'];
const SELF: Hat[] = ['self'];
const INVOLVED: Hat[] = ['staff', 'reporter', 'sharedWith', 'supervisor'];

interface Rights {
  see: Hat[];
  create: Hat[];
  delete: Hat[];
  /** Who reads them, among those who see the record, and who changes them once it exists. */
  fields: [names: string, read: Hat[], write: Hat[]][];
}

const partOfFile = (names: string): Rights => ({
  see: STAFF,
  create: STAFF,
  delete: STAFF,
  fields: [
    [names, ANYONE, STAFF],
    ['incidentId authorUid createdAt', ANYONE, NOBODY],
  ],
});

export const RIGHTS: Record<string, Rights> = {
  organisation: {
    see: ANYONE,
    create: NOBODY,
    delete: NOBODY,
    fields: [
      ['name industry timeZone country', ANYONE, ADMIN],
      ['address registrationNumber attachmentPath attachmentName', ANYONE, ADMIN],
      ['standardProfile departments mergedNames injuryDetails requireTwoFactor', STAFF, ADMIN],
      ['targetInjuryFrequency targetOnTime targetDaysToClose', STAFF, ADMIN],
      ['firstFormId', STAFF, NOBODY],
      ['demo createdAt', ANYONE, NOBODY],
    ],
  },
  member: {
    see: ANYONE,
    create: NOBODY,
    delete: NOBODY,
    fields: [
      ['name', ANYONE, SELF],
      ['active', ANYONE, ADMIN],
      ['role siteIds', ['self', 'staff'], ADMIN],
      ['email twoFactor awaitsTwoFactor', ['self', 'staff'], NOBODY],
      ['language pushToken muted', SELF, SELF],
      ['uid former', ANYONE, NOBODY],
    ],
  },
  site: {
    see: ANYONE,
    create: ADMIN,
    delete: ADMIN,
    fields: [
      ['name address lat lng seveso companyInvolved client project archived lostValues', ANYONE, ADMIN],
    ],
  },
  contact: {
    see: ANYONE,
    create: ADMIN,
    delete: ADMIN,
    fields: [['siteId role name phone lostValues', ANYONE, ADMIN]],
  },
  form: {
    see: STAFF,
    create: ADMIN,
    delete: NOBODY,
    fields: [['revision name sections authorUid createdAt', ANYONE, NOBODY]],
  },
  incident: {
    see: INVOLVED,
    create: ANYONE,
    delete: ['admin', 'drafter'],
    fields: [
      [
        `title description category nearMiss anyoneHurt occurredAt siteId lat lng accuracyM locationOff
         address addressSource weather photoPaths`,
        ANYONE,
        ['staff', 'earlyReporter'],
      ],
      ['status', ANYONE, ['staff', 'drafter']],
      ['acknowledged', ANYONE, ['staff', 'supervisor']],
      ['urgentAt acknowledgedBy acknowledgedAt', ANYONE, NOBODY],
      ['severity reference sharedWith voidReason', ANYONE, STAFF],
      ['standardFields industryFields formId answerForms siteNames', STAFF, STAFF],
      ['closedFormId closeReason pendingClosure', STAFF, NOBODY],
      ['contactDetails keptColumns', STAFF, NOBODY],
      ['number importId posterId reporterUid createdAt updatedAt receivedAt closedAt', ANYONE, NOBODY],
    ],
  },
  injury: {
    see: STAFF,
    create: STAFF,
    delete: STAFF,
    fields: [
      [
        `personNumber presumedDead workDaysReason personName jobTitle relation employer under18 experience injuryType bodyParts mechanism agent
         treatment died diedOn permanent absent absenceFrom returnedOn workDaysLost calendarDaysLost
         modifiedWork restrictedDays caseClass caseClassReason`,
        ANYONE,
        STAFF,
      ],
      ['incidentId createdAt', ANYONE, NOBODY],
    ],
  },
  notice: {
    see: STAFF,
    create: STAFF,
    delete: STAFF,
    fields: [
      ['party notifiedAt notifiedBy reference reason grounds covers', ANYONE, STAFF],
      ['incidentId authorUid createdAt', ANYONE, NOBODY],
    ],
  },
  action: {
    see: [...INVOLVED, 'actionOwner', 'observer'],
    create: ['staff', 'supervisor'],
    delete: STAFF,
    fields: [
      [
        'title description ownerUid dueDate dueDateReason priority controlLevel lostValues',
        ANYONE,
        ['staff', 'addingSupervisor'],
      ],
      ['status', ANYONE, ['staff', 'supervisor', 'actionOwner']],
      ['causeIds effect effectNote', STAFF, STAFF],
      ['effectAt', STAFF, NOBODY],
      ['evidencePaths workDone attachmentPath attachmentName', ANYONE, ['staff', 'actionOwner']],
      [
        'incidentId observationId incidentNumber incidentTitle voided authorUid assignedBy createdAt updatedAt completedAt',
        ANYONE,
        NOBODY,
      ],
    ],
  },
  analysis: {
    see: INVOLVED,
    create: STAFF,
    delete: STAFF,
    fields: [
      ['whys', STAFF, STAFF],
      ['method findings rootCauses attachmentPath attachmentName', ANYONE, STAFF],
      ['incidentId authorUid createdAt', ANYONE, NOBODY],
    ],
  },
  cause: partOfFile('text factor'),
  moment: partOfFile('happenedAt text'),
  statement: partOfFile('witnessName witnessRole takenOn text attachmentPath attachmentName'),
  document: partOfFile('documentType title attachmentPath attachmentName'),
  inquiry: { ...partOfFile('investigatedBy letterOn dueOn sentOn'), delete: NOBODY },
  signoff: {
    see: [...INVOLVED, 'actionOwner'],
    create: STAFF,
    delete: ['staffUntilSigned'],
    fields: [
      ['signed declineReason', ANYONE, ['signer']],
      ['seenFile', STAFF, NOBODY],
      [
        'ownerUid didShare seenReport signedAt declinedAt sawFile incidentId authorUid createdAt',
        ANYONE,
        NOBODY,
      ],
    ],
  },
  message: {
    see: INVOLVED,
    create: INVOLVED,
    delete: NOBODY,
    fields: [
      ['photoPaths', ANYONE, ['author']],
      ['text note guestReportId incidentId authorUid createdAt', ANYONE, NOBODY],
    ],
  },
  observation: {
    see: ['staff', 'author', 'supervisor'],
    create: ANYONE,
    delete: ADMIN,
    fields: [
      [
        'type title description siteId lat lng accuracyM address photoPaths lostValues',
        ANYONE,
        ['staff', 'author'],
      ],
      ['raisedIncidentId', ANYONE, STAFF],
      ['resolved', ANYONE, ['staff', 'supervisor']],
      ['resolvedBy resolvedAt', ANYONE, NOBODY],
      ['contactDetails', STAFF, NOBODY],
      ['reference link posterId authorUid createdAt updatedAt', ANYONE, NOBODY],
    ],
  },
  alert: {
    see: SELF,
    create: NOBODY,
    delete: SELF,
    fields: [
      ['read', ANYONE, SELF],
      ['recipientUid kind incidentId observationId actionId count createdAt', ANYONE, NOBODY],
      ['readers', NOBODY, NOBODY],
    ],
  },
  review: {
    see: STAFF,
    create: STAFF,
    delete: NOBODY,
    fields: [
      ['conclusions lostValues', ANYONE, STAFF],
      ['firstMonth lastMonth selection', ANYONE, NOBODY],
    ],
  },
  hours: {
    see: STAFF,
    create: STAFF,
    delete: NOBODY,
    fields: [
      ['hours lostValues', ANYONE, STAFF],
      ['month siteId', ANYONE, NOBODY],
    ],
  },
};

const rowsOf = ({ fields }: Rights) =>
  [...fields, ['id orgId version', ANYONE, NOBODY] as const].flatMap(([names, read, write]) =>
    names.split(/\s+/).map((name) => [name, { read, write }] as const),
  );
const rows = new Map(Object.entries(RIGHTS).map(([entity, rights]) => [entity, new Map(rowsOf(rights))]));

export function rightsTo(entity: string, field: string) {
  const row = rows.get(entity)?.get(field.includes('.') ? field.split('.')[0]! : field);
  if (!row) throw new Error(`Say who reads and writes ${entity}.${field}, in simulation/oracle/rights.ts`);
  return row;
}

export const isStaff = ({ role }: Json) => role === 'coordinator' || role === 'admin';

type Hats = Pick<Set<Hat>, 'has'>;

export function hatsOf(member: Json, entity: string, record: Json, snapshot: Snapshot): Hats {
  const { uid, role, siteIds } = member;
  const incident = entity === 'incident' ? record : find(snapshot, 'incident', record.incidentId);
  const reporter = incident?.reporterUid === uid;
  const observation = entity === 'observation' ? record : find(snapshot, 'observation', record.observationId);
  const siteId = observation ? observation.siteId : incident?.status !== 'draft' && incident?.siteId;
  const supervisor = role === 'supervisor' && Boolean(siteId) && siteIds?.includes(siteId);
  const wears: Record<Hat, boolean> = {
    anyone: true,
    staff: isStaff(member),
    staffUntilSigned: isStaff(member) && !record.signed && !record.declineReason,
    admin: role === 'admin',
    self: record.readers
      ? isStaff(member) && uid in record.readers
      : (entity === 'member' ? record.uid : record.recipientUid) === uid,
    reporter,
    earlyReporter: reporter && ['draft', 'reported'].includes(incident!.status),
    drafter: reporter && incident!.status === 'draft',
    sharedWith: incident?.sharedWith.includes(uid),
    supervisor,
    addingSupervisor: supervisor && record.authorUid === uid,
    verifyingSupervisor: supervisor && record.ownerUid !== uid,
    actionOwner: record.ownerUid === uid,
    signer:
      record.ownerUid === uid &&
      !record.signed &&
      (isStaff(member) || reporter || supervisor || incident?.sharedWith.includes(uid)),
    observer: observation?.authorUid === uid,
    author: record.authorUid === uid,
  };
  return { has: (hat) => Boolean(wears[hat]) };
}

export const among = (hats: Hats, allowed: readonly Hat[]) => allowed.some((hat) => hats.has(hat));

export const isForStaff = (entity: string, field: string) =>
  RIGHTS[entity]!.see === STAFF || rightsTo(entity, field).read === STAFF;

export function sees(member: Json, entity: string, record: Json, snapshot: Snapshot): boolean {
  // That a field was changed twice says that it was filled in.
  const { note } = record;
  if (note?.kind === 'overwritten' && isForStaff(note.entity, note.field) && !isStaff(member)) return false;
  return among(hatsOf(member, entity, record, snapshot), RIGHTS[entity]!.see);
}

/** A hidden list or map may travel as an empty one, so empty ones count as absent. */
export function withoutEmpty(record: Json, isShown = (_field: string) => true): Json {
  const shown: Json = {};
  for (const field in record) {
    const value = record[field];
    if (isShown(field) && (typeof value !== 'object' || Object.keys(value).length > 0)) shown[field] = value;
  }
  return shown;
}

/** What this member may have of a record, if anything. */
export function viewOfRecord(member: Json, entity: string, record: Json, snapshot: Snapshot) {
  if (!sees(member, entity, record, snapshot)) return undefined;
  const hats = hatsOf(member, entity, record, snapshot);
  const view = withoutEmpty(record, (field) => among(hats, rightsTo(entity, field).read));
  return record.readers ? { ...view, recipientUid: member.uid, read: record.readers[member.uid] } : view;
}

/** All that this member may have, by `keyOf`. */
export function viewFor(snapshot: Snapshot, uid: string): Record<string, Json> {
  const member = find(snapshot, 'member', uid)!;
  const views = everything(snapshot).map(({ entity, record }) => [
    keyOf(entity, record.id),
    viewOfRecord(member, entity, record, snapshot),
  ]);
  return Object.fromEntries(views.filter(([, view]) => view));
}

export function mayWrite(member: Json, entity: string, record: Json, field: string, snapshot: Snapshot) {
  return (
    sees(member, entity, record, snapshot) &&
    among(hatsOf(member, entity, record, snapshot), rightsTo(entity, field).write)
  );
}
