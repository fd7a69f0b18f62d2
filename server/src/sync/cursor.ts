import { createHmac } from 'node:crypto';
import { Refusal } from '@incident/core/problems';
import type { Role } from '@incident/core/rules/permissions';

const roles: Role[] = ['reporter', 'coordinator', 'admin', 'supervisor'];

export interface Cursor {
  epoch: string;
  /** The role for which the device's copy was pulled. */
  role: Role;
  /** The device has everything up to this sequence number. */
  seq: number;
  /** Removals up to here are of no concern: the device never had those records, or has dropped them. */
  floor: number;
  /** After a demotion: the device may still hold staff-only records that were created up to here. */
  staffUntil: number;
}

const shape = /^([\w-]+)\.(\d)\.(\d+)\.(\d+)\.(\d+)\.([\w-]+)$/;

/** A cursor decides which removed ids a member is told of, so it is signed for that member. */
const signature = (secret: string, uid: string, body: string) =>
  createHmac('sha256', secret).update(`${uid} ${body}`).digest('base64url').slice(0, 16);

export function writeCursor(
  secret: string,
  uid: string,
  { epoch, role, seq, floor, staffUntil }: Cursor,
): string {
  const body = [epoch, roles.indexOf(role), seq, floor, staffUntil].join('.');
  return `${body}.${signature(secret, uid, body)}`;
}

/** Undefined for a cursor that another store, or another member, was given. */
export function readCursor(secret: string, uid: string, text: string): Cursor | undefined {
  const [, epoch, roleIndex, seq, floor, staffUntil] = shape.exec(text) ?? [];
  const role = roles[Number(roleIndex)];
  if (!epoch || !role) throw new Refusal('invalid', { field: 'since' });
  const cursor = { epoch, role, seq: Number(seq), floor: Number(floor), staffUntil: Number(staffUntil) };
  return writeCursor(secret, uid, cursor) === text ? cursor : undefined;
}
