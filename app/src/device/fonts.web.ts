/** The page itself declares the fonts, cut down by scripts/web/fonts.mjs. */
export const useFontsReady = (): boolean => true;
