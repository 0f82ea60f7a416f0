import type {Language, StaffLanguage} from '../domain/languages';

type Bundle = Promise<{words: Record<string, object>}>;

export const PATIENT_BUNDLES: Record<Language, () => Bundle> = {
  de: () => import('./patient/de'),
  en: () => import('./patient/en'),
  fr: () => import('./patient/fr'),
  it: () => import('./patient/it'),
  tr: () => import('./patient/tr'),
  uk: () => import('./patient/uk'),
};

export const STAFF_BUNDLES: Record<StaffLanguage, () => Bundle> = {
  de: () => import('./staff/de'),
  en: () => import('./staff/en'),
  fr: () => import('./staff/fr'),
  it: () => import('./staff/it'),
};
