import type {Words} from '../../words';
import type {meanwhile as english} from '../en/meanwhile';

export const meanwhile: Words<typeof english> = {
  title: 'Ceci a été modifié pendant votre saisie',
  version: {theirs: 'Version enregistrée', mine: 'Votre version'},
  keep: {theirs: 'Garder la version enregistrée', mine: 'Utiliser la mienne'},
  nothing: '(rien)',
  field: 'Modifié ailleurs aussi. Choisissez une version plus haut.',
  chooseFirst: 'Choisissez d’abord une version plus haut.',
  gone: 'Ceci a été supprimé entre-temps',
  goneAdd: 'Votre saisie est toujours là. Vous pouvez l’enregistrer comme nouvel élément.',
  goneCopy: 'Votre saisie est toujours là, si vous en avez besoin ailleurs.',
  cannotSave: 'Ceci n’existe plus.',
  saveAsNew: 'Enregistrer comme nouveau',
  questions: 'Questions',
  answer: 'La réponse à cette demande',
  logo: {
    title: 'Le logo vient d’être modifié',
    body: 'Quelqu’un d’autre l’a modifié pendant que vous choisissiez le vôtre.',
  },
  problems: {
    changed_meanwhile: 'Quelqu’un d’autre vient de modifier ceci, rien n’a donc été fait. Vérifiez l’état actuel.',
  },
};
