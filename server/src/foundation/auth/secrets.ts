import { hash as digest, randomBytes, randomInt } from 'node:crypto';
import { Refusal } from '@incident/core/problems';
import { hash, verify } from '@node-rs/argon2';

/** For sessions, keys and links: 256 random bits, safe in a URL. */
export const newToken = () => randomBytes(32).toString('base64url');

/** Without the characters that are mistaken for each other: 0 and O; 1, I and L. */
const alphabet = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** For people to type. */
export const newCode = (length: number) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Only this is stored, so a copy of the database signs nobody in. A random token needs no slow hash. */
export const hashToken = (token: string) => digest('sha256', token);

// Phones and desktops compose accented letters differently.
const normalised = (password: string) => password.normalize('NFKC');

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(normalised(password));

/** For a password that someone chooses. One that was set earlier is never judged again. */
export async function hashChosenPassword(password: string): Promise<string> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const plain = normalised(password).trim().toLowerCase();
  // The list leaves out one character over and over, which its own library finds by a pattern.
  if (new Set(plain).size <= 1 || dictionary['passwords-common'].includes(plain))
    throw new Refusal('common_password', { field: 'password' });
  return hashPassword(password);
}

/** Takes as long for an unknown account as for a known one. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalised(password));
  await hashPassword(password);
  return false;
}
