import type {Words} from '../../words';
import type {forms as english} from '../en/forms';

export const forms: Words<typeof english> = {
  none: 'Aucun formulaire publié',
  noneHint: 'Il n’y a rien à remplir pour ce cabinet.',
  questions_one: '{{count}} question',
  questions_other: '{{count}} questions',
  draft: 'Brouillon',
  yours: 'Vos envois',
  sent: 'Envoyé',
  read: 'Lu par le cabinet',
  name: 'Quel est le nom de la patiente ou du patient ?',
  dateHint: 'Par exemple 14.03.1948',
  chooseOne: 'Choisissez Oui ou Non.',
  noAnswer: 'Sans réponse',
  send: 'Envoyer le formulaire',
  thanks: 'Votre formulaire a été envoyé',
  thanksHint: 'Sous « Formulaires », vous verrez quand le cabinet l’aura lu.',
  gone: 'Ce formulaire n’est plus proposé',
  goneHint: 'Demandez au cabinet s’il a encore besoin de vos réponses.',
  problems: {submission_limit: 'Vous avez envoyé trop de formulaires aujourd’hui. Adressez-vous à l’accueil.'},
};
