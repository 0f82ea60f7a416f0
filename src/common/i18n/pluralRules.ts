// Hermes has no plural rules.
import 'intl-pluralrules';

// eslint-disable-next-line no-restricted-globals -- the import above provides it
export const pluralRulesFor = (language: string): Intl.PluralRules => new Intl.PluralRules(language);
