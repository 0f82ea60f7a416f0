import type {patientVisit as english} from '../en/patientVisit';
import type {Words} from '../words';

export const patientVisit: Words<typeof english> = {
  wait: {
    travel: {
      title: 'Temps de trajet',
      add: 'Indiquer le trajet',
      why: 'Pour vous dire quand partir',
      change: 'Trajet : {{minutes}} min',
    },
    advice: {
      stayHome: 'Vous pouvez rester chez vous.',
      onWay: 'Le cabinet sait que vous êtes en route.',
      here: 'Le cabinet sait que vous êtes là. Prenez place.',
      hold: 'Vous gardez votre place. Renseignez-vous auprès du cabinet avant de partir.',
      noTelling: 'Vous gardez votre place. Nous vous dirons quand partir dès que ce sera plus clair.',
      toBeSafe: 'La file n’a pas bougé depuis un moment. Par prudence, nous gardons l’heure annoncée.',
    },
    window: {
      show: 'Quand viendra mon tour ?',
      span: 'Probablement entre {{from}} et {{until}}',
      around: 'Probablement vers {{time}}',
      hint: 'C’est une prévision. Elle peut encore changer.',
    },
    reason: {
      doctors: '{{count}} médecins consultent',
      oneDoctor: '1 seul médecin consulte',
      bookings_one: '{{count}} rendez-vous passe avant vous',
      bookings_other: '{{count}} rendez-vous passent avant vous',
      visit: 'Une consultation est encore en cours',
      appointment: 'Avec votre rendez-vous, vous êtes prioritaire dès {{time}}',
      opening: 'Les appels commencent à {{time}}',
      break: 'Une pause jusqu’à {{time}} est prise en compte',
      faster: 'La file avance plus vite que cela',
      slower: 'La file avance plus lentement que cela',
    },
    passedOver: 'Une personne déjà sur place est passée avant. Vous gardez votre place.',
    onWay: 'Je suis en route',
    here: 'Je suis là',
    stillHome: 'Encore chez moi',
    notHere: 'Je ne suis pas encore là',
    options: 'Pendant l’attente',
    letAhead: {
      action: 'Laisser passer une personne',
      hint: 'S’il vous faut plus de temps',
      question: 'Laisser passer une personne ?',
      body: 'Vous échangez votre place avec la personne derrière vous.',
    },
    fetch: 'Venez me chercher',
    fetchHint: 'Si vous risquez de ne pas voir ou entendre l’appel, on vient vous chercher en salle d’attente.',
    leave: {
      action: 'Quitter la file',
      question: 'Quitter la file ?',
      body: 'Vous perdez votre place. Si vous revenez, vous serez en fin de file.',
      confirm: 'Oui, quitter',
      stay: 'Garder ma place',
    },
    called: {title: 'C’est votre tour', fetching: 'Le cabinet sait que vous souhaitez qu’on vienne vous chercher.'},
    end: {
      in_room: {text: 'Vous pouvez ranger votre téléphone.'},
      done: {title: 'Votre consultation est terminée', text: 'Merci de votre visite. Prenez soin de vous.'},
      no_show: {
        title: 'Vous avez manqué votre tour',
        text: 'Le cabinet n’a pas pu vous trouver. Adressez-vous à l’accueil ou rejoignez de nouveau la file.',
      },
      left: {title: 'Vous avez quitté la file', text: 'Le cabinet ne vous attend plus.'},
      none: {title: 'Vous n’êtes dans aucune file', text: 'Une place vaut un jour, sur l’appareil qui l’a prise.'},
      home: 'Retour au cabinet',
      again: 'Rejoindre de nouveau',
    },
    claim: {
      title: 'Suivre votre attente sur ce téléphone',
      text: 'Vous pourrez attendre dehors : votre téléphone vous préviendra. Le code de votre ticket ne sert qu’une fois.',
      action: 'Voir mon attente',
    },
  },
};
