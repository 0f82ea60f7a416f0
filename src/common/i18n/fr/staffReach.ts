import type {staffReach as english} from '../en/staffReach';
import type {Words} from '../words';

export const staffReach: Words<typeof english> = {
  reach: {
    channels: {push: 'Notification', mail: 'E-mail', sms: 'SMS'},
    ready: {push: 'Reçoit une notification', mail: 'Reçoit un e-mail', sms: 'Reçoit un SMS'},
    states: {
      pending: '{{channel}} : envoi en cours',
      held: '{{channel}} : envoi à 07:00',
      delayed: '{{channel}} : envoi retardé',
      sent: '{{channel}} : envoi effectué',
      delivered: '{{channel}} : réception confirmée',
      failed: '{{channel}} : échec',
      stopped: 'Ne veut plus d’e-mails ni de SMS',
      unreachable: 'Injoignable par message',
    },
    topics: {
      leave_now: 'Partir maintenant',
      leave_later: 'Partir plus tard',
      delayed: 'Retard',
      called: 'Appel',
      call_withdrawn: 'Appel retiré',
      missed: 'Appel manqué',
      place_lost: 'Place perdue',
      place_back: 'Place rétablie',
      notice: 'Avis',
      confirmed: 'Confirmation',
      reminder: 'Rappel',
      moved: 'Nouvel horaire',
      cancelled: 'Annulation',
      earlier_slot: 'Rendez-vous plus tôt',
      message: 'Message',
      request_answered: 'Réponse',
      request_expired: 'Demande expirée',
      practice_deleted: 'Cabinet supprimé',
    },
    last: 'Dernier message',
    cancelledByText_one: '{{count}} annulation part par e-mail ou SMS et n’est pas encore confirmée.',
    cancelledByText_other: '{{count}} annulations partent par e-mail ou SMS et ne sont pas encore confirmées.',
    smsAllowed: 'SMS autorisés',
    smsForbidden: 'SMS désactivés',
  },
};
