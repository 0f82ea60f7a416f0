import type {Words} from '../../words';
import type {push as english} from '../en/push';

export const push: Words<typeof english> = {
  keepOpen: 'Tenga aperta questa pagina',
  why: 'Altrimenti non possiamo avvisarLa quando è il Suo turno.',
  turnOn: 'Attiva le notifiche',
  blocked: 'Oppure consenta le notifiche nelle impostazioni.',
  open: 'Apri',
  channels: {calls: 'Il Suo turno', updates: 'Messaggi e promemoria'},
};
