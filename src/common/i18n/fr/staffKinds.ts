import type {staffKinds as english} from '../en/staffKinds';
import type {Words} from '../words';

export const staffKinds: Words<typeof english> = {
  kinds: {
    intro: 'Un type indique le motif, la durée et qui s’en charge.',
    none: 'Aucun type de rendez-vous',
    noneHint:
      'Sans types, chaque rendez-vous occupe un créneau. Avec eux, les patients indiquent d’abord le motif et obtiennent le temps nécessaire.',
    noneOnline:
      'Aucun n’est réservable en ligne : les patients ne choisissent donc pas de type et réservent des créneaux simples.',
    leftOut:
      'Les patients ne peuvent pas réserver en ligne avec {{names}}. Pour y remédier, choisissez-les dans un type réservable en ligne.',
    add: 'Ajouter un type',
    edit: 'Modifier le type',
    name: 'Quel est son nom ?',
    asWritten: 'Les patients lisent le nom et la consigne tels que vous les écrivez.',
    translated: 'Les patients lisent les textes du modèle dans leur langue. Ce que vous réécrivez n’est pas traduit.',
    minutes: 'Combien de minutes dure-t-il ?',
    minutesHint: 'Les rendez-vous déjà pris gardent leur durée.',
    doctors: 'Qui s’en charge ?',
    chooseDoctor: 'Faites au moins un choix.',
    noDoctor: 'Personne ne s’en charge',
    color: 'Quelle couleur dans l’agenda ?',
    colors: {
      blue: 'Bleu',
      teal: 'Turquoise',
      green: 'Vert',
      yellow: 'Jaune',
      orange: 'Orange',
      red: 'Rouge',
      purple: 'Violet',
      grey: 'Gris',
    },
    hint: 'Que doivent savoir les patients avant de venir ?',
    hintExample: 'Par exemple « Venir à jeun ».',
    online: 'Les patients peuvent le réserver en ligne',
    internal:
      'Sauf avec {{names}} : seul l’accueil réserve dans une file interne. Cela se règle dans les files d’attente.',
    deskOnly: 'À l’accueil seulement',
    needsReferral: 'Il faut une {{referral}}',
    referralHint: 'Les rappels ne la demandent que dans ce cas.',
    withReferral: 'Avec {{referral}}',
    deleteTitle: 'Supprimer « {{name}} » ?',
    deleteBody:
      'Il ne pourra plus être réservé. Les plages qui lui sont réservées ne seront plus attribuées que par l’accueil.',
    starters: {
      open: 'Utiliser le modèle de médecine générale',
      title: 'Modèle de médecine générale',
      intro: 'Les patients les lisent dans leur langue. Vous pourrez modifier chacun ensuite.',
      lab: 'Quelle file est le laboratoire ?',
      noLab: 'Aucune',
      chooseOne: 'Cochez au moins un type.',
      add_one: 'Ajouter {{count}} type',
      add_other: 'Ajouter {{count}} types',
    },
    rule: {
      question: 'Pour quel type de rendez-vous ?',
      any: 'Tous, ou aucun',
      checkedIn: 'Un ticket a un type lorsqu’il provient d’un rendez-vous.',
      choose: 'Choisissez un type, ou tous.',
      only: '{{when}} (seulement « {{kind}} »)',
      referral: 'Si le type de rendez-vous ne demande pas de {{referral}}, elle n’est pas mentionnée',
    },
    problems: {
      kind_limit: 'La limite est de {{limit}} types. Supprimez-en un d’abord.',
      kind_in_use:
        'Des rendez-vous de ce type sont encore prévus. Désactivez sa réservation en ligne et supprimez-le après le dernier.',
    },
  },
};
