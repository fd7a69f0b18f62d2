import type { host as phoneHost } from './host';

export const host: typeof phoneHost = {
  keepOffline() {
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    navigator.serviceWorker.register('/sw.js').catch((error) => console.warn('No offline use', error));
  },
  setLanguage(language) {
    document.documentElement.lang = language;
  },
  needsHttps: !window.isSecureContext,
  recover: () => window.location.reload(),
};
