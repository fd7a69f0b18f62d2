import { createHmac } from 'node:crypto';
import { Refusal } from '@incident/core/problems';
import type { Actor } from '@incident/core/rules/permissions';
import type { Role } from '@incident/core/records/role';
import type { Watermark } from '@incident/core/sync/protocol';
import { channelsOf, sitesOf } from '../../foundation/records/channels';

/** A place in a member's feed. One grant brings many records at one `seq`, and `place` orders those. */
export interface Position {
  seq: number;
  place: number;
}

/** What a device holds: everything up to its position, as this role at these sites sees it. */
export interface Cursor extends Position {
  epoch: string;
  role: Role;
  siteIds: readonly string[];
  /** Where the device last had everything, or where its first pull began. Earlier removals do not concern it. */
  floor: number;
  /** The channels that it read since then and no longer may, and the last record that it can have had from them. */
  formerChannels: readonly string[];
  formerUntil: number;
  /** About how many records the pull that is under way has yet to bring. */
  remaining: number;
}

const lastPlace = Number.MAX_SAFE_INTEGER;

/** Of a device that has everything up to here. */
export function completeCursor(actor: Actor, { epoch, version }: Watermark): Cursor {
  return {
    epoch,
    role: actor.role,
    siteIds: sitesOf(actor),
    seq: version,
    place: lastPlace,
    floor: version,
    formerChannels: [],
    formerUntil: 0,
    remaining: 0,
  };
}

export const firstCursor = (actor: Actor, head: Watermark): Cursor => ({
  ...completeCursor(actor, head),
  seq: 0,
});

export const hasReached = ({ seq, place }: Position, head: number) => seq >= head && place === lastPlace;

/** A new role or other sites change what the device may hold, so it goes through every record again. */
export function followAccess(cursor: Cursor, actor: Actor): Cursor {
  const { epoch, role, siteIds, seq, floor } = cursor;
  if (role === actor.role && String(siteIds) === String(sitesOf(actor))) return cursor;
  const present: string[] = channelsOf(actor);
  const read = new Set([...cursor.formerChannels, ...channelsOf({ uid: actor.uid, role, siteIds })]);
  return {
    ...firstCursor(actor, { epoch, version: floor }),
    formerChannels: [...read].filter((channel) => !present.includes(channel)),
    formerUntil: Math.max(cursor.formerUntil, seq, floor),
  };
}

/** Devices keep cursors through an upgrade, so a new role goes at the end. */
const roleCodes: readonly Role[] = ['reporter', 'coordinator', 'admin', 'supervisor'];
const shape = /^([\w-]+\.\d\.\d+\.\d+\.\d+(?:\.\d+\.\d+\.[\w~-]*\.[\w:~-]*)?)\.([\w-]+)$/;

/** A cursor decides which removed ids a member is told of, so it is signed for that member. */
const signature = (secret: string, uid: string, body: string) =>
  createHmac('sha256', secret).update(`${uid} ${body}`).digest('base64url').slice(0, 16);

export function writeCursor(secret: string, uid: string, cursor: Cursor): string {
  const { epoch, role, seq, floor, formerUntil, place, remaining, siteIds, formerChannels } = cursor;
  const lists = [siteIds.join('~'), formerChannels.join('~')];
  const body = [epoch, roleCodes.indexOf(role), seq, floor, formerUntil, place, remaining, ...lists].join(
    '.',
  );
  return `${body}.${signature(secret, uid, body)}`;
}

/** Undefined for a cursor that another store, or another member, was given. */
export function readCursor(secret: string, uid: string, text: string): Cursor | undefined {
  const [, body, signed] = shape.exec(text) ?? [];
  if (!body) throw new Refusal('invalid', { field: 'since' });
  if (signed !== signature(secret, uid, body)) return undefined;
  const [epoch = '', ...parts] = body.split('.');
  const [roleCode = 0, seq = 0, floor = 0, formerUntil = 0, place, remaining = 0] = parts.map(Number);
  const [siteIds = [], formerChannels = []] = parts.slice(6).map((list) => (list ? list.split('~') : []));
  const cursor = {
    epoch,
    role: roleCodes[roleCode]!,
    seq,
    floor,
    formerUntil,
    remaining,
    siteIds,
    formerChannels,
  };
  if (place !== undefined) return { ...cursor, place };

  // Release 0.1.0 wrote no place, and a floor only halfway through every record. That pass starts again.
  return {
    ...cursor,
    place: lastPlace,
    seq: floor ? 0 : seq,
    floor: floor || seq,
    formerChannels: formerUntil ? channelsOf({ uid, role: 'coordinator' }) : [],
  };
}
