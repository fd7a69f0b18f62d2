import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Settings } from '../settings';

// Secrets that the server needs back cannot be hashed. With `SECRETS_KEY` they are stored encrypted. There is no
// default key: one in the data folder is lost with it, and a restore would then stop every authenticator.

const PREFIX = 'sealed.';
const CIPHER = 'aes-256-gcm';
const sealedColumns = [
  ['authenticators', 'secret'],
  ['authenticators', 'unconfirmed'],
  ['webhooks', 'secret'],
] as const;

const keyOf = (setting: string) => hash('sha256', setting, 'buffer');

export function seal({ SECRETS_KEY }: Settings, secret: string): string {
  if (!SECRETS_KEY) return secret;
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, keyOf(SECRETS_KEY), nonce);
  const content = Buffer.concat([cipher.update(secret), cipher.final()]);
  return PREFIX + [nonce, content, cipher.getAuthTag()].map((part) => part.toString('base64url')).join('.');
}

/** Undefined if it was sealed with a key that the server does not have. */
export function unseal({ SECRETS_KEY = '' }: Settings, stored: string): string | undefined {
  if (!stored.startsWith(PREFIX)) return stored;
  const [, nonce, content, tag] = stored.split('.').map((part) => Buffer.from(part, 'base64url'));
  try {
    const cipher = createDecipheriv(CIPHER, keyOf(SECRETS_KEY), nonce!, { authTagLength: 16 }).setAuthTag(
      tag!,
    );
    return Buffer.concat([cipher.update(content!), cipher.final()]).toString();
  } catch {
    return undefined;
  }
}

/** Seals what was stored before the key was set. A wrong key does not stop the start, since reports must arrive. */
export async function sealStoredSecrets({ db, settings, log }: Context) {
  let unreadable = 0;
  for (const [tableName, columnName] of sealedColumns) {
    const [table, column] = [sql.table(tableName), sql.ref(columnName)];
    const { rows } = await sql<{ stored: string }>`
      select ${column} as stored from ${table} where ${column} is not null`.execute(db);
    for (const { stored } of rows) {
      const secret = unseal(settings, stored);
      if (secret === undefined) unreadable++;
      else if (secret === stored && settings.SECRETS_KEY)
        await sql`update ${table} set ${column} = ${seal(settings, secret)} where ${column} = ${stored}`.execute(
          db,
        );
    }
  }
  if (unreadable > 0)
    log.error({ unreadable }, 'SECRETS_KEY does not open all authenticator and webhook secrets');
}
