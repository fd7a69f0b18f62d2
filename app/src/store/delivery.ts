import type { Entity } from '@incident/core/records/entities';
import { deliveryOf, type Delivery } from '@incident/core/device/delivery/delivery';
import { currentSyncStatus, isOnline, syncNow, useSyncStatus } from './sync';

/** What the server lacks of a record and of all that belongs to it, or of some `kinds` of that. */
export function useDelivery(id: string, kinds?: readonly Entity[]): Delivery {
  return deliveryOf({ unsynced: useSyncStatus((status) => status.unsynced) }, id, kinds);
}

/** Sends what waits, if that is possible now, and resolves to how far it got. */
export async function deliver(id: string, kinds?: readonly Entity[]): Promise<Delivery> {
  const current = () => deliveryOf(currentSyncStatus(), id, kinds);
  if (current().waiting.length && isOnline()) await syncNow();
  return current();
}
