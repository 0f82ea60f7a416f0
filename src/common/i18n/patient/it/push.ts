import type {Words} from '../../words';
import type {push as english} from '../en/push';

export const push: Words<typeof english> = {
  keepOpen: 'Tenga aperta questa pagina',
  why: 'Altrimenti non possiamo avvisarLa quando è il Suo turno.',
  turnOn: 'Attiva le notifiche',
  blocked: 'Oppure consenta le notifiche nelle impostazioni.',
  soundOff: 'L’audio è spento: non sentirebbe la chiamata',
  soundOn: 'Attiva l’audio',
  screenOff: 'Lo schermo potrebbe spegnersi',
  screenOn: 'Tieni acceso lo schermo',
  open: 'Apri',
  channels: {calls: 'Il Suo turno', updates: 'Messaggi e promemoria'},
};
