import { hash as digest, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** For sessions, keys and links: 256 random bits, safe in a URL. */
export const newToken = () => randomBytes(32).toString('base64url');

/** Only this is stored, so a copy of the database signs nobody in. A random token needs no slow hash. */
export const hashToken = (token: string) => digest('sha256', token);

// Phones and desktops compose accented letters differently.
const normalised = (password: string) => password.normalize('NFKC');

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(normalised(password));

/** Takes as long for an unknown account as for a known one. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalised(password));
  await hashPassword(password);
  return false;
}
