import type {staffRoom as english} from '../en/staffRoom';
import type {Words} from '../words';

export const staffRoom: Words<typeof english> = {
  whichRoom: {
    title: 'Dans quelle salle appelez-vous ?',
    text: '{{number}} occupe {{room}}, donc personne n’a encore été appelé. Cet ordinateur retient votre choix pour cette file.',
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
