// A general practice's usual kinds of appointment. The server stores their words, and screens translate them.
import type {Language, Translated} from '../languages';
import {BLOOD_TEST, FEELING_UNWELL, VACCINATION} from '../queue/starterReasons';
import type {KindColor} from './kinds';

export interface StarterKind {
  minutes: number;
  color: KindColor;
  online: boolean;
  /** Done by the lab, where the practice has one. */
  lab?: true;
  name: Translated;
  hint?: Translated;
}

export const STARTER_KINDS = {
  acute: {minutes: 10, color: 'red', online: true, name: FEELING_UNWELL},
  follow_up: {
    minutes: 10,
    color: 'blue',
    online: true,
    name: {
      de: 'Kontrolle oder Befundbesprechung',
      en: 'Follow-up or test results',
      fr: 'Suivi ou résultats d’examens',
      it: 'Controllo o discussione dei referti',
      tr: 'Kontrol veya sonuç görüşmesi',
      uk: 'Повторний огляд або результати аналізів',
      ar: 'متابعة أو نتائج فحوص',
    },
  },
  new_patient: {
    minutes: 30,
    color: 'purple',
    online: true,
    name: {
      de: 'Erster Besuch',
      en: 'First visit',
      fr: 'Première consultation',
      it: 'Prima visita',
      tr: 'İlk muayene',
      uk: 'Перший візит',
      ar: 'الزيارة الأولى',
    },
    hint: {
      de: 'Bitte bringen Sie frühere Befunde und eine Liste Ihrer Medikamente mit.',
      en: 'Please bring earlier reports and a list of your medicines.',
      fr: 'Veuillez apporter vos anciens comptes rendus et la liste de vos médicaments.',
      it: 'Porti i referti precedenti e l’elenco dei Suoi farmaci.',
      tr: 'Lütfen önceki raporlarınızı ve ilaç listenizi getirin.',
      uk: 'Візьміть із собою попередні висновки та список своїх ліків.',
      ar: 'يرجى إحضار التقارير السابقة وقائمة بأدويتك.',
    },
  },
  check_up: {
    minutes: 30,
    color: 'green',
    online: true,
    name: {
      de: 'Vorsorgeuntersuchung',
      en: 'Check-up',
      fr: 'Bilan de santé',
      it: 'Visita preventiva',
      tr: 'Genel sağlık kontrolü',
      uk: 'Профілактичний огляд',
      ar: 'فحص دوري',
    },
  },
  vaccination: {
    minutes: 10,
    color: 'teal',
    online: true,
    name: VACCINATION,
    hint: {
      de: 'Bitte bringen Sie Ihren Impfpass mit.',
      en: 'Please bring your vaccination record.',
      fr: 'Veuillez apporter votre carnet de vaccination.',
      it: 'Porti il libretto delle vaccinazioni.',
      tr: 'Lütfen aşı kartınızı getirin.',
      uk: 'Візьміть із собою карту щеплень.',
      ar: 'يرجى إحضار دفتر التطعيمات.',
    },
  },
  blood_test: {
    minutes: 5,
    color: 'yellow',
    online: true,
    lab: true,
    name: BLOOD_TEST,
    hint: {
      de: 'Bitte kommen Sie nüchtern. Wasser dürfen Sie trinken.',
      en: 'Please come fasting. You may drink water.',
      fr: 'Veuillez venir à jeun. Vous pouvez boire de l’eau.',
      it: 'Venga a digiuno. Può bere acqua.',
      tr: 'Lütfen aç karnına gelin. Su içebilirsiniz.',
      uk: 'Приходьте натщесерце. Воду пити можна.',
      ar: 'يرجى الحضور صائمًا. يمكنك شرب الماء.',
    },
  },
  long_talk: {
    minutes: 20,
    color: 'orange',
    online: false,
    name: {
      de: 'Ausführliches Gespräch',
      en: 'Longer consultation',
      fr: 'Consultation longue',
      it: 'Colloquio approfondito',
      tr: 'Ayrıntılı görüşme',
      uk: 'Докладна консультація',
      ar: 'استشارة مطوّلة',
    },
  },
} satisfies Record<string, StarterKind>;

export type StarterKey = keyof typeof STARTER_KINDS;
export const STARTER_KEYS = Object.keys(STARTER_KINDS) as [StarterKey, ...StarterKey[]];

interface Worded {
  starter: string | null;
  name: string;
  hint: string | null;
}

/** A starter kind's name and hint are each translated, until the practice rewrites them. */
export function kindWords({starter, name, hint}: Worded, language: Language): {name: string; hint: string | null} {
  const original = (STARTER_KINDS as Record<string, StarterKind>)[starter ?? ''];
  const translated = (text: string, words?: Translated): string =>
    words && Object.values(words).includes(text) ? words[language] : text;
  return {name: translated(name, original?.name), hint: hint && translated(hint, original?.hint)};
}

interface NamedQueue {
  id: string;
  name: string;
  access: string;
}

/** From a word's start, and "Blut" only as a lab uses it: Frau Bluth and the Blutdruck-Sprechstunde are doctors' queues. */
const LAB_NAME =
  /\b(lab(o|or|oratory|oratoire|oratorio)?\b|blut(\b|ab|ent|probe|test|unters)|bloods?\b(?! pressure)|prélèv|preliev)/i;

const isNamedAsLab = ({name}: NamedQueue): boolean => LAB_NAME.test(name) && !/\b(dre?|dott)\b/i.test(name);

/** Not a doctor: patients are sent there and back, and it stands in for nobody. A lab need not be internal. */
export const isStation = (queue: NamedQueue): boolean => queue.access === 'internal' || isNamedAsLab(queue);

/** By its name, or else the first internal queue. */
export function guessLab(queues: readonly NamedQueue[]): string | null {
  const named = queues.find(isNamedAsLab);
  return (queues.length > 1 && (named ?? queues.find(({access}) => access === 'internal'))?.id) || null;
}

/** The lab does the lab's work, and the doctors do the rest. */
export function starterQueues(key: StarterKey, queues: readonly NamedQueue[], labId: string | null): string[] {
  if (labId && 'lab' in STARTER_KINDS[key]) return [labId];
  const others = queues.filter(({id}) => id !== labId);
  const doctors = others.filter(({access}) => access !== 'internal');
  return (doctors.length > 0 ? doctors : others).map(({id}) => id);
}
