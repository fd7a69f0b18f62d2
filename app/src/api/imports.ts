import {
  importLimits,
  inMegabytes,
  type ImportOptions,
  type ImportReply,
} from '@incident/core/imports/protocol';
import { Refusal } from '@incident/core/problems';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { api } from './client';

/** The server answers when it has finished, which for a large file takes minutes. */
const UNTIL_FINISHED = { timeout: 0 };

export async function sendRegister(
  picked: DocumentPickerAsset,
  options: ImportOptions,
  signal?: AbortSignal,
) {
  if ((picked.size ?? 0) > importLimits.bytes) {
    throw new Refusal('file_too_large', { field: 'file', params: { max: inMegabytes(importLimits.bytes) } });
  }
  const body = new FormData();
  body.append('options', JSON.stringify(options));
  // A browser has the file itself. React Native streams the one that such a description points at.
  const onDisk = { uri: picked.uri, name: picked.name, type: 'application/octet-stream' };
  body.append('file', picked.file ?? (onDisk as unknown as Blob));
  return (await api.postForm<ImportReply>('/imports', body, { ...UNTIL_FINISHED, signal })).data;
}

export const undoImport = (id: string, force: boolean) =>
  api.delete(`/imports/${id}`, { ...UNTIL_FINISHED, params: { force } });
