import { problem, Refusal, type Problem } from '../problems';
import { fillInEcho, sentFieldsOf } from '../sync/echo';
import { recordTextsIn, type RecordTexts } from '../sync/lines';
import type { Change, PullReply, PushReply } from '../sync/protocol';
import type { FileUpload, HttpReply, Transfer, Transport } from './ports';

/** A call is given up after this long without progress. */
export const CALL_TIMEOUT = 15_000;
/** How long the server may hold a pull open when it has no news. Below the idle limit of common proxies. */
const WAIT_SECONDS = 25;
/** The system takes up to this much of an upload at once, and reports nothing while it trickles out. */
const SEND_BUFFER_BYTES = 1_000_000;
const SLOWEST_BYTES_PER_MS = 8;
/** Below this, compressing saves a packet or two. */
const GZIP_FROM_CHARACTERS = 4096;
/** How a firewall, or a proxy that drops the header, answers a body that it cannot read. */
const UNREADABLE = [400, 403, 406, 415];

/** The product's own error in a reply. A guest network's login page has none, whatever its status. */
export function problemIn({ body }: HttpReply): Problem | undefined {
  const error = (body as { error?: Partial<Problem> } | null | undefined)?.error;
  return typeof error?.code === 'string' && typeof error.message === 'string'
    ? (error as Problem)
    : undefined;
}

export function refusalFor(reply: HttpReply): Refusal {
  return new Refusal(problemIn(reply) ?? problem(reply.status === 413 ? 'too_large' : 'unreachable'));
}

/** Runs a transfer, and aborts it when it makes no progress for `stallLimit` ms or when a signal aborts. */
export async function withStallTimeout(
  start: (transfer: Transfer) => Promise<HttpReply>,
  signals: readonly AbortSignal[] = [],
  stallLimit: (done: number, total: number | undefined) => number = () => CALL_TIMEOUT,
): Promise<HttpReply> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, stallLimit(0, undefined));
  const onProgress: Transfer['onProgress'] = (done, total) => {
    if (controller.signal.aborted) return;
    clearTimeout(timer);
    timer = setTimeout(abort, stallLimit(done, total));
  };
  signals.forEach((signal) => signal.addEventListener('abort', abort));
  try {
    if (signals.some((signal) => signal.aborted)) throw new Error('Stopped');
    const reply = await start({ signal: controller.signal, onProgress });
    if (controller.signal.aborted) throw new Error('Stopped');
    return reply;
  } catch {
    throw new Refusal('unreachable');
  } finally {
    clearTimeout(timer);
    signals.forEach((signal) => signal.removeEventListener('abort', abort));
  }
}

/** A page that has come, and has yet to be parsed. */
export interface Arrival {
  nextCursor?: string;
  /** Throws a `Refusal` if it is no page after all. */
  read(): PullReply;
  readTexts?(): RecordTexts;
}

/** The sync protocol over a transport. An answer counts only if it has the shape that our server gives. */
export class Connection {
  /** The last upload was still unanswered 15 s after the system had taken all of it. */
  private isTrickling = false;
  private mayGzip = true;
  /** As the last pull had it. */
  filesWanted: PullReply['filesWanted'];

  constructor(
    private readonly transport: Transport,
    private readonly closed: AbortSignal,
  ) {}

  async push(json: string, changes: readonly Change[]): Promise<PushReply> {
    const send = (gzip: boolean) =>
      withStallTimeout((transfer) => this.transport.post('/sync', json, transfer, gzip), [this.closed]);
    const gzip = this.mayGzip && json.length >= GZIP_FROM_CHARACTERS;
    let reply = await send(gzip);
    if (gzip && UNREADABLE.includes(reply.status)) {
      reply = await send(false);
      this.mayGzip = reply.status !== 200;
    }
    const body = reply.body as Partial<PushReply> | undefined;
    const answersAll = changes.every(({ id }, index) => body?.results?.[index]?.id === id);
    if (reply.status !== 200 || !body?.pushed || !answersAll) throw refusalFor(reply);
    if (body.page) {
      fillInEcho(body.page, sentFieldsOf(changes));
      this.filesWanted = body.page.filesWanted;
    }
    return body as PushReply;
  }

  /** With `wait`, the server answers when there is news; the signal ends the wait. */
  async pull(since: string | undefined, wait?: AbortSignal): Promise<Arrival> {
    const query = since === undefined ? '' : `?since=${encodeURIComponent(since)}&alerts=all`;
    const path = `/sync${query}${wait && query ? `&wait=${WAIT_SECONDS}` : ''}`;
    const reply = await withStallTimeout(
      (transfer) => this.transport.get(path, transfer),
      wait ? [this.closed, wait] : [this.closed],
      (done) => CALL_TIMEOUT + (wait && !done ? WAIT_SECONDS * 1000 : 0),
    );
    const read = () => {
      const body = reply.body as Partial<PullReply> | undefined;
      if (reply.status !== 200 || typeof body?.cursor !== 'string' || !body.pulled) throw refusalFor(reply);
      this.filesWanted = body.filesWanted;
      return body as PullReply;
    };
    return { nextCursor: reply.nextCursor, read, readTexts: () => recordTextsIn(reply.text ?? '', read()) };
  }

  private post(path: string, body: object): Promise<HttpReply> {
    const json = JSON.stringify(body);
    return withStallTimeout((transfer) => this.transport.post(path, json, transfer), [this.closed]);
  }

  /** Those of these files that the server has lost. */
  async wantedAmong(ids: readonly string[]): Promise<FileUpload[]> {
    const reply = await this.post('/media/wanted', { ids });
    const files = (reply.body as { files?: FileUpload[] } | undefined)?.files;
    if (reply.status === 200 && Array.isArray(files)) return files;
    if (isVerdict(refusalFor(reply))) return [];
    throw refusalFor(reply);
  }

  /** Says that a listed file will not come, so that others stop waiting for it. An older server knows no such call. */
  async withdraw({ id, entity, recordId }: FileUpload): Promise<void> {
    const reply = await this.post(`/media/${id}/withdraw`, { entity, recordId });
    if (reply.status !== 204 && !isVerdict(refusalFor(reply))) throw refusalFor(reply);
  }

  /** A batch that times out can shrink; a file cannot. So on a link that has proved slow it gets time to drain. */
  async upload(file: FileUpload, onProgress: (fraction: number) => void): Promise<void> {
    const mayTrickle = this.isTrickling;
    const stallLimit = (done: number, total: number | undefined) =>
      CALL_TIMEOUT +
      (mayTrickle && done === total ? Math.min(done, SEND_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS : 0);
    let tail: ReturnType<typeof setTimeout> | undefined;
    const send = ({ signal, onProgress: keepAlive }: Transfer) =>
      this.transport.upload(file, {
        signal,
        onProgress: (done, total) => {
          if (done === total && !tail) {
            this.isTrickling = false;
            tail = setTimeout(() => (this.isTrickling = true), CALL_TIMEOUT);
          }
          keepAlive(done, total);
          if (total) onProgress(done / total);
        },
      });
    const reply = await withStallTimeout(send, [this.closed], stallLimit).finally(() => clearTimeout(tail));
    const body = reply.body as { path?: string } | undefined;
    if (reply.status >= 300 || !body?.path?.endsWith(file.id)) throw refusalFor(reply);
  }
}

/** Whether nothing will get through until the user has signed in again. */
export const needsSignIn = (failure: Problem | undefined) =>
  failure?.code === 'unauthorized' || failure?.code === 'deactivated';

/** Whether the error is a verdict on what was sent, so that sending the same again is of no use. */
export function isVerdict(error: unknown): error is Refusal {
  const passing = ['unreachable', 'too_many_requests', 'server_error'];
  return error instanceof Refusal && !passing.includes(error.problem.code) && !needsSignIn(error.problem);
}
