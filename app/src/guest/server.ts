import { Refusal, type Problem } from '@incident/core/problems';

const CALL_TIMEOUT = 15_000;

type Request = { receipt?: string; body?: object };

/** Not `fetch`, which tells nothing of an upload's progress: a slow one may finish, and a stalled one must fail. */
export function callServer(path: string, { receipt, body }: Request = {}): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let timer: ReturnType<typeof setTimeout>;
    function keepAlive() {
      clearTimeout(timer);
      timer = setTimeout(() => request.abort(), CALL_TIMEOUT);
    }
    request.upload.addEventListener('progress', keepAlive);
    request.addEventListener('loadend', () => {
      clearTimeout(timer);
      const reply: { error?: Problem } | null = request.response;
      if (request.status === 200 && reply) resolve(reply);
      else reject(new Refusal(reply?.error?.code && reply.error.message ? reply.error : 'unreachable'));
    });

    const isJson = body !== undefined && !(body instanceof FormData);
    request.open(body ? 'POST' : 'GET', path);
    request.responseType = 'json';
    if (receipt) request.setRequestHeader('authorization', `Bearer ${receipt}`);
    if (isJson) request.setRequestHeader('content-type', 'application/json');
    keepAlive();
    request.send(isJson ? JSON.stringify(body) : (body as FormData | undefined));
  });
}
