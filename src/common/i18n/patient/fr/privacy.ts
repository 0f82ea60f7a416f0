import type {Words} from '../../words';
import type {privacy as english} from '../en/privacy';

export const privacy: Words<typeof english> = {
  delete: {
    button: 'Supprimer mes données',
    question: 'Supprimer toutes vos données ?',
    warning:
      'Vous perdez votre place dans la file, vos rendez-vous sont annulés et vos messages, demandes et formulaires supprimés : dans tous les cabinets et sur cet appareil. Cette action est irréversible.',
    confirm: 'Tout supprimer',
    done: 'Vos données sont supprimées.',
    onlyOnServer:
      'Supprimées dans les cabinets, mais le stockage de cet appareil n’a pas pu être vidé. Videz-le dans ses réglages.',
  },
};
