/** The answer to `POST /media`. `bytes` and `sha256` describe what was received, before any scaling. */
export interface UploadReply {
  path: string;
  bytes: number;
  sha256: string;
}

export const mediaLimits = { offeredAtOnce: 500 } as const;
