import type {MessageWords} from './types';

export const it: MessageWords = {
  sentences: {
    leave_now: ({time}) => `Parta ora (${time}). Tra poco è il Suo turno.`,
    hold: () => 'Non parta senza averci prima sentito.',
    leave_later: ({time}) => `Non parta ancora. ${time ? `Parta verso le ${time}.` : 'La avviseremo noi.'}`,
    delayed: ({time}) => `Il Suo turno sarà più tardi del previsto${time ? `, verso le ${time}` : ''}.`,
    called: ({time, room}) => `Tocca a Lei (${time}). ${room ? `Si rechi in ${room}` : 'Si rechi all’accettazione'}.`,
    call_withdrawn: () => 'Non è ancora il Suo turno. Il Suo posto resta valido.',
    missed: () => 'Chiamata persa. Si rivolga all’accettazione.',
    place_lost: () => 'Non è più in coda.',
    place_back: () => 'Ha di nuovo il Suo posto in coda.',
    notice: () => 'C’è un avviso per Lei.',
    reminder: ({when}) => `Promemoria: appuntamento ${when}.`,
    moved: ({when}) => `Appuntamento spostato a ${when}.`,
    same_time: ({when}) => `Appuntamento modificato, stessa ora: ${when}.`,
    cancelled: ({when}) => `Appuntamento di ${when} annullato.`,
    earlier_slot: ({when}) => `Si è liberato un posto prima: ${when}.`,
    message: () => 'C’è un messaggio sul Suo appuntamento.',
    request_answered: () => 'Ci sono novità sulla Sua richiesta.',
    request_expired: () => 'La Sua richiesta è scaduta senza risposta. La invii di nuovo o chiami lo studio.',
    practice_deleted: ({when}) =>
      `Lo studio non usa più questo servizio. Lo chiami${when ? ` per il Suo appuntamento di ${when}` : ''}.`,
  },
  confirmed: {
    ticket: 'Ha un posto in coda.',
    booking: ({when}) => `Il Suo appuntamento: ${when}.`,
    request: 'La Sua richiesta è stata registrata.',
  },
  infoAndStop: 'Info/stop:',
  details: 'Per i dettagli:',
  seeOrChange: 'Per vedere, modificare o annullare:',
  keepPrivate: 'Questo link è personale. Non lo inoltri ad altri.',
  stop: 'Il messaggio non è per Lei, o non ne vuole altri? Può disattivarli dallo stesso link.',
};
