import { useCallback, useRef, useState } from 'react';
import { problemIn, useProblemText } from '../i18n/useProblemText';

/** Runs one action at a time, and keeps why it failed for the editor to show. */
export function useAttempt() {
  const describe = useProblemText();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ cause: unknown }>();
  const clear = useCallback(() => setFailure(undefined), []);

  /** Resolves to whether the action succeeded. A second call during the first is ignored. */
  const run = useCallback(async (action: () => unknown): Promise<boolean> => {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await action();
      return true;
    } catch (cause) {
      if (!problemIn(cause)) console.error(cause);
      setFailure({ cause });
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);

  const problem = problemIn(failure?.cause);
  const error = failure && describe(failure.cause);
  const concerns = (field: string) => problem?.field === field;
  return {
    run,
    busy,
    clear,
    problem,
    /** The failure in the user's language, whichever field it concerns. */
    error,
    errorFor: (field: string) => (concerns(field) ? error : undefined),
    /** The failure, unless one of these fields already shows it. */
    errorBesides: (...fields: string[]) => (fields.some(concerns) ? undefined : error),
  };
}
