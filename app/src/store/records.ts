import type { Problem } from '@incident/core/problems';
import type { Records, Entity, RecordOf } from '@incident/core/records/entities';
import { entities } from '@incident/core/kinds/kinds';
import type { Member } from '@incident/core/records/member';
import type { Role } from '@incident/core/records/role';
import type { Organisation } from '@incident/core/records/organisation';
import { deliveryOf } from '@incident/core/device/delivery/delivery';
import type { SyncState } from '@incident/core/device/status';
import type { ViewChange } from '@incident/core/device/view';
import type { Edit } from '@incident/core/sync/protocol';
import { useSyncExternalStore } from 'react';
import { useStoreInFront } from './inFront';
import { currentWorkspace, followWorkspace, useSession } from './sessionState';
import { syncNow, useSyncStatus } from './sync';

/** The signed-in member, who always receives their own role. */
export type Me = Member & { role: Role };

const none: readonly never[] = [];
const noRecords: Records = { get: () => undefined, list: () => none, children: () => none };

/** The server's records with this device's unsent work applied. */
export const currentRecords = (): Records => useSession.getState().workspace?.engine.records ?? noRecords;

export function currentMe(): Me {
  const { member } = currentWorkspace().account;
  return (currentRecords().get('member', member.uid) ?? member) as Me;
}

export function currentOrganisation(): Organisation {
  const { organisation } = currentWorkspace().account;
  return currentRecords().get('organisation', organisation.id) ?? organisation;
}

/** Tells which ids changed, to keep an index by. When another account opens, every record counts as changed. */
export function subscribeToRecords(listener: (change: ViewChange) => void): () => void {
  let shown = currentRecords();
  return followWorkspace(({ engine: { records } }) => {
    const idsOf = (entity: Entity) =>
      new Set([...shown.list(entity), ...records.list(entity)].map(({ id }) => id));
    if (records !== shown) listener(Object.fromEntries(entities.map((entity) => [entity, idsOf(entity)])));
    shown = records;
    return records.subscribe(listener);
  });
}

const useSelected = <Value>(select: () => Value) => useSyncExternalStore(subscribeToRecords, select);

/** For work over whole collections. A screen in the background skips it, and catches up when it returns. */
export function useSelectedInFront<Value>(select: () => Value): Value {
  return useStoreInFront(subscribeToRecords, select);
}

/** In no particular order. The list is the same object until one of its records changes. */
export function useRecords<E extends Entity>(entity: E): readonly RecordOf[E][] {
  return useSelectedInFront(() => currentRecords().list(entity));
}

export function useRecord<E extends Entity>(entity: E, id: string | undefined): RecordOf[E] | undefined {
  return useSelected(() => (id === undefined ? undefined : currentRecords().get(entity, id)));
}

/** In no particular order. */
export function useChildren<E extends Entity>(entity: E, incidentId: string): readonly RecordOf[E][] {
  return useSelected(() => currentRecords().children(entity, incidentId));
}

/** For screens behind the sign-in. */
export const useMe = (): Me => useSelected(currentMe);
export const useOrganisation = (): Organisation => useSelected(currentOrganisation);

/** A record is not `synced` until its last file has arrived, and an incident not until all that belongs to it has. */
export const useSyncState = (entity: Entity, id: string): SyncState =>
  useSyncStatus((status) => deliveryOf(status, id, entity === 'incident' ? undefined : [entity]).state);

/** Why `save` would refuse the edit, if it would. */
export const check = (edit: Edit): Problem | undefined => currentWorkspace().engine.check(edit);

/** Resolves when the edit is durable on the device and shown. Throws a `Refusal`. Never waits for the network. */
export async function save(edit: Edit, how?: { isNew: boolean }): Promise<void> {
  await currentWorkspace().engine.save(edit, how);
  // After the screen has moved on, and once for a burst of saves.
  clearTimeout(sendSoon);
  sendSoon = setTimeout(() => void syncNow(), SEND_DELAY);
}

const SEND_DELAY = 50;
let sendSoon: ReturnType<typeof setTimeout> | undefined;
