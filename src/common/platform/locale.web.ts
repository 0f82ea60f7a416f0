export const deviceLanguages = (): string[] => [...navigator.languages];

/** Screen readers pick their voice, and browsers their hyphenation, by this. */
export function markLanguage(language: string): void {
  document.documentElement.lang = language;
}
