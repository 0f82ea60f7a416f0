import type {Words} from '../../words';
import type {settings as english} from '../en/settings';

export const settings: Words<typeof english> = {
  practice: {
    lead: 'I pazienti vedono questi dati.',
    address: 'Indirizzo',
    addressHint: 'Via, codice postale e località, come su una lettera.',
    phone: 'Telefono',
    onCallPhone: 'Guardia medica',
    onCallInstead: 'Se vuoto, i pazienti vedono il {{number}}.',
    onCallRegional: 'Il numero della Sua regione fuori dall’orario di apertura.',
    legal: 'Privacy e note legali',
    legalHint:
      'L’informativa indica il Suo studio come titolare dei dati dei pazienti, con l’indirizzo e il telefono qui sopra.',
    imprint: 'Note legali',
    imprintHint:
      'Ad esempio titolare, titolo professionale, ordine, autorità di vigilanza e responsabile della protezione dei dati.',
  },
  delete: {
    title: 'Smettere di usare il servizio',
    hint: 'Eliminare lo studio cancella tutti i suoi dati e distrugge la chiave che li cifra.',
    button: 'Elimina lo studio',
    question: 'Eliminare {{name}}?',
    warning: 'Code, appuntamenti, messaggi e impostazioni spariscono subito. L’operazione è irreversibile.',
    bookings_one: '{{count}} appuntamento è ancora in programma',
    bookings_other: '{{count}} appuntamenti sono ancora in programma',
    tellFirst:
      'Avvisi prima questi pazienti. Chi ha prenotato per telefono o non ha attivato le notifiche non riceve alcun messaggio, e anche nomi e numeri di telefono vengono eliminati.',
    openBookings: 'Apri gli appuntamenti',
    typeCode: 'Digiti il codice dello studio {{code}} per confermare',
    confirm: 'Elimina definitivamente',
    done: 'Studio eliminato: {{name}}.',
  },
  roles: {admin: 'Admin', staff: 'Membro del team'},
  roleHints: {
    admin: 'Gestisce anche il team, il numero di code, l’immagine e lo studio.',
    staff: 'Si occupa di code, chat, appuntamenti e ricette.',
  },
  team: {
    you: 'Lei',
    invitation: {
      sending: 'Invio dell’invito in corso',
      sent: 'Invito inviato',
      delayed: 'E-mail non ancora inviata, continuiamo a provare',
      refused: 'E-mail rifiutata: controlli l’indirizzo',
      failed: 'Impossibile inviare l’e-mail',
      unknown: 'Invito in attesa',
      expired: 'Invito scaduto',
    },
    validUntil: 'Valido fino al {{day}}',
    sendAgain: 'Invia di nuovo',
    actions: 'Azioni per {{email}}',
    make: {admin: 'Nomina admin', staff: 'Revoca i diritti di admin'},
    stepDown: 'Rinunciare ai Suoi diritti di admin?',
    stepDownHint: 'Solo un altro admin potrà restituirglieli.',
    remove: 'Rimuovi dal team',
    removeQuestion: 'Rimuovere {{email}}?',
    removeHint: 'L’accesso a questo studio termina subito, su tutti i dispositivi.',
    removed: '{{email}} non fa più parte del team.',
    invite: 'Invita una persona',
    inviteHint: 'Chi legge questa casella potrà vedere i Suoi pazienti: controlli bene l’indirizzo.',
    role: 'Ruolo',
    send: 'Invia l’invito',
    sending: 'Invio dell’invito a {{email}} in corso.',
  },
  problems: {
    already_member: 'Questo indirizzo fa già parte del team.',
    already_joined: 'Questa persona ha già accettato l’invito.',
    last_admin: 'Uno studio ha bisogno di un admin che abbia già effettuato l’accesso. Nomini prima un’altra persona.',
    member_limit: 'Un team può avere al massimo {{limit}} persone.',
    not_this_practice: 'Questo non è il codice di questo studio.',
  },
};
