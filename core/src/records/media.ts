import { photoLimits } from './values';

export const attachmentLimits = {
  bytes: photoLimits.bytes,
  extensions: [
    'pdf',
    'doc',
    'docx',
    'xls',
    'xlsx',
    'ppt',
    'pptx',
    'odt',
    'ods',
    'odp',
    'jpg',
    'jpeg',
    'png',
    'webp',
    'gif',
    'heic',
  ],
} as const;

/** The answer to `POST /media`. `bytes` and `sha256` describe what was received, before any scaling. */
export interface UploadReply {
  path: string;
  bytes: number;
  sha256: string;
}
