/** What the app asks of the page that it runs in. A phone has no page. */
export const host = {
  keepOffline() {},
  setLanguage(_language: string) {},
  /** Browsers give offline use and GPS only to pages on HTTPS or localhost. */
  needsHttps: false,
  /** Fetches the newest code, where that is possible; otherwise calls `restart`. */
  recover(restart: () => void) {
    restart();
  },
};
