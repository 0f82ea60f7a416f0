import type {Words} from '../../words';
import type {prescriptions as english} from '../en/prescriptions';

export const prescriptions: Words<typeof english> = {
  title: 'Demander une ordonnance',
  yours: 'Vos ordonnances',
  medication: 'De quel médicament avez-vous besoin ?',
  medicationHint: 'Nom et dosage, comme sur la boîte.',
  name: 'Quel est le nom du patient ?',
  note: 'Remarque pour le cabinet',
  send: 'Envoyer la demande',
  sent: 'Votre demande a été envoyée.',
  sentAt: 'Demandée le {{when}}',
  another: 'Faire une autre demande',
  continueDraft: 'Reprendre votre brouillon',
  next: {
    open: 'Le cabinet a reçu votre demande. Sa réponse s’affichera ici.',
    card_needed: 'Veuillez d’abord apporter votre {{card}} au cabinet.',
    declined: 'Pour toute question, adressez-vous au cabinet.',
  },
  pickup: {
    e_prescription: 'C’est une ordonnance électronique. Allez directement à la pharmacie avec votre {{card}}.',
    paper: 'Retirez l’ordonnance papier à l’accueil du cabinet.',
    medicine: 'Retirez le médicament à l’accueil du cabinet.',
    unknown: 'Veuillez vous adresser à l’accueil du cabinet.',
  },
  problems: {prescription_limit: 'Vous avez trop de demandes en cours. Attendez la réponse du cabinet.'},
};
