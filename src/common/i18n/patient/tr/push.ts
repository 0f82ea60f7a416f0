import type {Words} from '../../words';
import type {push as english} from '../en/push';

export const push: Words<typeof english> = {
  keepOpen: 'Bu sayfayı açık tutun',
  why: 'Aksi halde sıranız geldiğinde size haber veremeyiz.',
  turnOn: 'Bildirimleri aç',
  blocked: 'Ya da ayarlarınızdan bildirimlere izin verin.',
  soundOff: 'Ses kapalı: çağrıyı duyamazsınız',
  soundOn: 'Sesi aç',
  screenOff: 'Ekranınız kapanabilir',
  screenOn: 'Ekranı açık tut',
  open: 'Aç',
  channels: {calls: 'Sıranız', updates: 'Mesajlar ve hatırlatmalar'},
};
