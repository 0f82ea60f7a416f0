import type {Words} from '../../words';
import type {display as english} from '../en/display';

export const display: Words<typeof english> = {
  pairing: {
    title: 'Connecter ce téléviseur',
    how: 'À l’accueil, ouvrez les réglages, puis la page du téléviseur, et saisissez ce code.',
    noServer: 'Pas de connexion. Nouvel essai…',
  },
  now: 'Appel en cours',
  last: 'Dernier appel',
  earlier: 'Également appelés',
  reception: 'Accueil',
  spoken: 'Numéro {{number}}, veuillez vous rendre en {{room}}.',
  spokenReception: 'Numéro {{number}}, veuillez venir à l’accueil.',
  welcome: 'Bienvenue',
  welcomeHint: 'Votre numéro s’affiche ici quand c’est votre tour.',
  next: 'Prochains numéros',
  nobody: 'Personne n’attend',
  pausedUntil: 'Pause jusqu’à {{time}}',
  scan: 'Scannez et attendez où vous voulez',
  stale: 'Pas de connexion. L’affichage n’est peut-être plus à jour\u00a0: écoutez l’accueil.',
  staleSince: 'Mis à jour à {{time}}',
  sound: {start: 'Activer le son', chime: 'Carillon', speech: 'Carillon et voix', off: 'Muet'},
  settings: {
    intro:
      'Le téléviseur affiche les numéros et les salles, jamais les noms. Tout écran doté d’un navigateur convient.',
    connect: 'Connecter un téléviseur',
    open: 'Sur le téléviseur, ouvrez cette adresse\u00a0:',
    code: 'Quel code le téléviseur affiche-t-il\u00a0?',
    name: 'Où se trouve-t-il\u00a0?',
    defaultName: 'Salle d’attente',
    pair: 'Connecter',
    paired: 'Connecté. Le carillon, la voix et la langue se règlent sur le téléviseur.',
    list: 'Téléviseurs connectés',
    none: 'Aucun téléviseur connecté',
    since: 'Connecté le {{day}}',
    revoke: 'Déconnecter',
    revokeNamed: 'Déconnecter {{name}}',
    revokeBody: 'Il cesse aussitôt d’afficher les appels. Un nouveau code permet de le reconnecter.',
  },
  problems: {
    unknown_pairing_code:
      'Aucun téléviseur n’affiche ce code. Vérifiez les 6 caractères\u00a0: il change toutes les 10 minutes.',
    display_limit: 'La limite est de 20 téléviseurs. Déconnectez-en un d’abord.',
  },
};
