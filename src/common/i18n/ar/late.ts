import {patientFamily} from './patientFamily';
import {patientAbsence} from './patientAbsence';
import {patientBooking} from './patientBooking';
import {patientForms} from './patientForms';
import {patientMessages} from './patientMessages';
import {patientPrivacy} from './patientPrivacy';
import {patientRequests} from './patientRequests';
import {patientVisit} from './patientVisit';
import {patientLink} from './patientLink';

export const words = {
  ...patientLink,
  ...patientFamily,
  ...patientAbsence,
  ...patientBooking,
  ...patientForms,
  ...patientMessages,
  ...patientPrivacy,
  ...patientRequests,
  ...patientVisit,
};
