import type {Words} from '../../words';
import type {meanwhile as english} from '../en/meanwhile';

export const meanwhile: Words<typeof english> = {
  title: 'È stato modificato mentre lei ci lavorava',
  version: {theirs: 'Versione salvata', mine: 'La sua versione'},
  keep: {theirs: 'Tieni quella salvata', mine: 'Usa la mia'},
  nothing: '(niente)',
  field: 'Modificato anche altrove. Scelga una versione qui sopra.',
  chooseFirst: 'Scelga prima una versione qui sopra.',
  gone: 'Nel frattempo è stato eliminato',
  goneAdd: 'Quanto ha inserito è ancora qui. Può salvarlo come nuovo.',
  goneCopy: 'Quanto ha inserito è ancora qui, se le serve altrove.',
  cannotSave: 'Non esiste più.',
  saveAsNew: 'Salva come nuovo',
  questions: 'Domande',
  answer: 'La risposta a questa richiesta',
  logo: {title: 'Il logo è appena stato cambiato', body: 'Qualcun altro lo ha cambiato mentre lei sceglieva il suo.'},
  problems: {
    changed_meanwhile:
      'Qualcun altro lo ha appena modificato, quindi non è stato fatto nulla. Controlli lo stato attuale.',
  },
};
