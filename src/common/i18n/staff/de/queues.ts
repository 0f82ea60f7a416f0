import type {Words} from '../../words';
import type {queues as english} from '../en/queues';

export const queues: Words<typeof english> = {
  intro: 'Eine Warteschlange pro Arzt oder Angebot. Patienten wählen beim Anstellen eine aus.',
  empty: 'Noch keine Warteschlange',
  emptyHint: 'Patienten können sich anstellen, sobald ein Admin eine Warteschlange angelegt hat.',
  add: 'Warteschlange hinzufügen',
  used: '{{used}} von {{limit}} genutzt',
  adminsOnly: 'Nur Admins können Warteschlangen hinzufügen und löschen.',
  edit: '{{name}} bearbeiten',
  delete: '{{name}} löschen',
  deleteTitle: 'Warteschlange {{name}} löschen?',
  deleteBody:
    'Die Öffnungszeiten und freien Termine dieser Warteschlange werden ebenfalls gelöscht. Das lässt sich nicht rückgängig machen.',
  deleteFinished_one: 'Auch {{count}} heute beendeter Eintrag wird gelöscht.',
  deleteFinished_other: 'Auch {{count}} heute beendete Einträge werden gelöscht.',
  switch: 'Anstellen bei {{name}} erlauben',
  open: 'Geöffnet',
  closed: {
    switched_off: 'Geschlossen',
    day_closed: 'Für heute geschlossen',
    holiday: 'Schließtag',
    hours: 'Außerhalb der Öffnungszeiten',
    after_closing: 'Voll bis Praxisschluss',
    full: 'Voll',
  },
  numbers: 'Nummern ab {{letter}}01',
  perVisit: '{{minutes}} Min. pro Besuch',
  doctorCount: '{{doctors}} Ärzte',
  atMost: 'höchstens {{limit}} wartend',
  name: 'Name der Warteschlange',
  nameHint: 'Patienten sehen ihn. Zum Beispiel Dr. Weber, Labor oder Akutsprechstunde.',
  minutes: 'Wie viele Minuten dauert ein Besuch?',
  minutesHint: 'Ein grober Durchschnitt. Nach drei Besuchen zählen die echten Zeiten des Tages.',
  doctors: 'Wie viele Ärzte rufen aus dieser Warteschlange auf?',
  doctorsHint: 'Die Wartezeit wird durch diese Zahl geteilt.',
  cap: 'Wie viele dürfen höchstens warten?',
  capHint: 'Danach kann sich niemand mehr online anstellen. Der Empfang kann weiter Patienten einreihen.',
  problems: {
    queue_limit: 'Mehr als 10 Warteschlangen sind nicht möglich. Löschen Sie eine, um eine neue anzulegen.',
    queue_not_empty:
      'In dieser Warteschlange gibt es noch Patienten oder gebuchte Termine. Schließen Sie diese zuerst ab, verschieben Sie sie oder sagen Sie sie ab.',
  },
};
