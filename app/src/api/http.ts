import { parsedIfJson } from '@incident/core/device/reply';
import { Refusal } from '@incident/core/problems';
import { CALL_TIMEOUT, refusalFor } from '@incident/core/device/connection';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

export interface Credentials {
  serverUrl: string;
  token?: string;
}

export const authorization = ({ token }: Credentials): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

/** An error is JSON also when the call asked for a file. */
export async function errorBodyOf({ data }: AxiosResponse<unknown>): Promise<unknown> {
  if (data instanceof ArrayBuffer) return parsedIfJson(new TextDecoder().decode(data));
  if (data instanceof Blob) return parsedIfJson(await new Response(data).text());
  return typeof data === 'string' ? parsedIfJson(data) : data;
}

/** The API never answers with a page; a guest network's login does, even with status 200. */
export const isWebPage = ({ headers }: AxiosResponse) =>
  String(headers['content-type']).startsWith('text/html');

/** React Native leaves the system's reason for a failure in the request. A browser gives none. */
function isAboutCertificate(error: unknown): boolean {
  const request = axios.isAxiosError(error) ? (error.request as XMLHttpRequest | undefined) : undefined;
  return typeof request?.response === 'string' && /certifica|chain validation/i.test(request.response);
}

/** An axios instance whose every failure, but a cancellation, is a `Refusal`. */
export function createHttp(
  credentials: () => Credentials,
  onRefusal?: (refusal: Refusal) => void,
): AxiosInstance {
  const http = axios.create({ timeout: CALL_TIMEOUT });
  http.interceptors.request.use((request) => {
    request.baseURL = credentials().serverUrl;
    request.headers.set(authorization(credentials()));
    return request;
  });
  http.interceptors.response.use(
    (response) => {
      if (isWebPage(response)) throw new Refusal('unreachable');
      return response;
    },
    async (error: unknown) => {
      if (axios.isCancel(error)) throw error;
      const response = axios.isAxiosError(error) ? error.response : undefined;
      if (!response) throw new Refusal(isAboutCertificate(error) ? 'untrusted_certificate' : 'unreachable');
      const refusal = refusalFor({ status: response.status, body: await errorBodyOf(response) });
      onRefusal?.(refusal);
      throw refusal;
    },
  );
  return http;
}
