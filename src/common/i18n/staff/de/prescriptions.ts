import type {Words} from '../../words';
import type {prescriptions as english} from '../en/prescriptions';

export const prescriptions: Words<typeof english> = {
  arrived: 'Neue Rezeptanfrage',
  none: 'Keine offenen Anfragen',
  noneHint: 'Neue erscheinen hier mit einem Ton und bleiben 24 Stunden gespeichert.',
  groups: {open: 'Offen', cardNeeded: 'Wartet auf die Karte', answered: 'Beantwortet'},
  born: 'Geb. {{date}}',
  asked: 'Angefragt {{time}}',
  copy: 'Für die Praxissoftware kopieren',
  ready: 'Fertig',
  decline: 'Ablehnen',
  askForCard: 'Erst die Karte',
  pickup: {
    e_prescription: 'E-Rezept, in der Apotheke',
    paper: 'Papierrezept, am Empfang',
    medicine: 'Medikament, am Empfang',
  },
  declineTitle: 'Anfrage ablehnen',
  why: 'Was soll die Person erfahren?',
  whyHint: 'Diese Sätze kommen in der Sprache der Person an.',
  otherReason: 'Nur mein eigener Text',
  ownWords: 'Eigener Text',
  told: {
    open: '{{name}}: wieder offen',
    card_needed: '{{name}}: soll zuerst die Karte bringen',
    ready: '{{name}}: als fertig gemeldet',
    declined: '{{name}}: abgelehnt',
  },
};
