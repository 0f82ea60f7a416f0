import type {Words} from '../../words';
import type {prescriptions as english} from '../en/prescriptions';

export const prescriptions: Words<typeof english> = {
  arrived: 'Nuova richiesta di ricetta',
  none: 'Nessuna richiesta aperta',
  noneHint: 'Le nuove compaiono qui con un suono e restano per 24 ore.',
  groups: {open: 'Aperte', cardNeeded: 'In attesa della tessera', answered: 'Evase'},
  born: 'Nascita: {{date}}',
  asked: 'Richiesta: {{time}}',
  copy: 'Copia per il gestionale dello studio',
  ready: 'Pronta',
  decline: 'Rifiuta',
  askForCard: 'Prima la tessera',
  pickup: {
    e_prescription: 'Ricetta elettronica, in farmacia',
    paper: 'Cartacea, all’accettazione',
    medicine: 'Farmaco, all’accettazione',
  },
  declineTitle: 'Rifiuta questa richiesta',
  why: 'Che cosa comunicare al paziente?',
  whyHint: 'Queste frasi arrivano nella lingua del paziente.',
  otherReason: 'Solo il mio testo',
  ownWords: 'Con parole Sue',
  told: {
    open: '{{name}}: di nuovo aperta',
    card_needed: '{{name}}: deve prima portare la tessera',
    ready: '{{name}}: segnata come pronta',
    declined: '{{name}}: rifiutata',
  },
};
