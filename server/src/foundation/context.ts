import type { Logger } from 'pino';
import type { Clock } from './clock/clock';
import type { Db } from './db/tables';
import type { FileStore } from './files/fileStore';
import type { Damage } from './integrity/damage';
import type { Settings } from './settings';

/** What the writer, the job runner and the other `Services` are built on. */
export interface Context {
  settings: Settings;
  log: Logger;
  db: Db;
  files: FileStore;
  /** A random key made with the store, for signing what the server hands out. */
  secret: string;
  damage: Damage;
  /** For deadlines and for deleting by age, which must bear a jump of the clock. */
  clock: Clock;
  /** What the clock says, in milliseconds. */
  now(): number;
  /** The base of links that are sent out, with no slash at the end. */
  publicUrl(): string;
  /** The port in use, which differs from the setting when that is 0. */
  port: number;
}
