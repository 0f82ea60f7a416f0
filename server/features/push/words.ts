import type {Country} from '../../../src/common/domain/countries';
import type {Language} from '../../../src/common/domain/languages';

interface Papers {
  card: string;
  referral: string;
}

/** A locked phone shows these to whoever looks, so none names a person, a practice or a matter. */
export interface PushWords {
  title: string;
  yourTurn: string;
  room: (name: string) => string;
  reception: string;
  leave_now: string;
  /** Both take the new clock time, where one is known. */
  leave_later: (time?: string) => string;
  delayed: (time?: string) => string;
  assumedJourney: (minutes: number) => string;
  insurance_card: (papers: Papers) => string;
  insurance_card_and_referral: (papers: Papers) => string;
  chat: string;
  form: string;
  prescription: string;
  booking: string;
  notice: string;
}

export const GERMAN_PAPERS: Record<Country, Papers> = {
  DE: {card: 'Gesundheitskarte', referral: 'Überweisung'},
  AT: {card: 'e-card', referral: 'Überweisung oder Zuweisung'},
  CH: {card: 'Versichertenkarte', referral: 'Überweisung'},
};

export const PUSH_WORDS: Record<Language, PushWords> = {
  en: {
    title: 'Your practice',
    yourTurn: 'It is your turn',
    room: name => `Please come to ${name}`,
    reception: 'Please come to reception',
    leave_now: 'Time to leave. Your turn is coming soon.',
    leave_later: time =>
      `No need to leave yet. ${time ? `Leave at about ${time}.` : 'We will tell you when to leave.'}`,
    delayed: time => `Your turn comes later than expected.${time ? ` It is now at about ${time}.` : ''}`,
    assumedJourney: minutes => `We assume a journey of ${minutes} min.`,
    insurance_card: () => 'Please bring your insurance card.',
    insurance_card_and_referral: () => 'Please bring your insurance card and referral.',
    chat: 'You have a new message.',
    form: 'Please fill in a form.',
    prescription: 'There is news about your request.',
    booking: 'There is news about your appointment. Please take a look.',
    notice: 'There is a notice for you. Please take a look.',
  },
  // Without ß, so that it is right in Switzerland too.
  de: {
    title: 'Ihre Praxis',
    yourTurn: 'Sie sind an der Reihe',
    room: name => `Bitte kommen Sie in ${name}`,
    reception: 'Bitte kommen Sie zum Empfang',
    leave_now: 'Zeit loszugehen. Sie sind bald an der Reihe.',
    leave_later: time =>
      `Sie müssen noch nicht los. ${time ? `Gehen Sie gegen ${time} los.` : 'Wir sagen Ihnen, wann Sie losmüssen.'}`,
    delayed: time => `Sie sind später dran als gedacht.${time ? ` Voraussichtlich gegen ${time}.` : ''}`,
    assumedJourney: minutes => `Wir nehmen ${minutes} Min. Wegzeit an.`,
    insurance_card: ({card}) => `Bitte bringen Sie Ihre ${card} mit.`,
    insurance_card_and_referral: ({card, referral}) => `Bitte bringen Sie Ihre ${card} und Ihre ${referral} mit.`,
    chat: 'Sie haben eine neue Nachricht.',
    form: 'Bitte füllen Sie ein Formular aus.',
    prescription: 'Es gibt Neues zu Ihrer Anfrage.',
    booking: 'Es gibt Neues zu Ihrem Termin. Bitte sehen Sie nach.',
    notice: 'Es gibt einen Hinweis für Sie. Bitte sehen Sie nach.',
  },
  fr: {
    title: 'Votre cabinet',
    yourTurn: 'C’est votre tour',
    room: name => `Veuillez vous rendre à\u00a0: ${name}`,
    reception: 'Veuillez venir à l’accueil',
    leave_now: 'Il est temps de partir. Votre tour approche.',
    leave_later: time =>
      `Inutile de partir maintenant. ${time ? `Partez vers ${time}.` : 'Nous vous dirons quand partir.'}`,
    delayed: time => `Votre tour viendra plus tard que prévu.${time ? ` Il est prévu vers ${time}.` : ''}`,
    assumedJourney: minutes => `Nous supposons un trajet de ${minutes} min.`,
    insurance_card: () => 'Pensez à apporter votre carte d’assurance.',
    insurance_card_and_referral: () => 'Pensez à apporter votre carte d’assurance et la lettre de votre médecin.',
    chat: 'Vous avez un nouveau message.',
    form: 'Veuillez remplir un formulaire.',
    prescription: 'Il y a du nouveau concernant votre demande.',
    booking: 'Il y a du nouveau concernant votre rendez-vous. Veuillez le consulter.',
    notice: 'Un avis vous attend. Veuillez le consulter.',
  },
  it: {
    title: 'Il Suo studio medico',
    yourTurn: 'È il Suo turno',
    room: name => `Si accomodi in: ${name}`,
    reception: 'Si presenti all’accettazione',
    leave_now: 'È ora di partire. Il Suo turno si avvicina.',
    leave_later: time => `Non serve ancora partire. ${time ? `Parta verso le ${time}.` : 'Le diremo quando partire.'}`,
    delayed: time => `Il Suo turno è più tardi del previsto.${time ? ` Ora è previsto verso le ${time}.` : ''}`,
    assumedJourney: minutes => `Supponiamo un viaggio di ${minutes} min.`,
    insurance_card: () => 'Porti con sé la tessera sanitaria.',
    insurance_card_and_referral: () => 'Porti con sé la tessera sanitaria e l’impegnativa.',
    chat: 'Ha un nuovo messaggio.',
    form: 'La preghiamo di compilare un modulo.',
    prescription: 'Ci sono novità sulla Sua richiesta.',
    booking: 'Ci sono novità sul Suo appuntamento. La preghiamo di controllare.',
    notice: 'C’è un avviso per Lei. La preghiamo di controllare.',
  },
  tr: {
    title: 'Muayenehaneniz',
    yourTurn: 'Sıra sizde',
    room: name => `Lütfen buraya gelin: ${name}`,
    reception: 'Lütfen danışmaya gelin',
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
  uk: {
    title: 'Ваш лікарський кабінет',
    yourTurn: 'Ваша черга',
    room: name => `Будь ласка, пройдіть: ${name}`,
    reception: 'Будь ласка, підійдіть до реєстратури',
    leave_now: 'Час виходити. Скоро ваша черга.',
    leave_later: time =>
      `Виходити ще не потрібно. ${time ? `Виходьте близько ${time}.` : 'Ми скажемо, коли виходити.'}`,
    delayed: time => `Ваша черга буде пізніше, ніж очікувалося.${time ? ` Тепер це близько ${time}.` : ''}`,
    assumedJourney: minutes => `Припускаємо, що дорога займає ${minutes} хв.`,
    insurance_card: () => 'Будь ласка, візьміть страхову картку.',
    insurance_card_and_referral: () => 'Будь ласка, візьміть страхову картку та направлення.',
    chat: 'У вас нове повідомлення.',
    form: 'Будь ласка, заповніть форму.',
    prescription: 'Є новини щодо вашого запиту.',
    booking: 'Є новини щодо вашого запису. Будь ласка, перегляньте.',
    notice: 'Для вас є оголошення. Будь ласка, перегляньте.',
  },
};
