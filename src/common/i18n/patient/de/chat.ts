import type {Words} from '../../words';
import type {chat as english} from '../en/chat';

export const chat: Words<typeof english> = {
  title: 'Chat',
  messages: 'Nachrichten',
  message: 'Nachricht',
  name: 'Wie heißen Sie?',
  changeName: 'Nicht {{name}}?',
  empty: 'Noch keine Nachrichten',
  emptyHint: 'Schreiben Sie, statt anzurufen. Die Antwort erscheint hier.',
  you: 'Sie',
  sent: 'Gesendet',
  read: 'Gelesen',
  automatic: 'Automatisch',
  waiting: 'Wartet auf Verbindung',
  notSent: 'Nicht gesendet',
  stale: 'Das haben Sie vor über einer Stunde geschrieben. Möchten Sie es noch senden?',
  sendNow: 'Jetzt senden',
  deleteUnsent: 'Diese Nachricht löschen?',
  earlier: 'Frühere Nachrichten anzeigen',
  unread_one: 'Neue Nachricht der Praxis',
  unread_other: '{{count}} neue Nachrichten der Praxis',
  held: 'Ihre Nachricht wurde nicht gesendet',
  open: 'Chat öffnen',
  problems: {
    chat_off: 'Diese Praxis hat den Chat ausgeschaltet. Bitte rufen Sie an.',
    thread_full: 'Dieser Chat ist für heute voll. Bitte rufen Sie die Praxis an.',
  },
};
