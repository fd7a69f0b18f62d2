import { useEffect, useState, type ComponentType } from 'react';
import { Loading } from '../components/kit/Loading';

/** Like `React.lazy`, which however holds its spinner for 300 ms even when the code is at hand. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  type Outcome = { Screen?: ComponentType<Props>; failure?: unknown };
  let known: Outcome = {};

  return function LazyScreen(props: Props) {
    const [{ Screen, failure }, setOutcome] = useState(known);
    useEffect(() => {
      if (Screen) return;
      load().then(
        (loaded) => setOutcome((known = { Screen: loaded })),
        (reason: unknown) => setOutcome({ failure: reason }),
      );
    }, [Screen]);
    if (failure) throw failure;
    return Screen ? <Screen {...props} /> : <Loading />;
  };
}
