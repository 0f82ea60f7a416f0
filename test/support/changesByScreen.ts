import type {Page} from '@playwright/test';
import type {STAFF_SCENES} from './catalogue/staffScenes';
import type {Client} from './client';
import {chooseInTicket} from './board';
import {button, chooseFromMore, inDialog} from './locators';

/** A record as the API has it. `list` holds it as `items`, unless it is read at `path` itself. */
interface Stored {
  path: string;
  list?: string;
  /** For a record that is replaced as a whole, with the `fields` that are always sent. */
  whole?: {store: (changes) => Promise<unknown>; load: () => Promise<Record<string, unknown>>; fields: string[]};
}

/** `name` is the field in the API, `label` its control on the screen. */
interface Input<Values> {
  name: string;
  label: string | RegExp;
  values: Values;
}

interface Change {
  /** Finds or makes the record in the catalogue's usual practice. */
  record: (admin: Client, params: Record<string, string>) => Promise<Stored>;
  open?: (page: Page) => Promise<unknown>;
}

/** A form over a stored record. */
export interface Editing extends Change {
  /** What this desk types, and what a colleague stores first and second. */
  typed: Input<[mine: string, first: string | number, second: string | number]>;
  /** A field that only the colleague changes. Without a label it is not on the screen. */
  untouched?: {name: string; value: unknown; label?: string | RegExp};
  save?: string;
  /** What the form offers after a colleague has deleted the record. */
  ifDeleted?: 'savesAsNew' | 'keepsText';
}

/** A press that acts at once, or after a question. */
export interface Pressing extends Change {
  /** What a colleague changed, unseen by this desk. */
  meanwhile: object;
  press: (page: Page) => Promise<unknown>;
}

const practice = async (): Promise<Stored> => ({path: '/practice'});

const itemOf =
  (list: string, is: (item) => boolean, route = list) =>
  async (admin: Client) => ({list, path: `${route}/${(await admin.get(list)).items.find(is).id}`});

const added = (list: string, body: object) => async (admin: Client) => ({
  list,
  path: `${list}/${(await admin.post(list, body)).id}`,
});

const addedKind = (name: string) => async (admin: Client) => {
  const [{id}] = (await admin.get('/queues')).items;
  return added('/kinds', {name, minutes: 15, queueIds: [id], online: false})(admin);
};

const deleting = (name: string | RegExp) => async (page: Page) => {
  await button(page, name).click();
  await inDialog(page, 'Delete').click();
};

const QUESTION = {key: 'a', label: 'Allergien?', type: 'text'};

/**
 * What each staff screen of the catalogue changes, for `changedMeanwhile.spec.ts`. A screen that changes no stored record has an
 * empty list, which the test holds against the screen's source.
 */
export const CHANGES_BY_SCREEN: Record<keyof typeof STAFF_SCENES, (Editing | Pressing)[]> = {
  Staff: [],
  Display: [],
  Board: [
    {
      record: itemOf('/tickets', ({patientName}) => patientName === 'Hannelore Fuchs'),
      async open(page) {
        await button(page, /Hannelore Fuchs/)
          .first()
          .click();
        await chooseInTicket(page, 'Edit');
      },
      typed: {name: 'note', label: /^Note/, values: ['Rollstuhl', 'Hört schlecht', 'Mit Begleitung']},
      untouched: {name: 'phone', label: /^Phone/, value: '040 66969 124'},
    },
  ],
  MyRoom: [
    {
      record: itemOf('/tickets', ({patientName}) => patientName === 'Helga Brandt'),
      async open(page) {
        await page.getByRole('radio', {name: 'Raum 1'}).click();
        await button(page, 'Open my room').click();
        await button(page, 'Done, call next').waitFor();
      },
      meanwhile: {state: 'done'},
      press: page => button(page, 'Done, call next').click(),
    },
  ],
  StaffChat: [],
  Appointments: [
    {
      async record(admin) {
        const {list, path} = await itemOf('/bookings', ({name}) => name === 'Renate Vogel')(admin);
        return {list, path: `${path}/details`};
      },
      async open(page) {
        await button(page, /Renate Vogel/).click();
        await chooseFromMore(page, 'Correct details');
      },
      typed: {name: 'reason', label: /^Reason/, values: ['Husten', 'Fieber', 'Impfung']},
      untouched: {name: 'phone', label: /^Phone/, value: '040 66969 002'},
    },
    {
      async record(admin) {
        const list = '/slots?from=2027-02-01&until=2027-02-01';
        return itemOf(list, ({booking}) => booking?.name === 'Renate Vogel', '/slots')(admin);
      },
      meanwhile: {state: 'cancelled'},
      async press(page) {
        await button(page, /Renate Vogel/).focus();
        for (const key of ['-', 'Enter']) await page.keyboard.press(key);
      },
    },
  ],
  Prescriptions: [
    {
      record: itemOf('/prescriptions', ({patientName}) => patientName === 'Marco Ferrari'),
      meanwhile: {state: 'ready', pickup: 'paper'},
      press: page =>
        page.getByRole('article', {name: 'Marco Ferrari'}).getByRole('button', {name: 'Card first'}).click(),
    },
  ],
  Inbox: [],
  RequestSettings: [
    {
      record: practice,
      meanwhile: {requestKinds: ['prescription', 'referral', 'callback']},
      press: page => page.getByRole('switch', {name: 'Referral'}).click(),
    },
  ],
  PracticeSoftware: [],
  SettingsHome: [],
  Setup: [],
  Exchange: [],
  Website: [],
  Practice: [
    {
      record: practice,
      typed: {name: 'address', label: /^Address/, values: ['Mühlweg 4', 'Mühlweg 5', 'Mühlweg 6']},
      untouched: {name: 'phone', label: /^Phone/, value: '040 66969 001'},
    },
  ],
  Queues: [
    {
      record: added('/queues', {name: 'Akut'}),
      open: page => button(page, /^Edit Akut/).click(),
      typed: {name: 'name', label: 'Queue name', values: ['Akut Nord', 'Akut Ost', 'Akut West']},
      untouched: {name: 'avgMinutes', label: /^How many minutes/, value: 17},
      ifDeleted: 'savesAsNew',
    },
    {record: added('/queues', {name: 'Impfen'}), meanwhile: {name: 'Dr. Roth'}, press: deleting('Delete Impfen')},
  ],
  Rooms: [
    {
      record: added('/rooms', {name: 'EKG'}),
      open: page => button(page, /^Rename EKG/).click(),
      typed: {name: 'name', label: 'Room name', values: ['EKG 1', 'EKG 2', 'EKG 3']},
      untouched: {name: 'status', value: 'busy'},
      ifDeleted: 'savesAsNew',
    },
    {record: added('/rooms', {name: 'Lager'}), meanwhile: {status: 'busy'}, press: deleting('Delete Lager')},
  ],
  Hours: [
    {
      async record(admin) {
        const stored = await added('/queues', {name: 'Abends'})(admin);
        await admin.patch(stored.path, {hours: [{weekday: 1, from: '17:00', until: '19:00'}]});
        return stored;
      },
      open: page => page.getByLabel('For which queue?').selectOption({label: 'Abends'}),
      typed: {name: 'earlyJoinMinutes', label: /^How many minutes before/, values: ['25', 35, 45]},
      untouched: {name: 'hours', value: [{weekday: 2, from: '17:00', until: '20:00'}]},
      ifDeleted: 'keepsText',
    },
  ],
  Schedule: [
    {
      async record(admin) {
        const path = `/queues/${(await admin.post('/queues', {name: 'Dr. Lang'})).id}/schedule`;
        const store = ({minutes}) => admin.put(path, {week: [{weekday: 1, from: '17:00', until: '18:00', minutes}]});
        await store({minutes: 60});
        const load = async () => (await admin.get('/schedules')).items.at(-1).week[0];
        return {path, whole: {store, load, fields: ['week', 'from']}};
      },
      open: page => page.getByRole('radio', {name: 'Dr. Lang'}).click(),
      typed: {name: 'minutes', label: 'Monday: minutes a slot', values: ['25', 35, 45]},
    },
  ],
  BookingRules: [
    {
      record: practice,
      meanwhile: {bookingHorizonDays: 14},
      press: page => page.getByLabel('How far ahead can patients book?').selectOption({label: '180 days'}),
    },
  ],
  ChatSettings: [
    {
      record: added('/saved-replies', {text: 'Bis dann'}),
      open: page => button(page, /^Edit: Bis /).click(),
      typed: {name: 'text', label: 'What should the reply say?', values: ['Bis gleich', 'Bis bald', 'Bis morgen']},
      ifDeleted: 'savesAsNew',
    },
    {
      record: added('/saved-replies', {text: 'Danke'}),
      meanwhile: {text: 'Vielen Dank'},
      press: deleting('Delete: Danke'),
    },
  ],
  FormList: [
    {
      record: added('/forms', {title: 'Entwurf', fields: [QUESTION]}),
      meanwhile: {published: true},
      press: deleting('Delete: Entwurf'),
    },
  ],
  FormEditor: [
    {
      async record(admin, params) {
        const stored = await added('/forms', {title: 'Anamnese', fields: [QUESTION], published: true})(admin);
        params.formId = stored.path.split('/')[2];
        return stored;
      },
      typed: {name: 'title', label: 'What is the form called?', values: ['Anamnese A', 'Anamnese B', 'Anamnese C']},
      untouched: {name: 'published', value: false},
      ifDeleted: 'savesAsNew',
    },
  ],
  Kinds: [
    {
      record: addedKind('EKG'),
      open: page => button(page, /^Edit: EKG/).click(),
      typed: {name: 'name', label: 'What is it called?', values: ['EKG in Ruhe', 'EKG kurz', 'EKG lang']},
      untouched: {name: 'minutes', value: 25},
      ifDeleted: 'savesAsNew',
    },
    {record: addedKind('Hörtest'), meanwhile: {minutes: 40}, press: deleting('Delete: Hörtest')},
  ],
  Workflows: [
    {
      record: added('/workflows', {trigger: 'ticket_called', action: 'send_chat', payload: 'Bitte klopfen'}),
      open: page => button(page, /^Edit: .*“Bitte /).click(),
      typed: {
        name: 'payload',
        label: 'What should the message say?',
        values: ['Bitte eintreten', 'Bitte warten', 'Bitte läuten'],
      },
      untouched: {name: 'enabled', value: false},
      ifDeleted: 'savesAsNew',
    },
    {
      record: added('/workflows', {trigger: 'ticket_called', action: 'send_chat', payload: 'Test'}),
      meanwhile: {payload: 'Die Karte, bitte'},
      press: deleting(/^Delete: .*“Test”/),
    },
  ],
  Branding: [
    {
      record: practice,
      typed: {name: 'primaryColor', label: 'Or enter a colour code', values: ['#112233', '#445566', '#778899']},
      untouched: {name: 'city', value: 'Altona'},
      save: 'Save colour',
    },
  ],
  Displays: [],
  Statistics: [],
  Team: [
    {
      record: itemOf('/members', ({email}) => email === 'empfang@praxis.example'),
      meanwhile: {role: 'admin'},
      async press(page) {
        await button(page, 'Actions for empfang@praxis.example').click();
        await page.getByRole('menuitem', {name: 'Remove from team'}).click();
        await inDialog(page, 'Remove').click();
      },
    },
  ],
  Security: [],
  Account: [],
};

export const write = (admin: Client, {path, whole}: Stored, changes: object) =>
  whole ? whole.store(changes) : admin.patch(path, changes);

export async function read(admin: Client, {path, list, whole}: Stored) {
  if (whole) return whole.load();
  return list ? (await admin.get(list)).items.find(({id}) => path.includes(id)) : admin.get(path);
}
