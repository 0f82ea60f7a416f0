import type {patientLink as english} from '../en/patientLink';
import type {Words} from '../words';

export const patientLink: Words<typeof english> = {
  link: {
    title: 'Il suo link personale',
    about: {ticket: 'Il suo posto in coda: {{number}}', request: 'La sua richiesta allo studio'},
    open: {ticket: 'Mostra la mia attesa', booking: 'Apri il mio appuntamento', request: 'Apri la mia richiesta'},
    stays: 'La voce resta poi su questo dispositivo, finché non viene cancellata o lei la rimuove.',
    birthDate: 'Qual è la data di nascita del paziente?',
    gone: 'Questo link non funziona più',
    goneText:
      'La voce è passata o annullata, oppure il link è stato ritirato o è incompleto. Cerchi un messaggio più recente o chieda allo studio.',
    expected: 'Lo studio la aspetta {{when}}.',
    options: 'Contatto e link',
    limited: 'Aperto tramite link senza data di nascita, quindi nome e dettagli non sono mostrati.',
    question:
      'Lo studio ha una domanda. Risponda dal dispositivo che ha inviato la richiesta, oppure chiami lo studio.',
    other: {
      title: 'Questo link è per {{slip}}, ma questo dispositivo segue {{held}}',
      text: 'Un dispositivo segue un solo numero. {{slip}} mantiene il posto e il link funziona su un altro dispositivo.',
      instead: 'Segui invece {{slip}}',
    },
    share: {
      title: 'Apri su un altro dispositivo',
      text: 'Inquadri il codice dall’altro dispositivo, oppure incolli il link in un browser o nel campo del codice dello studio nell’app.',
      private: 'Lo dia solo a persone di fiducia. Apre soltanto questa voce.',
      code: 'Codice QR del link personale',
      copy: 'Copia il link',
      devices: 'Dispositivi che hanno aperto il link: {{number}}',
    },
    withdraw: {
      action: 'Ritira il link',
      question: 'Ritirare il link?',
      body: 'Non funzionerà più nei messaggi, nelle voci di calendario e nei foglietti precedenti. Gli altri dispositivi che l’hanno aperto perdono l’accesso. Riceverà un nuovo link.',
      done: 'Il vecchio link non funziona più. Questo è quello nuovo.',
    },
    leave: 'Rimuovi da questo dispositivo',
    left: 'Rimosso da questo dispositivo. Nulla è stato annullato.',
    iphone: {
      title: 'Notifiche su iPhone',
      why: 'Un iPhone le mostra solo per una pagina nella schermata Home.',
      copy: '1. Copi il suo link con il pulsante qui sotto.',
      add: '2. Nel browser tocchi Condividi, poi «Aggiungi alla schermata Home».',
      paste: '3. Apra la nuova icona e incolli il link nel campo del codice dello studio.',
      allow: '4. Consenta lì le notifiche.',
    },
    problems: {
      birth_date_needed: 'Inserisca la data di nascita per continuare.',
      birth_date_wrong: 'Lo studio ha un’altra data di nascita. Tentativi rimasti: {{triesLeft}}.',
      link_locked:
        'Questo link è bloccato dopo troppe date errate. Nulla è stato annullato. Chieda allo studio un nuovo link.',
    },
  },
  contact: {
    title: 'Come contattarla',
    phone: 'Qual è il suo numero di telefono?',
    phoneHint: 'Così lo studio può chiamarla.',
    smsHint: 'Lo studio può chiamarla. Un numero di cellulare riceve anche le novità via SMS.',
    email: 'Qual è il suo indirizzo e-mail?',
    emailHint: 'Per le novità e un link che funziona anche su un altro dispositivo.',
    kept: 'Vale solo per questa voce e viene cancellato con essa. Se sostituisce o rimuove un indirizzo, il link inviato lì non funziona più.',
    stopped: 'E-mail e SMS in merito sono interrotti. Nulla è stato annullato.',
    stop: 'Interrompi e-mail e SMS',
    resume: 'Ricevi di nuovo e-mail e SMS',
    offerSms: 'Avvisami invece via SMS',
    bySms: 'La avviseremo via SMS',
    noSms:
      'Salvato, ma a questo numero non può arrivare un SMS. Serve un cellulare di un paese a cui lo studio può scrivere.',
  },
};
