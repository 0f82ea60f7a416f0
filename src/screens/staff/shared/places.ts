import {createContext, use} from 'react';
import {useStaffWords} from '#common/i18n';
import type {SettingsRoutes, StaffRoutes} from '#common/routes';
import type {IconName} from '#components/ui/Icon';

/** In the order of the bar. */
export const TAB_ICONS: Record<keyof StaffRoutes, IconName> = {
  Board: 'columns',
  MyRoom: 'user-check',
  StaffChat: 'message-circle',
  Appointments: 'calendar',
  Prescriptions: 'file-plus',
  Inbox: 'inbox',
  Settings: 'settings',
};

export type SettingsTopic = Exclude<keyof SettingsRoutes, 'SettingsHome' | 'FormEditor'>;

const SETTINGS_GROUPS = {
  practice: {
    Setup: 'check-circle',
    Practice: 'home',
    Hours: 'clock',
    Schedule: 'repeat',
    Branding: 'droplet',
    PracticeSoftware: 'folder',
    Website: 'globe',
    Exchange: 'upload',
  },
  waiting: {Queues: 'list', Rooms: 'grid', Displays: 'tv', Statistics: 'bar-chart-2'},
  patients: {
    Kinds: 'tag',
    BookingRules: 'calendar',
    ChatSettings: 'message-circle',
    RequestSettings: 'inbox',
    FormList: 'clipboard',
    Workflows: 'zap',
  },
  people: {Team: 'users', Security: 'shield', Account: 'user'},
} satisfies Record<string, Partial<Record<SettingsTopic, IconName>>>;

/** The settings pages that this member may open. */
export const OpenPagesContext = createContext<readonly string[]>([]);

export function useSettingsGroups(): {title: string; topics: [SettingsTopic, IconName][]}[] {
  const t = useStaffWords();
  const openPages = use(OpenPagesContext);
  return Object.entries(SETTINGS_GROUPS)
    .map(([group, icons]) => ({
      title: t(`shell.groups.${group as keyof typeof SETTINGS_GROUPS}`),
      topics: (Object.entries(icons) as [SettingsTopic, IconName][]).filter(([name]) => openPages.includes(name)),
    }))
    .filter(({topics}) => topics.length > 0);
}
