import type {Words} from '../../words';
import type {prescriptions as english} from '../en/prescriptions';

export const prescriptions: Words<typeof english> = {
  arrived: 'Nouvelle demande d’ordonnance',
  none: 'Aucune demande en attente',
  noneHint: 'Les nouvelles s’affichent ici avec un son et sont conservées 24 heures.',
  groups: {open: 'En attente', cardNeeded: 'En attente de la carte', answered: 'Traitées'},
  born: 'Naissance : {{date}}',
  asked: 'Demande : {{time}}',
  copy: 'Copier pour le logiciel du cabinet',
  ready: 'Prête',
  decline: 'Refuser',
  askForCard: 'Carte d’abord',
  pickup: {
    e_prescription: 'E-ordonnance, à la pharmacie',
    paper: 'Papier, à l’accueil',
    medicine: 'Médicament, à l’accueil',
  },
  declineTitle: 'Refuser cette demande',
  why: 'Que faut-il dire au patient ?',
  whyHint: 'Ces phrases arrivent dans la langue du patient.',
  otherReason: 'Seulement mon propre texte',
  ownWords: 'Votre propre texte',
  told: {
    open: '{{name}} : de nouveau en attente',
    card_needed: '{{name}} : doit d’abord apporter la carte',
    ready: '{{name}} : signalée prête',
    declined: '{{name}} : refusée',
  },
};
