import type {Words} from '../../words';
import type {device as english} from '../en/device';

export const device: Words<typeof english> = {
  notDownloaded: {
    title: 'Diese Seite braucht Internet',
    hint: 'Sie öffnet sich von selbst, sobald Sie wieder online sind.',
  },
  crashed: {
    title: 'Etwas ist schiefgelaufen',
    body: 'Diese Seite konnte nicht angezeigt werden. Ihr Platz in der Warteschlange und alles, was Sie schon gesendet haben, bleiben erhalten.',
    tryAgain: 'Erneut versuchen',
    startOver: 'Zurück zum Anfang',
  },
};
