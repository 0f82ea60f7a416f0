// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {getLocales} from 'react-native-localize';

export const deviceLanguages = (): string[] => getLocales().map(locale => locale.languageTag);

/** A phone's screen reader takes its voice from the system, so there is nothing to mark. */
export const markLanguage: (language: string) => void = () => {};
