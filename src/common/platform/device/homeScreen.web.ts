// Only Apple's browsers have `standalone`, and a Mac's has push without it.
export const needsHomeScreen = (): boolean =>
  !('PushManager' in window) &&
  ((navigator as {standalone?: boolean}).standalone ?? !/iPhone|iPad/.test(navigator.userAgent)) === false;
