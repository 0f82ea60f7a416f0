// Why a patient comes, as the practice lists it. The server stores the words, and screens translate those they know.
import {STARTER_KINDS} from '../booking/starterKinds';
import type {Language} from '../languages';

type Words = Record<Language, string>;

/** Errands, never symptoms: the list is no triage. */
export const STARTER_REASONS: Words[] = [
  STARTER_KINDS.acute.name,
  {
    de: 'Krankschreibung',
    en: 'Sick note',
    fr: 'Arrêt de travail',
    it: 'Certificato di malattia',
    tr: 'İstirahat raporu',
    uk: 'Лікарняний',
  },
  {
    de: 'Rezept oder Überweisung',
    en: 'Prescription or referral',
    fr: 'Ordonnance ou lettre d’adressage',
    it: 'Ricetta o impegnativa',
    tr: 'Reçete veya sevk',
    uk: 'Рецепт або направлення',
  },
  {
    de: 'Kontrolle oder Befund',
    en: 'Follow-up or results',
    fr: 'Suivi ou résultats',
    it: 'Controllo o referti',
    tr: 'Kontrol veya sonuç',
    uk: 'Огляд або результати',
  },
  STARTER_KINDS.blood_test.name,
  STARTER_KINDS.vaccination.name,
];

// A checked-in booking's reason is the name of its kind.
const KNOWN = new Map(
  [...STARTER_REASONS, ...Object.values(STARTER_KINDS).map(({name}): Words => name)].flatMap(words =>
    Object.values(words).map(text => [text, words] as const),
  ),
);

/** What the practice wrote itself stays as written. */
export const reasonInWords = (reason: string, language: Language): string => KNOWN.get(reason)?.[language] ?? reason;
