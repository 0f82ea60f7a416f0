import type {SettingsRoutes, StaffRoutes} from '#common/routes';
import type {Scenes} from './scene';

type StaffScreen = 'Staff' | 'Display' | Exclude<keyof StaffRoutes, 'Settings'> | keyof SettingsRoutes;

/** `Staff` stands for the screens in front of the tabs: Sign in and Create practice. */
export const STAFF_SCENES: Record<StaffScreen, Scenes> = {
  Staff: {
    usual: {as: 'stranger'},
    code: {
      as: 'stranger',
      steps: [{type: 'empfang@praxis.example', into: 'staff.account.signIn.email'}, {key: 'Enter'}],
    },
    createPractice: {in: 'fresh', as: 'applicant'},
  },
  Display: {
    usual: {as: 'tv'},
    pairing: {as: 'stranger'},
    empty: {in: 'fresh', as: 'tv'},
    full: {in: 'crowded', as: 'tv'},
  },
  Board: {
    usual: {},
    empty: {in: 'fresh'},
    full: {in: 'crowded'},
    ticket: {steps: [{pressNamed: /Ayşe Yılmaz/}]},
    ticketMenu: {steps: [{pressNamed: /Ayşe Yılmaz/}, {press: 'staff.board.group.more'}]},
    walkIn: {steps: [{key: 'w'}]},
    pause: {steps: [{key: 'p'}]},
    broadcast: {steps: [{key: 'm'}]},
    help: {steps: [{key: '?'}]},
    offline: {condition: 'offline'},
    failed: {condition: 'failed'},
  },
  // Not Raum 1, whose visit the board's write ends.
  MyRoom: {usual: {}, chosen: {steps: [{pressNamed: /^Raum 3/}, {press: 'staff.myRoom.start'}]}},
  StaffChat: {
    usual: {},
    thread: {withParam: 'threadId'},
    empty: {in: 'fresh'},
    full: {in: 'crowded', withParam: 'threadId'},
  },
  Appointments: {
    usual: {},
    week: {steps: [{press: 'staff.appointments.spans.week'}]},
    booking: {steps: [{pressNamed: /Renate Vogel/}]},
    new: {steps: [{press: 'staff.appointments.newBooking'}]},
    absence: {in: 'planned', steps: [{pressNamed: /^Dr. Albers: /}]},
    series: {in: 'fresh', steps: [{press: 'staff.appointments.addSlots'}]},
    empty: {in: 'fresh'},
    full: {in: 'crowded'},
  },
  Prescriptions: {
    usual: {},
    decline: {steps: [{press: 'staff.inbox.decline'}]},
    empty: {in: 'fresh'},
    full: {in: 'crowded'},
  },
  Inbox: {
    usual: {},
    answers: {steps: [{press: 'staff.inbox.readForm'}]},
    ask: {steps: [{press: 'staff.inbox.askBack'}]},
  },
  RequestSettings: {usual: {}},
  PracticeSoftware: {usual: {}, values: {steps: [{press: 'staff.gdt.setup.change'}]}},
  SettingsHome: {usual: {}},
  Setup: {usual: {in: 'fresh'}},
  Practice: {usual: {}, delete: {in: 'crowded', steps: [{press: 'staff.settings.delete.button'}]}},
  Queues: {
    usual: {},
    add: {steps: [{press: 'staff.queues.add'}]},
    reasons: {steps: [{press: 'staff.queues.reasons.edit'}]},
    full: {in: 'crowded'},
  },
  Rooms: {usual: {}, empty: {in: 'fresh'}, full: {in: 'crowded'}},
  Hours: {usual: {}, empty: {in: 'fresh'}},
  Schedule: {usual: {}, week: {steps: [{press: 'staff.schedule.start'}]}},
  BookingRules: {usual: {}},
  ChatSettings: {usual: {}},
  FormList: {usual: {}, empty: {in: 'fresh'}},
  FormEditor: {usual: {}, full: {in: 'crowded'}},
  Kinds: {
    usual: {},
    starters: {steps: [{press: 'staff.kinds.starters.open'}]},
    listed: {in: 'planned'},
    add: {steps: [{press: 'staff.kinds.add'}]},
  },
  Workflows: {usual: {}, add: {steps: [{press: 'staff.workflows.add'}]}},
  Exchange: {usual: {}},
  Website: {usual: {}},
  Branding: {usual: {}},
  Displays: {usual: {}},
  Statistics: {usual: {}, empty: {in: 'fresh'}},
  Team: {usual: {}, full: {in: 'crowded'}},
  Security: {usual: {}},
  Account: {usual: {}},
};
