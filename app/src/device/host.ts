/** What the app asks of the page that it runs in. A phone has no page. */
export const host = {
  /** Stores the app itself on the device. */
  keepOffline() {},
  /** Asks that the device does not clear the app's storage when it runs short of space. */
  keepStorage() {},
  /** Moves to the new version when the old one's code is gone, once `stored` says that no input is lost. */
  followUpgrades(_stored: () => Promise<boolean>) {},
  /** Until this is called, the page says that the app has not loaded. */
  hasStarted() {},
  setLanguage(_language: string) {},
  /** Browsers give offline use and GPS only to pages on HTTPS or localhost. */
  needsHttps: false,
  /** Fetches the newest code, where that is possible; otherwise calls `restart`. */
  recover(restart: () => void) {
    restart();
  },
};

/** Whether the whole app opens without a connection. Promise that only when it does. */
export const useWorksOffline = (): boolean => true;
