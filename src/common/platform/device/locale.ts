// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {getLocales} from 'react-native-localize';

export const deviceLanguages = (): string[] => getLocales().map(locale => locale.languageTag);
