import type {Language, StaffLanguage} from '#common/domain/languages';

type Bundle = Promise<{words: Record<string, object>}>;

export const PATIENT_BUNDLES: Record<Language, () => Bundle> = {
  de: () => import('./de'),
  en: () => import('./en'),
  fr: () => import('./fr'),
  it: () => import('./it'),
  tr: () => import('./tr'),
  uk: () => import('./uk'),
  ar: () => import('./ar'),
};

export const LATE_BUNDLES: Record<Language, () => Bundle> = {
  de: () => import('./de/late'),
  en: () => import('./en/late'),
  fr: () => import('./fr/late'),
  it: () => import('./it/late'),
  tr: () => import('./tr/late'),
  uk: () => import('./uk/late'),
  ar: () => import('./ar/late'),
};

export const STAFF_BUNDLES: Record<StaffLanguage, () => Bundle> = {
  de: () => import('./de/staff'),
  en: () => import('./en/staff'),
  fr: () => import('./fr/staff'),
  it: () => import('./it/staff'),
};
