import type {Words} from '../../words';
import type {chat as english} from '../en/chat';

export const chat: Words<typeof english> = {
  title: 'Sohbet',
  messages: 'Mesajlar',
  message: 'Mesajınız',
  name: 'Adınız nedir?',
  changeName: '{{name}} değil misiniz?',
  empty: 'Henüz mesaj yok',
  emptyHint: 'Aramak yerine yazın. Yanıt burada görünür.',
  you: 'Siz',
  sent: 'Gönderildi',
  read: 'Okundu',
  automatic: 'Otomatik',
  waiting: 'Gönderilmeyi bekliyor',
  notSent: 'Gönderilmedi',
  stale: 'Bunu bir saatten uzun süre önce yazdınız. Hâlâ göndermek istiyor musunuz?',
  sendNow: 'Şimdi gönder',
  deleteUnsent: 'Bu mesaj silinsin mi?',
  earlier: 'Önceki mesajları göster',
  unread_one: 'Muayenehaneden yeni mesaj',
  unread_other: 'Muayenehaneden {{count}} yeni mesaj',
  held: 'Mesajınız gönderilmedi',
  open: 'Sohbeti aç',
  problems: {
    chat_off: 'Bu muayenehane sohbeti kapattı. Lütfen telefon edin.',
    thread_full: 'Bu sohbet bugünlük doldu. Lütfen muayenehaneyi arayın.',
  },
};
