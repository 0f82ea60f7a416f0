import type {Words} from '../../words';
import type {expiry as english} from '../en/expiry';

export const expiry: Words<typeof english> = {
  hoursLeft: 'Ancora {{count}} h',
  minutesLeft: 'Ancora {{count}} min',
  unanswered: {
    message_one: '{{count}} messaggio è scaduto senza essere letto',
    message_other: '{{count}} messaggi sono scaduti senza essere letti',
    prescription_one: '{{count}} richiesta è scaduta senza risposta',
    prescription_other: '{{count}} richieste sono scadute senza risposta',
    form_one: '{{count}} modulo è scaduto senza essere letto',
    form_other: '{{count}} moduli sono scaduti senza essere letti',
  },
  since: 'Da {{day}}. L’app chiede a ogni paziente di inviare di nuovo.',
  noted: 'Ho capito',
};
