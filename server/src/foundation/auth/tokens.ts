import { createHmac, timingSafeEqual } from 'node:crypto';
import { readStoreInfo } from '../db/open';
import type { Db } from '../db/tables';
import type { Context } from '../context';
import { hashToken, newToken } from './secrets';

// A token names its member, so that it is recognised after its session has gone, or in a backup from before it.
// The name opens nothing: only a row in `sessions` signs anyone in.

interface Holder {
  orgId: string;
  uid: string;
}

function signed(secret: string, { orgId, uid }: Holder, random: string): string {
  const body = `${orgId}.${uid}.${random}`;
  return `${body}.${createHmac('sha256', secret).update(`session ${body}`).digest('base64url').slice(0, 22)}`;
}

export async function newSessionToken(db: Db, holder: Holder): Promise<string> {
  return signed(await readStoreInfo(db, 'secret'), holder, newToken());
}

/** Release 0.1.0 gave it. */
export const isEarlyToken = (token: string) => !token.includes('.');

/** Whom this store once gave the token. */
export async function holderOf({ db, secret }: Context, token: string): Promise<Holder | undefined> {
  const tokenHash = hashToken(token);
  const [orgId, uid, random] = token.split('.');
  if (orgId && uid && random) {
    const expected = hashToken(signed(secret, { orgId, uid }, random));
    return timingSafeEqual(Buffer.from(expected), Buffer.from(tokenHash)) ? { orgId, uid } : undefined;
  }
  return db
    .selectFrom('early_tokens')
    .select(['org_id as orgId', 'uid'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
}
