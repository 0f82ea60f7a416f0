import type {Words} from '../../words';
import type {presets as english} from '../en/presets';

export const presets: Words<typeof english> = {
  noted: 'Teşekkürler, not aldık.',
  come_now: 'Lütfen şimdi muayenehaneye gelin.',
  asking_doctor: 'Doktora sorup size tekrar yazacağız.',
  please_phone: 'Lütfen bu konuda bizi arayın.',
  book_appointment: 'Lütfen bunun için randevu alın.',
  bring_card: 'Lütfen yanınızda getirin: {{card}}.',
  ready_to_collect: 'Danışmadan teslim alabilirsiniz.',
  emergency_delay: 'Acil bir vakamız var. Yaklaşık {{minutes}} dakika daha uzun bekleyeceksiniz.',
  running_late: 'Yaklaşık {{minutes}} dakika gecikmemiz var. Sabrınız için teşekkürler.',
  back_on_time: 'Gecikme sona erdi. Lütfen bekleme sürenizi kontrol edin.',
  wear_mask: 'Lütfen muayenehanede maske takın.',
  see_doctor_first: 'Önce doktorun sizi görmesi gerekiyor. Lütfen randevu alın.',
  ask_specialist: 'Lütfen bu reçeteyi uzman doktorunuzdan isteyin.',
  too_early: 'Yeni bir reçete için henüz erken.',
};
