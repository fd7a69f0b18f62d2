import { mediaLimits } from '../sync/media';
import { isVerdict } from './connection';
import type { Parts } from './parts';

/** Sends back the files that the server has lost and this device still holds, its own or downloaded. */
export class LostFiles {
  private answered: string | undefined;

  constructor(private readonly parts: Parts) {}

  get hasWork(): boolean {
    const { filesWanted } = this.parts.connection;
    return filesWanted !== undefined && filesWanted !== this.answered;
  }

  /** Stops early when `mustYield`, and goes on at the next call. */
  async send(mustYield: () => boolean): Promise<void> {
    const { connection, ports } = this.parts;
    const asked = connection.filesWanted;
    const held = [...(await ports.files.list()), ...((await ports.downloads?.list()) ?? [])];
    const ids = [...new Set(held.map(({ id }) => id))];
    while (ids.length > 0) {
      for (const file of await connection.wantedAmong(ids.splice(0, mediaLimits.offeredAtOnce))) {
        if (mustYield()) return;
        // This is none of the user's work, so a refusal is not theirs to answer.
        await connection
          .upload(file, () => {})
          .catch((error: unknown) => {
            if (!isVerdict(error)) throw error;
          });
      }
    }
    this.answered = asked;
  }
}
