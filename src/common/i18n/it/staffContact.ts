import type {staffContact as english} from '../en/staffContact';
import type {Words} from '../words';

export const staffContact: Words<typeof english> = {
  contact: {
    title: 'Contatto',
    ring: 'Chiama {{phone}}',
    edit: 'Telefono ed e-mail',
    phone: 'Telefono',
    smsHint: 'Un cellulare riceve il link e le novità via SMS.',
    email: 'E-mail',
    language: 'Lingua dei messaggi',
    replacing:
      'Sostituire o rimuovere un recapito che riceve le nostre e-mail o SMS ritira il vecchio link, anche sui foglietti stampati.',
    link: 'Link personale',
    linkText: 'Il paziente può inquadrare questo codice dal suo schermo. Apre soltanto questa voce.',
    locked:
      'Il link è bloccato dopo troppe date di nascita errate. Controlli la data, poi ritiri il link per crearne uno nuovo.',
    withdrawBody:
      'Non funzionerà più da nessuna parte e i dispositivi che l’hanno aperto perdono l’accesso. Il nuovo link va al numero o all’indirizzo registrato: corregga prima un eventuale errore.',
    slip: 'Stampa il promemoria',
    write: {
      action: 'Scrivi al paziente',
      label: 'Che cosa deve leggere il paziente?',
      hint: 'Push, e-mail e SMS dicono solo che c’è un messaggio. Il testo è dietro il link personale.',
      open: 'Si può leggere con il solo link, senza data di nascita. Eviti nomi e dettagli medici.',
      send: 'Invia',
      earlier: 'Scritto: {{when}}, non ancora chiuso dal paziente',
    },
    required: 'Richiedi telefono e data di nascita',
    requiredHint: 'Per le prenotazioni online. Così può chiamare chiunque abbia prenotato.',
  },
};
