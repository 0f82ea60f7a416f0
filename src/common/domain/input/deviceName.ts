/** Browsers also name those that they descend from, so the order matters. */
const BROWSERS = {Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Mac/,
  Linux: /Linux|CrOS/,
};

/** `Firefox, Windows`: enough to know a session again. */
export function deviceNameOf(userAgent: string): string | undefined {
  const parts = [BROWSERS, SYSTEMS].flatMap(
    known => Object.entries(known).find(([, sign]) => sign.test(userAgent))?.[0] ?? [],
  );
  return parts.join(', ') || undefined;
}
