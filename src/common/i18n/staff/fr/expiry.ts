import type {Words} from '../../words';
import type {expiry as english} from '../en/expiry';

export const expiry: Words<typeof english> = {
  hoursLeft: 'Encore {{count}} h',
  minutesLeft: 'Encore {{count}} min',
  unanswered: {
    message_one: '{{count}} message a expiré sans être lu',
    message_other: '{{count}} messages ont expiré sans être lus',
    prescription_one: '{{count}} demande a expiré sans réponse',
    prescription_other: '{{count}} demandes ont expiré sans réponse',
    form_one: '{{count}} formulaire a expiré sans être lu',
    form_other: '{{count}} formulaires ont expiré sans être lus',
  },
  since: 'Depuis le {{day}}. L’application invite chaque patient à renvoyer.',
  noted: 'C’est noté',
};
