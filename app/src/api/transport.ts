import type { HttpReply, Transfer, Transport } from '@incident/core/device/ports';
import { replyOf } from '@incident/core/device/reply';
import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';
import { openFolder } from '../device/files';
import { gzipped } from '../device/gzip';
import { uploadFile } from '../device/upload';
import { authorization, errorBodyOf, isWebPage, type Credentials } from './http';

/** One request that reports its progress and leaves the timeout, and the judging of the answer, to the caller. */
export function transfer(
  credentials: Credentials,
  request: AxiosRequestConfig,
  { signal, onProgress }: Transfer,
) {
  const report = ({ loaded, total }: AxiosProgressEvent) => onProgress(loaded, total);
  return axios.request<unknown>({
    ...request,
    baseURL: credentials.serverUrl,
    headers: { ...authorization(credentials), ...request.headers },
    validateStatus: null,
    signal,
    onUploadProgress: request.data ? report : undefined,
    onDownloadProgress: report,
  });
}

/** Bound to one sign-in, so that one member's work can never go out under another's token. */
export function createTransport(credentials: Credentials, scope: string): Transport {
  async function send(request: AxiosRequestConfig, progress: Transfer): Promise<HttpReply> {
    const { status, headers, data } = await transfer(
      credentials,
      { ...request, responseType: 'text' },
      progress,
    );
    return replyOf(status, headers, () => data as string);
  }
  return {
    get: (url, progress) => send({ url }, progress),
    async post(url, json, progress, gzip) {
      const body = gzip ? await gzipped(json) : undefined;
      const headers = { 'Content-Type': 'application/json', ...(body && { 'Content-Encoding': 'gzip' }) };
      return send(
        { method: 'POST', url, data: body ?? json, headers, transformRequest: (data) => data },
        progress,
      );
    },
    async upload(file, progress) {
      // The server may ask back a file that this device only downloaded.
      const folder = (await openFolder(scope, 'own').has(file.id)) ? 'own' : 'cache';
      return uploadFile({ credentials, scope, folder, file, progress, send });
    },
  };
}

export interface Download {
  content: ArrayBuffer;
  type: string;
}

/** The reply's body is a `Download` when its status is 200. */
export async function download(
  credentials: Credentials,
  url: string,
  progress: Transfer,
): Promise<HttpReply> {
  const response = await transfer(credentials, { url, responseType: 'arraybuffer' }, progress);
  if (isWebPage(response)) throw new Error('The network answered in place of the server');
  const { status, data, headers } = response;
  if (status !== 200) return { status, body: await errorBodyOf(response) };
  return {
    status,
    body: { content: data as ArrayBuffer, type: String(headers['content-type']) } satisfies Download,
  };
}
