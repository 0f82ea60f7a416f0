import type {Words} from '../../words';
import type {display as english} from '../en/display';

export const display: Words<typeof english> = {
  pairing: {
    title: 'Diesen Fernseher verbinden',
    how: 'Öffnen Sie am Empfang die Einstellungen, dann Wartezimmer-TV, und geben Sie diesen Code ein.',
    noServer: 'Keine Verbindung. Neuer Versuch läuft …',
  },
  now: 'Jetzt aufgerufen',
  last: 'Zuletzt aufgerufen',
  earlier: 'Ebenfalls aufgerufen',
  reception: 'Empfang',
  spoken: 'Nummer {{number}}, bitte in {{room}}.',
  spokenReception: 'Nummer {{number}}, bitte zum Empfang.',
  welcome: 'Willkommen',
  welcomeHint: 'Ihre Nummer erscheint hier, wenn Sie an der Reihe sind.',
  next: 'Als Nächstes',
  nobody: 'Niemand wartet',
  pausedUntil: 'Pause bis {{time}}',
  scan: 'Scannen und warten, wo Sie möchten',
  stale: 'Keine Verbindung. Die Anzeige ist vielleicht veraltet: Bitte achten Sie auf den Empfang.',
  staleSince: 'Stand {{time}}',
  sound: {start: 'Ton einschalten', chime: 'Gong', speech: 'Gong und Ansage', off: 'Stumm'},
  settings: {
    intro: 'Der Fernseher zeigt Nummern und Räume, niemals Namen. Jeder Fernseher und jedes Tablet mit Browser genügt.',
    connect: 'Fernseher verbinden',
    open: 'Öffnen Sie auf dem Fernseher diese Adresse:',
    code: 'Welchen Code zeigt der Fernseher?',
    name: 'Wo steht er?',
    defaultName: 'Wartezimmer',
    pair: 'Verbinden',
    paired: 'Verbunden. Gong, Ansage und Sprache wählen Sie am Fernseher selbst.',
    list: 'Verbundene Fernseher',
    none: 'Kein Fernseher verbunden',
    since: 'Verbunden am {{day}}',
    revoke: 'Trennen',
    revokeNamed: '{{name}} trennen',
    revokeBody: 'Er zeigt sofort keine Aufrufe mehr. Mit einem neuen Code können Sie ihn wieder verbinden.',
  },
  problems: {
    unknown_pairing_code:
      'Kein Fernseher zeigt diesen Code. Prüfen Sie die 6 Zeichen: Der Code wechselt alle 10 Minuten.',
    display_limit: 'Mehr als 20 Fernseher sind nicht möglich. Trennen Sie zuerst einen.',
  },
};
