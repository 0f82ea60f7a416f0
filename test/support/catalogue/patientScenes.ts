import type {RootRoutes} from '#common/routes';
import type {Scenes} from './scene';

/** A screen that is added to the route table does not compile until it is here, or in `staffScenes.ts`. */
export const PATIENT_SCENES: Record<Exclude<keyof RootRoutes, 'Staff' | 'Display'>, Scenes> = {
  FindPractice: {
    usual: {as: 'regular'},
    empty: {},
    wrongCode: {steps: [{type: 'abc', into: 'home.find.code'}, {key: 'Enter'}]},
  },
  PracticeHome: {
    usual: {},
    withNews: {as: 'regular'},
    withTicket: {as: 'waiting'},
    runningLate: {in: 'late', as: 'regular'},
    empty: {in: 'fresh'},
    full: {in: 'crowded'},
    unknown: {params: {code: 'ZZZZZZ'}},
    languages: {steps: [{press: 'common.language'}]},
  },
  JoinQueue: {usual: {}, errors: {steps: [{press: 'home.join'}]}, full: {in: 'crowded'}},
  MyWait: {
    usual: {as: 'waiting'},
    leaveNow: {as: 'leaving'},
    next: {as: 'next'},
    called: {as: 'called'},
    missed: {as: 'missed'},
    full: {in: 'crowded', as: 'waiting'},
    fullCalled: {in: 'crowded', as: 'called'},
    leave: {as: 'waiting', steps: [{press: 'wait.leave.action'}]},
    travel: {as: 'waiting', steps: [{press: 'wait.travel.change'}]},
    link: {as: 'waiting', steps: [{press: 'link.share.title'}]},
    offline: {as: 'waiting', condition: 'offline'},
    loading: {as: 'waiting', condition: 'loading'},
  },
  ClaimTicket: {usual: {}},
  OpenLink: {usual: {}, gone: {params: {linkToken: 'WITHDRAWN'}}},
  Chat: {usual: {as: 'regular'}, empty: {}, full: {in: 'crowded', as: 'regular'}},
  Book: {
    kinds: {in: 'planned'},
    timesOfKind: {in: 'planned', steps: [{pressNamed: /30/}]},
    usual: {},
    confirm: {steps: [{press: 'booking.takeNext'}]},
    empty: {in: 'fresh'},
    full: {in: 'crowded'},
  },
  MyAppointments: {
    usual: {as: 'regular'},
    runningLate: {in: 'late', as: 'regular'},
    empty: {},
    full: {in: 'crowded', as: 'regular'},
  },
  Prescription: {usual: {}, requests: {as: 'regular'}, full: {in: 'crowded', as: 'regular'}},
  Requests: {usual: {as: 'regular'}, empty: {}},
  NewRequest: {usual: {params: {kind: 'callback'}}},
  Forms: {usual: {as: 'regular'}, empty: {in: 'fresh'}},
  FillForm: {usual: {}, errors: {in: 'crowded', steps: [{press: 'forms.send'}]}},
  Privacy: {usual: {}, withData: {as: 'regular'}, delete: {steps: [{press: 'privacy.delete.button'}]}},
};
