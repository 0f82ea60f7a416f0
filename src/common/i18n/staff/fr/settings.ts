import type {Words} from '../../words';
import type {settings as english} from '../en/settings';

export const settings: Words<typeof english> = {
  practice: {
    lead: 'Les patients voient ces informations.',
    address: 'Adresse',
    addressHint: 'Rue, code postal et localité, comme sur une lettre.',
    phone: 'Téléphone',
    onCallPhone: 'Numéro de garde',
    onCallInstead: 'Sans indication, les patients voient le {{number}}.',
    onCallRegional: 'Le numéro de votre région en dehors des heures d’ouverture.',
    legal: 'Confidentialité et mentions légales',
    legalHint:
      'La déclaration désigne votre cabinet comme responsable des données des patients, avec l’adresse et le téléphone ci-dessus.',
    imprint: 'Mentions légales',
    imprintHint:
      'Par exemple titulaire, titre professionnel, ordre, autorité de surveillance et délégué à la protection des données.',
  },
  delete: {
    title: 'Cesser d’utiliser ce service',
    hint: 'Supprimer le cabinet efface toutes ses données et détruit la clé qui les chiffre.',
    button: 'Supprimer le cabinet',
    question: 'Supprimer {{name}} ?',
    warning: 'Files, rendez-vous, messages et réglages disparaissent aussitôt. Cette action est irréversible.',
    bookings_one: '{{count}} rendez-vous est encore à venir',
    bookings_other: '{{count}} rendez-vous sont encore à venir',
    tellFirst:
      'Prévenez d’abord ces patients. Ceux qui ont réservé par téléphone ou n’ont pas activé les notifications ne reçoivent aucun message, et leurs noms et numéros sont aussi supprimés.',
    openBookings: 'Ouvrir les rendez-vous',
    typeCode: 'Saisissez le code du cabinet {{code}} pour confirmer',
    confirm: 'Supprimer définitivement',
    done: 'Cabinet supprimé : {{name}}.',
  },
  roles: {admin: 'Admin', staff: 'Membre de l’équipe'},
  roleHints: {
    admin: 'Gère aussi l’équipe, le nombre de files, l’identité visuelle et le cabinet.',
    staff: 'S’occupe des files, du chat, des rendez-vous et des ordonnances.',
  },
  team: {
    you: 'Vous',
    invitation: {
      sending: 'Envoi de l’invitation',
      sent: 'Invitation envoyée',
      delayed: 'E-mail pas encore envoyé, nous réessayons',
      refused: 'E-mail refusé : vérifiez l’adresse',
      failed: 'L’e-mail n’a pas pu être envoyé',
      unknown: 'Invitation en cours',
      expired: 'Invitation expirée',
    },
    validUntil: 'Valable jusqu’au {{day}}',
    sendAgain: 'Renvoyer',
    actions: 'Actions pour {{email}}',
    make: {admin: 'Nommer admin', staff: 'Retirer les droits d’admin'},
    stepDown: 'Renoncer à vos droits d’admin ?',
    stepDownHint: 'Seul un autre admin pourra vous les rendre.',
    remove: 'Retirer de l’équipe',
    removeQuestion: 'Retirer {{email}} ?',
    removeHint: 'L’accès à ce cabinet prend fin aussitôt, sur tous les appareils.',
    removed: '{{email}} ne fait plus partie de l’équipe.',
    invite: 'Inviter quelqu’un',
    inviteHint: 'Quiconque lit cette boîte pourra voir vos patients : vérifiez bien l’adresse.',
    role: 'Rôle',
    send: 'Envoyer l’invitation',
    sending: 'Envoi de l’invitation à {{email}} en cours.',
  },
  problems: {
    already_member: 'Cette adresse fait déjà partie de l’équipe.',
    already_joined: 'Cette personne a déjà accepté l’invitation.',
    last_admin: 'Un cabinet a besoin d’un admin qui s’est déjà connecté. Nommez d’abord quelqu’un d’autre.',
    member_limit: 'Une équipe compte au plus {{limit}} personnes.',
    not_this_practice: 'Ce n’est pas le code de ce cabinet.',
  },
};
