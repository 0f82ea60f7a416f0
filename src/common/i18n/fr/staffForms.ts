import type {staffForms as english} from '../en/staffForms';
import type {Words} from '../words';

export const staffForms: Words<typeof english> = {
  fields: {
    types: {
      text: 'Texte',
      bool: 'Oui ou non',
      date: 'Date',
      choice: 'Choix unique',
      choices: 'Choix multiple',
      number: 'Nombre',
      photo: 'Photo ou PDF',
      signature: 'Signature',
      info: 'Information, sans réponse',
    },
    dateRange: 'Quelles dates sont possibles ?',
    dateRanges: {
      any: 'Toute date',
      birth: 'Une date de naissance',
      past: 'Aujourd’hui ou avant',
      future: 'Aujourd’hui ou après',
    },
    unit: 'Unité, par exemple kg',
    option: 'Réponse {{number}}',
    addOption: 'Ajouter une réponse',
    removeOption: 'Retirer la réponse {{number}}',
    mostOptions: 'Une question compte au plus {{limit}} réponses',
    when: 'Quand s’affiche-t-elle ?',
    always: 'Toujours',
    dependsOn: 'Selon la question {{number}} : {{label}}',
    afterAnswers: 'Après quelles réponses ?',
    conditional: 'seulement après certaines réponses',
    problems: {
      no_options: 'Ajoutez au moins une réponse.',
      same_option_twice: 'Deux réponses sont identiques. Modifiez-en ou retirez-en une.',
      no_condition_answer: 'Choisissez au moins une réponse.',
      broken_condition:
        'La question dont celle-ci dépend a changé, a été retirée ou vient après. Choisissez à nouveau.',
      too_many_photo_questions: 'Un formulaire peut demander au plus 5 photos.',
      too_many_signatures: 'Un formulaire peut demander au plus 3 signatures.',
    },
  },
  requestFiles: {
    title: 'Photos et PDF',
    enlarge: 'Agrandir {{name}}',
    openPdf_one: 'Ouvrir le PDF joint, {{count}} page',
    openPdf_other: 'Ouvrir le PDF joint, {{count}} pages',
    retry: 'Non chargé. Réessayer',
    savePdf: 'Enregistrer en PDF',
  },
};
