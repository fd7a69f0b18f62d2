import { useEffect, useEffectEvent, useState } from 'react';
import { endTyping, typedIn } from '../store/typing';

/**
 * For the button that finishes an editor. It ends the typing, and runs `action` in the render that has the value
 * of it. While a field within `scope` holds text that is no value, `onUnsaved` runs in its place.
 */
export function useAfterTyping<Args extends unknown[]>(
  scope: string,
  action: (...args: Args) => unknown,
  onUnsaved?: () => void,
) {
  const [press, setPress] = useState<{ args: Args }>();
  const run = useEffectEvent((args: Args) => (typedIn(scope).length ? onUnsaved?.() : action(...args)));
  useEffect(() => {
    if (press) void run(press.args);
  }, [press]);
  return (...args: Args) => endTyping().then(() => setPress({ args }));
}
