import type {Words} from '../../words';
import type {hours as english} from '../en/hours';

export const hours: Words<typeof english> = {
  intro: 'La coda si apre e si chiude da sola a questi orari. L’intervallo tra due fasce è una pausa.',
  queue: 'Per quale coda?',
  empty: 'Nessun orario impostato',
  emptyHint: 'I pazienti possono mettersi in coda finché la coda è attiva, anche di notte.',
  start: 'Imposta gli orari',
  closed: 'Chiuso',
  from: '{{name}} dalle',
  until: '{{name}} alle',
  addTime: 'Aggiungi una fascia per {{day}}',
  removeTime: 'Rimuovi la fascia: {{name}}',
  copy: 'Copia {{day}} su',
  workdays: 'Da lunedì a venerdì',
  early: 'Quanti minuti prima dell’apertura ci si può mettere in coda?',
  earlyHint: 'I pazienti attendono a casa e leggono quando inizia la coda.',
  autoClose: 'Chiudi prima quando la giornata è piena',
  autoCloseHint: 'Non può mettersi in coda chi avrebbe il turno dopo la chiusura.',
  holidays: 'Nei giorni festivi e nei Suoi giorni di chiusura la coda resta chiusa.',
  setHolidays: 'Imposta festivi e giorni di chiusura',
  forAll: 'Usa per tutte le code',
  removeAll: 'Rimuovi gli orari',
  problems: {
    hours_backwards: 'La fine deve essere dopo l’inizio.',
    hours_overlap: 'Si sovrappone a un’altra fascia dello stesso giorno. Inizi più tardi.',
  },
};
