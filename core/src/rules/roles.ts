import { Refusal } from '../problems';
import type { Role } from '../records/member';

export interface Actor {
  uid: string;
  orgId: string;
  role: Role;
  /** `app` is a member's device. The others are the server's own writers, which may set trusted fields. */
  via: 'app' | 'api' | 'import' | 'system';
}

/** Coordinators and admins: they see and handle every incident of the organisation. */
export function isStaff({ role }: { role?: Role }): boolean {
  return role === 'coordinator' || role === 'admin';
}

export function isAdmin({ role }: { role?: Role }): boolean {
  return role === 'admin';
}

export function allowIf(allowed: boolean): void {
  if (!allowed) throw new Refusal('forbidden');
}
