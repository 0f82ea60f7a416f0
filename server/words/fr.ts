import type {PatientWords, StaffWords} from './types';

export const fr: PatientWords & StaffWords = {
  page: {
    cannotShow: 'Ce navigateur ne peut pas afficher la salle d’attente',
    pleaseRing: 'Veuillez appeler le cabinet :',
    pleaseComeIn: 'Veuillez vous adresser à l’accueil.',
    whatItNeeds: 'Cette page nécessite JavaScript et au moins Safari 15, Chrome 79 ou Firefox 115.',
    tryAgain: 'Réessayer',
    notFound: 'Page introuvable',
    checkAddress:
      'L’adresse est peut-être ancienne ou incomplète. Utilisez le code affiché sur la porte ou le site du cabinet.',
    findPractice: 'Trouver le cabinet',
    unavailable: 'Indisponible pour le moment',
    tryLater: 'Veuillez réessayer dans quelques minutes.',
  },
  push: {
    title: 'Votre cabinet',
    yourTurn: 'C’est votre tour',
    room: name => `Veuillez vous rendre à\u00a0: ${name}`,
    reception: 'Veuillez venir à l’accueil',
    callWithdrawn: 'Ce n’est finalement pas encore votre tour. Vous gardez votre place.',
    missed: 'Vous avez manqué votre appel. Veuillez vous adresser à l’accueil.',
    appointmentAt: time => `Votre rendez-vous de ${time}`,
    leave_now: 'Il est temps de partir. Votre tour approche.',
    hold: 'Ne partez pas sans nous avoir contactés.',
    leave_later: time =>
      `Inutile de partir maintenant. ${time ? `Partez vers ${time}.` : 'Nous vous dirons quand partir.'}`,
    delayed: time => `Votre tour viendra plus tard que prévu.${time ? ` Il est prévu vers ${time}.` : ''}`,
    assumedJourney: minutes => `Nous supposons un trajet de ${minutes} min.`,
    insurance_card: () => 'Pensez à apporter votre carte d’assurance.',
    insurance_card_and_referral: () => 'Pensez à apporter votre carte d’assurance et la lettre de votre médecin.',
    chat: 'Vous avez un nouveau message.',
    form: 'Veuillez remplir un formulaire.',
    prescription: 'Il y a du nouveau concernant votre demande.',
    booking: 'Il y a du nouveau concernant votre rendez-vous. Veuillez le consulter.',
    notice: 'Un avis vous attend. Veuillez le consulter.',
  },
  paper: {
    headline: 'Attendez où vous voulez.',
    lead: 'Votre téléphone vous dit quand c’est votre tour.',
    steps: ['Scannez le code avec l’appareil photo', 'Indiquez votre nom et prenez place', 'Venez le moment venu'],
    code: 'Code du cabinet',
    noAccount: 'Gratuit. Sans appli, sans compte.',
    inShort: 'Scannez et attendez où vous voulez.',
    byAppointment: {
      headline: 'Prenez rendez-vous.',
      lead: 'Sur votre téléphone, à toute heure.',
      steps: ['Scannez le code avec l’appareil photo', 'Choisissez l’heure qui vous convient', 'Venez le moment venu'],
      inShort: 'Scannez et prenez rendez-vous.',
    },
    noPhone: 'Pas de smartphone ? Adressez-vous à l’accueil.',
    emergency: 'Pas pour les urgences. Numéro d’urgence :',
    yourNumber: 'Votre numéro',
    scanAppointment: 'Scannez le code pour voir, déplacer ou annuler votre rendez-vous.',
    scanSlip: 'Scannez le code pour suivre votre attente sur un téléphone. Il ne sert qu’une fois.',
  },
  appointment: 'Rendez-vous',
  codeMail: {
    subject: 'Votre code de connexion à la salle d’attente',
    lead: 'Votre code de connexion est :',
    rest: 'Il est valable dix minutes, une seule fois. Si vous ne l’avez pas demandé, vous n’avez rien à faire.',
  },
  restoreMail: {
    subject: 'Données restaurées depuis une sauvegarde',
    text: (when, hasBookings) =>
      [
        `Les données de votre cabinet ont été restaurées depuis une sauvegarde du ${when}. Veuillez vérifier :`,
        'Équipe et écrans : ceux qui ont été retirés depuis sont de retour, ceux qui ont été ajoutés manquent.',
        hasBookings
          ? 'Rendez-vous : les réservations, déplacements et annulations depuis lors manquent.'
          : 'Rendez-vous : toutes les réservations manquent. Leurs horaires restent pris ; retrouvez les noms dans vos propres dossiers.',
        'Les files, chats, demandes et formulaires sont vides. Demandez aux personnes en attente de se réinscrire.',
        'Les réglages modifiés depuis.',
      ].join('\n- '),
  },
  invitationMail: (practice, link, days) => ({
    subject: `Invitation : ${practice}`,
    text: `Vous faites désormais partie de l’équipe de « ${practice} ». Connectez-vous dans les ${days} jours avec cette adresse e-mail :\n\n${link}`,
  }),
  // prettier-ignore
  statisticsHeadings: ['Date', 'Jour', 'File', 'Heure', 'Reçus', 'Absences', 'Partis avant l’appel',
    'Attente moyenne (min)', 'Attente totale (min)', 'Dont à domicile (min)', 'Prévisions', 'Dont tenues'],
};
