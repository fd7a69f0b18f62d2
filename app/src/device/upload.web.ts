import type { HttpReply } from '@incident/core/device/ports';
import { readBlob } from './files.web';
import type { UploadRequest } from './uploadRequest';

export async function uploadFile({
  scope,
  folder = 'own',
  file,
  progress,
  send,
}: UploadRequest): Promise<HttpReply> {
  const content = await readBlob(scope, folder, file.id);
  if (!content) throw new Error(`File ${file.id} is not on this device`);
  const data = new FormData();
  for (const [name, value] of Object.entries(file)) data.append(name, value);
  data.append('file', content, file.id);
  return send({ method: 'POST', url: '/media', data }, progress);
}
