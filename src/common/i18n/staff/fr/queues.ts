import type {Words} from '../../words';
import type {queues as english} from '../en/queues';

export const queues: Words<typeof english> = {
  intro: 'Une file par médecin ou service. Les patients en choisissent une en s’inscrivant.',
  empty: 'Pas encore de file',
  emptyHint: 'Les patients pourront s’inscrire dès qu’un administrateur aura ajouté une file.',
  add: 'Ajouter une file',
  used: '{{used}} sur {{limit}}',
  adminsOnly: 'Seuls les administrateurs peuvent ajouter et supprimer des files.',
  edit: 'Modifier {{name}}',
  delete: 'Supprimer {{name}}',
  deleteTitle: 'Supprimer la file {{name}} ?',
  deleteBody: 'Ses horaires et ses créneaux libres seront aussi supprimés. Cette action est définitive.',
  deleteFinished_one: '{{count}} ticket terminé aujourd’hui sera aussi supprimé.',
  deleteFinished_other: '{{count}} tickets terminés aujourd’hui seront aussi supprimés.',
  switch: 'Autoriser l’inscription dans {{name}}',
  open: 'Ouverte',
  closed: {
    switched_off: 'Fermée',
    day_closed: 'Fermée pour aujourd’hui',
    holiday: 'Jour de fermeture',
    hours: 'Hors horaires',
    after_closing: 'Complète jusqu’à la fermeture',
    full: 'Complète',
  },
  numbers: 'Numéros dès {{letter}}01',
  perVisit: '{{minutes}} min par visite',
  doctorCount: '{{doctors}} médecins',
  atMost: 'au plus {{limit}} en attente',
  name: 'Nom de la file',
  nameHint: 'Les patients le voient. Par exemple Dr Weber, Laboratoire ou Sans rendez-vous.',
  minutes: 'Combien de minutes dure une visite ?',
  minutesHint: 'Une moyenne approximative. Après trois visites, les durées réelles du jour sont utilisées.',
  doctors: 'Combien de médecins appellent dans cette file ?',
  doctorsHint: 'Le temps d’attente est divisé par ce nombre.',
  cap: 'Combien de personnes peuvent attendre au plus ?',
  capHint: 'Au-delà, plus d’inscription en ligne. L’accueil peut toujours ajouter des patients.',
  problems: {
    queue_limit: 'La limite est de 10 files. Supprimez-en une pour en ajouter une autre.',
    queue_not_empty:
      'Cette file a encore des patients ou des rendez-vous à venir. Terminez, déplacez ou annulez-les d’abord.',
  },
};
