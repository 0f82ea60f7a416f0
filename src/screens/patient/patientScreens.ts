import type {ComponentType} from 'react';
import type {PatientRoutes, PatientScreenProps} from '#common/routes';
import {lateScreen, leadingTo} from '#screens/lateScreen';
import JoinQueue from './JoinQueue/JoinQueue';
import PracticeHome from './PracticeHome/PracticeHome';
import {inFrontOnly} from './shared/inFrontOnly';

const LATE = {
  Privacy: lateScreen(() => import('./Privacy/Privacy')),
  MyWait: lateScreen(() => import('./MyWait/MyWait')),
  Forms: lateScreen(() => import('./Forms/Forms')),
  FillForm: lateScreen(() => import('./FillForm/FillForm')),
  ClaimTicket: lateScreen(() => import('./ClaimTicket/ClaimTicket')),
  OpenLink: lateScreen(() => import('./OpenLink/OpenLink')),
  Chat: lateScreen<PatientScreenProps<'Chat'>>(() => import('./Chat/Chat')),
  Prescription: lateScreen(() => import('./Prescription/Prescription')),
  Requests: lateScreen(() => import('./Requests/Requests')),
  NewRequest: lateScreen(() => import('./NewRequest/NewRequest')),
  Book: lateScreen(() => import('./Book/Book')),
  MyAppointments: lateScreen(() => import('./MyAppointments/MyAppointments')),
};

/** Whoever waits or books comes back, perhaps offline, so their browser fetches the other screens beforehand. */
const THE_REST = {load: () => Promise.all(Object.values(LATE).map(screen => screen.load()))};

/** Only the way from a QR code to Join is part of the first page, to keep that page small. */
export const PATIENT_SCREENS: {[Name in keyof PatientRoutes]: ComponentType<PatientScreenProps<Name>>} = {
  ...LATE,
  PracticeHome: inFrontOnly(PracticeHome),
  JoinQueue: leadingTo(LATE.MyWait, JoinQueue),
  MyWait: leadingTo(THE_REST, LATE.MyWait),
  Book: leadingTo(THE_REST, LATE.Book),
};
