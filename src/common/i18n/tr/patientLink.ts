import type {patientLink as english} from '../en/patientLink';
import type {Words} from '../words';

export const patientLink: Words<typeof english> = {
  link: {
    title: 'Kişisel bağlantınız',
    about: {ticket: 'Sıradaki yeriniz: {{number}}', request: 'Muayenehaneye talebiniz'},
    open: {ticket: 'Bekleme süremi göster', booking: 'Randevumu aç', request: 'Talebimi aç'},
    stays: 'Kayıt, silinene veya siz kaldırana kadar bu cihazda kalır.',
    birthDate: 'Hastanın doğum tarihi nedir?',
    gone: 'Bu bağlantı artık geçerli değil',
    goneText:
      'Kayıt sona erdi veya iptal edildi ya da bağlantı geri çekildi veya eksik. Daha yeni bir mesaj arayın ya da muayenehaneye sorun.',
    expected: 'Muayenehane sizi şu zamanda bekliyor: {{when}}.',
    options: 'İletişim ve bağlantı',
    limited: 'Doğum tarihi girilmeden bağlantıyla açıldığı için ad ve ayrıntılar gösterilmez.',
    question: 'Muayenehanenin bir sorusu var. Talebi gönderdiğiniz cihazdan yanıtlayın veya muayenehaneyi arayın.',
    other: {
      title: 'Bu bağlantı {{slip}} için, ancak bu cihaz {{held}} numarasını izliyor',
      text: 'Bir cihaz tek bir numarayı izler. {{slip}} yerini korur ve bağlantı başka bir cihazda çalışır.',
      instead: 'Bunun yerine {{slip}} numarasını izle',
    },
    share: {
      title: 'Başka bir cihazda aç',
      text: 'Kodu orada okutun ya da bağlantıyı bir tarayıcıya veya uygulamadaki muayenehane kodu alanına yapıştırın.',
      private: 'Yalnızca güvendiğiniz kişilere verin. Sadece bu kaydı açar.',
      code: 'Kişisel bağlantının QR kodu',
      copy: 'Bağlantıyı kopyala',
      devices: 'Bağlantıyı açan cihaz sayısı: {{number}}',
    },
    withdraw: {
      action: 'Bağlantıyı geri çek',
      question: 'Bağlantı geri çekilsin mi?',
      body: 'Önceki mesajlarda, takvim kayıtlarında ve fişlerde artık çalışmaz. Onu açan diğer cihazlar erişimini kaybeder. Yeni bir bağlantı alırsınız.',
      done: 'Eski bağlantı artık geçerli değil. Bu, yenisi.',
    },
    leave: 'Bu cihazdan kaldır',
    left: 'Bu cihazdan kaldırıldı. Hiçbir şey iptal edilmedi.',
    iphone: {
      title: 'iPhone’da bildirimler',
      why: 'iPhone bunları yalnızca Ana Ekran’daki bir sayfa için gösterir.',
      copy: '1. Aşağıdaki düğmeyle bağlantınızı kopyalayın.',
      add: '2. Tarayıcıda Paylaş’a, ardından “Ana Ekrana Ekle”ye dokunun.',
      paste: '3. Yeni simgeyi açın ve bağlantıyı muayenehane kodu alanına yapıştırın.',
      allow: '4. Orada bildirimlere izin verin.',
    },
    problems: {
      birth_date_needed: 'Devam etmek için doğum tarihini girin.',
      birth_date_wrong: 'Muayenehanede başka bir doğum tarihi kayıtlı. Kalan deneme: {{triesLeft}}.',
      link_locked:
        'Çok fazla yanlış tarih girildiği için bu bağlantı kilitlendi. Hiçbir şey iptal edilmedi. Muayenehaneden yeni bir bağlantı isteyin.',
    },
  },
  contact: {
    title: 'Size nasıl ulaşalım',
    phone: 'Telefon numaranız nedir?',
    phoneHint: 'Muayenehanenin sizi arayabilmesi için.',
    smsHint: 'Muayenehane sizi arayabilir. Cep numarasına haberler SMS ile de gelir.',
    email: 'E-posta adresiniz nedir?',
    emailHint: 'Haberler ve başka bir cihazda da çalışan bir bağlantı için.',
    kept: 'Yalnızca bu kayıt için kullanılır ve onunla birlikte silinir. Bir adresi değiştirir veya silerseniz oraya giden bağlantı geçersiz olur.',
    stopped: 'Bununla ilgili e-posta ve SMS’ler durduruldu. Hiçbir şey iptal edilmedi.',
    stop: 'E-posta ve SMS’leri durdur',
    resume: 'E-posta ve SMS’leri yeniden başlat',
    offerSms: 'Bunun yerine SMS ile bildir',
    bySms: 'Size SMS ile haber vereceğiz',
    noSms:
      'Kaydedildi, ancak bu numaraya SMS gönderilemez. Muayenehanenin yazabildiği bir ülkenin cep numarası olmalı.',
  },
};
