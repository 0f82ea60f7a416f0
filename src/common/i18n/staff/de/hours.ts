import type {Words} from '../../words';
import type {hours as english} from '../en/hours';

export const hours: Words<typeof english> = {
  intro:
    'Zu diesen Zeiten öffnet und schließt die Warteschlange von selbst. Die Lücke zwischen zwei Zeiten ist eine Pause.',
  queue: 'Für welche Warteschlange?',
  empty: 'Keine Öffnungszeiten festgelegt',
  emptyHint: 'Patienten können sich anstellen, solange die Warteschlange eingeschaltet ist, auch nachts.',
  start: 'Öffnungszeiten festlegen',
  closed: 'Geschlossen',
  from: '{{name}} von',
  until: '{{name}} bis',
  addTime: 'Zeit am {{day}} hinzufügen',
  removeTime: 'Zeit entfernen: {{name}}',
  copy: '{{day}} kopieren nach',
  workdays: 'Montag bis Freitag',
  early: 'Wie viele Minuten vor der Öffnung dürfen sich Patienten anstellen?',
  earlyHint: 'Sie warten zu Hause und lesen, wann es losgeht.',
  autoClose: 'Früher schließen, wenn der Tag voll ist',
  autoCloseHint: 'Wer erst nach Praxisschluss an der Reihe wäre, kann sich nicht mehr anstellen.',
  holidays: 'An Feiertagen und Ihren Schließtagen bleibt die Warteschlange geschlossen.',
  setHolidays: 'Feiertage und Schließtage festlegen',
  forAll: 'Für alle Warteschlangen übernehmen',
  removeAll: 'Öffnungszeiten entfernen',
  problems: {
    hours_backwards: 'Das Ende muss nach dem Beginn liegen.',
    hours_overlap: 'Das überschneidet sich mit einer anderen Zeit an diesem Tag. Beginnen Sie später.',
  },
};
