import {create} from 'zustand';
import {directionOf, type Direction} from '#common/domain/direction';
import {staffLanguageFor, type Language} from '#common/domain/languages';
import type {Country} from '#common/domain/practice/countries';
import {LATE_BUNDLES, PATIENT_BUNDLES, STAFF_BUNDLES} from './bundles';
import {dictionaryOf, sentence, type Dictionary} from './dictionary';
import type {words as patientWords} from './en';
import type {words as lateWords} from './en/late';
import type {words as staffWords} from './en/staff';
import {pluralRulesFor} from './pluralRules';
import type {KeyOf, Translate, Values} from './words';

export type PatientKey = KeyOf<typeof patientWords> | KeyOf<typeof lateWords>;
export type StaffKey = KeyOf<typeof staffWords>;
export type {Translate, Values};

interface Translations {
  language: Language;
  country: Country;
  patient: Translate<PatientKey>;
  staff: Translate<StaffKey>;
  /** Undefined for a code that has no words. */
  problem: (code: string, values?: Values) => string | undefined;
}

/** The shown language's bundles. */
let loaded: {first?: object; late?: object; staff?: object} = {};
const wanted = {late: false, staff: false};

function translationsFor(language: Language, country: Country): Translations {
  const patient = dictionaryOf([loaded.first, loaded.late], country, directionOf(language));
  const staff = dictionaryOf([loaded.staff], country);
  // Each feature keeps the words for its own refusals under `problems`.
  const refusals = [...patient, ...staff].filter(([key]) => key.includes('problems.'));
  const problems = new Map(refusals.map(([key, text]) => [key.replace(/.*problems\./, ''), text]));
  const papers = {
    card: patient.get(`common.country.${country}.card`),
    referral: patient.get(`common.country.${country}.referral`),
  };
  const plurals = pluralRulesFor(language);
  const say = (dictionary: Dictionary, key: string, values?: Values): string | undefined =>
    sentence(dictionary, plurals, key, {...papers, ...values}, directionOf(language));
  return {
    language,
    country,
    patient: (key, values) => say(patient, key, values) ?? key,
    staff: (key, values) => say(staff, key, values) ?? key,
    problem: (code, values) => say(problems, code, values),
  };
}

export const useTranslations = create<Translations>(() => translationsFor('en', 'DE'));

const applyLanguage = (language: Language, country: Country): void =>
  useTranslations.setState(translationsFor(language, country));

/** Downloads the language, then shows it. On staff screens a patients-only language becomes German. */
export async function showLanguage(chosen: Language, forStaff = wanted.staff): Promise<void> {
  const staffLanguage = forStaff ? staffLanguageFor(chosen) : undefined;
  const language = staffLanguage ?? chosen;
  const [first, late, staff] = await Promise.all([
    PATIENT_BUNDLES[language](),
    wanted.late ? LATE_BUNDLES[language]() : undefined,
    staffLanguage && STAFF_BUNDLES[staffLanguage](),
  ]);
  // A late screen came while this language was on its way.
  if (wanted.late && !late) return showLanguage(chosen, forStaff);
  loaded = {first: first.words, late: late?.words, staff: staff?.words};
  wanted.staff = forStaff;
  applyLanguage(language, useTranslations.getState().country);
}

/** The patients' words that the first page does without. From then on they come with every language. */
export async function loadLateWords(): Promise<void> {
  wanted.late = true;
  const {language} = useTranslations.getState();
  const {words} = await LATE_BUNDLES[language]();
  const shown = useTranslations.getState();
  if (shown.language !== language || loaded.late) return;
  loaded.late = words;
  applyLanguage(language, shown.country);
}

/** Every sentence may use `{{card}}` and `{{referral}}`, which follow the practice's country. */
export function showCountry(country: Country): void {
  if (country !== useTranslations.getState().country) applyLanguage(useTranslations.getState().language, country);
}

export const useWords = (): Translate<PatientKey> => useTranslations(state => state.patient);
export const useStaffWords = (): Translate<StaffKey> => useTranslations(state => state.staff);
export const useComma = (): string => useTranslations(state => (state.language === 'ar' ? '، ' : ', '));
export const useLanguage = (): Language => useTranslations(state => state.language);
export const useDirection = (): Direction => directionOf(useLanguage());
