import { z } from 'zod';
import { givenCode, givenPassword } from './protocol';

/** `code` is needed of a member who has an authenticator already. */
export const proofSchema = z.object({ password: givenPassword, code: givenCode.optional() });
export type Proof = z.output<typeof proofSchema>;

export const confirmTwoFactorSchema = z.object({ code: givenCode });

export interface TwoFactorSetup {
  /** The `otpauth://` address, for a QR code. */
  uri: string;
  /** The same secret, to type. */
  key: string;
}

export interface RecoveryCodes {
  recoveryCodes: string[];
}
