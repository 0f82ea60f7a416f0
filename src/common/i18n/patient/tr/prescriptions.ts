import type {Words} from '../../words';
import type {prescriptions as english} from '../en/prescriptions';

export const prescriptions: Words<typeof english> = {
  title: 'Reçete isteyin',
  yours: 'Reçeteleriniz',
  medication: 'Hangi ilaca ihtiyacınız var?',
  medicationHint: 'Kutuda yazdığı gibi adı ve dozu.',
  name: 'Hastanın adı nedir?',
  note: 'Muayenehane için not',
  send: 'Talebi gönder',
  sent: 'Talebiniz gönderildi.',
  sentAt: 'Talep: {{when}}',
  another: 'Başka bir reçete iste',
  continueDraft: 'Taslağa devam et',
  next: {
    open: 'Talebiniz muayenehaneye ulaştı. Yanıt burada görünecek.',
    card_needed: 'Lütfen önce muayenehaneye getirin: {{card}}.',
    declined: 'Sorunuz varsa lütfen muayenehaneye danışın.',
  },
  pickup: {
    e_prescription: 'Bu bir e-reçetedir. Doğrudan eczaneye gidin. Yanınıza alın: {{card}}.',
    paper: 'Kâğıt reçeteyi muayenehanenin danışmasından alın.',
    medicine: 'İlacı muayenehanenin danışmasından alın.',
    unknown: 'Lütfen muayenehanenin danışmasına başvurun.',
  },
  problems: {prescription_limit: 'Çok fazla açık talebiniz var. Muayenehanenin yanıtını bekleyin.'},
};
