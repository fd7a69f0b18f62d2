import { Refusal } from '@incident/core/problems';
import { CALL_TIMEOUT } from '@incident/core/device/connection';
import axios from 'axios';
import debounce from 'lodash.debounce';
import { offerContent } from '../device/download';
import { api } from './client';

/** Fetches a file as the signed-in member and hands it to the user. A slow download may finish; a stalled one fails. */
export async function download(path: string, name: string, params?: object, body?: object): Promise<void> {
  const stalled = new AbortController();
  const keepAlive = debounce(() => stalled.abort(), CALL_TIMEOUT);
  keepAlive();
  const { data, headers } = await api
    .request<ArrayBuffer>({
      url: path,
      method: body ? 'POST' : 'GET',
      data: body,
      params,
      responseType: 'arraybuffer',
      timeout: 0,
      signal: stalled.signal,
      onDownloadProgress: keepAlive,
    })
    .catch((failure: unknown) => {
      throw axios.isCancel(failure) ? new Refusal('unreachable') : failure;
    })
    .finally(keepAlive.cancel);
  await offerContent(new Uint8Array(data), name, String(headers['content-type']).split(';')[0]);
}
