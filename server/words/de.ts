import {intoRoom} from '#common/domain/intoRoom';
import type {PatientWords, StaffWords} from './types';

export const de: PatientWords & StaffWords = {
  // Without ß, so that it is right in Switzerland too.
  page: {
    cannotShow: 'Dieser Browser kann das Wartezimmer nicht anzeigen',
    pleaseRing: 'Bitte rufen Sie die Praxis an:',
    pleaseComeIn: 'Bitte wenden Sie sich an den Empfang.',
    whatItNeeds: 'Die Seite braucht JavaScript und mindestens Safari 15, Chrome 79 oder Firefox 115.',
    tryAgain: 'Noch einmal versuchen',
    notFound: 'Seite nicht gefunden',
    checkAddress:
      'Die Adresse ist vielleicht alt oder unvollständig. Mit dem Code an der Tür oder auf der Website der Praxis kommen Sie weiter.',
    findPractice: 'Praxis finden',
    unavailable: 'Gerade nicht erreichbar',
    tryLater: 'Bitte versuchen Sie es in einigen Minuten noch einmal.',
  },
  push: {
    title: 'Ihre Praxis',
    yourTurn: 'Sie sind dran',
    room: name => `Bitte kommen Sie ${intoRoom(name)}`,
    reception: 'Bitte kommen Sie zum Empfang',
    callWithdrawn: 'Sie sind doch noch nicht dran. Ihr Platz bleibt erhalten.',
    missed: 'Sie haben Ihren Aufruf verpasst. Bitte melden Sie sich am Empfang.',
    appointmentAt: time => `Ihr Termin um ${time}`,
    leave_now: 'Zeit loszugehen. Sie sind bald dran.',
    hold: 'Bitte gehen Sie nicht los, ohne bei uns nachzufragen.',
    leave_later: time =>
      `Sie müssen noch nicht los. ${time ? `Gehen Sie gegen ${time} los.` : 'Wir sagen Ihnen, wann Sie losmüssen.'}`,
    delayed: time => `Sie sind später dran als gedacht.${time ? ` Voraussichtlich gegen ${time}.` : ''}`,
    assumedJourney: minutes => `Wir rechnen mit ${minutes} Min. Wegzeit.`,
    insurance_card: ({card}) => `Bitte bringen Sie Ihre ${card} mit.`,
    insurance_card_and_referral: ({card, referral}) => `Bitte bringen Sie Ihre ${card} und Ihre ${referral} mit.`,
    chat: 'Sie haben eine neue Nachricht.',
    form: 'Bitte füllen Sie ein Formular aus.',
    prescription: 'Es gibt Neues zu Ihrer Anfrage.',
    booking: 'Es gibt Neues zu Ihrem Termin. Bitte sehen Sie nach.',
    notice: 'Es gibt einen Hinweis für Sie. Bitte sehen Sie nach.',
  },
  paper: {
    headline: 'Warten Sie, wo Sie möchten.',
    lead: 'Ihr Handy sagt Ihnen, wann Sie dran sind.',
    steps: ['Code mit der Kamera scannen', 'Namen eingeben und Platz sichern', 'Kommen, wenn es so weit ist'],
    code: 'Praxiscode',
    noAccount: 'Kostenlos. Ohne App, ohne Konto.',
    inShort: 'Scannen und warten, wo Sie möchten.',
    byAppointment: {
      headline: 'Buchen Sie Ihren Termin.',
      lead: 'Mit dem Handy, rund um die Uhr.',
      steps: ['Code mit der Kamera scannen', 'Passende Zeit auswählen', 'Kommen, wenn es so weit ist'],
      inShort: 'Scannen und Termin buchen.',
    },
    noPhone: 'Kein Handy? Melden Sie sich am Empfang.',
    emergency: 'Nicht für Notfälle. Notruf:',
    yourNumber: 'Ihre Nummer',
    scanAppointment: 'Scannen Sie den Code, um Ihren Termin zu sehen, zu verschieben oder abzusagen.',
    scanSlip: 'Scannen Sie den Code, um Ihre Wartezeit auf dem Handy zu sehen. Er gilt nur einmal.',
  },
  appointment: 'Termin',
  codeMail: {
    subject: 'Ihr Anmeldecode für das Wartezimmer',
    lead: 'Ihr Anmeldecode lautet:',
    rest: 'Er gilt zehn Minuten und nur einmal. Wenn Sie ihn nicht angefordert haben, müssen Sie nichts tun.',
  },
  restoreMail: {
    subject: 'Daten aus einer Sicherung wiederhergestellt',
    text: (when, hasBookings) =>
      [
        `Die Daten Ihrer Praxis wurden aus einer Sicherung vom ${when} wiederhergestellt. Bitte prüfen Sie:`,
        'Team und Fernseher: Wer seitdem entfernt wurde, ist wieder da, und wer dazukam, fehlt.',
        hasBookings
          ? 'Termine: Buchungen, Verschiebungen und Absagen seitdem fehlen.'
          : 'Termine: Alle Buchungen fehlen. Ihre Zeiten bleiben belegt; die Namen finden Sie in Ihren eigenen Unterlagen.',
        'Warteschlangen, Chats, Anfragen und Formulare sind leer. Bitten Sie die Wartenden, sich neu anzustellen.',
        'Einstellungen, die Sie seitdem geändert haben.',
      ].join('\n- '),
  },
  invitationMail: (practice, link, days) => ({
    subject: `Einladung: ${practice}`,
    text: `Sie wurden in das Team von „${practice}“ aufgenommen. Melden Sie sich innerhalb von ${days} Tagen mit dieser E-Mail-Adresse an:\n\n${link}`,
  }),
  // prettier-ignore
  statisticsHeadings: ['Datum', 'Wochentag', 'Warteschlange', 'Stunde', 'Behandelt', 'Nicht erschienen', 'Vorher gegangen',
    'Mittlere Wartezeit (Min.)', 'Wartezeit gesamt (Min.)', 'Davon zu Hause (Min.)', 'Prognosen', 'Davon eingehalten'],
};
