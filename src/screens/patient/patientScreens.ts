import {lazy, type ComponentType} from 'react';
import type {PatientRoutes, PatientScreenProps} from '../../common/routes';
import {inFrontOnly} from './shared/inFrontOnly';
import PracticeHome from './PracticeHome/PracticeHome';

/** All but the first page's screens are `lazy`, to keep that page small. */
export const PATIENT_SCREENS: {[Name in keyof PatientRoutes]: ComponentType<PatientScreenProps<Name>>} = {
  PracticeHome: inFrontOnly(PracticeHome),
  Privacy: lazy(() => import('./Privacy/Privacy')),
  JoinQueue: lazy(() => import('./JoinQueue/JoinQueue')),
  MyWait: lazy(() => import('./MyWait/MyWait')),
  Forms: lazy(() => import('./Forms/Forms')),
  FillForm: lazy(() => import('./FillForm/FillForm')),
  ClaimTicket: lazy(() => import('./ClaimTicket/ClaimTicket')),
  Chat: lazy(() => import('./Chat/Chat')),
  Prescription: lazy(() => import('./Prescription/Prescription')),
  Book: lazy(() => import('./Book/Book')),
  MyAppointments: lazy(() => import('./MyAppointments/MyAppointments')),
};
