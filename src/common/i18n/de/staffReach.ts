import type {staffReach as english} from '../en/staffReach';
import type {Words} from '../words';

export const staffReach: Words<typeof english> = {
  reach: {
    channels: {push: 'Mitteilung', mail: 'E-Mail', sms: 'SMS'},
    ready: {push: 'Erhält eine Mitteilung', mail: 'Erhält eine E-Mail', sms: 'Erhält eine SMS'},
    states: {
      pending: '{{channel}} wird gesendet',
      held: '{{channel}} wird um 07:00 gesendet',
      delayed: '{{channel}} noch nicht gesendet',
      sent: '{{channel}} gesendet',
      delivered: '{{channel}} zugestellt',
      failed: '{{channel}} fehlgeschlagen',
      stopped: 'Hat E-Mail und SMS abbestellt',
      unreachable: 'Erhält keine Mitteilung, SMS oder E-Mail',
    },
    topics: {
      leave_now: 'Jetzt losgehen',
      leave_later: 'Später losgehen',
      delayed: 'Verspätung',
      called: 'Aufruf',
      call_withdrawn: 'Aufruf zurückgenommen',
      missed: 'Aufruf verpasst',
      place_lost: 'Platz verloren',
      place_back: 'Wieder eingereiht',
      notice: 'Hinweis',
      confirmed: 'Bestätigung',
      reminder: 'Erinnerung',
      moved: 'Neue Zeit',
      cancelled: 'Absage',
      earlier_slot: 'Früherer Termin',
      message: 'Nachricht',
      request_answered: 'Antwort',
      request_expired: 'Anfrage abgelaufen',
      practice_deleted: 'Praxis gelöscht',
    },
    last: 'Letzte Nachricht',
    cancelledByText_one: '{{count}} Absage geht per E-Mail oder SMS und ist noch nicht bestätigt.',
    cancelledByText_other: '{{count}} Absagen gehen per E-Mail oder SMS und sind noch nicht bestätigt.',
    smsAllowed: 'SMS freigegeben',
    smsForbidden: 'SMS abgeschaltet',
  },
};
