import { positionOf, RECENT_FIX_MS, type LocationListener } from './locationFix';

export function watchLocation(listener: LocationListener, _options: { ask: boolean }): () => void {
  // Browsers give no position to a page on plain HTTP, and call that a denial.
  if (!window.isSecureContext) {
    listener({ status: 'off' });
    return () => {};
  }
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => listener(positionOf(coords)),
    (error) => listener({ status: error.code === error.PERMISSION_DENIED ? 'off' : 'unavailable' }),
    { enableHighAccuracy: true, maximumAge: RECENT_FIX_MS },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
