import type { Audience } from '@incident/core/kinds/kind';
import type { BaseRecord } from '@incident/core/records/base';
import type { Entity } from '@incident/core/records/entities';
import { can, ownerOf, scopesOf, siteOf, type Subject, type Viewer } from '@incident/core/rules/permissions';
import { audienceOf } from '@incident/core/access/policy';
import { isClearedFor, sensitivities } from '@incident/core/access/sensitivity';

// The policy in a form that an index can answer. Each record is filed under one channel. A member reads some
// channels whole, and of `involved` otherwise what is granted to them or to one of their sites.

export type Holder = `member:${string}` | `site:${string}`;
export type Channel = Exclude<Audience, 'owner'> | Holder;

export const memberChannel = (uid: string): Holder => `member:${uid}`;
export const siteHolder = (siteId: string): Holder => `site:${siteId}`;

/** The channels that a role may or may not read whole. */
export const guardedChannels = ['involved', ...sensitivities] as const;
export type GuardedChannel = (typeof guardedChannels)[number];

export function channelOf(entity: Entity, record: BaseRecord): Channel {
  const audience = audienceOf(entity, record);
  return audience === 'owner' ? memberChannel(ownerOf(record as Subject)!) : audience;
}

/** Those to whom this record opens itself and all that belongs to it. */
export function holdersOf(entity: Entity, record: BaseRecord | undefined): Holder[] {
  if (!record || audienceOf(entity, record) !== 'involved') return [];
  const subject = record as Subject;
  const [owner, siteId] = [ownerOf(subject), siteOf(subject)];
  const members = [...(owner ? [owner] : []), ...(subject.sharedWith ?? [])];
  return [...members.map(memberChannel), ...(siteId ? [siteHolder(siteId)] : [])];
}

export const wholeChannelsOf = (viewer: Viewer): GuardedChannel[] =>
  guardedChannels.filter((channel) =>
    channel === 'involved' ? can(viewer, 'see') : isClearedFor(viewer, channel),
  );

export const sitesOf = (viewer: Viewer): readonly string[] =>
  scopesOf(viewer, 'see').includes('site') ? (viewer.siteIds ?? []) : [];

/** All under which the viewer reads. */
export const channelsOf = (viewer: Viewer): Channel[] => [
  'everyone',
  memberChannel(viewer.uid),
  ...wholeChannelsOf(viewer),
  ...sitesOf(viewer).map(siteHolder),
];
