import type { Position } from '@incident/core/geo/distance';
import { Linking, Platform } from 'react-native';

function system(): string {
  if (Platform.OS !== 'web') return Platform.OS;
  if (/Android/.test(navigator.userAgent)) return 'android';
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'ios' : 'other';
}

/** Opens the device's own map app, or a map in the browser where there is none. Only this tells anyone the position. */
export async function openMap({ lat, lng }: Position): Promise<void> {
  const inBrowser = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;
  const inApp = {
    ios: `https://maps.apple.com/?ll=${lat},${lng}&q=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
  }[system()];
  await Linking.openURL(inApp ?? inBrowser).catch(() => Linking.openURL(inBrowser));
}
