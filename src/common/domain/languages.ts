export const STAFF_LANGUAGES = ['de', 'en', 'fr', 'it'] as const;
export const LANGUAGES = [...STAFF_LANGUAGES, 'tr', 'uk', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];
export type StaffLanguage = (typeof STAFF_LANGUAGES)[number];

/** The first of the wanted tags (`de-CH`, `en;q=0.8`) that is on offer. */
export function pickLanguage<L extends Language>(wanted: readonly string[], offered: readonly L[]): L | undefined {
  return wanted
    .map(tag => offered.find(language => language === tag.trim().toLowerCase().split(/[-_;]/)[0]))
    .find(language => language !== undefined);
}

/** Staff screens and mail fall back to German. */
export const staffLanguageFor = (language: Language): StaffLanguage =>
  pickLanguage([language], STAFF_LANGUAGES) ?? 'de';

/** One text in every language. */
export type Translated = Record<Language, string>;
