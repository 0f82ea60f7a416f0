import type {Words} from '../../words';
import type {push as english} from '../en/push';

export const push: Words<typeof english> = {
  keepOpen: 'Gardez cette page ouverte',
  why: 'Sinon, nous ne pourrons pas vous prévenir quand ce sera votre tour.',
  turnOn: 'Activer les notifications',
  blocked: 'Ou autorisez les notifications dans vos réglages.',
  open: 'Ouvrir',
  channels: {calls: 'Votre tour', updates: 'Messages et rappels'},
};
