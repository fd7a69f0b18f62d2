import { create } from 'zustand';
import type { host as phoneHost } from './host';
import { installServiceWorker } from './serviceWorker';

const useOffline = create(() => ({ isStored: false }));

export const useWorksOffline = (): boolean => useOffline(({ isStored }) => isStored);

/** The page that a reload would bring, from the service worker or the server, starts another script. */
async function isOutdated(): Promise<boolean> {
  const script = document.querySelector('script[type=module]')?.getAttribute('src');
  const reply = await fetch('/index.html').catch(() => undefined);
  return !!script && !!reply?.ok && !(await reply.text()).includes(script);
}

export const host: typeof phoneHost = {
  keepOffline() {
    if (!__DEV__) installServiceWorker('/sw.js', () => useOffline.setState({ isStored: true }));
  },
  keepStorage() {
    // Absent without HTTPS.
    navigator.storage?.persist?.().catch((error) => console.warn('The storage may be cleared', error));
  },
  followUpgrades(stored) {
    // Vite tells of every chunk that would not load.
    window.addEventListener('vite:preloadError', async () => {
      if ((await isOutdated()) && (await stored())) window.location.reload();
    });
  },
  hasStarted: () => document.getElementById('not-loaded')?.remove(),
  setLanguage(language) {
    document.documentElement.lang = language;
  },
  needsHttps: !window.isSecureContext,
  recover: () => window.location.reload(),
};
