import type {PatientWords} from './types';

export const tr: PatientWords = {
  push: {
    title: 'Muayenehaneniz',
    yourTurn: 'Sıra sizde',
    room: name => `Lütfen buraya gelin: ${name}`,
    reception: 'Lütfen danışmaya gelin',
    callWithdrawn: 'Sıra henüz size gelmedi. Sıranız korunuyor.',
    missed: 'Çağrınızı kaçırdınız. Lütfen danışmaya başvurun.',
    appointmentAt: time => `Saat ${time} randevunuz`,
    leave_now: 'Yola çıkma zamanı. Sıranız yaklaşıyor.',
    leave_later: time =>
      `Henüz yola çıkmanıza gerek yok. ${time ? `${time} civarında yola çıkın.` : 'Ne zaman çıkacağınızı söyleriz.'}`,
    delayed: time => `Sıranız beklenenden geç gelecek.${time ? ` Yeni tahmin: ${time} civarı.` : ''}`,
    assumedJourney: minutes => `Yolun ${minutes} dk sürdüğünü varsayıyoruz.`,
    insurance_card: () => 'Lütfen sağlık kartınızı yanınızda getirin.',
    insurance_card_and_referral: () => 'Lütfen sağlık kartınızı ve sevk belgenizi yanınızda getirin.',
    chat: 'Yeni bir mesajınız var.',
    form: 'Lütfen bir form doldurun.',
    prescription: 'Talebinizle ilgili bir gelişme var.',
    booking: 'Randevunuzla ilgili bir gelişme var. Lütfen bakın.',
    notice: 'Sizin için bir duyuru var. Lütfen bakın.',
  },
  paper: {
    headline: 'Dilediğiniz yerde bekleyin.',
    lead: 'Sıranız geldiğinde telefonunuz haber verir.',
    steps: ['Kodu kameranızla okutun', 'Adınızı yazıp sıraya girin', 'Zamanı gelince gelin'],
    code: 'Muayenehane kodu',
    noAccount: 'Ücretsiz. Uygulama ve hesap gerekmez.',
    inShort: 'Okutun, dilediğiniz yerde bekleyin.',
    byAppointment: {
      headline: 'Randevunuzu alın.',
      lead: 'Telefonunuzdan, günün her saatinde.',
      steps: ['Kodu kameranızla okutun', 'Size uygun saati seçin', 'Zamanı gelince gelin'],
      inShort: 'Okutun ve randevu alın.',
    },
    noPhone: 'Akıllı telefonunuz yok mu? Danışmaya başvurun.',
    emergency: 'Acil durumlar için değildir. Acil numara:',
    yourNumber: 'Numaranız',
    scanSlip: 'Bekleme sürenizi telefondan izlemek için kodu okutun. Yalnızca bir kez geçerlidir.',
  },
  appointment: 'Randevu',
};
