import type {Words} from '../../words';
import type {forms as english} from '../en/forms';

export const forms: Words<typeof english> = {
  none: 'Nessun modulo pubblicato',
  noneHint: 'Non c’è nulla da compilare per questo studio.',
  questions_one: '{{count}} domanda',
  questions_other: '{{count}} domande',
  draft: 'Bozza',
  yours: 'I Suoi invii',
  sent: 'Inviato',
  read: 'Letto dallo studio',
  name: 'Come si chiama il paziente?',
  dateHint: 'Ad esempio 14.03.1948',
  chooseOne: 'Scelga Sì o No.',
  noAnswer: 'Nessuna risposta',
  send: 'Invia il modulo',
  thanks: 'Il Suo modulo è stato inviato',
  thanksHint: 'In «Moduli» può vedere quando lo studio lo ha letto.',
  gone: 'Questo modulo non è più disponibile',
  goneHint: 'Chieda allo studio se ha ancora bisogno delle Sue risposte.',
  problems: {submission_limit: 'Oggi ha inviato troppi moduli. Si rivolga all’accettazione.'},
};
