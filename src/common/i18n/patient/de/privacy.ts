import type {Words} from '../../words';
import type {privacy as english} from '../en/privacy';

export const privacy: Words<typeof english> = {
  delete: {
    button: 'Meine Daten löschen',
    question: 'Alle Ihre Daten löschen?',
    warning:
      'Sie verlieren Ihren Platz in der Warteschlange, Ihre Termine werden abgesagt und Ihre Nachrichten, Anfragen und Formulare gelöscht: bei allen Praxen und auf diesem Gerät. Das lässt sich nicht rückgängig machen.',
    confirm: 'Alles löschen',
    done: 'Ihre Daten sind gelöscht.',
    onlyOnServer:
      'Bei den Praxen gelöscht, aber der Speicher dieses Geräts ließ sich nicht leeren. Bitte leeren Sie ihn in den Geräteeinstellungen.',
  },
};
