import type {Words} from '../../words';
import type {expiry as english} from '../en/expiry';

export const expiry: Words<typeof english> = {
  kept: 'Was Sie senden, bleibt 24 Stunden gespeichert.',
  closed: 'Die Praxis ist vorerst geschlossen.',
  closedUntil: 'Die Praxis ist bis {{when}} geschlossen.',
  deletedUnread: 'Was Sie jetzt senden, wird nach 24 Stunden gelöscht, wohl bevor es jemand liest.',
  ask: 'Senden, obwohl die Praxis geschlossen ist?',
  sendAnyway: 'Trotzdem senden',
  keepDraft: 'Als Entwurf behalten',
  draftKept: 'Auf diesem Gerät gespeichert. Senden Sie es, sobald die Praxis geöffnet hat.',
  expired: 'Abgelaufen, bitte erneut senden',
  lastStatus: 'Letzter Stand: {{status}}',
  sendAgain: 'Erneut senden',
  deleted: 'Die Angaben wurden nach 24 Stunden gelöscht.',
  sent: {
    message: 'Ihre Nachricht von {{when}}.',
    prescription: 'Ihre Rezeptanfrage von {{when}}.',
    form: 'Ihr Formular von {{when}}.',
  },
  lost: {
    open: 'Nach 24 Stunden gelöscht, ohne dass eine Antwort dieses Gerät erreicht hat.',
    unsent: 'Das Senden war 24 Stunden lang nicht möglich.',
  },
  status: {
    open: 'Gesendet',
    read: 'Von der Praxis gelesen',
    card_needed: 'Karte nötig',
    ready: 'Fertig',
    declined: 'Abgelehnt',
  },
};
