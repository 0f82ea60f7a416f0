import type {ComponentType} from 'react';
import {usePatientsToPhone} from '#common/data/staff/bookingCancellations';
import {useChatTab, useInboxTab, usePrescriptionsTab, type TabCounts} from '#common/data/staff/deskInbox';
import type {SettingsRoutes, SettingsScreenProps, StaffRoutes, StaffTabProps} from '#common/routes';
import {lateScreen, type Late} from '#screens/lateScreen';

export interface StaffTab<Name extends keyof StaffRoutes> {
  screen: Late<StaffTabProps<Name>>;
  /** The number on the tab. Runs for as long as the staff screens are open, whichever tab shows. */
  useBadge?: () => number | TabCounts;
}

export interface SettingsPage<Name extends keyof SettingsRoutes> {
  screen: ComponentType<SettingsScreenProps<Name>>;
  adminOnly?: true;
}

/** Their order, icons and titles are in `places.ts`. */
export const STAFF_TABS: {[Name in Exclude<keyof StaffRoutes, 'Settings'>]: StaffTab<Name>} = {
  Board: {screen: lateScreen(() => import('./Board/Board'))},
  MyRoom: {screen: lateScreen(() => import('./MyRoom/MyRoom'))},
  Inbox: {screen: lateScreen(() => import('./Inbox/Inbox')), useBadge: useInboxTab},
  StaffChat: {screen: lateScreen(() => import('./StaffChat/StaffChat')), useBadge: useChatTab},
  Prescriptions: {screen: lateScreen(() => import('./Prescriptions/Prescriptions')), useBadge: usePrescriptionsTab},
  Appointments: {screen: lateScreen(() => import('./Appointments/Appointments')), useBadge: usePatientsToPhone},
};

export const SETTINGS_PAGES: {[Name in keyof SettingsRoutes]: SettingsPage<Name>} = {
  Setup: {screen: lateScreen(() => import('./Setup/Setup'))},
  Exchange: {screen: lateScreen(() => import('./Exchange/Exchange'))},
  Website: {screen: lateScreen(() => import('./Website/Website'))},
  Displays: {screen: lateScreen(() => import('./Displays/Displays'))},
  FormList: {screen: lateScreen(() => import('./FormList/FormList'))},
  FormEditor: {screen: lateScreen(() => import('./FormEditor/FormEditor'))},
  Branding: {screen: lateScreen(() => import('./Branding/Branding')), adminOnly: true},
  PracticeSoftware: {screen: lateScreen(() => import('./PracticeSoftware/PracticeSoftware'))},
  ChatSettings: {screen: lateScreen(() => import('./ChatSettings/ChatSettings'))},
  RequestSettings: {screen: lateScreen(() => import('./RequestSettings/RequestSettings'))},
  Workflows: {screen: lateScreen(() => import('./Workflows/Workflows'))},
  Statistics: {screen: lateScreen(() => import('./Statistics/Statistics')), adminOnly: true},
  SettingsHome: {screen: lateScreen(() => import('./SettingsHome/SettingsHome'))},
  Practice: {screen: lateScreen(() => import('./Practice/Practice')), adminOnly: true},
  Team: {screen: lateScreen(() => import('./Team/Team')), adminOnly: true},
  Security: {screen: lateScreen(() => import('./Security/Security'))},
  Account: {screen: lateScreen(() => import('./Account/Account'))},
  Queues: {screen: lateScreen(() => import('./Queues/Queues'))},
  Rooms: {screen: lateScreen(() => import('./Rooms/Rooms'))},
  Hours: {screen: lateScreen(() => import('./Hours/Hours'))},
  Kinds: {screen: lateScreen(() => import('./Kinds/Kinds'))},
  Schedule: {screen: lateScreen(() => import('./Schedule/Schedule'))},
  BookingRules: {screen: lateScreen(() => import('./BookingRules/BookingRules')), adminOnly: true},
};
