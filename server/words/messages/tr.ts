import type {MessageWords} from './types';

export const tr: MessageWords = {
  sentences: {
    leave_now: ({time}) => `Yola çıkma zamanı (${time}). Sıranız yaklaşıyor.`,
    hold: () => 'Yola çıkmadan önce bize danışın.',
    leave_later: ({time}) =>
      `Henüz yola çıkmayın. ${time ? `Yaklaşık çıkış saati: ${time}.` : 'Size haber vereceğiz.'}`,
    delayed: ({time}) => `Sıranız beklenenden geç gelecek${time ? `: yaklaşık ${time}` : ''}.`,
    called: ({time, room}) =>
      `Sıra sizde (${time}). ${room ? `Lütfen buraya gelin: ${room}` : 'Lütfen danışmaya gelin'}.`,
    call_withdrawn: () => 'Sıranız henüz gelmedi. Yeriniz korunuyor.',
    missed: () => 'Çağrınızı kaçırdınız. Lütfen danışmaya başvurun.',
    place_lost: () => 'Artık sırada değilsiniz.',
    place_back: () => 'Yeniden sıradasınız.',
    notice: () => 'Sizin için bir duyuru var.',
    reminder: ({when}) => `Randevu hatırlatması: ${when}.`,
    moved: ({when}) => `Randevunuz değişti: ${when}.`,
    same_time: ({when}) => `Randevunuz güncellendi, saati aynı: ${when}.`,
    cancelled: ({when}) => `Randevunuz iptal edildi: ${when}.`,
    earlier_slot: ({when}) => `Daha erken bir randevu boşaldı: ${when}.`,
    message: () => 'Randevunuzla ilgili bir mesaj var.',
    request_answered: () => 'Talebinizle ilgili bir gelişme var.',
    request_expired: () => 'Talebinizin süresi yanıtlanmadan doldu. Lütfen yeniden gönderin veya arayın.',
    practice_deleted: ({when}) =>
      `Muayenehane artık bu hizmeti kullanmıyor. Lütfen ${when ? `randevunuz (${when}) için ` : ''}arayın.`,
  },
  confirmed: {
    ticket: 'Sıraya alındınız.',
    booking: ({when}) => `Randevunuz: ${when}.`,
    request: 'Talebiniz kaydedildi.',
  },
  infoAndStop: 'Bilgi/durdur:',
  details: 'Ayrıntılar:',
  seeOrChange: 'Görüntülemek, değiştirmek veya iptal etmek için:',
  keepPrivate: 'Bu bağlantı kişiseldir. Lütfen başkasıyla paylaşmayın.',
  stop: 'Bu mesaj size ait değilse veya başka mesaj istemiyorsanız aynı bağlantıdan durdurabilirsiniz.',
};
