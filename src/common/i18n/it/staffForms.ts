import type {staffForms as english} from '../en/staffForms';
import type {Words} from '../words';

export const staffForms: Words<typeof english> = {
  fields: {
    types: {
      text: 'Testo',
      bool: 'Sì o no',
      date: 'Data',
      choice: 'Scelta singola',
      choices: 'Scelta multipla',
      number: 'Numero',
      photo: 'Foto o PDF',
      signature: 'Firma',
      info: 'Informazione, senza risposta',
    },
    dateRange: 'Quali date sono ammesse?',
    dateRanges: {any: 'Qualsiasi data', birth: 'Una data di nascita', past: 'Oggi o prima', future: 'Oggi o dopo'},
    unit: 'Unità, per esempio kg',
    option: 'Risposta {{number}}',
    addOption: 'Aggiungi una risposta',
    removeOption: 'Rimuovi la risposta {{number}}',
    mostOptions: 'Una domanda può avere al massimo {{limit}} risposte',
    when: 'Quando viene mostrata?',
    always: 'Sempre',
    dependsOn: 'In base alla domanda {{number}}: {{label}}',
    afterAnswers: 'Dopo quali risposte?',
    conditional: 'solo dopo certe risposte',
    problems: {
      no_options: 'Aggiunga almeno una risposta.',
      same_option_twice: 'Due risposte sono uguali. Ne modifichi o ne rimuova una.',
      no_condition_answer: 'Scelga almeno una risposta.',
      broken_condition:
        'La domanda da cui questa dipende è cambiata, è stata rimossa o ora viene dopo. Scelga di nuovo.',
      too_many_photo_questions: 'Un modulo può chiedere al massimo 5 foto.',
      too_many_signatures: 'Un modulo può chiedere al massimo 3 firme.',
    },
  },
  requestFiles: {
    title: 'Foto e PDF',
    enlarge: 'Ingrandisci {{name}}',
    openPdf_one: 'Apri il PDF allegato, {{count}} pagina',
    openPdf_other: 'Apri il PDF allegato, {{count}} pagine',
    retry: 'Non caricata. Riprova',
    savePdf: 'Salva come PDF',
  },
};
