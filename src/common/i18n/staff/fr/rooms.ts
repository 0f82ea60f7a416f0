import type {Words} from '../../words';
import type {rooms as english} from '../en/rooms';

export const rooms: Words<typeof english> = {
  intro: 'Un appel occupe la salle, et la fin de la visite la libère.',
  empty: 'Pas encore de salle',
  emptyHint: 'En attendant, les patients sont appelés à l’accueil.',
  free: 'Libre',
  busy: 'Occupée',
  mark: {free: 'Libérer', busy: 'Occuper'},
  add: 'Ajouter une salle',
  newName: 'Nom de la nouvelle salle',
  name: 'Nom de la salle',
  nameHint: 'Tel qu’il figure sur la porte. Les patients le lisent quand ils sont appelés.',
  rename: 'Renommer {{name}}',
  delete: 'Supprimer {{name}}',
  deleteTitle: 'Supprimer « {{name}} » ?',
  deleteBody: 'Toute personne qui y est appelée sera invitée à venir à l’accueil.',
  problems: {
    name_in_use: 'Ce nom est déjà utilisé. Choisissez-en un autre pour éviter toute confusion.',
    room_limit: 'La limite est de 50 salles. Supprimez-en une pour en ajouter une autre.',
  },
};
