import { hash } from 'node:crypto';
import { identityOf } from '@incident/core/imports/identity';

/** Short enough to hold one for each of an organisation's incidents in memory. */
export const fingerprint = (...parts: Parameters<typeof identityOf>) =>
  hash('sha256', identityOf(...parts), 'buffer').toString('base64url', 0, 15);
