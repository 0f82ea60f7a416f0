import type {patientFamily as english} from '../en/patientFamily';
import type {Words} from '../words';

export const patientFamily: Words<typeof english> = {
  family: {
    forWhom: 'Per chi?',
    someoneElse: 'Un’altra persona',
    forget: 'Dimentica {{name}} su questo dispositivo',
    tickets: 'Tutte le persone su questo dispositivo',
    called: 'È il turno di {{name}}',
    checkInAll: 'Fai il check-in insieme',
    together: 'Per {{names}}. Questo telefono seguirà poi ogni persona.',
    checkInOnly: 'Check-in solo per {{name}}',
    lastFree: 'Con questo dispositivo può avere qui {{limit}} appuntamenti alla volta. Questo sarà l’ultimo.',
    phoneForMore: 'Per altri appuntamenti chiami lo studio.',
  },
};
