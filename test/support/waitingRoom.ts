import {testServer} from './onBothDatabases';

/** A new practice on a Monday morning, with shorthands for its queue. */
export async function openWaitingRoom(options: Parameters<typeof testServer>[0] = {}) {
  const server = await testServer(options);
  const practice = await server.createPractice();
  const {admin, queueId, code} = practice;

  /** A patient with a device of their own. */
  async function join(patientName: string, more = {}, device = server.patient()) {
    const ticket = await device.post('/tickets', {queueId, patientName, ...more});
    const path = `/tickets/${ticket.id}`;
    return {
      id: ticket.id,
      ticket,
      device,
      path,
      view: () => device.get(path),
      notices: async () => (await device.get(`/practices/${code}/cards`)).items.filter(card => card.type === 'notice'),
    };
  }

  async function walkIns(...names: string[]) {
    const tickets = [];
    for (const name of names) tickets.push(await practice.walkIn(name));
    return tickets;
  }

  return {
    ...practice,
    server,
    join,
    walkIns,
    change: (ticket: {id: string}, changes) => admin.patch(`/tickets/${ticket.id}`, changes),
    row: (ticket: {id: string}) => admin.get(`/tickets/${ticket.id}`),
    /** The names of those who wait, in order. */
    waiting: async (queue = queueId) =>
      (await admin.get('/tickets')).items
        .filter(ticket => ticket.queueId === queue && ticket.state === 'waiting')
        .map(ticket => ticket.patientName),
    roomStates: async () => (await admin.get('/rooms')).items.map(room => room.status),
    publicQueue: async () => (await server.nobody.get(`/practices/${code}`)).queues[0],
  };
}

/** `409 queue_closed` */
export const outcome = async (request: Promise<{status: number; body: {code?: string}}>) => {
  const {status, body} = await request;
  return body.code ? `${status} ${body.code}` : `${status}`;
};
