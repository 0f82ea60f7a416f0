import type {Words} from '../../words';
import type {privacy as english} from '../en/privacy';

export const privacy: Words<typeof english> = {
  delete: {
    button: 'Cancella i miei dati',
    question: 'Cancellare tutti i Suoi dati?',
    warning:
      'Perde il posto in coda, gli appuntamenti vengono disdetti e messaggi, richieste e moduli cancellati: in tutti gli studi e su questo dispositivo. L’operazione è irreversibile.',
    confirm: 'Cancella tutto',
    done: 'I Suoi dati sono stati cancellati.',
    onlyOnServer:
      'Cancellati negli studi, ma la memoria del dispositivo non è stata svuotata. La svuoti nelle impostazioni.',
  },
};
