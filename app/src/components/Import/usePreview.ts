import type { ImportOptions, ImportReply } from '@incident/core/imports/protocol';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useEffect, useState } from 'react';
import { sendRegister } from '../../api/imports';

/** Each preview sends the file, so a few quick choices share one. */
const PAUSE = 400;

type Outcome = { options?: ImportOptions; reply?: ImportReply; failure?: unknown };

/** What importing with these options would do. The last answer stays on show until the next has come. */
export function usePreview(file: DocumentPickerAsset, options: ImportOptions) {
  const [outcome, setOutcome] = useState<Outcome>({});

  useEffect(() => {
    const call = new AbortController();
    const ask = async () => {
      const next = await sendRegister(file, { ...options, dryRun: true }, call.signal).then(
        (reply) => ({ reply, failure: undefined }),
        (failure: unknown) => ({ failure }),
      );
      if (!call.signal.aborted) setOutcome((before) => ({ ...before, ...next, options }));
    };
    const timer = setTimeout(ask, Object.keys(options).length > 0 ? PAUSE : 0);
    return () => {
      clearTimeout(timer);
      call.abort();
    };
  }, [file, options]);

  const loading = outcome.options !== options;
  return { reply: outcome.reply, failure: loading ? undefined : outcome.failure, loading };
}
