import type {Words} from '../../words';
import type {hours as english} from '../en/hours';

export const hours: Words<typeof english> = {
  intro: 'La file s’ouvre et se ferme d’elle-même à ces heures. L’intervalle entre deux plages est une pause.',
  queue: 'Pour quelle file ?',
  empty: 'Aucun horaire défini',
  emptyHint: 'Les patients peuvent s’inscrire tant que la file est activée, même la nuit.',
  start: 'Définir les horaires',
  closed: 'Fermé',
  from: '{{name}} de',
  until: '{{name}} à',
  addTime: 'Ajouter une plage le {{day}}',
  removeTime: 'Retirer la plage : {{name}}',
  copy: 'Copier le {{day}} vers',
  workdays: 'Du lundi au vendredi',
  early: 'Combien de minutes avant l’ouverture peut-on s’inscrire ?',
  earlyHint: 'Les patients attendent chez eux et voient quand la file commence.',
  autoClose: 'Fermer plus tôt quand la journée est complète',
  autoCloseHint: 'Personne ne peut s’inscrire si son tour tombait après la fermeture.',
  holidays: 'Les jours fériés et vos jours de fermeture, la file reste fermée.',
  setHolidays: 'Définir les jours fériés et de fermeture',
  forAll: 'Appliquer à toutes les files',
  removeAll: 'Supprimer les horaires',
  problems: {
    hours_backwards: 'La fin doit être après le début.',
    hours_overlap: 'Cette plage en chevauche une autre ce jour-là. Commencez plus tard.',
  },
};
