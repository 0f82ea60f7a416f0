import * as ar from '#common/i18n/ar';
import * as lateAr from '#common/i18n/ar/late';
import * as de from '#common/i18n/de';
import * as lateDe from '#common/i18n/de/late';
import * as en from '#common/i18n/en';
import * as lateEn from '#common/i18n/en/late';
import * as fr from '#common/i18n/fr';
import * as lateFr from '#common/i18n/fr/late';
import * as it from '#common/i18n/it';
import * as lateIt from '#common/i18n/it/late';
import * as tr from '#common/i18n/tr';
import * as lateTr from '#common/i18n/tr/late';
import * as uk from '#common/i18n/uk';
import * as lateUk from '#common/i18n/uk/late';

const merged = <First, Late>(first: First, late: Late): First & Late =>
  Object.fromEntries(
    Object.entries({...first, ...late}).map(([key, value]) => [
      key,
      first[key] && late[key] ? merged(first[key], late[key]) : value,
    ]),
  ) as First & Late;

/** Those of the first page and the late ones together. */
export const PATIENT_WORDS = {
  de: merged(de.words, lateDe.words),
  en: merged(en.words, lateEn.words),
  fr: merged(fr.words, lateFr.words),
  it: merged(it.words, lateIt.words),
  tr: merged(tr.words, lateTr.words),
  uk: merged(uk.words, lateUk.words),
  ar: merged(ar.words, lateAr.words),
};
