import { Refusal } from '../problems';

/** A record whose kind takes an attachment. */
export interface Attached {
  attachmentPath?: string;
  attachmentName?: string;
}

const MEGABYTES = 10;
export const attachmentLimits = { megabytes: MEGABYTES, bytes: MEGABYTES * 1024 * 1024 } as const;

const OPEN_XML = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

/** What may be attached, by file extension. */
export const attachmentTypes: Record<string, string> = {
  pdf: 'application/pdf',
  doc: 'application/msword',
  xls: 'application/vnd.ms-excel',
  ppt: 'application/vnd.ms-powerpoint',
  docx: `${OPEN_XML}.wordprocessingml.document`,
  xlsx: `${OPEN_XML}.spreadsheetml.sheet`,
  pptx: `${OPEN_XML}.presentationml.presentation`,
  odt: `${OPEN_DOCUMENT}.text`,
  ods: `${OPEN_DOCUMENT}.spreadsheet`,
  odp: `${OPEN_DOCUMENT}.presentation`,
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
};

export function attachmentTypeOf(name: string): string | undefined {
  const extension = /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
  return Object.hasOwn(attachmentTypes, extension) ? attachmentTypes[extension] : undefined;
}

/** The device's check, while the user can still pick another file. The server judges the content. */
export function requireAttachable({ name, size }: { name: string; size?: number }): void {
  if (!attachmentTypeOf(name) || size === 0) throw new Refusal('attachment_type');
  if (size !== undefined && size > attachmentLimits.bytes) {
    throw new Refusal('file_too_large', { params: { max: attachmentLimits.megabytes } });
  }
}

export const pictureTypes = Object.values(attachmentTypes).filter((type) => type.startsWith('image/'));

export function requirePicture(file: { name: string; size?: number }): void {
  if (!pictureTypes.includes(attachmentTypeOf(file.name) ?? '')) throw new Refusal('not_an_image');
  requireAttachable(file);
}
