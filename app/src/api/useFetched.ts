import { useCallback, useEffect, useRef, useState } from 'react';
import { useProblemText } from '../i18n/useProblemText';
import { api } from './client';

export interface Fetched<Data> {
  data?: Data;
  /** In the user's language. */
  error?: string;
  reload(): Promise<void>;
}

/** For what lives on the server only, and so is not synced: webhooks, keys, rules and links. */
export function useFetched<Data>(path: string, refreshMilliseconds?: number): Fetched<Data> {
  const describe = useProblemText();
  const [state, setState] = useState<{ data?: Data; failure?: unknown }>({});
  const latest = useRef(0);

  const reload = useCallback(async () => {
    const call = ++latest.current;
    const outcome = await api.get<Data>(path).then(
      ({ data }) => ({ data, failure: undefined }),
      (failure: unknown) => ({ failure }),
    );
    if (call === latest.current) setState((before) => ({ ...before, ...outcome }));
  }, [path]);

  useEffect(() => {
    void reload();
    if (!refreshMilliseconds) return;
    const timer = setInterval(reload, refreshMilliseconds);
    return () => clearInterval(timer);
  }, [reload, refreshMilliseconds]);

  return { data: state.data, error: state.failure ? describe(state.failure) : undefined, reload };
}
