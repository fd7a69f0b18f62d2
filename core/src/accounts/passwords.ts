import { z } from 'zod';
import { email } from '../records/values';
import { givenPassword, newPassword } from './protocol';

export const changePasswordSchema = z.object({ currentPassword: givenPassword, password: newPassword });
export const forgotPasswordSchema = z.object({ email });
export const resetTokenSchema = z.object({ token: z.string().max(200) });
export const resetPasswordSchema = resetTokenSchema.extend({ password: newPassword });

/** Says whether the server has a mail server, and never whether the address has an account. */
export interface ForgotReply {
  canMail: boolean;
}

export interface ResetLink {
  url: string;
  expiresAt: string;
  /** The link's address is reachable only from the machine that runs the server. */
  localOnly: boolean;
}
