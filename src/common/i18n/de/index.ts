import 'moment/locale/de';
import {patientApp} from './patientApp';
import {patientMessages} from './patientMessages';
import {patientVisit} from './patientVisit';

export const words = {...patientApp, ...patientVisit, ...patientMessages};
