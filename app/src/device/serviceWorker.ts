const FIRST_RETRY = 2000;
const LONGEST_RETRY = 60_000;

/** Resolves when the newest worker has stored all its files. One failed request fails its whole installation. */
async function install(url: string): Promise<void> {
  const registration = await navigator.serviceWorker.register(url);
  if (!registration.installing && registration.active) await registration.update();
  const worker = registration.installing;
  if (worker) await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  if (worker ? worker.state === 'redundant' : !registration.active && !registration.waiting)
    throw new Error('The service worker could not store its files');
}

/**
 * Installs a page's service worker, and tries until that succeeds; each try keeps what the last one stored.
 * It looks for a new version whenever the page comes back into view. Calls `onStored` once the page would
 * reopen without a connection, which is never in a browser that gives it no service worker.
 */
export function installServiceWorker(url: string, onStored: () => void): void {
  if (!('serviceWorker' in navigator)) return;
  let delay = FIRST_RETRY;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Not `serviceWorker.ready`: that may be another worker, with a wider scope.
  async function tellIfStored() {
    const registration = await navigator.serviceWorker.getRegistration().catch(() => undefined);
    const worker = registration?.active ?? registration?.waiting;
    if (worker?.scriptURL === new URL(url, location.href).href) onStored();
  }

  async function attempt() {
    clearTimeout(timer);
    try {
      await install(url);
    } catch {
      clearTimeout(timer);
      timer = setTimeout(attempt, delay);
      delay = Math.min(delay * 2, LONGEST_RETRY);
    }
    await tellIfStored();
  }

  window.addEventListener('online', attempt);
  document.addEventListener('visibilitychange', () => document.hidden || attempt());
  void tellIfStored().then(attempt);
}
