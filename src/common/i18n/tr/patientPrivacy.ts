import type {patientPrivacy as english} from '../en/patientPrivacy';
import type {Words} from '../words';

export const patientPrivacy: Words<typeof english> = {
  privacy: {
    delete: {
      button: 'Verilerimi sil',
      question: 'Tüm verileriniz silinsin mi?',
      warning:
        'Sıradaki yerinizi kaybedersiniz, randevularınız iptal edilir; mesajlarınız, talepleriniz ve formlarınız tüm muayenehanelerden ve bu cihazdan silinir. Yalnızca kişisel bağlantıyla açtığınız kayıtlar muayenehanede kalır ve bu cihaz erişimini kaybeder: onlar da silinsin istiyorsanız önce iptal edin. Bu işlem geri alınamaz.',
      confirm: 'Hepsini sil',
      done: 'Verileriniz silindi.',
      onlyOnServer:
        'Muayenehanelerden silindi, ancak bu cihazın belleği temizlenemedi. Lütfen cihaz ayarlarından temizleyin.',
    },
  },
  privacyPage: {
    title: 'Gizlilik ve künye',
    inShort:
      'Hesaba ihtiyacınız yok. Gönderdiklerinizin alıcısı: {{practice}}. Bunlar teslimden 24 saat sonra, randevular ise bitiminden 24 saat sonra silinir. Reklam ve izleme yoktur.',
    stored: {
      title: 'Bu muayenehanedeki verileriniz',
      hint: 'Bu cihaza bağlı olan her şey. Telefonda veya resepsiyonda verdiğiniz bilgileri muayenehaneye sorun.',
      none: 'Burada bu cihazla ilgili hiçbir şey saklanmıyor.',
      chat: 'Sohbet',
      message: 'Mesajınız',
      reply: 'Muayenehaneden mesaj',
      card: 'Duyuru',
      push: 'Bildirim adresi',
      link: 'Kişisel bağlantıyla erişim',
      upload: 'Henüz göndermediğiniz bir fotoğraf veya PDF',
      copies: 'Gönderdiklerinizin teknik kopyaları',
      block: 'Bu cihazın engellenmesi',
      line: '{{label}}: {{value}}',
      ticket: 'Sıradaki yer',
      visit: 'Bu numarayla önceki durak',
      booking: 'Randevu',
      prescription: 'Reçete talebi',
      form: 'Form',
      request: 'Talep',
    },
    facts: {
      name: 'Ad',
      birthDate: 'Doğum tarihi',
      phone: 'Telefon',
      email: 'E-posta',
      patientNumber: 'Hasta numarası',
      language: 'Dil',
      number: 'Numara',
      queue: 'Sıra',
      room: 'Oda',
      persons: 'Kişi',
      travelMinutes: 'Yol süresi',
      createdAt: 'Oluşturma',
      start: 'Zaman',
      setOffAt: 'Yola çıkış',
      arrivedAt: 'Varış',
      calledAt: 'Çağrı',
      doneAt: 'Bitiş',
      expiresAt: 'Saklama sonu',
      urgent: 'Acil',
      infectious: 'Bulaşıcı olabilir',
      fetching: 'Gelip alınacak',
      signed: 'İmzanız',
      hasFiles: 'Eklediğiniz fotoğraflar veya PDF',
      noShow: 'Çağrıldığında gelmedi',
      cancelled: 'İptal edildi',
      wantsEarlier: 'Daha erken randevu istiyor',
      reason: 'Neden',
      note: 'Notunuz',
      practiceNote: 'Muayenehanenin notu',
      deliverAt: 'Teslim',
    },
    what: {
      title: 'Hangi veriler toplanır',
      text: 'Girdiğiniz bilgiler: adınız ve, belirtirseniz, yol süresi, mesajlar, ilaç, doğum tarihi, telefon numarası, ziyaret nedeni, form yanıtları, imzalar, fotoğraflar ve PDF’ler. Bunlara ziyaret saatleriniz, muayenehanenin notları ve bildirimler için bir adres eklenir. Cihazınızı rastgele bir sayı temsil eder ve diliniz kaydedilir. IP adresiniz hizmeti sunmak ve kötüye kullanımı önlemek için kullanılır; okunamayan bir özeti gönderdiklerinizle veya bir engelle birlikte saklanır ve onlarla birlikte silinir. Konumunuz hiçbir zaman okunmaz ve fotoğraflardan silinir. Siz veya resepsiyon bir cep numarası ya da e-posta adresi verirseniz, yalnızca o sıra, randevu veya talep için; kişisel bağlantısı, bağlantıyı açan cihazlar ve mesajlarımızın gidip gitmediği bilgisiyle birlikte saklanır.',
    },
    why: {
      title: 'Ne için kullanılır',
      text: 'Bu verilerden {{practice}} sorumludur ve bunları ziyaretinizi ve tedavinizi düzenlemek için kullanır ({{law}}). Bu hizmeti kullanmak zorunda değilsiniz: telefon edebilir veya danışmaya gelebilirsiniz.',
    },
    kept: {
      title: 'Ne kadar saklanır',
      text: 'Sıra numaraları, mesajlar, talepler ve formlar 24 saat sonra, randevular bitiminden 24 saat sonra silinir. Yalnızca anonim sayılar ve süreler kalır. Silinen bir randevu, şifreli saatlik yedeklerde en fazla 25 saat daha kalır; yalnızca bir arızadan sonra veya işletmecinin aldığı bir kopyada daha uzun kalabilir. Muayenehanenin hasta dosyanıza aktardıkları, dosya kurallarına göre saklanır. Numaranız, adresiniz ve bağlantınız ait oldukları kayıtla birlikte silinir; öncesinde son bir mesaj en fazla 24 saat boyunca denenir.',
    },
    held: {
      title: 'Muayenehane kapalıyken',
      text: 'Bir talep veya form, muayenehane açıldığında teslim edilebilir. O zamana kadar sunucuda en fazla 7 gün şifreli olarak bekler ve hiçbir yedekte yer almaz. Çalışanlar, erken teslim almadıkça yalnızca kaç tanesinin beklediğini görür. Teslime kadar geri çekebilirsiniz; 24 saati teslimle başlar. Yanıt, istediğiniz şeyle birlikte, verildiği andan itibaren sizin için 24 saat saklanır; bağlantınız ve onu koruyan doğum tarihi de öyle. Bir gönderinin işleme alınıp alınmadığı, cihazınız sorabilsin diye ad ve içerik olmadan en fazla 15 gün kayıtlı kalır. Bu cihaz, yeniden gönderebilmeniz için gönderdiklerinizi 14 gün, isterseniz ilaçlarınızı bir yıl saklar.',
    },
    readers: {
      title: 'Kimler okuyabilir',
      text: 'Muayenehane çalışanları. Bekleme odasındaki ekran yalnızca numara gösterir, ad göstermez. Adınız ve yazdıklarınız aktarılırken ve saklanırken şifrelenir. Sunucu, size ve muayenehaneye göstermek için şifreyi çözer; bu nedenle muayenehane adına çalışan işletmeci bunları teknik olarak okuyabilir. Kişisel bağlantınıza sahip olan kişi yalnızca o kaydın saatini, yerini ve muayenehanenin duyurularını görür; kaydı değiştirebilir veya iptal edebilir. Adınız ve yazdıklarınız ancak doğum tarihiniz girildikten sonra görünür.',
    },
    others: {
      title: 'Diğer hizmetler',
      text: 'Bildirimlere izin verirseniz bunlar Google, Apple veya tarayıcınızın üreticisi üzerinden iletilir. İşletmeci ayarladıysa sıradaki yeriniz ve odanız uygulamaya Google Firebase üzerinden ulaşır, teknik çökme raporları da Sentry veya Bugsnag’e gider. Hiçbiri adınızı veya yazdıklarınızı almaz. Bu hizmetler Avrupa dışında çalışabilir. E-postalar işletmecinin ve sizin e-posta sağlayıcınızdan geçer. SMS’ler işletmecinin SMS ağ geçidinden (seven.io sağlayıcısı veya kendi ağ geçidi) ve mobil şebekelerden geçer. Bunlar adresinizi veya numaranızı, muayenehanenin adını, sabit bir cümleyi, bir saati ve bağlantınızı görür; adınızı veya yazdıklarınızı asla görmez.',
    },
    device: {
      title: 'Bu cihazda',
      text: 'Hizmetin çalışması için rastgele sayı, muayenehaneleriniz, girdiğiniz adlar ve doğum tarihleri, ayarlarınız, taslaklar ve son ekranlarınızın bir kopyası burada saklanır. Son verdiğiniz telefon numarası ve e-posta adresi de burada saklanır. Ortak kullanılan bir cihazda ziyaretinizden sonra verilerinizi silin.',
    },
    rights: {
      title: 'Haklarınız',
      text: 'Muayenehaneden verilerinizi göstermesini, düzeltmesini, teslim etmesini, kısıtlamasını veya silmesini isteyebilir ve kullanımına itiraz edebilirsiniz. Ayrıca şuraya şikâyette bulunabilirsiniz: {{authority}}.',
    },
    law: {EU: 'GDPR Madde 6(1)(b) ve 9(2)(h)', CH: 'İsviçre Federal Veri Koruma Yasası'},
    authority: {
      DE: 'eyaletinizin veri koruma kurumu',
      AT: 'Avusturya Veri Koruma Kurumu',
      CH: 'İsviçre Federal Veri Koruma ve Bilgi Edinme Görevlisi',
    },
    imprint: {
      title: 'Künye ve iletişim',
      practice: 'Verilerinizin sorumlusu',
      operator: 'Bu hizmetin işletmecisi',
      noOperator: 'Bu hizmeti kimin işlettiğini muayenehaneden öğrenebilirsiniz.',
    },
  },
};
