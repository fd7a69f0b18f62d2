import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from '@incident/core/text/fileName';

/** Reports hold personal data, so the previous copy goes when the next one is made. */
function freshCopy(name: string): File {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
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
