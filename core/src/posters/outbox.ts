import { Refusal, type Problem } from '../problems';
import { PAUSE_AT_LIMIT } from '../sync/media';
import { DAY } from '../time/calendar';
import { reportOfDraft, type Draft } from './draft';
import { posterPath, receiptPath, type ReceiptReply } from './protocol';

type Answer = { id: string; text: string };

/** One report on its writer's phone. A private link that was opened elsewhere gives one with only a receipt. */
export interface KeptReport {
  receipt: string;
  /** Kept for a while after it arrived, in case the server is restored to before that. */
  written?: { id: string; at: string; draft: Draft };
  title?: string;
  token?: string;
  siteId?: string;
  /** What the server last said. Absent while nobody is known to have the report. */
  state?: ReceiptReply;
  unsentPhotos: string[];
  refusedPhotos: string[];
  unsentAnswers: Answer[];
  /** Kept in case the server is restored to before them. */
  sentAnswers?: Answer[];
  /** Why the last try stopped. */
  problem?: Problem;
}

export interface OutboxPorts {
  /** Gives the server's JSON. Throws its `Refusal`, or `unreachable` for anything that is not its answer. */
  call(path: string, request: { receipt?: string; body?: object }): Promise<unknown>;
  /** As `call`. Throws `file_lost` if the phone no longer has the photo. */
  upload(path: string, receipt: string, photoPath: string): Promise<unknown>;
  read(receipt: string): KeptReport | undefined;
  change(receipt: string, step: (report: KeptReport) => Partial<KeptReport>): void;
  dropPhoto(photoPath: string): unknown;
  now(): number;
}

export const keptAfterSending = 30 * DAY;

export const newReport = (receipt: string, details: Partial<KeptReport> = {}): KeptReport => ({
  receipt,
  unsentPhotos: details.written?.draft.photoPaths ?? [],
  refusedPhotos: [],
  unsentAnswers: [],
  ...details,
});

const passing = ['unreachable', 'server_error', 'poster_full', 'too_many_requests', 'record_damaged'];
const codeOf = (failure: unknown) => (failure instanceof Refusal ? failure.problem.code : undefined);

export const isAllSent = ({ state, unsentPhotos, unsentAnswers }: KeptReport): boolean =>
  state !== undefined && unsentPhotos.length + unsentAnswers.length === 0;

/** The server said no, so it does not have the report, and changing it cannot make a second one. */
export const wasRefused = ({ state, problem, written }: KeptReport): boolean =>
  Boolean(written && !state && problem && !['unreachable', 'server_error', 'deleted'].includes(problem.code));

/** A guest Wi-Fi answers anything with 200, so a reply counts only by what it holds. */
function holding<Reply>(reply: unknown, key: keyof Reply & string): Reply {
  if (typeof reply !== 'object' || !reply || !(key in reply)) throw new Refusal('unreachable');
  return reply as Reply;
}

/** Brings a guest's reports to the server: the text first, then answers and photos. Each step can be repeated. */
export class Outbox {
  private readonly running = new Map<string, Promise<void>>();
  /** By receipt: when its poster last had no room for a photo. */
  private readonly fullAt = new Map<string, number>();

  constructor(private readonly ports: OutboxPorts) {}

  /** Never throws: what stopped it is in the report's `problem`. */
  deliver(receipt: string): Promise<void> {
    const run =
      this.running.get(receipt) ?? this.attempt(receipt).finally(() => this.running.delete(receipt));
    this.running.set(receipt, run);
    return run;
  }

  private async attempt(receipt: string) {
    const { ports } = this;
    const report = ports.read(receipt);
    if (!report) return;
    try {
      await this.sendText(report);
      // An answer that is refused must not hold up the photos.
      await this.sendAnswers(receipt).finally(() => this.sendPhotos(receipt));
      ports.change(receipt, () => ({ problem: undefined }));
      if (report.written && ports.now() - Date.parse(report.written.at) > keptAfterSending)
        this.clear(report);
    } catch (failure) {
      if (codeOf(failure) === 'deleted')
        this.clear(report, { title: undefined, state: undefined, sentAnswers: undefined });
      const { problem } = failure instanceof Refusal ? failure : new Refusal('unreachable');
      ports.change(receipt, () => ({ problem }));
    }
  }

  private clear({ receipt, written }: KeptReport, also?: Partial<KeptReport>) {
    this.ports.change(receipt, () => ({ written: undefined, unsentPhotos: [], ...also }));
    for (const path of written?.draft.photoPaths ?? []) this.ports.dropPhoto(path);
  }

  private takeState(receipt: string, reply: unknown) {
    const state = holding<ReceiptReply>(reply, 'messages');
    this.ports.change(receipt, ({ written, unsentPhotos, refusedPhotos }) => {
      // Also one that had arrived: the server may have been restored to between the text and its photos.
      const isDue = (path: string) =>
        unsentPhotos.includes(path) || (state.awaitedPhotos?.includes(path) && !refusedPhotos.includes(path));
      return { state, unsentPhotos: written?.draft.photoPaths.filter(isDue) ?? [] };
    });
  }

  private async refresh(receipt: string) {
    this.takeState(receipt, await this.ports.call(`${receiptPath}/status`, { receipt }));
  }

  private async sendText({ receipt, written, token, state }: KeptReport) {
    const { ports } = this;
    if (!written || !token) return this.refresh(receipt);
    if (state) {
      try {
        return await this.refresh(receipt);
      } catch (failure) {
        if (codeOf(failure) !== 'not_found') throw failure;
        // The server was restored to before this report.
        const unsentPhotos = written.draft.photoPaths;
        ports.change(receipt, () => ({ state: undefined, unsentPhotos, refusedPhotos: [] }));
      }
    }
    const sentAt = new Date(ports.now()).toISOString();
    const body = { ...reportOfDraft(written.draft, written.at), id: written.id, receipt, sentAt };
    try {
      const { number } = (await ports.call(`${posterPath(token)}/reports`, { body })) as ReceiptReply;
      if (typeof number === 'number') this.takeState(receipt, { number, messages: [] });
    } catch (failure) {
      // The poster may have been withdrawn after a try whose reply got lost. The receipt tells.
      if (codeOf(failure) !== 'not_found') throw failure;
    }
    await this.refresh(receipt);
  }

  private async sendAnswers(receipt: string) {
    const { ports } = this;
    const send = async (body: Answer) =>
      this.takeState(receipt, await ports.call(`${receiptPath}/answers`, { receipt, body }));
    const { state, sentAnswers = [] } = ports.read(receipt) ?? {};
    const shown = state?.messages.filter(({ from }) => from === 'guest') ?? [];
    // After a restore, once the question is back. The server passes over those that it has.
    if (state?.messages.length && shown.length < sentAnswers.length)
      for (const answer of sentAnswers) await send(answer);
    for (let next; (next = ports.read(receipt)?.unsentAnswers[0]);) {
      const answer = next;
      await send(answer);
      ports.change(receipt, (now) => ({
        unsentAnswers: now.unsentAnswers.filter(({ id }) => id !== answer.id),
        sentAnswers: [...(now.sentAnswers ?? []).filter(({ id }) => id !== answer.id), answer],
      }));
    }
  }

  private async sendPhotos(receipt: string) {
    const { ports } = this;
    for (const path of ports.read(receipt)?.unsentPhotos ?? []) {
      if (Math.abs(ports.now() - (this.fullAt.get(receipt) ?? -Infinity)) < PAUSE_AT_LIMIT)
        throw new Refusal('poster_full');
      let refused: string[] = [];
      try {
        holding<{ sha256: string }>(await ports.upload(`${receiptPath}/photos`, receipt, path), 'sha256');
      } catch (failure) {
        if (codeOf(failure) === 'poster_full') this.fullAt.set(receipt, ports.now());
        if (passing.includes(codeOf(failure) ?? 'unreachable')) throw failure;
        refused = [path];
      }
      ports.change(receipt, ({ unsentPhotos, refusedPhotos }) => ({
        unsentPhotos: unsentPhotos.filter((other) => other !== path),
        refusedPhotos: [...new Set([...refusedPhotos, ...refused])],
      }));
    }
  }
}
