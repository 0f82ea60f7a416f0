import type {Language, StaffLanguage} from '#common/domain/languages';
import type {Country} from '#common/domain/practice/countries';
import {ar} from './ar';
import {de} from './de';
import {en} from './en';
import {fr} from './fr';
import {it} from './it';
import {tr} from './tr';
import type {Papers, PatientWords, StaffWords} from './types';
import {uk} from './uk';

/** All that the server itself says to people. */
export const WORDS: Record<Language, PatientWords> & Record<StaffLanguage, StaffWords> = {de, en, fr, it, tr, uk, ar};

export const GERMAN_PAPERS: Record<Country, Papers> = {
  DE: {card: 'Gesundheitskarte', referral: 'Überweisung'},
  AT: {card: 'e-card', referral: 'Überweisung oder Zuweisung'},
  CH: {card: 'Versichertenkarte', referral: 'Überweisung'},
};
