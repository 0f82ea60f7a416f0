import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {WebSocket} from 'ws';
import {eventually} from './eventually';
import type {Mailbox} from './mailbox';

type Credential = {deviceId?: string; token?: string};

/** Speaks the plain HTTP API, as another program would. `get`, `post` and the others throw on a refusal. */
export function clientOf(url: string, credential: Credential = {}) {
  async function request(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      body: (isJson ? JSON.stringify(body) : body) as BodyInit,
      headers: {
        ...(isJson && {'content-type': 'application/json'}),
        ...(credential.deviceId && {'x-device-id': credential.deviceId}),
        ...(credential.token && {authorization: `Bearer ${credential.token}`}),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get('content-type')?.includes('json');
    return {status: response.status, headers: response.headers, body: json ? JSON.parse(bytes.toString()) : bytes};
  }

  const succeeding = (method: string) => async (path: string, body?: unknown, headers?: Record<string, string>) => {
    const response = await request(method, path, body, headers);
    if (response.status >= 300)
      throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
    return response.body;
  };

  /** Opens a socket with one topic. */
  async function watch(topic: string) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
    const messages = [];
    socket.on('message', data => messages.push(JSON.parse(String(data))));
    await once(socket, 'open');
    socket.on('error', () => {});
    socket.send(JSON.stringify(credential));
    socket.send(JSON.stringify({subscribe: topic}));
    const last = () => messages.at(-1);
    const describe = () => `${topic}, last ${JSON.stringify(last())}`;
    await eventually(last, describe);
    return {
      socket,
      messages,
      /** Waits until the latest view is as asked, and returns it. */
      until: (holds: (view) => unknown) => eventually(() => last().view && holds(last().view) && last().view, describe),
      refusal: () => eventually(() => last().error, describe),
      close: () => socket.terminate(),
    };
  }

  return {
    ...credential,
    request,
    watch,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}

export type Client = ReturnType<typeof clientOf>;

/** The people who use a server, wherever it runs. On the real date, which may be a holiday, their practices keep none. */
export function peopleOf(url: string, mailbox: Pick<Mailbox, 'takeCode'>, onRealDate = true) {
  const nobody = clientOf(url);

  async function signIn(email = `${randomUUID()}@praxis.example`, trusted = true) {
    await nobody.post('/auth/code', {email});
    const {token} = await nobody.post('/auth/verify', {email, code: await mailbox.takeCode(email), trusted});
    return {...clientOf(url, {token}), email};
  }

  async function createPractice(details = {}) {
    const account = await signIn();
    const {practice, token} = await account.post('/practices', {
      name: 'Praxis Nord',
      country: 'DE',
      city: 'Hamburg',
      ...details,
    });
    const admin = {...clientOf(url, {token}), email: account.email};
    if (onRealDate) {
      const {items} = await admin.get('/holidays');
      await admin.patch('/practice/holidays', {closedOn: Object.fromEntries(items.map(({key}) => [key, false]))});
    }
    async function addStaff(role = 'staff') {
      const member = await admin.post('/members', {email: `${randomUUID()}@praxis.example`, role});
      return {...(await signIn(member.email)), memberId: member.id};
    }
    async function pairTv() {
      const {code, secret} = await nobody.post('/pairings');
      await admin.post('/displays', {code, name: 'Wartezimmer'});
      return (await nobody.post('/pairings/token', {secret})).token;
    }
    const queueId = practice.queues[0].id;
    return {
      id: practice.id,
      code: practice.code,
      queueId,
      admin,
      addStaff,
      pairTv,
      addQueue: async (name: string) => (await admin.post('/queues', {name})).id,
      addRoom: async (name: string) => (await admin.post('/rooms', {name})).id,
      walkIn: (patientName: string, more = {}) => admin.post('/tickets', {queueId, patientName, ...more}),
      callNext: (roomId?: string, queue = queueId) => admin.post(`/queues/${queue}/call-next`, {roomId}),
    };
  }

  return {nobody, signIn, createPractice, patient: (deviceId: string = randomUUID()) => clientOf(url, {deviceId})};
}
