import type {staffForms as english} from '../en/staffForms';
import type {Words} from '../words';

export const staffForms: Words<typeof english> = {
  fields: {
    types: {
      text: 'Text',
      bool: 'Ja oder Nein',
      date: 'Datum',
      choice: 'Einfachauswahl',
      choices: 'Mehrfachauswahl',
      number: 'Zahl',
      photo: 'Foto oder PDF',
      signature: 'Unterschrift',
      info: 'Information, ohne Antwort',
    },
    dateRange: 'Welches Datum ist erlaubt?',
    dateRanges: {any: 'Jedes Datum', birth: 'Ein Geburtsdatum', past: 'Heute oder früher', future: 'Heute oder später'},
    unit: 'Einheit, etwa kg',
    option: 'Antwort {{number}}',
    addOption: 'Antwort hinzufügen',
    removeOption: 'Antwort {{number}} entfernen',
    mostOptions: 'Eine Frage kann höchstens {{limit}} Antworten haben',
    when: 'Wann wird die Frage gezeigt?',
    always: 'Immer',
    dependsOn: 'Je nach Frage {{number}}: {{label}}',
    afterAnswers: 'Nach welchen Antworten?',
    conditional: 'nur nach bestimmten Antworten',
    problems: {
      no_options: 'Fügen Sie mindestens eine Antwort hinzu.',
      same_option_twice: 'Zwei Antworten sind gleich. Ändern oder entfernen Sie eine.',
      no_condition_answer: 'Wählen Sie mindestens eine Antwort.',
      broken_condition:
        'Die Frage, von der diese abhängt, wurde geändert, entfernt oder kommt jetzt später. Wählen Sie neu.',
      too_many_photo_questions: 'Ein Formular kann höchstens 5 Fotos verlangen.',
      too_many_signatures: 'Ein Formular kann höchstens 3 Unterschriften verlangen.',
    },
  },
  requestFiles: {
    title: 'Fotos und PDF',
    enlarge: '{{name}} vergrößern',
    openPdf_one: 'Angehängtes PDF öffnen, {{count}} Seite',
    openPdf_other: 'Angehängtes PDF öffnen, {{count}} Seiten',
    retry: 'Nicht geladen. Erneut versuchen',
    savePdf: 'Als PDF speichern',
  },
};
