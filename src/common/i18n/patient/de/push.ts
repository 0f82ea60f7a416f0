import type {Words} from '../../words';
import type {push as english} from '../en/push';

export const push: Words<typeof english> = {
  keepOpen: 'Lassen Sie diese Seite geöffnet',
  why: 'Sonst können wir Ihnen nicht sagen, wann Sie dran sind.',
  turnOn: 'Mitteilungen einschalten',
  blocked: 'Oder erlauben Sie Mitteilungen in Ihren Einstellungen.',
  soundOff: 'Der Ton ist aus: Sie würden den Aufruf nicht hören',
  soundOn: 'Ton einschalten',
  screenOff: 'Ihr Bildschirm kann ausgehen',
  screenOn: 'Bildschirm anlassen',
  open: 'Öffnen',
  channels: {calls: 'Aufrufe', updates: 'Nachrichten und Erinnerungen'},
};
