import type {Words} from '../../words';
import type {chat as english} from '../en/chat';

export const chat: Words<typeof english> = {
  title: 'Chat',
  messages: 'Conversation',
  message: 'Message',
  name: 'Quel est votre nom ?',
  changeName: 'Vous n’êtes pas {{name}} ?',
  empty: 'Pas encore de message',
  emptyHint: 'Écrivez au lieu de téléphoner. La réponse s’affichera ici.',
  you: 'Vous',
  sent: 'Envoyé',
  read: 'Lu',
  automatic: 'Automatique',
  waiting: 'En attente d’envoi',
  notSent: 'Non envoyé',
  stale: 'Vous avez écrit ceci il y a plus d’une heure. Voulez-vous toujours l’envoyer ?',
  sendNow: 'Envoyer maintenant',
  deleteUnsent: 'Supprimer ce message ?',
  earlier: 'Afficher les messages précédents',
  unread_one: 'Nouveau message du cabinet',
  unread_other: '{{count}} nouveaux messages du cabinet',
  held: 'Votre message n’a pas été envoyé',
  open: 'Ouvrir le chat',
  problems: {
    chat_off: 'Ce cabinet a désactivé le chat. Veuillez téléphoner.',
    thread_full: 'Cette conversation est pleine pour aujourd’hui. Veuillez appeler le cabinet.',
  },
};
