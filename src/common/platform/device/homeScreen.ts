/** In an iPhone's browser, which gives push only to a page on the Home Screen. */
export const needsHomeScreen = (): boolean => false;
