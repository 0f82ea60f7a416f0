import type {Words} from '../../words';
import type {expiry as english} from '../en/expiry';

export const expiry: Words<typeof english> = {
  hoursLeft: 'Noch {{count}} Std.',
  minutesLeft: 'Noch {{count}} Min.',
  unanswered: {
    message_one: '{{count}} Nachricht ist ungelesen abgelaufen',
    message_other: '{{count}} Nachrichten sind ungelesen abgelaufen',
    prescription_one: '{{count}} Anfrage ist unbeantwortet abgelaufen',
    prescription_other: '{{count}} Anfragen sind unbeantwortet abgelaufen',
    form_one: '{{count}} Formular ist ungelesen abgelaufen',
    form_other: '{{count}} Formulare sind ungelesen abgelaufen',
  },
  since: 'Seit {{day}}. Die App bittet die Betroffenen, erneut zu senden.',
  noted: 'Verstanden',
};
