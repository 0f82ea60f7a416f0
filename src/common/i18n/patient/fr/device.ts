import type {Words} from '../../words';
import type {device as english} from '../en/device';

export const device: Words<typeof english> = {
  notDownloaded: {
    title: 'Cette page nécessite une connexion',
    hint: 'Elle s’ouvrira d’elle-même dès que vous serez de nouveau en ligne.',
  },
  crashed: {
    title: 'Un problème est survenu',
    body: 'Cette page n’a pas pu s’afficher. Votre place dans la file et tout ce que vous avez déjà envoyé sont conservés.',
    tryAgain: 'Réessayer',
    startOver: 'Revenir au début',
  },
};
