import { Refusal } from '@incident/core/problems';
import { messagesFor, type Posting } from '@incident/core/device/delivery/posting';
import { mediaIdOf } from '@incident/core/device/entry';
import { isOutOfSpace } from '../device/files';
import { save } from './records';
import { currentWorkspace } from './sessionState';
import { syncNow } from './sync';

export async function reopenAndRetry(incidentId: string): Promise<void> {
  await currentWorkspace().engine.reopenAndRetry(incidentId);
  void syncNow();
}

async function copyOwnFile(from: string, to: string): Promise<void> {
  const { ownFiles } = currentWorkspace();
  const uri = await ownFiles.uri(mediaIdOf(from));
  if (!uri) throw new Refusal('file_lost');
  await ownFiles.copyFrom(mediaIdOf(to), uri).catch((error: unknown) => {
    throw new Refusal(isOutOfSpace(error) ? 'storage_full' : 'storage_failed');
  });
}

/** Once this resolves, text and photos are safe in the thread and their source can go. Gives the messages' ids. */
export async function postToThread(posting: Posting): Promise<string[]> {
  const { copies, edits } = messagesFor(posting);
  for (const { from, to } of copies) await copyOwnFile(from, to);
  for (const edit of edits) await save(edit);
  return edits.map(({ recordId }) => recordId);
}
