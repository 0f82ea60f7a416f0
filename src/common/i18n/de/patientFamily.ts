import type {patientFamily as english} from '../en/patientFamily';
import type {Words} from '../words';

export const patientFamily: Words<typeof english> = {
  family: {
    forWhom: 'Für wen?',
    someoneElse: 'Jemand anderes',
    forget: '{{name}} nicht mehr vorschlagen',
    tickets: 'Alle auf diesem Gerät',
    called: '{{name}} ist dran',
    checkInAll: 'Gemeinsam einchecken',
    together: 'Für {{names}}. Dieses Handy zeigt dann jede Wartezeit und jeden Aufruf.',
    checkInOnly: 'Nur {{name}} einchecken',
    lastFree: 'Mit diesem Gerät sind hier {{limit}} Termine zugleich möglich. Dies ist der letzte.',
    phoneForMore: 'Für weitere Termine rufen Sie bitte die Praxis an.',
  },
};
