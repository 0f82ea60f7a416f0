import {lazy, type ComponentType} from 'react';
import {usePatientsToPhone} from '../../common/data/staff/bookingCancellations';
import {useOpenPrescriptions, useUnreadForms, useUnreadMessages} from '../../common/data/staff/deskInbox';
import type {SettingsRoutes, SettingsScreenProps, StaffRoutes, StaffTabProps} from '../../common/routes';

export interface StaffTab<Name extends keyof StaffRoutes> {
  screen: ComponentType<StaffTabProps<Name>>;
  /** The number on the tab. Runs for as long as the staff screens are open, whichever tab shows. */
  useBadge?: () => number;
}

export interface SettingsPage<Name extends keyof SettingsRoutes> {
  screen: ComponentType<SettingsScreenProps<Name>>;
  adminOnly?: true;
}

/** Their order, icons and titles are in `places.ts`. */
export const STAFF_TABS: {[Name in Exclude<keyof StaffRoutes, 'Settings'>]: StaffTab<Name>} = {
  Board: {screen: lazy(() => import('./Board/Board'))},
  Submissions: {screen: lazy(() => import('./Submissions/Submissions')), useBadge: useUnreadForms},
  StaffChat: {screen: lazy(() => import('./StaffChat/StaffChat')), useBadge: useUnreadMessages},
  Prescriptions: {screen: lazy(() => import('./Prescriptions/Prescriptions')), useBadge: useOpenPrescriptions},
  Appointments: {screen: lazy(() => import('./Appointments/Appointments')), useBadge: usePatientsToPhone},
};

export const SETTINGS_PAGES: {[Name in keyof SettingsRoutes]: SettingsPage<Name>} = {
  Setup: {screen: lazy(() => import('./Setup/Setup'))},
  Displays: {screen: lazy(() => import('./Displays/Displays'))},
  FormList: {screen: lazy(() => import('./FormList/FormList'))},
  FormEditor: {screen: lazy(() => import('./FormEditor/FormEditor'))},
  Branding: {screen: lazy(() => import('./Branding/Branding')), adminOnly: true},
  ChatSettings: {screen: lazy(() => import('./ChatSettings/ChatSettings'))},
  Workflows: {screen: lazy(() => import('./Workflows/Workflows'))},
  Statistics: {screen: lazy(() => import('./Statistics/Statistics')), adminOnly: true},
  SettingsHome: {screen: lazy(() => import('./SettingsHome/SettingsHome'))},
  Practice: {screen: lazy(() => import('./Practice/Practice')), adminOnly: true},
  Team: {screen: lazy(() => import('./Team/Team')), adminOnly: true},
  Security: {screen: lazy(() => import('./Security/Security'))},
  Account: {screen: lazy(() => import('./Account/Account'))},
  Queues: {screen: lazy(() => import('./Queues/Queues'))},
  Rooms: {screen: lazy(() => import('./Rooms/Rooms'))},
  Hours: {screen: lazy(() => import('./Hours/Hours'))},
  BookingRules: {screen: lazy(() => import('./BookingRules/BookingRules')), adminOnly: true},
};
