import {privacyPage as de} from './patient/de/privacyPage';
import {privacyPage as en} from './patient/en/privacyPage';
import {privacyPage as fr} from './patient/fr/privacyPage';
import {privacyPage as it} from './patient/it/privacyPage';
import {privacyPage as tr} from './patient/tr/privacyPage';
import {privacyPage as uk} from './patient/uk/privacyPage';

/** Long, and read on one screen only, so they come with that screen's code and stay off the first page. */
export const LATE_WORDS = {
  de: {privacyPage: de},
  en: {privacyPage: en},
  fr: {privacyPage: fr},
  it: {privacyPage: it},
  tr: {privacyPage: tr},
  uk: {privacyPage: uk},
};
