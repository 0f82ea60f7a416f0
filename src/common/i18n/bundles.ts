import type {Language, StaffLanguage} from '#common/domain/languages';

type Bundle = Promise<{words: Record<string, object>}>;

export const PATIENT_BUNDLES: Record<Language, () => Bundle> = {
  de: () => import('./de'),
  en: () => import('./en'),
  fr: () => import('./fr'),
  it: () => import('./it'),
  tr: () => import('./tr'),
  uk: () => import('./uk'),
};

export const STAFF_BUNDLES: Record<StaffLanguage, () => Bundle> = {
  de: () => import('./de/staff'),
  en: () => import('./en/staff'),
  fr: () => import('./fr/staff'),
  it: () => import('./it/staff'),
};
