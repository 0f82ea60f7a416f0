import type {StaffLanguage} from '#common/domain/languages';
import type {AnswerWords} from '#common/domain/requests/formFields';
import type {QuestionPreset, RequestKind} from '#common/domain/requests/kinds';

interface RecordWords extends Omit<AnswerWords, 'language' | 'files'> {
  kinds: Record<RequestKind, string>;
  questions: Record<QuestionPreset, string>;
  name: string;
  birthDate: string;
  phone: string;
  sent: string;
  request: string;
  note: string;
  attached: string;
  askedBack: string;
  photo: (number: number) => string;
  pdf: (pages: number) => string;
}

/** For the PDF of a request or form. */
export const RECORD_WORDS: Record<StaffLanguage, RecordWords> = {
  de: {
    kinds: {
      prescription: 'Rezeptanfrage',
      referral: 'Anfrage einer Überweisung',
      sick_note: 'Anfrage zur Krankschreibung',
      callback: 'Bitte um Rückruf',
    },
    questions: {
      which_dose: 'Welche Stärke und Dosis?',
      who_prescribed: 'Wer hat es verordnet?',
      which_specialist: 'Zu welcher Fachrichtung?',
      what_for: 'Aus welchem Grund?',
      since_when: 'Seit wann?',
      when_reachable: 'Wann erreichbar?',
    },
    name: 'Name',
    birthDate: 'Geburtsdatum',
    phone: 'Telefon',
    sent: 'Gesendet',
    request: 'Anliegen',
    note: 'Anmerkung',
    attached: 'Anhänge',
    askedBack: 'Rückfrage',
    photo: number => `Foto ${number}`,
    pdf: pages => `PDF am Ende (Seiten: ${pages})`,
    yes: 'Ja',
    no: 'Nein',
    noAnswer: 'Keine Angabe',
    drawn: 'Auf dem Bildschirm unterschrieben',
    typed: name => `${name} (als Unterschrift eingegeben)`,
  },
  en: {
    kinds: {
      prescription: 'Request for a prescription',
      referral: 'Request for a referral',
      sick_note: 'Request for a sick note',
      callback: 'Request for a callback',
    },
    questions: {
      which_dose: 'Which strength and dose?',
      who_prescribed: 'Who prescribed it?',
      which_specialist: 'To which specialist?',
      what_for: 'What is it for?',
      since_when: 'Since when?',
      when_reachable: 'When can we reach you?',
    },
    name: 'Name',
    birthDate: 'Date of birth',
    phone: 'Phone',
    sent: 'Sent',
    request: 'Request',
    note: 'Note',
    attached: 'Attached',
    askedBack: 'Asked back',
    photo: number => `Photo ${number}`,
    pdf: pages => `PDF at the end (pages: ${pages})`,
    yes: 'Yes',
    no: 'No',
    noAnswer: 'No answer',
    drawn: 'Signed on the screen',
    typed: name => `${name} (typed as a signature)`,
  },
  fr: {
    kinds: {
      prescription: 'Demande d’ordonnance',
      referral: 'Demande de lettre d’adressage',
      sick_note: 'Demande d’arrêt de travail',
      callback: 'Demande de rappel',
    },
    questions: {
      which_dose: 'Quel dosage ?',
      who_prescribed: 'Qui l’a prescrit ?',
      which_specialist: 'Pour quel spécialiste ?',
      what_for: 'Pour quel motif ?',
      since_when: 'Depuis quand ?',
      when_reachable: 'Quand vous joindre ?',
    },
    name: 'Nom',
    birthDate: 'Date de naissance',
    phone: 'Téléphone',
    sent: 'Envoi',
    request: 'Demande',
    note: 'Remarque',
    attached: 'Pièces jointes',
    askedBack: 'Question du cabinet',
    photo: number => `Photo ${number}`,
    pdf: pages => `PDF à la fin (pages : ${pages})`,
    yes: 'Oui',
    no: 'Non',
    noAnswer: 'Sans réponse',
    drawn: 'Signé à l’écran',
    typed: name => `${name} (saisi en guise de signature)`,
  },
  it: {
    kinds: {
      prescription: 'Richiesta di ricetta',
      referral: 'Richiesta di impegnativa',
      sick_note: 'Richiesta di certificato di malattia',
      callback: 'Richiesta di richiamata',
    },
    questions: {
      which_dose: 'Quale dosaggio?',
      who_prescribed: 'Chi lo ha prescritto?',
      which_specialist: 'Per quale specialista?',
      what_for: 'Per quale motivo?',
      since_when: 'Da quando?',
      when_reachable: 'Quando è raggiungibile?',
    },
    name: 'Nome',
    birthDate: 'Data di nascita',
    phone: 'Telefono',
    sent: 'Invio',
    request: 'Richiesta',
    note: 'Nota',
    attached: 'Allegati',
    askedBack: 'Domanda dello studio',
    photo: number => `Foto ${number}`,
    pdf: pages => `PDF in fondo (pagine: ${pages})`,
    yes: 'Sì',
    no: 'No',
    noAnswer: 'Nessuna risposta',
    drawn: 'Firmato sullo schermo',
    typed: name => `${name} (digitato come firma)`,
  },
};
