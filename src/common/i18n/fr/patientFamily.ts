import type {patientFamily as english} from '../en/patientFamily';
import type {Words} from '../words';

export const patientFamily: Words<typeof english> = {
  family: {
    forWhom: 'Pour qui\u00a0?',
    someoneElse: 'Quelqu’un d’autre',
    forget: 'Oublier {{name}} sur cet appareil',
    tickets: 'Toutes les personnes sur cet appareil',
    called: 'C’est le tour de {{name}}',
    checkInAll: 'S’enregistrer ensemble',
    together: 'Pour {{names}}. Ce téléphone suivra ensuite chaque personne.',
    checkInOnly: 'Enregistrer seulement {{name}}',
    lastFree: 'Cet appareil peut avoir ici {{limit}} rendez-vous à la fois. Celui-ci sera le dernier.',
    phoneForMore: 'Pour en prendre davantage, appelez le cabinet.',
  },
};
