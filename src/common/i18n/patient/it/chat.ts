import type {Words} from '../../words';
import type {chat as english} from '../en/chat';

export const chat: Words<typeof english> = {
  title: 'Chat',
  messages: 'Messaggi',
  message: 'Messaggio',
  name: 'Come si chiama?',
  changeName: 'Non è {{name}}?',
  empty: 'Ancora nessun messaggio',
  emptyHint: 'Scriva invece di telefonare. La risposta comparirà qui.',
  you: 'Lei',
  sent: 'Inviato',
  read: 'Letto',
  automatic: 'Automatico',
  waiting: 'In attesa di invio',
  notSent: 'Non inviato',
  stale: 'Lo ha scritto più di un’ora fa. Vuole ancora inviarlo?',
  sendNow: 'Invia ora',
  deleteUnsent: 'Eliminare questo messaggio?',
  earlier: 'Mostra i messaggi precedenti',
  unread_one: 'Nuovo messaggio dello studio',
  unread_other: '{{count}} nuovi messaggi dello studio',
  held: 'Il Suo messaggio non è stato inviato',
  open: 'Apri la chat',
  problems: {
    chat_off: 'Questo studio ha disattivato la chat. Telefoni, per favore.',
    thread_full: 'Per oggi questa chat è piena. Telefoni allo studio.',
  },
};
