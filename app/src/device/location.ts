import * as Location from 'expo-location';
import { positionOf, RECENT_FIX_MS, type LocationListener } from './locationFix';

/**
 * Asks for permission if needed, then reports positions as they come, until the returned function is
 * called. Watching, unlike a single request, can be stopped, and sharpens as satellites are found.
 */
export function watchLocation(listener: LocationListener, { ask }: { ask: boolean }): () => void {
  let stopped = false;
  let subscription: Location.LocationSubscription | undefined;
  const tell: LocationListener = (update) => {
    if (!stopped) listener(update);
  };
  const tellFix = ({ coords }: Location.LocationObject) => tell(positionOf(coords));

  async function start() {
    const permission = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted || !(await Location.hasServicesEnabledAsync())) return tell({ status: 'off' });

    const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS });
    if (recent) tellFix(recent);
    if (stopped) return;
    subscription = await Location.watchPositionAsync(
      // By default Android tells a new position only after 50 m, so the first rough one would stay.
      { accuracy: Location.Accuracy.High, distanceInterval: 0, mayShowUserSettingsDialog: false },
      tellFix,
      () => tell({ status: 'unavailable' }),
    );
    if (stopped) subscription.remove();
  }

  start().catch(() => tell({ status: 'unavailable' }));
  return () => {
    stopped = true;
    subscription?.remove();
  };
}
