import 'moment/locale/tr';
import {patientApp} from './patientApp';
import {patientMessages} from './patientMessages';
import {patientVisit} from './patientVisit';

export const words = {...patientApp, ...patientVisit, ...patientMessages};
