import {intoRoom} from '#common/domain/intoRoom';
import type {MessageWords} from './types';

// Without ß, so that it is right in Switzerland too.
export const de: MessageWords = {
  sentences: {
    leave_now: ({time}) => `Zeit loszugehen (${time}). Sie sind bald dran.`,
    hold: () => 'Bitte gehen Sie nicht los, ohne bei uns nachzufragen.',
    leave_later: ({time}) => `Sie müssen noch nicht los${time ? `, erst gegen ${time}` : '. Wir melden uns'}.`,
    delayed: ({time}) => `Sie sind später dran als gedacht${time ? `, gegen ${time}` : ''}.`,
    called: ({time, room}) => `Sie sind dran (${time}). Bitte kommen Sie ${room ? intoRoom(room) : 'zum Empfang'}.`,
    call_withdrawn: () => 'Sie sind doch noch nicht dran. Ihr Platz bleibt.',
    missed: () => 'Aufruf verpasst. Bitte melden Sie sich am Empfang.',
    place_lost: () => 'Sie sind nicht mehr in der Warteschlange.',
    place_back: () => 'Sie sind wieder in der Warteschlange.',
    notice: () => 'Es gibt einen Hinweis für Sie.',
    reminder: ({when}) => `Erinnerung: Termin am ${when}.`,
    moved: ({when}) => `Ihr Termin wurde auf ${when} verschoben.`,
    same_time: ({when}) => `Termin geändert, die Zeit bleibt: ${when}.`,
    cancelled: ({when}) => `Ihr Termin am ${when} fällt aus.`,
    earlier_slot: ({when}) => `Ein früherer Termin ist frei: ${when}.`,
    message: () => 'Es gibt eine Nachricht zu Ihrem Termin.',
    request_answered: () => 'Es gibt Neues zu Ihrer Anfrage.',
    request_expired: () => 'Ihre Anfrage blieb unbeantwortet. Bitte senden Sie sie erneut oder rufen Sie an.',
    practice_deleted: ({when}) =>
      `Die Praxis nutzt diesen Dienst nicht mehr. Bitte rufen Sie ${when ? `wegen Ihres Termins am ${when}` : 'dort'} an.`,
  },
  confirmed: {
    ticket: 'Sie sind in der Warteschlange.',
    booking: ({when}) => `Ihr Termin: ${when}.`,
    request: 'Ihre Anfrage ist gespeichert.',
  },
  infoAndStop: 'Info/Stopp:',
  details: 'Mehr dazu:',
  seeOrChange: 'Ansehen, ändern oder absagen:',
  keepPrivate: 'Dieser Link ist persönlich. Bitte geben Sie ihn nicht weiter.',
  stop: 'Nicht für Sie bestimmt, oder möchten Sie keine Nachrichten mehr? Unter demselben Link können Sie sie abbestellen.',
};
