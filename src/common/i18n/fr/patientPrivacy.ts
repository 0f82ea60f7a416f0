import type {patientPrivacy as english} from '../en/patientPrivacy';
import type {Words} from '../words';

export const patientPrivacy: Words<typeof english> = {
  privacy: {
    delete: {
      button: 'Supprimer mes données',
      question: 'Supprimer toutes vos données ?',
      warning:
        'Vous perdez votre place dans la file, vos rendez-vous sont annulés et vos messages, demandes et formulaires supprimés : dans tous les cabinets et sur cet appareil. Ce que vous avez seulement ouvert par un lien personnel reste au cabinet, et cet appareil en perd l’accès : annulez-le d’abord s’il doit aussi disparaître. Cette action est irréversible.',
      confirm: 'Tout supprimer',
      done: 'Vos données sont supprimées.',
      onlyOnServer:
        'Supprimées dans les cabinets, mais le stockage de cet appareil n’a pas pu être vidé. Videz-le dans ses réglages.',
    },
  },
  privacyPage: {
    title: 'Confidentialité et mentions légales',
    inShort:
      'Aucun compte n’est nécessaire. Ce que vous envoyez va à {{practice}} et est supprimé 24 heures après sa remise ; un rendez-vous, 24 heures après sa fin. Il n’y a ni publicité ni pistage.',
    stored: {
      title: 'Vos données dans ce cabinet',
      hint: 'Tout ce qui est lié à cet appareil. Pour ce que vous avez indiqué par téléphone ou à l’accueil, demandez au cabinet.',
      none: 'Rien n’est enregistré ici pour cet appareil.',
      chat: 'Discussion',
      message: 'Votre message',
      reply: 'Message du cabinet',
      card: 'Avis',
      push: 'Adresse pour les notifications',
      link: 'Accès par un lien personnel',
      upload: 'Une photo ou un PDF pas encore envoyé',
      copies: 'Copies techniques de vos envois',
      block: 'Blocage de cet appareil',
      line: '{{label}} : {{value}}',
      ticket: 'Place dans la file',
      visit: 'Étape précédente avec ce numéro',
      booking: 'Rendez-vous',
      prescription: 'Demande d’ordonnance',
      form: 'Formulaire',
      request: 'Demande',
    },
    facts: {
      name: 'Nom',
      birthDate: 'Date de naissance',
      phone: 'Téléphone',
      email: 'E-mail',
      patientNumber: 'Numéro de patient',
      language: 'Langue',
      number: 'Numéro',
      queue: 'File',
      room: 'Salle',
      persons: 'Personnes',
      travelMinutes: 'Temps de trajet',
      createdAt: 'Création',
      sentAt: 'Envoi de la demande',
      askedAt: 'Question posée',
      start: 'Heure',
      setOffAt: 'Départ',
      arrivedAt: 'Arrivée',
      calledAt: 'Appel',
      doneAt: 'Fin',
      expiresAt: 'Conservé jusqu’au',
      urgent: 'Urgent',
      infectious: 'Contagion possible',
      fetching: 'On vient vous chercher',
      signed: 'Votre signature',
      hasFiles: 'Les photos ou le PDF que vous avez joints',
      noShow: 'Absence lors de l’appel',
      cancelled: 'Annulé',
      wantsEarlier: 'Rendez-vous plus tôt souhaité',
      reason: 'Motif',
      note: 'Votre note',
      practiceNote: 'Note du cabinet',
      deliverAt: 'Remise',
    },
    what: {
      title: 'Données collectées',
      text: 'Ce que vous saisissez : votre nom et, si vous les indiquez, temps de trajet, messages, médicament, date de naissance, téléphone, motif de la visite, réponses aux formulaires, signatures, photos et PDF. S’y ajoutent les heures de votre visite, les notes du cabinet et une adresse pour les notifications. Un nombre aléatoire représente votre appareil, et votre langue est notée. Votre adresse IP sert à fournir le service et à empêcher les abus. Une empreinte illisible en est gardée avec vos envois, ou avec un blocage, et disparaît avec eux. Votre position n’est jamais lue, et elle est retirée des photos. Si vous ou l’accueil indiquez un numéro de portable ou une adresse e-mail, ils sont conservés pour ce seul ticket, rendez-vous ou cette demande, avec son lien personnel, les appareils qui l’ont ouvert et l’état d’envoi de nos messages.',
    },
    why: {
      title: 'Finalité',
      text: '{{practice}} est responsable de ces données et les utilise pour organiser votre visite et vos soins ({{law}}). Ce service est facultatif : vous pouvez aussi téléphoner ou venir à l’accueil.',
    },
    kept: {
      title: 'Durée de conservation',
      text: 'Tickets, messages, demandes et formulaires sont supprimés après 24 heures, les rendez-vous 24 heures après leur fin. Seuls restent des nombres et des durées anonymes. Un rendez-vous supprimé reste encore 25 heures au plus dans les sauvegardes horaires chiffrées, et plus longtemps seulement après une panne ou dans une copie faite par l’exploitant. Ce que le cabinet reporte dans votre dossier médical suit les règles de ce dossier. Votre numéro, votre adresse et votre lien disparaissent avec l’élément auquel ils se rapportent ; l’envoi d’un dernier message est d’abord tenté pendant 24 heures au plus.',
    },
    held: {
      title: 'Quand le cabinet est fermé',
      text: 'Une demande ou un formulaire peut être remis à l’ouverture du cabinet. D’ici là, il reste chiffré sur le serveur, 7 jours au plus, et aucune sauvegarde ne le contient. L’équipe ne voit que le nombre d’envois en attente, sauf si elle les fait remettre plus tôt. Vous pouvez le retirer jusqu’à la remise, où commencent ses 24 heures. Une réponse, avec l’objet de votre demande, est conservée pour vous 24 heures après avoir été donnée, de même que votre lien et la date de naissance qui le protège. Le fait qu’un envoi a été traité ou non reste noté 15 jours au plus, sans nom ni contenu, pour que votre appareil puisse le demander. Cet appareil garde vos envois 14 jours pour que vous puissiez les renvoyer et, si vous le demandez, vos médicaments un an.',
    },
    readers: {
      title: 'Qui peut les lire',
      text: 'L’équipe du cabinet. L’écran de la salle d’attente affiche des numéros, jamais de noms. Votre nom et vos textes sont chiffrés pendant le transport et le stockage. Le serveur les déchiffre pour vous les montrer, à vous et au cabinet ; son exploitant, qui agit pour le cabinet, pourrait donc techniquement les lire. Quiconque a votre lien personnel voit l’heure, le lieu et les avis du cabinet pour ce seul élément, et peut le déplacer ou l’annuler. Votre nom et ce que vous avez écrit n’apparaissent qu’après saisie de votre date de naissance.',
    },
    others: {
      title: 'Autres services',
      text: 'Si vous autorisez les notifications, elles passent par Google, Apple ou l’éditeur de votre navigateur. Si l’exploitant l’a configuré, votre place dans la file et votre salle parviennent à l’application via Google Firebase, et des rapports de plantage techniques vont à Sentry ou Bugsnag. Aucun ne reçoit votre nom ni vos textes. Ils peuvent opérer hors d’Europe. Les e-mails passent par le fournisseur de messagerie de l’exploitant et par le vôtre. Les SMS passent par la passerelle SMS de l’exploitant (le prestataire seven.io, ou la sienne) et les réseaux mobiles. Ils voient votre adresse ou numéro, le nom du cabinet, une phrase fixe, une heure et votre lien, jamais votre nom ni ce que vous écrivez.',
    },
    device: {
      title: 'Sur cet appareil',
      text: 'Le nombre aléatoire, vos cabinets, les noms et dates de naissance saisis, vos réglages, vos brouillons et une copie de vos derniers écrans sont enregistrés ici pour que le service fonctionne. Il en va de même du dernier numéro de téléphone et de la dernière adresse e-mail indiqués. Sur un appareil partagé, supprimez vos données après votre visite.',
    },
    rights: {
      title: 'Vos droits',
      text: 'Vous pouvez demander au cabinet l’accès à vos données, leur rectification, leur remise, leur limitation ou leur suppression, et vous opposer à leur usage. Vous pouvez aussi saisir {{authority}}.',
    },
    law: {
      EU: 'art. 6, par. 1, point b, et art. 9, par. 2, point h, du RGPD',
      CH: 'loi fédérale sur la protection des données',
    },
    authority: {
      DE: 'l’autorité de protection des données de votre Land',
      AT: 'l’autorité autrichienne de protection des données',
      CH: 'le Préposé fédéral à la protection des données et à la transparence',
    },
    imprint: {
      title: 'Mentions légales et contact',
      practice: 'Responsable de vos données',
      operator: 'Exploitant de ce service',
      noOperator: 'Le cabinet peut vous indiquer qui exploite ce service.',
    },
  },
};
