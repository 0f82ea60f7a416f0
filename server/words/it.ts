import type {PatientWords, StaffWords} from './types';

export const it: PatientWords & StaffWords = {
  page: {
    cannotShow: 'Questo browser non può mostrare la sala d’attesa',
    pleaseRing: 'Telefoni allo studio:',
    pleaseComeIn: 'Si rivolga all’accettazione.',
    whatItNeeds: 'La pagina richiede JavaScript e almeno Safari 15, Chrome 79 o Firefox 115.',
    tryAgain: 'Riprova',
    notFound: 'Pagina non trovata',
    checkAddress:
      'L’indirizzo potrebbe essere vecchio o incompleto. Usi il codice sulla porta o sul sito dello studio.',
    findPractice: 'Trova lo studio',
    unavailable: 'Al momento non disponibile',
    tryLater: 'Riprovi tra qualche minuto.',
  },
  push: {
    title: 'Il Suo studio medico',
    yourTurn: 'È il Suo turno',
    room: name => `Si accomodi in: ${name}`,
    reception: 'Si presenti all’accettazione',
    callWithdrawn: 'Non è ancora il Suo turno. Lei mantiene il Suo posto.',
    missed: 'Ha perso la Sua chiamata. Si rivolga all’accettazione.',
    appointmentAt: time => `Il Suo appuntamento delle ${time}`,
    leave_now: 'È ora di partire. Il Suo turno si avvicina.',
    hold: 'Non parta senza averci prima sentito.',
    leave_later: time => `Non serve ancora partire. ${time ? `Parta verso le ${time}.` : 'Le diremo quando partire.'}`,
    delayed: time => `Il Suo turno è più tardi del previsto.${time ? ` Ora è previsto verso le ${time}.` : ''}`,
    assumedJourney: minutes => `Supponiamo un viaggio di ${minutes} min.`,
    insurance_card: () => 'Porti con sé la tessera sanitaria.',
    insurance_card_and_referral: () => 'Porti con sé la tessera sanitaria e l’impegnativa.',
    chat: 'Ha un nuovo messaggio.',
    form: 'La preghiamo di compilare un modulo.',
    prescription: 'Ci sono novità sulla Sua richiesta.',
    booking: 'Ci sono novità sul Suo appuntamento. La preghiamo di controllare.',
    notice: 'C’è un avviso per Lei. La preghiamo di controllare.',
  },
  paper: {
    headline: 'Attenda dove preferisce.',
    lead: 'Il telefono Le dice quando è il Suo turno.',
    steps: ['Inquadri il codice con la fotocamera', 'Indichi il nome e prenda posto', 'Venga quando è il momento'],
    code: 'Codice dello studio',
    noAccount: 'Gratis. Senza app, senza account.',
    inShort: 'Inquadri e attenda dove preferisce.',
    byAppointment: {
      headline: 'Prenoti il Suo appuntamento.',
      lead: 'Dal telefono, a qualsiasi ora.',
      steps: ['Inquadri il codice con la fotocamera', 'Scelga l’orario che preferisce', 'Venga quando è il momento'],
      inShort: 'Inquadri e prenoti.',
    },
    noPhone: 'Non ha uno smartphone? Si rivolga all’accettazione.',
    emergency: 'Non per le emergenze. Numero di emergenza:',
    yourNumber: 'Il Suo numero',
    scanAppointment: 'Inquadri il codice per vedere, spostare o annullare l’appuntamento.',
    scanSlip: 'Inquadri il codice per seguire l’attesa sul telefono. Vale una sola volta.',
  },
  appointment: 'Appuntamento',
  codeMail: {
    subject: 'Il Suo codice di accesso alla sala d’attesa',
    lead: 'Il Suo codice di accesso è:',
    rest: 'Vale dieci minuti e una sola volta. Se non lo ha richiesto, non deve fare nulla.',
  },
  restoreMail: {
    subject: 'Dati ripristinati da un backup',
    text: (when, hasBookings) =>
      [
        `I dati del suo studio sono stati ripristinati da un backup del ${when}. Controlli per favore:`,
        'Team e schermi: chi è stato rimosso da allora è di nuovo presente, chi è stato aggiunto manca.',
        hasBookings
          ? 'Appuntamenti: mancano prenotazioni, spostamenti e disdette successivi.'
          : 'Appuntamenti: mancano tutte le prenotazioni. I loro orari restano occupati; i nomi sono nei suoi archivi.',
        'Code, chat, richieste e moduli sono vuoti. Chieda a chi aspetta di rimettersi in coda.',
        'Le impostazioni modificate da allora.',
      ].join('\n- '),
  },
  invitationMail: (practice, link, days) => ({
    subject: `Invito: ${practice}`,
    text: `Ora fa parte del team di «${practice}». Acceda entro ${days} giorni con questo indirizzo e-mail:\n\n${link}`,
  }),
  // prettier-ignore
  statisticsHeadings: ['Data', 'Giorno', 'Coda', 'Ora', 'Visitati', 'Non presentati', 'Usciti prima della chiamata',
    'Attesa media (min)', 'Attesa totale (min)', 'Di cui a casa (min)', 'Previsioni', 'Di cui rispettate'],
};
