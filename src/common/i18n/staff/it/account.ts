import type {Words} from '../../words';
import type {account as english} from '../en/account';

export const account: Words<typeof english> = {
  signIn: {
    title: 'Accedi',
    lead: 'Per il team dello studio. Riceverà un codice via e-mail: non serve una password.',
    email: 'Indirizzo e-mail',
    ended: 'La sessione è scaduta o è stata chiusa da un altro dispositivo. Acceda per continuare.',
    sendCode: 'Invia il codice',
    newHere:
      'È la prima volta? Acceda allo stesso modo, poi crei gratuitamente il Suo studio. Ai pazienti non serve un account.',
    checkMail: 'Controlli la Sua e-mail',
    sentTo: 'Abbiamo inviato un codice a {{email}}. Vale 10 minuti.',
    sendingTo: 'Stiamo inviando un codice a {{email}}.',
    delayed: 'L’e-mail non è ancora partita. Continuiamo a provare finché il codice è valido.',
    usedUp: 'Questo codice non è più valido. Usi un’e-mail più recente o chieda un nuovo codice.',
    notSent: 'Nessun codice inviato',
    refused:
      'Il server di posta ha rifiutato la nostra e-mail a {{email}}. Controlli l’indirizzo. Se è corretto, contatti il gestore del servizio.',
    changeAddress: 'Modifica l’indirizzo',
    code: 'Codice di 8 cifre',
    trusted: 'Questo è un computer dello studio',
    trustedHint: 'L’accesso dura 30 giorni anziché 12 ore.',
    sendAgain: 'Invia un nuovo codice',
    sentAgain: 'Un nuovo codice è in arrivo. Usi l’e-mail più recente.',
  },
  countries: {DE: 'Germania', AT: 'Austria', CH: 'Svizzera'},
  create: {
    title: 'Crea lo studio',
    lead: 'È gratuito e tra un minuto i pazienti potranno mettersi in coda.',
    name: 'Nome dello studio',
    country: 'Paese',
    countryHint: 'Determina numeri di emergenza e festivi. Non si può cambiare in seguito.',
    city: 'Località',
    askForInvitation: 'Se il Suo studio è già registrato, chieda a un admin di invitare il Suo indirizzo e-mail.',
  },
  created: {
    title: '{{name}}: è tutto pronto',
    code: 'Il codice del Suo studio',
    codeHint: 'Con questo codice i pazienti trovano il Suo studio.',
    ready: 'Una coda è aperta e i promemoria per {{card}} e {{referral}} sono attivi.',
    goOn: 'Vai alla configurazione',
  },
  problems: {
    wrong_code: 'Il codice è errato, già usato o scaduto. Lo controlli o ne chieda uno nuovo.',
    invalid_code: 'Inserisca le 8 cifre dell’e-mail.',
    membership_ended: 'Non ha più accesso a questo studio.',
    sign_up_closed: 'Questo servizio non accetta nuovi studi.',
    last_admin_of: 'È l’ultimo admin di {{practice}}. Nomini un altro admin oppure elimini prima lo studio.',
  },
  lost: {
    removed: 'Lei non fa più parte del team di {{name}}',
    removedHint: 'Un admin di quello studio può invitarLa di nuovo. Il Suo account resta attivo.',
    deleted: 'Lo studio {{name}} è stato eliminato',
    deletedHint: 'Code, appuntamenti e messaggi sono stati cancellati. Il Suo account resta attivo.',
  },
  signedInAs: 'Accesso come {{email}}',
  practices: {
    title: 'I Suoi studi',
    current: 'Selezionato',
    switch: 'Passa',
    switchTo: 'Passa a {{name}}',
    menu: 'Cambia studio',
    add: 'Aggiungi uno studio',
  },
  delete: {
    title: 'Uscire definitivamente',
    hint: 'Eliminando l’account esce da tutti i team e da tutti i dispositivi. Gli studi conservano i loro dati e le Sue voci restano nel registro fino alla scadenza.',
    button: 'Elimina l’account',
    question: 'Eliminare il Suo account?',
    done: 'Il Suo account è stato eliminato.',
  },
};
