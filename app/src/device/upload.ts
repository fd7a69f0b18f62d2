import type { HttpReply } from '@incident/core/device/ports';
import { parsedIfJson } from '@incident/core/device/reply';
import { UploadType } from 'expo-file-system';
import { authorization } from '../api/http';
import { mediaFile } from './files';
import type { UploadRequest } from './uploadRequest';

/** Streams the file from disk, so that it never passes through JavaScript. */
export async function uploadFile({
  credentials,
  scope,
  folder = 'own',
  file,
  progress,
}: UploadRequest): Promise<HttpReply> {
  const { status, body } = await mediaFile(scope, folder, file.id).upload(`${credentials.serverUrl}/media`, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'application/octet-stream',
    parameters: { ...file },
    headers: authorization(credentials),
    // A background session waits for a network without end, and reports no progress meanwhile.
    sessionType: 'foreground',
    signal: progress.signal,
    onProgress: ({ bytesSent, totalBytes }) => progress.onProgress(bytesSent, totalBytes),
  });
  return { status, body: parsedIfJson(body) };
}
