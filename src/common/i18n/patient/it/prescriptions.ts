import type {Words} from '../../words';
import type {prescriptions as english} from '../en/prescriptions';

export const prescriptions: Words<typeof english> = {
  title: 'Richiedere una ricetta',
  yours: 'Le Sue ricette',
  medication: 'Di quale farmaco ha bisogno?',
  medicationHint: 'Nome e dosaggio, come sulla confezione.',
  name: 'Come si chiama il paziente?',
  note: 'Nota per lo studio',
  send: 'Invia la richiesta',
  sent: 'La Sua richiesta è stata inviata.',
  sentAt: 'Richiesta {{when}}',
  another: 'Richiedi un’altra ricetta',
  continueDraft: 'Continua la bozza',
  next: {
    open: 'Lo studio ha ricevuto la Sua richiesta. La risposta comparirà qui.',
    card_needed: 'Porti prima la {{card}} in studio.',
    declined: 'Per domande si rivolga allo studio.',
  },
  pickup: {
    e_prescription: 'È una ricetta elettronica. Vada direttamente in farmacia con la {{card}}.',
    paper: 'Ritiri la ricetta cartacea all’accettazione dello studio.',
    medicine: 'Ritiri il farmaco all’accettazione dello studio.',
    unknown: 'Si rivolga all’accettazione dello studio.',
  },
  problems: {prescription_limit: 'Ha troppe richieste aperte. Attenda la risposta dello studio.'},
};
