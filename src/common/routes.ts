import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {NavigatorScreenParams, PathConfigMap} from '@react-navigation/native';
import type {StackNavigationProp, StackScreenProps} from '@react-navigation/stack';

type InPractice<More = unknown> = {code: string} & More;

export type PatientRoutes = {
  PracticeHome: InPractice;
  JoinQueue: InPractice<{queueId?: string}>;
  MyWait: InPractice<{ticketId: string}>;
  ClaimTicket: InPractice<{token: string}>;
  /** The token stands after the URL's `#`: see `linking.ts`. */
  OpenLink: InPractice<{token: string}>;
  Chat: InPractice;
  /** With `moveFrom`, the booking that is being moved. */
  Book: InPractice<{moveFrom?: string; kind?: string}>;
  MyAppointments: InPractice;
  Prescription: InPractice;
  Requests: InPractice;
  NewRequest: InPractice<{kind: string}>;
  Forms: InPractice;
  /** With `invitation`, the card that says whom it is for: a name has no place in a URL. */
  FillForm: InPractice<{formId: string; invitation?: string}>;
  Privacy: InPractice;
};

export type SettingsRoutes = {
  SettingsHome: undefined;
  Setup: undefined;
  Exchange: undefined;
  Website: undefined;
  Practice: undefined;
  Queues: undefined;
  Rooms: undefined;
  Hours: undefined;
  Schedule: undefined;
  Kinds: undefined;
  BookingRules: undefined;
  ChatSettings: undefined;
  RequestSettings: undefined;
  FormList: undefined;
  /** `new` for a new one, which may copy a starter form. */
  FormEditor: {formId: string; starter?: string};
  Workflows: undefined;
  Branding: undefined;
  PracticeSoftware: undefined;
  Displays: undefined;
  Statistics: undefined;
  Team: undefined;
  Security: undefined;
  Account: undefined;
};

export type StaffRoutes = {
  /** With `ticketId` or `bookingId`, these two open that record. */
  Board: {ticketId?: string} | undefined;
  MyRoom: undefined;
  Appointments: {day?: string; bookingId?: string} | undefined;
  /** With `ticketId`, opens or starts the chat with that ticket's patient. */
  StaffChat: {threadId?: string; ticketId?: string} | undefined;
  Prescriptions: undefined;
  Inbox: undefined;
  Settings: NavigatorScreenParams<SettingsRoutes> | undefined;
};

export type RootRoutes = PatientRoutes & {
  FindPractice: undefined;
  Staff: NavigatorScreenParams<StaffRoutes> | undefined;
  Display: undefined;
};

export type RootNavigation = StackNavigationProp<RootRoutes>;
export type PatientScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;
export type StaffTabProps<Name extends keyof StaffRoutes> = BottomTabScreenProps<StaffRoutes, Name>;
export type SettingsScreenProps<Name extends keyof SettingsRoutes> = StackScreenProps<SettingsRoutes, Name>;

/** Every screen's URL. The server answers `/`, `/p/*`, `/staff/*` and `/tv` with the app. */
export const SCREEN_PATHS: PathConfigMap<RootRoutes> = {
  FindPractice: '',
  PracticeHome: 'p/:code',
  JoinQueue: 'p/:code/join',
  MyWait: 'p/:code/wait/:ticketId',
  ClaimTicket: 'p/:code/claim/:token',
  OpenLink: 'p/:code/link',
  Chat: 'p/:code/chat',
  Book: 'p/:code/book',
  MyAppointments: 'p/:code/appointments',
  Prescription: 'p/:code/prescription',
  Requests: 'p/:code/requests',
  NewRequest: 'p/:code/requests/:kind',
  Forms: 'p/:code/forms',
  FillForm: 'p/:code/forms/:formId',
  Privacy: 'p/:code/privacy',
  Display: 'tv',
  Staff: {
    path: 'staff',
    screens: {
      Board: 'board',
      MyRoom: 'room',
      StaffChat: 'chat/:threadId?',
      Appointments: 'appointments',
      Prescriptions: 'prescriptions',
      Inbox: {path: 'inbox', alias: ['forms']},
      Settings: {
        path: 'settings',
        initialRouteName: 'SettingsHome',
        screens: {
          SettingsHome: '',
          Setup: 'setup',
          Exchange: 'import',
          Website: 'website',
          Practice: 'practice',
          Queues: 'queues',
          Rooms: 'rooms',
          Hours: 'hours',
          Schedule: 'schedule',
          Kinds: 'kinds',
          BookingRules: 'booking',
          ChatSettings: 'chat',
          RequestSettings: 'requests',
          FormList: 'forms',
          FormEditor: 'forms/:formId',
          Workflows: 'workflows',
          Branding: 'branding',
          PracticeSoftware: 'software',
          Displays: 'tv',
          Statistics: 'statistics',
          Team: 'team',
          Security: 'security',
          Account: 'account',
        },
      },
    },
  },
};
