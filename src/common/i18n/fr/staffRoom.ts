import type {staffRoom as english} from '../en/staffRoom';
import type {Words} from '../words';

export const staffRoom: Words<typeof english> = {
  whichRoom: {
    title: 'Dans quelle salle appelez-vous ?',
    text: '{{number}} occupe {{room}}, donc personne n’a encore été appelé. Cet ordinateur retient votre choix pour cette file.',
  },
  localPoster: {
    title: 'Aucun téléphone ne peut encore ouvrir ce code',
    why: 'Il mène à {{host}}, qui désigne sur chaque appareil l’appareil lui-même. Un téléphone chercherait donc votre cabinet sur lui-même.',
    remedy:
      'La personne qui gère le serveur règle PUBLIC_URL sur son adresse https, avec un certificat ou un proxy, puis le redémarre (voir docs/server.md). Imprimez l’affiche ensuite.',
  },
  myRoom: {
    intro: 'Le patient présent, le suivant, et un seul bouton. Cet appareil retient votre choix.',
    whichRoom: 'Dans quelle salle êtes-vous ?',
    whichQueue: 'Dans quelle file appelez-vous ?',
    needsRoom: 'Choisissez d’abord une salle.',
    needsQueue: 'Choisissez d’abord une file.',
    start: 'Ouvrir ma salle',
    change: 'Changer de salle ou de file',
    present: 'Avec vous',
    free: 'Personne',
    next: 'Ensuite',
    away: 'Vont revenir',
    waits: 'attend depuis {{minutes}} min',
    waited: 'a attendu {{minutes}} min',
    doneAndNext: 'Terminé, appeler le suivant',
    onlyDone: 'Terminé, n’appeler personne',
    thenBack: '{{queue}}, puis retour chez moi',
    more: 'Plus',
    sentOn: '{{who}} : {{queue}}, puis retour',
    returned: '{{who}} retourne en tête de file',
    returnsTo: 'Puis {{queue}}',
    backFrom: 'Retour de {{queue}}',
  },
};
