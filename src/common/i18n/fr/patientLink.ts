import type {patientLink as english} from '../en/patientLink';
import type {Words} from '../words';

export const patientLink: Words<typeof english> = {
  link: {
    title: 'Votre lien personnel',
    about: {ticket: 'Votre place dans la file : {{number}}', request: 'Votre demande au cabinet'},
    open: {ticket: 'Voir mon attente', booking: 'Ouvrir mon rendez-vous', request: 'Ouvrir ma demande'},
    stays: 'L’élément reste ensuite sur cet appareil, jusqu’à sa suppression ou jusqu’à ce que vous le retiriez.',
    birthDate: 'Quelle est la date de naissance du patient ?',
    gone: 'Ce lien ne fonctionne plus',
    goneText:
      'L’élément est passé ou annulé, ou le lien a été retiré ou tronqué. Cherchez un message plus récent ou contactez le cabinet.',
    expected: 'Le cabinet vous attend le {{when}}.',
    options: 'Contact et lien',
    limited: 'Ouvert par lien sans date de naissance : le nom et les détails sont masqués.',
    question: 'Le cabinet a une question. Répondez sur l’appareil qui a envoyé la demande, ou appelez le cabinet.',
    other: {
      title: 'Ce lien est pour {{slip}}, mais cet appareil suit {{held}}',
      text: 'Un appareil suit un seul numéro. {{slip}} garde sa place, et le lien fonctionne sur un autre appareil.',
      instead: 'Suivre plutôt {{slip}}',
    },
    share: {
      title: 'Ouvrir sur un autre appareil',
      text: 'Scannez le code depuis l’autre appareil, ou collez le lien dans un navigateur ou dans le champ du code du cabinet de l’application.',
      private: 'Ne le donnez qu’à des personnes de confiance. Il n’ouvre que cet élément.',
      code: 'Code QR du lien personnel',
      copy: 'Copier le lien',
      devices: 'Appareils ayant ouvert le lien : {{number}}',
    },
    withdraw: {
      action: 'Retirer le lien',
      question: 'Retirer le lien ?',
      body: 'Il ne fonctionnera plus dans les messages, entrées d’agenda et fiches antérieurs. Les autres appareils qui l’ont ouvert perdent l’accès. Vous recevez un nouveau lien.',
      done: 'L’ancien lien ne fonctionne plus. Voici le nouveau.',
    },
    leave: 'Retirer de cet appareil',
    left: 'Retiré de cet appareil. Rien n’a été annulé.',
    iphone: {
      title: 'Notifications sur iPhone',
      why: 'Un iPhone ne les affiche que pour une page sur l’écran d’accueil.',
      copy: '1. Copiez votre lien avec le bouton ci-dessous.',
      add: '2. Dans le navigateur, touchez Partager, puis « Sur l’écran d’accueil ».',
      paste: '3. Ouvrez la nouvelle icône et collez le lien dans le champ du code du cabinet.',
      allow: '4. Autorisez-y les notifications.',
    },
    problems: {
      birth_date_needed: 'Saisissez la date de naissance pour continuer.',
      birth_date_wrong: 'Le cabinet a une autre date de naissance. Essais restants : {{triesLeft}}.',
      link_locked:
        'Ce lien est bloqué après trop de dates erronées. Rien n’a été annulé. Demandez un nouveau lien au cabinet.',
    },
  },
  contact: {
    title: 'Comment vous joindre',
    phone: 'Quel est votre numéro de téléphone ?',
    phoneHint: 'Pour que le cabinet puisse vous appeler.',
    smsHint: 'Le cabinet peut vous appeler. Un numéro de portable reçoit aussi les nouvelles par SMS.',
    email: 'Quelle est votre adresse e-mail ?',
    emailHint: 'Pour les nouvelles et un lien qui fonctionne aussi sur un autre appareil.',
    kept: 'Utilisé pour ce seul élément et supprimé avec lui. Si vous remplacez ou retirez une adresse, le lien qui y a été envoyé ne fonctionne plus.',
    stopped: 'Les e-mails et SMS à ce sujet sont arrêtés. Rien n’a été annulé.',
    stop: 'Arrêter les e-mails et SMS',
    resume: 'Recevoir à nouveau les e-mails et SMS',
    offerSms: 'Me prévenir plutôt par SMS',
    bySms: 'Nous vous préviendrons par SMS',
    noSms:
      'Enregistré, mais aucun SMS ne peut partir vers ce numéro. Il faut un portable d’un pays auquel le cabinet peut écrire.',
  },
};
