import type {ComponentType} from 'react';
import type {PatientRoutes, PatientScreenProps} from '../../common/routes';
import {lateScreen, leadingTo} from '../lateScreen';
import JoinQueue from './JoinQueue/JoinQueue';
import PracticeHome from './PracticeHome/PracticeHome';
import {inFrontOnly} from './shared/inFrontOnly';

const MyWait = lateScreen(() => import('./MyWait/MyWait'));

/** Only the way from a QR code to Join is part of the first page, to keep that page small. */
export const PATIENT_SCREENS: {[Name in keyof PatientRoutes]: ComponentType<PatientScreenProps<Name>>} = {
  PracticeHome: inFrontOnly(PracticeHome),
  Privacy: lateScreen(() => import('./Privacy/Privacy')),
  JoinQueue: leadingTo(MyWait, JoinQueue),
  MyWait,
  Forms: lateScreen(() => import('./Forms/Forms')),
  FillForm: lateScreen(() => import('./FillForm/FillForm')),
  ClaimTicket: lateScreen(() => import('./ClaimTicket/ClaimTicket')),
  Chat: lateScreen(() => import('./Chat/Chat')),
  Prescription: lateScreen(() => import('./Prescription/Prescription')),
  Book: lateScreen(() => import('./Book/Book')),
  MyAppointments: lateScreen(() => import('./MyAppointments/MyAppointments')),
};
