import { Refusal } from '@incident/core/problems';
import type { Account } from '@incident/core/device/engine';
import { KEEP_SENT } from '@incident/core/device/queue';
import { createHttp } from '../api/http';
import { readSecret, removeSecret, writeSecret } from '../device/secrets';
import { openStorage } from '../device/storage';
import { scopeOf } from './workspace';

// What the device remembers of sign-ins: the last one, and those that the server has ended.

export interface SignIn {
  serverUrl: string;
  account: Account;
}

/** Its log of sent changes is still on the device. Its token stays too, only to hear of a deactivation. */
export type EndedSignIn = SignIn & { endedAt: number };

const LAST = 'signIn';
const ENDED = 'ended/';
export const sessionValues = openStorage('session');

const scope = ({ serverUrl, account }: SignIn) => scopeOf(serverUrl, account);
const tokenName = (signIn: SignIn) => `token.${scope(signIn)}`;

export const isSameAccount = (a: SignIn, b: SignIn) => scope(a) === scope(b);

async function read<Value>(key: string): Promise<Value | undefined> {
  const json = await sessionValues.get(key);
  return json ? (JSON.parse(json) as Value) : undefined;
}

export const readLastSignIn = () => read<SignIn>(LAST);
export const readEnded = (signIn: SignIn) => read<EndedSignIn>(ENDED + scope(signIn));

export const listEnded = async () =>
  [...(await sessionValues.read(ENDED)).values()].map((json) => JSON.parse(json) as EndedSignIn);

/** After a phone is restored from a backup the token is gone, or cannot be decrypted. */
const readToken = (signIn: SignIn) => readSecret(tokenName(signIn)).catch(() => undefined);

export const readLiveToken = async (signIn: SignIn) =>
  (await readEnded(signIn)) ? undefined : readToken(signIn);

export async function storeSignIn(signIn: SignIn, token: string): Promise<void> {
  await writeSecret(tokenName(signIn), token);
  await sessionValues.write([
    [ENDED + scope(signIn), null],
    [LAST, JSON.stringify(signIn)],
  ]);
}

export async function markEnded(signIn: SignIn): Promise<void> {
  const key = ENDED + scope(signIn);
  const ended: EndedSignIn = { ...signIn, endedAt: Date.now() };
  await sessionValues.write([[key, JSON.stringify(ended)]], { key, value: undefined });
}

export async function forgetSignIn(signIn: SignIn): Promise<void> {
  const last = await readLastSignIn();
  if (last && isSameAccount(last, signIn)) await sessionValues.write([[LAST, null]]);
  await removeSecret(tokenName(signIn));
  await sessionValues.write([[ENDED + scope(signIn), null]]);
}

/** Why the log of an ended sign-in has to go now, if it has to. */
export async function fateOf(ended: EndedSignIn): Promise<'deactivated' | 'expired' | undefined> {
  const token = await readToken(ended);
  try {
    // Of all calls, this one does no harm if the token should still work.
    if (token) await createHttp(() => ({ serverUrl: ended.serverUrl, token })).post('/auth/logout');
  } catch (error) {
    if (error instanceof Refusal && error.problem.code === 'deactivated') return 'deactivated';
  }
  return Date.now() - ended.endedAt > KEEP_SENT ? 'expired' : undefined;
}
