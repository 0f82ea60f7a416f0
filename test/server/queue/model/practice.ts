import {MONDAY_MORNING} from '#test/support/server';
import {openWaitingRoom} from '#test/support/waitingRoom';

export const ACTIVE = ['waiting', 'called', 'in_room'];
const DAYS = {from: '2027-02-01', until: '2027-02-03'};
const SLOTS = `slots?from=${DAYS.from}&until=${DAYS.until}`;

export const idsOf = records => records.map(({id}) => id);
export const waitingIn = (tickets, queueId: string) =>
  tickets.filter(each => each.queueId === queueId && each.state === 'waiting');

/** Moves only when told, so that a seed always plays the same day. */
function steppedClock() {
  let now = Date.parse(MONDAY_MORNING);
  return {
    now: () => now,
    advance: (milliseconds: number) => void (now += milliseconds),
    set: (instant: string | number) => void (now = new Date(instant).getTime()),
  };
}

/** Two desks, 20 patients, two queues, two rooms and three mornings of slots. Everybody follows their views live. */
export async function openModelPractice() {
  const {server, id, code, admin, queueId, addQueue, addRoom, addStaff} = await openWaitingRoom({
    clock: steppedClock(),
  });
  const queues = [queueId, await addQueue('Labor')];
  const rooms = [await addRoom('Raum 1'), await addRoom('Raum 2')];
  const series = {...DAYS, weekdays: [1, 2, 3], startTime: '09:20', endTime: '11:20', minutes: 20};
  for (const queue of queues) await admin.post('/slots/series', {...series, queueId: queue});
  await admin.post('/workflows', {trigger: 'ticket_called', action: 'send_chat', payload: 'Bitte kommen'});

  async function person(client: ReturnType<typeof server.patient>, topics: string[]) {
    const feeds = await Promise.all(topics.map(async topic => ({topic, live: await client.watch(topic)})));
    return {client, feeds, steps: [] as {kind: string; id?: string; undoId: string}[]};
  }
  const ownTopics = ['ticket', 'cards', 'bookings'].map(view => `practices/${code}/${view}`);
  const desks = [await person(admin, ['board', 'tickets']), await person(await addStaff(), ['board/finished', SLOTS])];
  const patients = await Promise.all(Array.from({length: 20}, () => person(server.patient(), ownTopics)));

  async function read() {
    const [tickets, slots, board] = await Promise.all(['tickets', SLOTS, 'board'].map(view => admin.get(`/${view}`)));
    // Slots that start together come in the order of their random ids, and a seed must play the same day.
    const inOrder = (a, b) => a.start.localeCompare(b.start) || queues.indexOf(a.queueId) - queues.indexOf(b.queueId);
    return {tickets: tickets.items, slots: slots.items.sort(inOrder), board};
  }
  return {
    ...{server, id, code, admin, queues, rooms, desks, patients, read},
    /** By the id of a ticket or booking. */
    owners: new Map<string, (typeof patients)[number]>(),
  };
}

export type ModelPractice = Awaited<ReturnType<typeof openModelPractice>>;
export type Person = ModelPractice['patients'][number];
export type State = Awaited<ReturnType<ModelPractice['read']>>;
