import type {staffReach as english} from '../en/staffReach';
import type {Words} from '../words';

export const staffReach: Words<typeof english> = {
  reach: {
    channels: {push: 'Notifica', mail: 'E-mail', sms: 'SMS'},
    ready: {push: 'Riceve una notifica', mail: 'Riceve un’e-mail', sms: 'Riceve un SMS'},
    states: {
      pending: '{{channel}}: invio in corso',
      held: '{{channel}}: invio alle 07:00',
      delayed: '{{channel}}: invio in ritardo',
      sent: '{{channel}}: invio effettuato',
      delivered: '{{channel}}: consegna confermata',
      failed: '{{channel}}: invio non riuscito',
      stopped: 'Ha disattivato e-mail e SMS',
      unreachable: 'Non raggiungibile con un messaggio',
    },
    topics: {
      leave_now: 'Partire ora',
      leave_later: 'Partire più tardi',
      delayed: 'Ritardo',
      called: 'Chiamata',
      call_withdrawn: 'Chiamata ritirata',
      missed: 'Chiamata persa',
      place_lost: 'Posto perso',
      place_back: 'Posto ripristinato',
      notice: 'Avviso',
      confirmed: 'Conferma',
      reminder: 'Promemoria',
      moved: 'Nuovo orario',
      cancelled: 'Annullamento',
      earlier_slot: 'Appuntamento anticipato',
      message: 'Messaggio',
      request_answered: 'Risposta',
      request_expired: 'Richiesta scaduta',
      practice_deleted: 'Studio eliminato',
    },
    last: 'Ultimo messaggio',
    cancelledByText_one: '{{count}} annullamento va via e-mail o SMS e non è ancora confermato.',
    cancelledByText_other: '{{count}} annullamenti vanno via e-mail o SMS e non sono ancora confermati.',
    smsAllowed: 'SMS consentiti',
    smsForbidden: 'SMS disattivati',
  },
};
