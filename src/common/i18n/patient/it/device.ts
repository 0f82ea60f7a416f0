import type {Words} from '../../words';
import type {device as english} from '../en/device';

export const device: Words<typeof english> = {
  notDownloaded: {
    title: 'Questa pagina richiede una connessione',
    hint: 'Si aprirà da sola appena sarà di nuovo online.',
  },
  crashed: {
    title: 'Qualcosa è andato storto',
    body: 'Non è stato possibile mostrare questa pagina. Il Suo posto in coda e tutto ciò che ha già inviato restano salvati.',
    tryAgain: 'Riprova',
    startOver: 'Torna all’inizio',
  },
};
