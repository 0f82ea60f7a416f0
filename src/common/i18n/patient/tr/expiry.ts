import type {Words} from '../../words';
import type {expiry as english} from '../en/expiry';

export const expiry: Words<typeof english> = {
  kept: 'Gönderdikleriniz 24 saat saklanır.',
  closed: 'Muayenehane şimdilik kapalı.',
  closedUntil: 'Muayenehane kapalı. Açılış: {{when}}.',
  deletedUnread: 'Şimdi gönderdikleriniz 24 saat sonra, muhtemelen okunmadan silinir.',
  ask: 'Muayenehane kapalı olsa da gönderilsin mi?',
  sendAnyway: 'Yine de gönder',
  keepDraft: 'Taslak olarak sakla',
  draftKept: 'Bu cihazda saklandı. Muayenehane açılınca gönderin.',
  expired: 'Süresi doldu, lütfen yeniden gönderin',
  lastStatus: 'Son durum: {{status}}',
  sendAgain: 'Yeniden gönder',
  deleted: 'Ayrıntılar 24 saat sonra silindi.',
  sent: {message: 'Mesajınız: {{when}}.', prescription: 'Reçete talebiniz: {{when}}.', form: 'Formunuz: {{when}}.'},
  lost: {open: '24 saat sonra silindi ve bu cihaza bir yanıt ulaşmadı.', unsent: '24 saat içinde gönderilemedi.'},
  status: {
    open: 'Gönderildi',
    read: 'Muayenehane okudu',
    card_needed: 'Kart gerekli',
    ready: 'Hazır',
    declined: 'Reddedildi',
  },
};
