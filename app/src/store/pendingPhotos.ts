import { enteredIn, withEntered, type RecordInput } from '@incident/core/changes/inputEdits';
import type { Observation } from '@incident/core/records/observation';
import { takePendingPhotos } from '../device/photos';
import { keep, keptSettled, readKept } from './kept';
import { keepPhotos } from './photos';
import { currentRecords, save } from './records';
import { currentWorkspace } from './sessionState';
import { addPhoto, markPicking } from './unfinishedReports';
import { addMessagePhoto } from './unsentMessages';

// Behind the camera Android may end the whole app, or only its screens. So what a photo is for is stored first.

type ObservationInput = RecordInput<Partial<Observation>>;

export type PhotoDestination =
  | { to: 'report' | 'message'; incidentId: string }
  | { to: 'evidence'; actionId: string }
  /** Input with nothing entered is not kept under its `name`, so it comes along. */
  | { to: 'observation'; name: string; input: ObservationInput };

type AwaitedPhotos = { destination: PhotoDestination; room: number };

const AWAITED = 'awaitedPhotos';

/** Resolves when the picker may open. `room` is how many photos the destination still takes. */
export async function awaitPhotos(destination: PhotoDestination, room: number): Promise<void> {
  if (destination.to === 'report') void markPicking(destination.incidentId, true);
  await keep(AWAITED, { destination, room } satisfies AwaitedPhotos);
}

export async function stopAwaitingPhotos(destination: PhotoDestination): Promise<void> {
  if (destination.to === 'report') void markPicking(destination.incidentId, false);
  await keep(AWAITED, undefined);
}

function addToObservation(name: string, opened: ObservationInput, path: string): Promise<void> {
  const kept = readKept<ObservationInput>(name);
  const input = kept?.id === opened.id ? kept : opened;
  const record = currentRecords().get('observation', input.id);
  const paths = enteredIn(input).photoPaths ?? record?.photoPaths ?? [];
  return keep(name, withEntered(input, record, { photoPaths: [...paths, path] }));
}

function add(destination: PhotoDestination, path: string): Promise<unknown> {
  switch (destination.to) {
    case 'report':
      return addPhoto(destination.incidentId, path);
    case 'message':
      return addMessagePhoto(destination.incidentId, path);
    case 'evidence':
      return save({ entity: 'action', recordId: destination.actionId, add: { evidencePaths: [path] } });
    case 'observation':
      return addToObservation(destination.name, destination.input, path);
  }
}

/** Puts what the picker returned while its screen was gone where it belongs. Says how that went, if at all. */
export async function recoverPhotos(): Promise<PhotoDestination['to'] | 'failed' | undefined> {
  await keptSettled();
  const awaited = readKept<AwaitedPhotos>(AWAITED);
  if (!awaited) return undefined;
  await currentWorkspace().engine.whenRead;
  const { destination, room } = awaited;
  const picked = await takePendingPhotos();
  const faults = await keepPhotos(picked, room, (path) => add(destination, path));
  await stopAwaitingPhotos(destination);
  if (faults.length > 0) return 'failed';
  return picked.length > 0 ? destination.to : undefined;
}
