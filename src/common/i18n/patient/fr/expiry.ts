import type {Words} from '../../words';
import type {expiry as english} from '../en/expiry';

export const expiry: Words<typeof english> = {
  kept: 'Ce que vous envoyez est conservé 24 heures.',
  closed: 'Le cabinet est fermé pour le moment.',
  closedUntil: 'Le cabinet est fermé jusqu’au {{when}}.',
  deletedUnread: 'Ce que vous envoyez maintenant sera supprimé après 24 heures, sans doute avant d’être lu.',
  ask: 'Envoyer alors que le cabinet est fermé ?',
  sendAnyway: 'Envoyer quand même',
  keepDraft: 'Garder en brouillon',
  draftKept: 'Gardé sur cet appareil. Envoyez-le à la réouverture du cabinet.',
  expired: 'Expiré, veuillez renvoyer',
  lastStatus: 'Dernier état : {{status}}',
  sendAgain: 'Renvoyer',
  deleted: 'Le contenu a été supprimé après 24 heures.',
  sent: {
    message: 'Votre message du {{when}}.',
    prescription: 'Votre demande d’ordonnance du {{when}}.',
    form: 'Votre formulaire du {{when}}.',
  },
  lost: {
    open: 'Suppression après 24 heures, sans réponse reçue sur cet appareil.',
    unsent: 'Il n’a pas pu être envoyé en 24 heures.',
  },
  status: {
    open: 'Envoyée',
    read: 'Lu par le cabinet',
    card_needed: 'Carte nécessaire',
    ready: 'Prête',
    declined: 'Refusée',
  },
};
