import type {patientPrivacy as english} from '../en/patientPrivacy';
import type {Words} from '../words';

export const patientPrivacy: Words<typeof english> = {
  privacy: {
    delete: {
      button: 'Cancella i miei dati',
      question: 'Cancellare tutti i Suoi dati?',
      warning:
        'Perde il posto in coda, gli appuntamenti vengono disdetti e messaggi, richieste e moduli cancellati: in tutti gli studi e su questo dispositivo. Ciò che ha solo aperto con un link personale resta presso lo studio e questo dispositivo ne perde l’accesso: lo annulli prima, se deve sparire anch’esso. L’operazione è irreversibile.',
      confirm: 'Cancella tutto',
      done: 'I Suoi dati sono stati cancellati.',
      onlyOnServer:
        'Cancellati negli studi, ma la memoria del dispositivo non è stata svuotata. La svuoti nelle impostazioni.',
    },
  },
  privacyPage: {
    title: 'Privacy e note legali',
    inShort:
      'Non serve un account. Ciò che invia arriva a {{practice}} e viene cancellato 24 ore dopo la consegna; un appuntamento, 24 ore dopo la sua fine. Non ci sono pubblicità né tracciamento.',
    stored: {
      title: 'I Suoi dati in questo studio',
      hint: 'Tutto ciò che è collegato a questo dispositivo. Per i dati forniti al telefono o all’accettazione chieda allo studio.',
      none: 'Qui non è salvato nulla su questo dispositivo.',
      chat: 'Chat',
      message: 'Il Suo messaggio',
      reply: 'Messaggio dello studio',
      card: 'Avviso',
      push: 'Indirizzo per le notifiche',
      link: 'Accesso tramite link personale',
      upload: 'Una foto o un PDF non ancora inviato',
      copies: 'Copie tecniche dei Suoi invii',
      block: 'Blocco di questo dispositivo',
      line: '{{label}}: {{value}}',
      ticket: 'Posto in coda',
      visit: 'Tappa precedente con questo numero',
      booking: 'Appuntamento',
      prescription: 'Richiesta di ricetta',
      form: 'Modulo',
      request: 'Richiesta',
    },
    facts: {
      name: 'Nome',
      birthDate: 'Data di nascita',
      phone: 'Telefono',
      email: 'E-mail',
      patientNumber: 'Numero del paziente',
      language: 'Lingua',
      number: 'Numero',
      queue: 'Coda',
      room: 'Stanza',
      persons: 'Persone',
      travelMinutes: 'Tempo di viaggio',
      createdAt: 'Creazione',
      sentAt: 'Invio della richiesta',
      askedAt: 'Domanda posta',
      start: 'Orario',
      setOffAt: 'Partenza',
      arrivedAt: 'Arrivo',
      calledAt: 'Chiamata',
      doneAt: 'Fine',
      expiresAt: 'Conservato fino a',
      urgent: 'Urgente',
      infectious: 'Possibile contagio',
      fetching: 'Da chiamare di persona',
      signed: 'La Sua firma',
      hasFiles: 'Le foto o il PDF che ha allegato',
      noShow: 'Assente alla chiamata',
      cancelled: 'Annullato',
      wantsEarlier: 'Desidera anticipare',
      reason: 'Motivo',
      note: 'La Sua nota',
      practiceNote: 'Nota dello studio',
      deliverAt: 'Consegna',
    },
    what: {
      title: 'Quali dati vengono raccolti',
      text: 'Ciò che inserisce: il nome e, se li indica, tempo di viaggio, messaggi, farmaco, data di nascita, telefono, motivo della visita, risposte ai moduli, firme, foto e PDF. Si aggiungono gli orari della visita, le note dello studio e un indirizzo per le notifiche. Un numero casuale rappresenta il dispositivo e viene annotata la lingua. L’indirizzo IP serve a fornire il servizio e a impedire abusi; una sua impronta illeggibile resta con ciò che invia, o con un blocco, e viene cancellata insieme. La posizione non viene mai letta ed è rimossa dalle foto. Se lei o l’accettazione indicate un cellulare o un indirizzo e-mail, viene conservato solo per quel posto in coda, appuntamento o richiesta, insieme al link personale, ai dispositivi che l’hanno aperto e all’esito dei nostri messaggi.',
    },
    why: {
      title: 'A cosa servono',
      text: '{{practice}} è titolare di questi dati e li usa per organizzare la visita e le cure ({{law}}). Il servizio è facoltativo: può anche telefonare o rivolgersi all’accettazione.',
    },
    kept: {
      title: 'Per quanto vengono conservati',
      text: 'Numeri, messaggi, richieste e moduli vengono cancellati dopo 24 ore, gli appuntamenti 24 ore dopo la fine. Restano solo conteggi e durate anonimi. Un appuntamento cancellato resta nei backup orari cifrati per altre 25 ore al massimo, e più a lungo solo dopo un guasto o in una copia fatta dal gestore. Ciò che lo studio riporta nella cartella clinica segue le regole della cartella. Numero, indirizzo e link vengono cancellati con la voce a cui appartengono; prima si tenta per 24 ore al massimo l’invio di un ultimo messaggio.',
    },
    held: {
      title: 'Quando lo studio è chiuso',
      text: 'Una richiesta o un modulo può essere consegnato all’apertura dello studio. Fino ad allora resta cifrato sul server per 7 giorni al massimo e nessun backup lo contiene. Il personale vede solo quanti sono in attesa, a meno che non li faccia consegnare prima. Può ritirarlo fino alla consegna, da cui iniziano le sue 24 ore. Una risposta, con ciò che ha chiesto, resta a Sua disposizione per 24 ore da quando è data, insieme al Suo link e alla data di nascita che lo protegge. Se un invio è stato evaso resta annotato per 15 giorni al massimo, senza nome né contenuto, perché il Suo dispositivo possa chiederlo. Questo dispositivo conserva ciò che ha inviato per 14 giorni, perché possa inviarlo di nuovo, e su Sua richiesta i farmaci per un anno.',
    },
    readers: {
      title: 'Chi può leggerli',
      text: 'Il team dello studio. Lo schermo in sala d’attesa mostra numeri, mai nomi. Il nome e ciò che scrive sono cifrati durante il trasporto e la conservazione. Il server li decifra per mostrarli a Lei e allo studio; il gestore, che opera per conto dello studio, potrebbe quindi tecnicamente leggerli. Chi ha il suo link personale vede ora, luogo e avvisi dello studio per quella sola voce e può spostarla o annullarla. Il suo nome e ciò che ha scritto compaiono solo dopo aver inserito la sua data di nascita.',
    },
    others: {
      title: 'Altri servizi',
      text: 'Se consente le notifiche, queste passano da Google, Apple o dal produttore del browser. Se il gestore lo ha configurato, il posto in coda e la stanza arrivano all’app tramite Google Firebase e i rapporti tecnici sugli errori vanno a Sentry o Bugsnag. Nessuno di loro riceve il Suo nome o i Suoi testi. Possono operare fuori dall’Europa. Le e-mail passano dal fornitore di posta del gestore e dal suo. Gli SMS passano dal gateway SMS del gestore (il fornitore seven.io o uno proprio) e dalle reti mobili. Vedono il suo indirizzo o numero, il nome dello studio, una frase fissa, un orario e il suo link, mai il suo nome o ciò che scrive.',
    },
    device: {
      title: 'Su questo dispositivo',
      text: 'Il numero casuale, i Suoi studi, i nomi e le date di nascita inseriti, le impostazioni, le bozze e una copia delle ultime schermate sono salvati qui perché il servizio funzioni. Lo stesso vale per l’ultimo numero di telefono e indirizzo e-mail indicati. Su un dispositivo condiviso, cancelli i dati dopo la visita.',
    },
    rights: {
      title: 'I Suoi diritti',
      text: 'Può chiedere allo studio accesso, rettifica, consegna, limitazione o cancellazione dei dati e opporsi al loro uso. Può anche presentare reclamo {{authority}}.',
    },
    law: {
      EU: 'art. 6, par. 1, lett. b, e art. 9, par. 2, lett. h, GDPR',
      CH: 'legge federale sulla protezione dei dati',
    },
    authority: {
      DE: 'all’autorità per la protezione dei dati del Suo Land',
      AT: 'all’autorità austriaca per la protezione dei dati',
      CH: 'all’Incaricato federale della protezione dei dati e della trasparenza',
    },
    imprint: {
      title: 'Note legali e contatti',
      practice: 'Titolare dei Suoi dati',
      operator: 'Gestore del servizio',
      noOperator: 'Lo studio può dirLe chi gestisce questo servizio.',
    },
  },
};
