import {privacyPage as de} from './de/privacyPage';
import {privacyPage as en} from './en/privacyPage';
import {privacyPage as fr} from './fr/privacyPage';
import {privacyPage as it} from './it/privacyPage';
import {privacyPage as tr} from './tr/privacyPage';
import {privacyPage as uk} from './uk/privacyPage';

/** Long, and read on one screen only, so they come with that screen's code and stay off the first page. */
export const LATE_WORDS = {
  de: {privacyPage: de},
  en: {privacyPage: en},
  fr: {privacyPage: fr},
  it: {privacyPage: it},
  tr: {privacyPage: tr},
  uk: {privacyPage: uk},
};
