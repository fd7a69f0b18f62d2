import { safeFileName } from '@incident/core/text/fileName';

/** Browsers read the address some time after the click. */
const RELEASE_AFTER_MS = 60_000;

export async function offerContent(
  content: Uint8Array<ArrayBuffer> | string,
  name: string,
  mimeType?: string,
) {
  const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
  await offerLocalFile(url, name);
  setTimeout(() => URL.revokeObjectURL(url), RELEASE_AFTER_MS);
}

export async function offerLocalFile(uri: string, name: string, _mimeType?: string) {
  Object.assign(document.createElement('a'), { href: uri, download: safeFileName(name) }).click();
}

/** A download is the user's own file, and the app keeps no copy. */
export function removeOffered(): void {}
