import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from '@incident/core/text/fileName';

const outgoing = () => new Directory(Paths.cache, 'outgoing');

/** Reports hold personal data, so the last copy goes when the next one is made, and on signing out. */
export function removeOffered(): void {
  const folder = outgoing();
  if (folder.exists) folder.delete();
}

function freshCopy(name: string): File {
  removeOffered();
  const folder = outgoing();
  folder.create();
  return new File(folder, safeFileName(name));
}

/** Hands content to the user: in the share sheet on a phone, as a download on the web. */
export async function offerContent(
  content: Uint8Array<ArrayBuffer> | string,
  name: string,
  mimeType?: string,
) {
  const copy = freshCopy(name);
  copy.create();
  copy.write(content);
  await shareAsync(copy.uri, { mimeType, dialogTitle: name });
}

/** The same for a file on this device, which goes out under `name` rather than its stored name. */
export async function offerLocalFile(uri: string, name: string, mimeType?: string) {
  await offerContent(await new File(uri).bytes(), name, mimeType);
}
