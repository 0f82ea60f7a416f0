// Runs while the app's script is still on its way, and asks for what the first screen would otherwise wait for.
// It may import nothing large. Whatever fails here, the app asks for again.
import type {Reply} from '#common/client/call';
import type {Practice} from '#common/contract/practices';
import {HEADERS} from '#common/contract/route';
import {LANGUAGES, pickLanguage, staffLanguageFor} from '#common/domain/languages';
import {readPracticeCode} from '#common/domain/practice/practiceCode';
import {LATE_BUNDLES, PATIENT_BUNDLES, STAFF_BUNDLES} from '#common/i18n/bundles';
import {deviceLanguages} from '#common/platform/device/locale';

// Whoever has chosen another language has been here before, and holds its words already.
const language = pickLanguage(deviceLanguages(), LANGUAGES) ?? 'en';
const wanted: Promise<unknown>[] = [PATIENT_BUNDLES[language]()];
if (location.pathname.startsWith('/staff'))
  wanted.push(
    import('#screens/staff/StaffNavigator'),
    LATE_BUNDLES[language](),
    STAFF_BUNDLES[staffLanguageFor(language)](),
  );
Promise.all(wanted).catch(() => {});

async function lookUp(): Promise<(Reply<Practice> & {code: string; clockOffset: number}) | null> {
  const code = readPracticeCode(location.pathname);
  if (!code) return null;
  const response = await fetch(`/practices/${code}`);
  if (!response.ok) return null;
  const clockOffset = Number(response.headers.get(HEADERS.now)) - Date.now();
  const rev = Number(response.headers.get(HEADERS.revision));
  return {code, clockOffset, rev, answer: (await response.json()) as Practice};
}

export const lookedUp = lookUp().catch(() => null);
