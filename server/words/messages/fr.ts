import type {MessageWords} from './types';

export const fr: MessageWords = {
  sentences: {
    leave_now: ({time}) => `Il est temps de partir (${time}). Votre tour approche.`,
    hold: () => 'Ne partez pas sans nous avoir contactés.',
    leave_later: ({time}) => `Ne partez pas encore. ${time ? `Partez vers ${time}.` : 'Nous vous préviendrons.'}`,
    delayed: ({time}) => `Votre tour viendra plus tard que prévu${time ? `, vers ${time}` : ''}.`,
    called: ({time, room}) => `C’est à vous (${time}). ${room ? `Rendez-vous : ${room}` : 'Venez à l’accueil'}.`,
    call_withdrawn: () => 'Ce n’est pas encore à vous. Vous gardez votre place.',
    missed: () => 'Appel manqué. Adressez-vous à l’accueil.',
    place_lost: () => 'Votre place dans la file a été annulée.',
    place_back: () => 'Vous avez retrouvé votre place dans la file.',
    notice: () => 'Il y a une information pour vous.',
    reminder: ({when}) => `Rappel : rendez-vous le ${when}.`,
    moved: ({when}) => `Rendez-vous déplacé au ${when}.`,
    same_time: ({when}) => `Rendez-vous modifié, heure inchangée: ${when}.`,
    cancelled: ({when}) => `Rendez-vous du ${when} annulé.`,
    earlier_slot: ({when}) => `Un créneau s’est libéré : ${when}.`,
    message: () => 'Un message concerne votre rendez-vous.',
    request_answered: () => 'Il y a du nouveau pour votre demande.',
    request_expired: () => 'Votre demande a expiré sans réponse. Renvoyez-la ou appelez le cabinet.',
    practice_deleted: ({when}) =>
      `Le cabinet n’utilise plus ce service. Veuillez l’appeler${when ? ` pour votre rendez-vous du ${when}` : ''}.`,
  },
  confirmed: {
    ticket: 'Vous avez une place dans la file.',
    booking: ({when}) => `Votre rendez-vous : ${when}.`,
    request: 'Votre demande est enregistrée.',
  },
  infoAndStop: 'Info/stop :',
  details: 'En savoir plus :',
  seeOrChange: 'Consulter, modifier ou annuler :',
  keepPrivate: 'Ce lien est personnel. Ne le transmettez pas.',
  stop: 'Ce message ne vous est pas destiné, ou vous n’en voulez plus ? Vous pouvez les arrêter avec le même lien.',
};
