import type { Logger } from 'pino';

/** `database` is its structure, which fails whole queries. A damaged `record` costs only itself. */
export type DamageKind = 'database' | 'record';

/** What this process has found damaged in the store. `/health` tells of it. */
export class Damage {
  private readonly found = new Map<string, DamageKind>();

  constructor(private readonly log: Logger) {}

  /** Logs each description once. It names the place, and never quotes the content. */
  report(description: string, kind: DamageKind = 'record') {
    if (this.found.has(description)) return;
    this.found.set(description, kind);
    this.log.error({ damage: description }, 'the store is damaged: run incident-server check');
  }

  has(kind: DamageKind): boolean {
    return [...this.found.values()].includes(kind);
  }

  /** Takes over what a check of the whole store found of this kind, which forgets what has been mended. */
  replace(kind: DamageKind, descriptions: readonly string[]) {
    for (const [description, its] of this.found) if (its === kind) this.found.delete(description);
    for (const description of descriptions) this.report(description, kind);
  }
}

const corruptionCodes = /^(SQLITE_CORRUPT|SQLITE_NOTADB|XX001|XX002)/;

/** Whether SQLite or PostgreSQL says that its own files are damaged. */
export const isCorruption = (error: unknown) =>
  corruptionCodes.test(String((error as NodeJS.ErrnoException | undefined)?.code));
