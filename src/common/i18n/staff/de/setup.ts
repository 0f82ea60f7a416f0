import type {Words} from '../../words';
import type {setup as english} from '../en/setup';

export const setup: Words<typeof english> = {
  intro: 'Ihre Warteschlange ist schon geöffnet. In fünf Minuten hängt das Plakat an der Tür.',
  progress: '{{done}} von {{all}} Schritten erledigt',
  done: 'Erledigt',
  steps: {
    rooms: {title: 'Räume anlegen', hint: 'Patienten lesen dann „Bitte kommen Sie in Raum 2“.'},
    hours: {title: 'Öffnungszeiten eintragen', hint: 'Die Warteschlange öffnet und schließt dann von selbst.'},
    details: {title: 'Adresse und Telefon angeben', hint: 'Patienten sehen beides auf Ihrer Seite.'},
    poster: {title: 'Plakat drucken', hint: 'A4, in Ihrer Farbe, mit QR-Code. Hängen Sie es an die Tür.'},
  },
  poster: {
    title: 'Plakat für die Tür',
    hint: 'Probieren Sie es aus: Scannen Sie den Code mit Ihrem Handy und stellen Sie sich an.',
    qr: 'QR-Code Ihrer Praxisseite',
    language: 'Sprache des Plakats',
    print: 'Plakat drucken',
    save: 'Als PDF speichern',
  },
  link: {
    title: 'Link für Ihre Website',
    hint: 'So stellen sich Patienten von zu Hause aus an. Der Link passt auch in eine SMS oder Ihre E-Mail-Signatur.',
    copy: 'Link kopieren',
    copyHtml: 'Als HTML kopieren',
    text: 'Online anstellen',
    notCopied: 'Dieser Browser erlaubt das Kopieren nicht. Markieren und kopieren Sie den Link selbst.',
  },
  toBoard: 'Zur Warteliste',
  hint: {text: 'Patienten finden Sie über das Plakat an Ihrer Tür.', open: 'Einrichtung abschließen'},
};
