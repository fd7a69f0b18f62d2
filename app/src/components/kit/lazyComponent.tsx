import { useEffect, useState, type ComponentType } from 'react';
import { Loading } from './Loading';

/** Like `React.lazy`, which however holds its spinner for 300 ms even when the code is at hand. */
export function lazyComponent<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  type Outcome = { Component?: ComponentType<Props>; failure?: unknown };
  let known: Outcome = {};

  const fetchCode = (): Promise<Outcome> =>
    load().then(
      (loaded) => (known = { Component: loaded }),
      (failure: unknown) => ({ failure }),
    );

  function Lazy(props: Props) {
    const [{ Component, failure }, setOutcome] = useState(known);
    useEffect(() => {
      if (!Component) void fetchCode().then(setOutcome);
    }, [Component]);
    if (failure) throw failure;
    return Component ? <Component {...props} /> : <Loading />;
  }

  /** After `loadAhead` it is drawn without a spinner. If that fails, its first use tries again. */
  return Object.assign(Lazy, { loadAhead: () => void (known.Component ?? fetchCode()) });
}
