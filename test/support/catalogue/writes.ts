import type {PATIENT_SCENES} from './patientScenes';
import type {Step, WordKey} from './scene';
import type {STAFF_SCENES} from './staffScenes';

/** A way to change something on the server from a screen. */
export interface Write {
  /** The scene that it starts from, if not `usual`. */
  from?: string;
  /** Done once. */
  fill?: Step[];
  /** Done again for another try. The last of them sends. */
  press: (WordKey | RegExp)[];
  /** Leads back to where `press` begins. */
  back?: Step[];
}

type Screen = keyof typeof PATIENT_SCENES | keyof typeof STAFF_SCENES;

const type = (text: string, into: WordKey): Step => ({type: text, into});

/** Each screen's main writes, or why it has none to try. A new screen does not compile until it is here. */
export const WRITES: Record<Screen, Write[] | string> = {
  FindPractice: 'only reads',
  PracticeHome: [{from: 'withNews', press: ['cards.dismiss']}],
  JoinQueue: [{fill: [type('Eva Roth', 'wait.join.name'), {pressNamed: /^Dr. Albers/}], press: ['home.join']}],
  MyWait: [{press: ['wait.here']}],
  ClaimTicket: [{press: ['wait.claim.action']}],
  OpenLink: [{fill: [type('14.03.1948', 'link.birthDate')], press: ['link.open.booking']}],
  Chat: 'sends through the outbox, where a message has its key from the start',
  Book: [{from: 'confirm', fill: [type('Eva Roth', 'booking.name')], press: ['booking.confirm']}],
  MyAppointments: [{press: ['booking.cancelAppointment', 'booking.cancelAppointment']}],
  Prescription: [
    {
      fill: [type('Ibuprofen', 'requests.ask.prescription.label'), type('Eva Roth', 'requests.name')],
      press: ['requests.send'],
    },
  ],
  Requests: 'writes only for a held or expired request, or after a question',
  NewRequest: 'has the form of Prescription',
  Forms: 'only reads',
  FillForm: [
    {
      fill: [type('Eva Roth', 'forms.name'), {type: '14.03.1958', intoNamed: /geboren/}, {press: 'common.no'}],
      press: ['forms.send'],
    },
  ],
  Privacy: [{press: ['privacy.delete.button', 'privacy.delete.confirm']}],

  Staff: [
    {
      from: 'createPractice',
      fill: [type('Praxis Süd', 'staff.account.create.name'), type('Graz', 'staff.account.create.city')],
      press: ['staff.account.create.title'],
    },
  ],
  Display: 'has nothing to press',
  Board: [
    {press: ['staff.board.do.done']},
    {from: 'walkIn', fill: [type('Eva Roth', 'staff.board.walkIn.name')], press: [/^Add$/]},
  ],
  MyRoom: [{from: 'chosen', press: ['staff.myRoom.doneAndNext']}],
  StaffChat: [{from: 'thread', fill: [type('Bis gleich', 'staff.chat.reply')], press: [/^Send$/]}],
  Appointments: [{from: 'booking', press: ['staff.appointments.checkIn']}],
  Prescriptions: [{press: ['staff.inbox.askForCard']}],
  Inbox: [{from: 'ask', fill: [type('Seit wann?', 'staff.inbox.ownWords')], press: ['staff.inbox.sendQuestion']}],
  RequestSettings: 'has only switches, each set to the value that was asked for',
  PracticeSoftware: 'keeps its settings on the computer; gdt.spec has its exchange',
  SettingsHome: 'only leads on',
  Setup: 'writes only once a poster has been printed',
  Practice: [{fill: [type('040 66969 111', 'staff.settings.practice.phone')], press: ['common.save']}],
  Queues: [{from: 'add', fill: [type('Impfung', 'staff.queues.name')], press: [/^(Save|Add queue)$/]}],
  Rooms: [{fill: [type('Raum 4', 'staff.rooms.newName')], press: ['staff.rooms.add']}],
  Hours: [{fill: [{press: 'staff.hours.removeAll'}], press: ['common.save']}],
  Schedule: [{from: 'week', press: ['common.save']}],
  BookingRules: [
    {
      fill: [type('24.12.2027', 'staff.appointments.firstDay'), type('27.12.2027', 'staff.appointments.lastDay')],
      press: ['staff.appointments.rules.addClosed'],
    },
  ],
  ChatSettings: [
    {fill: [{press: 'staff.chat.replies.add'}, type('Bis bald', 'staff.chat.replies.text')], press: ['common.save']},
  ],
  FormList: [{press: [/^Unpublish/]}],
  FormEditor: [{fill: [type('Anamnese', 'staff.forms.title')], press: ['common.save']}],
  Kinds: [{from: 'add', fill: [type('EKG', 'staff.kinds.name')], press: ['common.save']}],
  Workflows: [{from: 'add', fill: [type('Willkommen', 'staff.workflows.text')], press: ['common.save']}],
  Branding: [{fill: [type('#0a7', 'staff.branding.colorCode')], press: ['staff.branding.saveColor']}],
  Displays: [{press: ['staff.display.settings.revoke', 'staff.display.settings.revoke']}],
  Exchange: 'writes only after a file was chosen, or with a switch that is set to the value asked for',
  Website: 'only reads',
  Statistics: 'only reads',
  Team: [{fill: [type('neu@praxis.example', 'staff.account.signIn.email')], press: ['staff.settings.team.send']}],
  Security: [{press: ['staff.security.factor.setUp'], back: [{key: 'Escape'}]}],
  Account: 'ends the session or the account, which leaves nobody to ask',
};
