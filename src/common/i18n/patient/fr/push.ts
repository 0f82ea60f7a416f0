import type {Words} from '../../words';
import type {push as english} from '../en/push';

export const push: Words<typeof english> = {
  keepOpen: 'Gardez cette page ouverte',
  why: 'Sinon, nous ne pourrons pas vous prévenir quand ce sera votre tour.',
  turnOn: 'Activer les notifications',
  blocked: 'Ou autorisez les notifications dans vos réglages.',
  soundOff: 'Le son est coupé\u00a0: vous n’entendriez pas l’appel',
  soundOn: 'Activer le son',
  screenOff: 'Votre écran peut s’éteindre',
  screenOn: 'Garder l’écran allumé',
  open: 'Ouvrir',
  channels: {calls: 'Votre tour', updates: 'Messages et rappels'},
};
