import type {Words} from '../../words';
import type {expiry as english} from '../en/expiry';

export const expiry: Words<typeof english> = {
  kept: 'Ciò che invia viene conservato per 24 ore.',
  closed: 'Per ora lo studio è chiuso.',
  closedUntil: 'Lo studio è chiuso fino a {{when}}.',
  deletedUnread: 'Ciò che invia ora sarà eliminato dopo 24 ore, probabilmente prima che qualcuno lo legga.',
  ask: 'Inviare anche se lo studio è chiuso?',
  sendAnyway: 'Invia comunque',
  keepDraft: 'Tieni come bozza',
  draftKept: 'Salvato su questo dispositivo. Lo invii quando lo studio riapre.',
  expired: 'Scaduto, lo invii di nuovo',
  lastStatus: 'Ultimo stato: {{status}}',
  sendAgain: 'Invia di nuovo',
  deleted: 'I dati sono stati eliminati dopo 24 ore.',
  sent: {
    message: 'Il Suo messaggio di {{when}}.',
    prescription: 'La Sua richiesta di ricetta di {{when}}.',
    form: 'Il Suo modulo di {{when}}.',
  },
  lost: {
    open: 'Eliminazione dopo 24 ore, senza che una risposta sia arrivata su questo dispositivo.',
    unsent: 'Non è stato possibile inviarlo entro 24 ore.',
  },
  status: {
    open: 'Inviata',
    read: 'Letto dallo studio',
    card_needed: 'Serve la tessera',
    ready: 'Pronta',
    declined: 'Rifiutata',
  },
};
