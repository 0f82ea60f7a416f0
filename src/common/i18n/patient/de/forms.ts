import type {Words} from '../../words';
import type {forms as english} from '../en/forms';

export const forms: Words<typeof english> = {
  none: 'Keine Formulare veröffentlicht',
  noneHint: 'Für diese Praxis müssen Sie nichts ausfüllen.',
  questions_one: '{{count}} Frage',
  questions_other: '{{count}} Fragen',
  draft: 'Entwurf',
  yours: 'Von Ihnen gesendet',
  sent: 'Gesendet',
  read: 'Von der Praxis gelesen',
  name: 'Wie heißt die Patientin oder der Patient?',
  dateHint: 'Zum Beispiel 14.03.1948',
  chooseOne: 'Wählen Sie Ja oder Nein.',
  noAnswer: 'Keine Angabe',
  send: 'Formular senden',
  thanks: 'Ihr Formular wurde gesendet',
  thanksHint: 'Unter „Formulare“ sehen Sie, wann die Praxis es gelesen hat.',
  gone: 'Dieses Formular wird nicht mehr angeboten',
  goneHint: 'Fragen Sie die Praxis, ob sie Ihre Angaben noch braucht.',
  problems: {submission_limit: 'Sie haben heute zu viele Formulare gesendet. Bitte fragen Sie am Empfang.'},
};
