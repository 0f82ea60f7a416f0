import {patientBooking} from './patientBooking';
import {patientMessages} from './patientMessages';
import {patientPrivacy} from './patientPrivacy';
import {patientVisit} from './patientVisit';

export const words = {...patientBooking, ...patientMessages, ...patientPrivacy, ...patientVisit};
