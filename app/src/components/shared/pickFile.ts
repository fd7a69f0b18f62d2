import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import type { useAttempt } from '../../hooks/useAttempt';

/** The wait is no part of `attempt`: some browsers never say that the picker was dismissed. */
export async function pickFile(
  types: readonly string[],
  attempt: ReturnType<typeof useAttempt>,
  take: (file: DocumentPickerAsset) => Promise<void>,
) {
  const picking = getDocumentAsync({ type: [...new Set(types)], base64: false });
  await picking.catch(() => undefined);
  await attempt.run(async () => {
    const [file] = (await picking).assets ?? [];
    if (file) await take(file);
  });
}
