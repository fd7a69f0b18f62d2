import type { Problem } from '../problems';
import { MINUTE } from '../time/calendar';

/** The answer to `POST /media`. `bytes` and `sha256` describe what was received, before any scaling. */
export interface UploadReply {
  path: string;
  bytes: number;
  sha256: string;
}

export const mediaLimits = {
  offeredAtOnce: 500,
  /** Per member. Some 2,500 photos as the app sends them; a month without a network leaves a few hundred. */
  gigabytesPerDay: 1,
} as const;

/** Past the daily limit, each try costs a whole file of the user's data. */
export const PAUSE_AT_LIMIT = 15 * MINUTE;

/** In a sync only an upload is refused for these reasons, and that comes after all the text. */
export const holdsOnlyFiles = ({ reason }: Problem) => reason === 'upload_limit' || reason === 'server_busy';
