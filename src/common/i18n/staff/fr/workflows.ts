import type {Words} from '../../words';
import type {workflows as english} from '../en/workflows';

export const workflows: Words<typeof english> = {
  intro:
    'Chaque règle envoie d’elle-même quelque chose sur le téléphone du patient. Les rappels pour le lendemain partent dès 17:00.',
  none: 'Aucune automatisation',
  noneHint: 'Ajoutez-en une, par exemple un rappel d’apporter la {{card}}.',
  add: 'Ajouter une automatisation',
  edit: 'Modifier l’automatisation',
  delete: 'Supprimer cette automatisation ?',
  sentence: '{{when}}, {{then}}.',
  when: {
    ticket_created: 'Quand un patient rejoint une file',
    ticket_called: 'Quand un patient est appelé',
    slot_booked: 'Quand un patient prend rendez-vous',
    slot_tomorrow: 'La veille d’un rendez-vous',
  },
  whenIn: {
    ticket_created: 'Quand un patient rejoint « {{queue}} »',
    ticket_called: 'Quand un patient de « {{queue}} » est appelé',
    slot_booked: 'Quand un patient prend rendez-vous pour « {{queue}} »',
    slot_tomorrow: 'La veille d’un rendez-vous pour « {{queue}} »',
  },
  then: {
    insurance_card: 'lui rappeler d’apporter sa {{card}}',
    insurance_card_and_referral: 'lui rappeler d’apporter sa {{card}} et sa {{referral}}',
    send_chat: 'envoyer le message « {{text}} »',
    send_form: 'lui demander de remplir « {{form}} »',
  },
  deleted: 'supprimé',
  trigger: 'Quand doit-elle se déclencher ?',
  queue: 'Pour quelle file ?',
  allQueues: 'Toutes les files',
  chooseQueue: 'Choisissez une file, ou toutes les files.',
  action: 'Que faut-il envoyer ?',
  actions: {send_reminder: 'Rappel', send_chat: 'Message', send_form: 'Formulaire'},
  reminder: 'Que doit apporter le patient ?',
  reminders: {insurance_card: 'La {{card}}', insurance_card_and_referral: 'La {{card}} et une {{referral}}'},
  text: 'Que doit dire le message ?',
  form: 'Quel formulaire ?',
  chooseForm: 'Choisissez un formulaire publié.',
  noForms: 'Aucun formulaire publié. Publiez-en un sous Réglages, Formulaires.',
  off: 'Désactivée',
  asCard: 'Le chat est désactivé : les patients le reçoivent comme avis',
  unpublished: 'Rien n’est envoyé tant que le formulaire n’est pas publié',
  disabledBecause: {
    queue_deleted: 'Désactivée, car sa file a été supprimée',
    form_deleted: 'Désactivée, car son formulaire a été supprimé',
  },
  switchedOff_one: '{{count}} automatisation y fait référence et sera désactivée.',
  switchedOff_other: '{{count}} automatisations y font référence et seront désactivées.',
  problems: {
    workflow_limit: 'La limite est de {{limit}} automatisations. Supprimez-en une d’abord.',
    unknown_reminder: 'Choisissez un rappel.',
  },
};
