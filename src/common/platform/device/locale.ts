import {getLocales} from 'react-native-localize';

export const deviceLanguages = (): string[] => getLocales().map(locale => locale.languageTag);
