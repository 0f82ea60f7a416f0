// The reasons that a practice's list starts with. The server stores their words, and screens translate them.
import type {Language, Translated} from '../languages';

export const FEELING_UNWELL: Translated = {
  de: 'Akute Beschwerden',
  en: 'Feeling unwell',
  fr: 'Problème aigu',
  it: 'Disturbi acuti',
  tr: 'Ani şikâyetler',
  uk: 'Гострі скарги',
  ar: 'أعراض مرضية حديثة',
};

export const BLOOD_TEST: Translated = {
  de: 'Blutabnahme',
  en: 'Blood test',
  fr: 'Prise de sang',
  it: 'Prelievo del sangue',
  tr: 'Kan tahlili',
  uk: 'Аналіз крові',
  ar: 'تحليل دم',
};

export const VACCINATION: Translated = {
  de: 'Impfung',
  en: 'Vaccination',
  fr: 'Vaccination',
  it: 'Vaccinazione',
  tr: 'Aşı',
  uk: 'Щеплення',
  ar: 'تطعيم',
};

/** Errands, never symptoms: the list is no triage. */
export const STARTER_REASONS: Translated[] = [
  FEELING_UNWELL,
  {
    de: 'Krankschreibung',
    en: 'Sick note',
    fr: 'Arrêt de travail',
    it: 'Certificato di malattia',
    tr: 'İstirahat raporu',
    uk: 'Лікарняний',
    ar: 'إجازة مرضية',
  },
  {
    de: 'Rezept oder Überweisung',
    en: 'Prescription or referral',
    fr: 'Ordonnance ou lettre d’adressage',
    it: 'Ricetta o impegnativa',
    tr: 'Reçete veya sevk',
    uk: 'Рецепт або направлення',
    ar: 'وصفة أو إحالة',
  },
  {
    de: 'Kontrolle oder Befund',
    en: 'Follow-up or results',
    fr: 'Suivi ou résultats',
    it: 'Controllo o referti',
    tr: 'Kontrol veya sonuç',
    uk: 'Огляд або результати',
    ar: 'متابعة أو نتائج',
  },
  BLOOD_TEST,
  VACCINATION,
];

/** What the practice wrote itself stays as written. */
export const translatedBy = (known: readonly Translated[], reason: string, language: Language): string =>
  known.find(words => Object.values(words).includes(reason))?.[language] ?? reason;
