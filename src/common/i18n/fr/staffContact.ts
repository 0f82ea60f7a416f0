import type {staffContact as english} from '../en/staffContact';
import type {Words} from '../words';

export const staffContact: Words<typeof english> = {
  contact: {
    title: 'Contact',
    ring: 'Appeler le {{phone}}',
    edit: 'Téléphone et e-mail',
    phone: 'Téléphone',
    smsHint: 'Un portable reçoit le lien et les nouvelles par SMS.',
    email: 'E-mail',
    language: 'Langue des messages',
    replacing:
      'Remplacer ou retirer une adresse qui reçoit nos e-mails ou SMS annule l’ancien lien, y compris sur les fiches imprimées.',
    link: 'Lien personnel',
    linkText: 'Le patient peut scanner ce code sur votre écran. Il n’ouvre que cet élément.',
    locked:
      'Le lien est bloqué après trop de dates de naissance erronées. Vérifiez la date, puis retirez le lien pour en créer un nouveau.',
    withdrawBody:
      'Il ne fonctionnera plus nulle part, et les appareils qui l’ont ouvert perdent l’accès. Le nouveau lien part au numéro ou à l’adresse enregistrés : corrigez d’abord une erreur.',
    slip: 'Imprimer la fiche de rendez-vous',
    write: {
      action: 'Écrire au patient',
      label: 'Que doit lire le patient ?',
      hint: 'Push, e-mail et SMS disent seulement qu’il y a un message. Le texte se trouve derrière le lien personnel.',
      open: 'Ceci peut être lu avec le seul lien, sans date de naissance. Évitez les noms et les détails médicaux.',
      send: 'Envoyer',
      earlier: 'Écrit le {{when}}, pas encore fermé par le patient',
    },
    required: 'Exiger le téléphone et la date de naissance',
    requiredHint: 'Pour les réservations en ligne. Vous pouvez alors appeler toute personne ayant réservé.',
  },
};
