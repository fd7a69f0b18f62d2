import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { watchLocation } from './location';
import type { LocationUpdate } from './locationFix';

export type PositionState = LocationUpdate | { status: 'searching' };

/** Sharp enough to stop the GPS. */
const GOOD_ENOUGH_M = 25;
/** After this the report offers typing instead, though a later fix is still taken. */
const OFFER_TYPING_AFTER_MS = 20_000;

const radiusOf = (state: PositionState) => (state.status === 'found' && state.fix.accuracyM) || Infinity;

/**
 * Where the device is, for as long as the caller is mounted and `enabled`. Never wait for it. A found
 * position is replaced only by one that is twice as sharp, so it does not follow someone who walks on.
 */
export function usePosition(enabled = true): PositionState {
  const [state, setState] = useState<PositionState>({ status: 'searching' });
  const [retries, setRetries] = useState(0);
  const settled = radiusOf(state) <= GOOD_ENOUGH_M;
  const off = state.status === 'off';

  useEffect(() => {
    if (!enabled || settled) return;
    const take = (update: LocationUpdate) =>
      setState((held) => (held.status !== 'found' || radiusOf(update) < radiusOf(held) / 2 ? update : held));
    // Android's permission dialog itself sends the app to the background, so a retry must not ask again.
    const stop = watchLocation(take, { ask: retries === 0 });
    const timer = setTimeout(
      () => setState((held) => (held.status === 'searching' ? { status: 'unavailable' } : held)),
      OFFER_TYPING_AFTER_MS,
    );
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [enabled, settled, retries]);

  // Someone who comes back from the system's settings may have switched location on.
  useEffect(() => {
    if (!off) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setRetries((count) => count + 1);
    });
    return () => subscription.remove();
  }, [off]);

  return state;
}
