import { Refusal } from '../problems';
import type { Role } from '../records/role';

export interface Viewer {
  uid: string;
  /** Absent in another member's record, for those who may not know it. Then nothing is allowed. */
  role?: Role;
  /** A supervisor's sites. */
  siteIds?: readonly string[];
}

export interface Actor extends Viewer {
  orgId: string;
  role: Role;
  /** `app` is a member's device. The others are the server's own writers, which may set trusted fields. */
  via: 'app' | 'api' | 'import' | 'poster' | 'system';
}

/**
 * How far a verb reaches.
 * - `own`: an incident that the member reported, an observation that they made, an action that they own.
 * - `incident`: an incident that they reported or that is shared with them, and what belongs to it.
 * - `site`: what was reported at their sites, and what belongs to it.
 */
export type Scope = 'own' | 'incident' | 'site' | 'organisation';

const everywhere = ['organisation'] as const;

const reporter = {
  see: ['own', 'incident'],
  /** Counts in the member's figures and charts. */
  count: ['own'],
  edit: ['own'],
  deleteDraft: ['own'],
  workOnAction: ['own'],
} as const;

const supervisor = {
  ...reporter,
  see: ['own', 'incident', 'site'],
  count: ['own', 'site'],
  hearOfReports: ['site'],
  addAction: ['site'],
  verifyAction: ['site'],
} as const;

const coordinator = {
  ...reporter,
  see: everywhere,
  count: everywhere,
  edit: everywhere,
  workOnAction: everywhere,
  hearOfReports: everywhere,
  addAction: everywhere,
  verifyAction: everywhere,
  /** Severity, status, the form, analyses, notices, and any action. */
  investigate: everywhere,
  /** Form answers, history, hours worked, and members' addresses and roles. */
  seeConfidential: everywhere,
  seeInjuries: everywhere,
  share: everywhere,
  export: everywhere,
  import: everywhere,
  enterHours: everywhere,
} as const;

const admin = { ...coordinator, delete: everywhere, administer: everywhere } as const;

export type Verb = keyof typeof admin;

const permissions: Record<Role, Partial<Record<Verb, readonly Scope[]>>> = {
  reporter,
  supervisor,
  coordinator,
  admin,
};

export const scopesOf = ({ role }: Pick<Viewer, 'role'>, verb: Verb): readonly Scope[] =>
  (role && permissions[role]?.[verb]) ?? [];

/** What the scopes look at in a record. */
export interface Subject {
  reporterUid?: string;
  ownerUid?: string;
  recipientUid?: string;
  authorUid?: string;
  incidentId?: string;
  sharedWith?: readonly string[];
  siteId?: string;
  status?: string;
}

/** Writing a message or an analysis does not make it one's own: it stays with its incident. */
export const ownerOf = (record: Subject): string | undefined =>
  record.reporterUid ??
  record.ownerUid ??
  record.recipientUid ??
  (record.incidentId ? undefined : record.authorUid);

/** A draft has not been reported at its site yet. */
export const siteOf = ({ siteId, status }: Subject): string | undefined =>
  status === 'draft' ? undefined : siteId;

function isWithin(scope: Scope, { uid, siteIds }: Viewer, record: Subject, parent: Subject): boolean {
  switch (scope) {
    case 'organisation':
      return true;
    case 'own':
      return ownerOf(record) === uid;
    case 'incident':
      return ownerOf(parent) === uid || (parent.sharedWith?.includes(uid) ?? false);
    case 'site': {
      const siteId = siteOf(parent);
      return siteId !== undefined && (siteIds?.includes(siteId) ?? false);
    }
  }
}

/**
 * The one question of who may do what.
 * Without a record it asks whether the viewer may do so throughout the organisation.
 */
export function can(viewer: Viewer, verb: Verb, record: Subject = {}, parent: Subject = record): boolean {
  return scopesOf(viewer, verb).some((scope) => isWithin(scope, viewer, record, parent));
}

/** Whether the role has the verb at all, on any record. */
export const canSomewhere = (viewer: Pick<Viewer, 'role'>, verb: Verb): boolean =>
  scopesOf(viewer, verb).length > 0;

export function allowIf(allowed: boolean): void {
  if (!allowed) throw new Refusal('forbidden');
}
