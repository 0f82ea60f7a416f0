export const pluralRulesFor = (language: string): Intl.PluralRules => new Intl.PluralRules(language);
