import { useEffect, useState, type ComponentType } from 'react';
import { Loading } from './Loading';

/** Like `React.lazy`, which however holds its spinner for 300 ms even when the code is at hand. */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  type Outcome = { Component?: ComponentType<Props>; failure?: unknown };
  let known: Outcome = {};

  return function Lazy(props: Props) {
    const [{ Component, failure }, setOutcome] = useState(known);
    useEffect(() => {
      if (Component) return;
      load().then(
        (loaded) => setOutcome((known = { Component: loaded })),
        (reason: unknown) => setOutcome({ failure: reason }),
      );
    }, [Component]);
    if (failure) throw failure;
    return Component ? <Component {...props} /> : <Loading />;
  };
}
