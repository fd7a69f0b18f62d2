import type { ImportOptions, ImportReply } from '@incident/core/imports/protocol';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useEffect, useRef, useState } from 'react';
import { sendRegister } from '../../api/imports';

/** Each preview sends the file, so a few quick choices share one. */
const PAUSE = 400;

type Outcome = { options?: ImportOptions; reply?: ImportReply; failure?: unknown };

/**
 * The choices so far, and what importing with them would do. They start as those of an earlier file with these
 * columns. The last answer stays on show until the next has come.
 */
export function usePreview(file: DocumentPickerAsset) {
  const [options, setOptions] = useState<ImportOptions>({});
  const [outcome, setOutcome] = useState<Outcome>({});
  const [recalledFrom, setRecalledFrom] = useState<string>();
  const mayRecall = useRef(true);

  useEffect(() => {
    const call = new AbortController();
    const ask = async () => {
      const next: Outcome = await sendRegister(file, { ...options, dryRun: true }, call.signal).then(
        (reply) => ({ reply, failure: undefined }),
        (failure: unknown) => ({ failure }),
      );
      if (call.signal.aborted) return;
      const remembered = mayRecall.current && next.reply?.remembered;
      if (next.reply) mayRecall.current = false;
      if (!remembered) return setOutcome((before) => ({ ...before, ...next, options }));
      setRecalledFrom(remembered.fileName);
      setOptions({ ...remembered.options, ...options });
    };
    const timer = setTimeout(ask, Object.keys(options).length > 0 ? PAUSE : 0);
    return () => {
      clearTimeout(timer);
      call.abort();
    };
  }, [file, options]);

  const loading = outcome.options !== options;
  /** Drops every choice but those of how the file is opened. */
  function startAfresh(opening: ImportOptions = { encoding: options.encoding, sheet: options.sheet }) {
    setRecalledFrom(undefined);
    setOptions(opening);
  }
  const failure = loading ? undefined : outcome.failure;
  return { options, setOptions, startAfresh, recalledFrom, reply: outcome.reply, failure, loading };
}
