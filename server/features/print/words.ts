import type {Language} from '../../../src/common/domain/languages';

export interface PaperWords {
  headline: string;
  lead: string;
  steps: [string, string, string];
  code: string;
  noAccount: string;
  /** One line, for readers of this language on a poster in another. */
  inShort: string;
  noPhone: string;
  emergency: string;
  yourNumber: string;
  scanSlip: string;
}

export const PAPER_WORDS: Record<Language, PaperWords> = {
  de: {
    headline: 'Warten Sie, wo Sie möchten.',
    lead: 'Ihr Handy sagt Ihnen, wann Sie an der Reihe sind.',
    steps: ['Code mit der Kamera scannen', 'Namen eingeben und Platz sichern', 'Kommen, wenn es so weit ist'],
    code: 'Praxiscode',
    noAccount: 'Kostenlos. Ohne App, ohne Konto.',
    inShort: 'Scannen und warten, wo Sie möchten.',
    noPhone: 'Kein Smartphone? Melden Sie sich am Empfang.',
    emergency: 'Nicht für Notfälle. Notruf:',
    yourNumber: 'Ihre Nummer',
    scanSlip: 'Scannen Sie den Code, um Ihre Wartezeit auf dem Handy zu sehen. Er gilt nur einmal.',
  },
  en: {
    headline: 'Wait wherever you like.',
    lead: 'Your phone tells you when it is your turn.',
    steps: ['Scan the code with your camera', 'Give your name and take a place', 'Come in when it is time'],
    code: 'Practice code',
    noAccount: 'Free. No app, no account.',
    inShort: 'Scan, and wait wherever you like.',
    noPhone: 'No smartphone? Please come to reception.',
    emergency: 'Not for emergencies. Emergency number:',
    yourNumber: 'Your number',
    scanSlip: 'Scan the code to follow your wait on a phone. It works only once.',
  },
  fr: {
    headline: 'Attendez où vous voulez.',
    lead: 'Votre téléphone vous dit quand c’est votre tour.',
    steps: ['Scannez le code avec l’appareil photo', 'Indiquez votre nom et prenez place', 'Venez le moment venu'],
    code: 'Code du cabinet',
    noAccount: 'Gratuit. Sans appli, sans compte.',
    inShort: 'Scannez et attendez où vous voulez.',
    noPhone: 'Pas de smartphone ? Adressez-vous à l’accueil.',
    emergency: 'Pas pour les urgences. Numéro d’urgence :',
    yourNumber: 'Votre numéro',
    scanSlip: 'Scannez le code pour suivre votre attente sur un téléphone. Il ne sert qu’une fois.',
  },
  it: {
    headline: 'Attenda dove preferisce.',
    lead: 'Il telefono Le dice quando è il Suo turno.',
    steps: ['Inquadri il codice con la fotocamera', 'Indichi il nome e prenda posto', 'Venga quando è il momento'],
    code: 'Codice dello studio',
    noAccount: 'Gratis. Senza app, senza account.',
    inShort: 'Inquadri e attenda dove preferisce.',
    noPhone: 'Non ha uno smartphone? Si rivolga all’accettazione.',
    emergency: 'Non per le emergenze. Numero di emergenza:',
    yourNumber: 'Il Suo numero',
    scanSlip: 'Inquadri il codice per seguire l’attesa sul telefono. Vale una sola volta.',
  },
  tr: {
    headline: 'Dilediğiniz yerde bekleyin.',
    lead: 'Sıranız geldiğinde telefonunuz haber verir.',
    steps: ['Kodu kameranızla okutun', 'Adınızı yazıp sıraya girin', 'Zamanı gelince gelin'],
    code: 'Muayenehane kodu',
    noAccount: 'Ücretsiz. Uygulama ve hesap gerekmez.',
    inShort: 'Okutun, dilediğiniz yerde bekleyin.',
    noPhone: 'Akıllı telefonunuz yok mu? Danışmaya başvurun.',
    emergency: 'Acil durumlar için değildir. Acil numara:',
    yourNumber: 'Numaranız',
    scanSlip: 'Bekleme sürenizi telefondan izlemek için kodu okutun. Yalnızca bir kez geçerlidir.',
  },
  uk: {
    headline: 'Чекайте там, де Вам зручно.',
    lead: 'Телефон повідомить, коли настане Ваша черга.',
    steps: ['Відскануйте код камерою', 'Вкажіть ім’я та станьте в чергу', 'Приходьте, коли настане час'],
    code: 'Код практики',
    noAccount: 'Безкоштовно. Без застосунку й реєстрації.',
    inShort: 'Скануйте й чекайте, де Вам зручно.',
    noPhone: 'Немає смартфона? Зверніться до реєстратури.',
    emergency: 'Не для невідкладних випадків. Екстрений номер:',
    yourNumber: 'Ваш номер',
    scanSlip: 'Відскануйте код, щоб стежити за чергою в телефоні. Він діє лише один раз.',
  },
};
