import {createInstance} from 'i18next';
import {create} from 'zustand';
import {staffLanguageFor, type Language} from '#common/domain/languages';
import type {Country} from '#common/domain/practice/countries';
import {PATIENT_BUNDLES, STAFF_BUNDLES} from './bundles';
import type {words as patientWords} from './en';
import type {words as staffWords} from './en/staff';
import type {LATE_WORDS} from './lateWords';
import type {KeyOf, Translate, Values} from './words';

export type PatientKey = KeyOf<typeof patientWords & typeof LATE_WORDS.en>;
export type StaffKey = KeyOf<typeof staffWords>;
export type {Translate, Values};

const i18next = createInstance();
// React shows text as text, so escaping here would show the entities.
void i18next.init({resources: {}, fallbackLng: false, initAsync: false, interpolation: {escapeValue: false}});

interface Translations {
  language: Language;
  country: Country;
  patient: Translate<PatientKey>;
  staff: Translate<StaffKey>;
  /** Undefined for a code that has no words. */
  problem: (code: string, values?: Values) => string | undefined;
}

function translationsFor(language: Language, country: Country): Translations {
  const patientWord = i18next.getFixedT(language, 'patient');
  const countryWords = {
    card: patientWord(`common.country.${country}.card`),
    referral: patientWord(`common.country.${country}.referral`),
  };
  function translator(ns: string): Translate<string> {
    const translate: Translate<string> = (key, values) =>
      i18next.t(key, {
        lng: language,
        ns,
        count: values?.count as number | undefined,
        replace: {...countryWords, ...values},
      });
    // A board asks for the same few words in each of its 600 rows.
    const plain: Record<string, string> = {};
    return (key, values) => (values ? translate(key, values) : (plain[key] ??= translate(key)));
  }
  const problem: Translations['problem'] = (code, values) =>
    i18next.exists(code, {lng: language, ns: 'problems'}) ? translator('problems')(code, values) : undefined;
  return {language, country, patient: translator('patient'), staff: translator('staff'), problem};
}

export const useTranslations = create<Translations>(() => translationsFor('en', 'DE'));

const loaded = new Map<string, Record<string, object>>();
let lateWords: Partial<Record<Language, object>> = {};
let withStaffWords = false;

/** Swiss German writes ss for ß. Done on our own words, before any name is filled in. */
const spelled = <T>(words: T, country: Country): T =>
  country === 'CH' ? (JSON.parse(JSON.stringify(words).replace(/ß/g, 'ss')) as T) : words;

const addLateWords = (language: Language, country: Country): unknown =>
  i18next.addResourceBundle(language, 'patient', spelled(lateWords[language] ?? {}, country), false, true);

/** The screen that needs `LATE_WORDS` hands them over when its code loads. */
export function addPageWords(words: Record<Language, object>): void {
  lateWords = words;
  const {language, country} = useTranslations.getState();
  addLateWords(language, country);
}

function applyLanguage(language: Language, country: Country): void {
  for (const ns of ['patient', 'staff']) {
    const words = spelled(loaded.get(`${language}/${ns}`) ?? {}, country);
    i18next.addResourceBundle(language, ns, words, false, true);
    // Each feature keeps the words for its own refusals under `problems`.
    for (const section of [words, ...Object.values(words)]) {
      if ('problems' in section) i18next.addResourceBundle(language, 'problems', section.problems, true, true);
    }
  }
  addLateWords(language, country);
  useTranslations.setState(translationsFor(language, country));
}

/** Downloads the language, then shows it. On staff screens a patients-only language becomes German. */
export async function showLanguage(wanted: Language, forStaff = withStaffWords): Promise<void> {
  const staffLanguage = forStaff ? staffLanguageFor(wanted) : undefined;
  const language = staffLanguage ?? wanted;
  const [patient, staff] = await Promise.all([
    PATIENT_BUNDLES[language](),
    staffLanguage && STAFF_BUNDLES[staffLanguage](),
  ]);
  loaded.set(`${language}/patient`, patient.words);
  if (staff) loaded.set(`${language}/staff`, staff.words);
  withStaffWords = forStaff;
  applyLanguage(language, useTranslations.getState().country);
}

/** Every sentence may use `{{card}}` and `{{referral}}`, which follow the practice's country. */
export function showCountry(country: Country): void {
  if (country !== useTranslations.getState().country) applyLanguage(useTranslations.getState().language, country);
}

export const useWords = (): Translate<PatientKey> => useTranslations(state => state.patient);
export const useStaffWords = (): Translate<StaffKey> => useTranslations(state => state.staff);
export const useLanguage = (): Language => useTranslations(state => state.language);
