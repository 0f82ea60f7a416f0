import {terminate} from 'firebase/firestore';
import {afterAll, beforeAll, describe, expect, onTestFinished, test, vi} from 'vitest';
import {WebSocket} from 'ws';
import type {Transport} from '#common/client/live/transport';
import {DAY, MINUTE} from '#common/domain/time';
import {eventually} from '#test/support/eventually';
import {NO_EMULATOR, startFirestoreEmulator} from '#test/support/firestoreEmulator';
import {realClock} from '#test/support/server';
import {openWaitingRoom} from '#test/support/waitingRoom';

// Like a browser's, it throws nothing when it cannot connect.
vi.stubGlobal('WebSocket', function (url: string) {
  return new WebSocket(url).on('error', () => {});
});
vi.mock('#common/platform/storage/ids', () => ({newId: () => crypto.randomUUID()}));
vi.mock('#common/platform/storage', () => ({storage: {setItem() {}}}));
vi.mock('#common/platform/crashReports', () => ({reportApiError() {}}));
vi.mock('@react-native-firebase/app', () => ({getApp: () => ({options: {}}), initializeApp: async () => ({})}));

/** Brings nothing, so that whatever arrives has come through Firestore. */
const NO_SOCKET: Transport = {connected: false, subscribe: () => () => {}, wake() {}, close() {}};

describe.each(['WebSocket', 'Firestore'])('%s', kind => {
  const viaFirestore = kind === 'Firestore';
  const skipped = viaFirestore && NO_EMULATOR;

  describe.skipIf(skipped)(skipped || 'keeps views current', () => {
    let emulator: Awaited<ReturnType<typeof startFirestoreEmulator>>;
    beforeAll(async () => void (viaFirestore && (emulator = await startFirestoreEmulator())));
    afterAll(() => emulator?.stop());

    async function setting() {
      const project = await emulator?.project();
      onTestFinished(() => project?.close());
      const room = await openWaitingRoom({env: project?.env, clock: await realClock()});
      const signIns = [];
      onTestFinished(() => Promise.all(signIns.map(terminate)).then(() => {}));

      // The app's own code runs, with Google's JavaScript SDK in the place of the native one.
      vi.resetModules();
      vi.doMock('#common/platform/device/settings', () => ({serverUrl: room.server.url}));
      vi.doMock('@react-native-firebase/auth', () => ({
        getAuth: () => ({}),
        signInWithCustomToken: async (_auth, token) => signIns.push(await project.signIn(token)),
      }));
      vi.doMock('@react-native-firebase/firestore', async () => ({
        ...(await import('firebase/firestore')),
        initializeFirestore: (_app, settings) => expect(settings).toEqual({persistence: false}),
        getFirestore: () => signIns.at(-1),
      }));
      const {useDevice, useTokens} = await import('#common/client/identity');
      const {heardFromServer} = await import('#common/client/connection');
      const {SocketTransport} = await import('#common/client/live/socket');
      const {FirestoreTransport} = await import('#common/client/live/firestore');

      /** One person's app. A topic's latest answer is kept as the cache would keep it. */
      function appOf(person, {withSocket = false} = {}) {
        const {deviceId, token} = person;
        if (token) useTokens.setState({staff: token});
        else useDevice.setState({deviceId});
        const socket = new SocketTransport({deviceId, token}, () => {});
        const transport = viaFirestore
          ? new FirestoreTransport(token ? 'staff' : 'patient', withSocket ? socket : NO_SOCKET)
          : socket;
        onTestFinished(() => transport.close());

        function watch(topic: string) {
          const seen = [];
          let fetching = Promise.resolve();
          const fetchView = async () =>
            void seen.push((await person.request('GET', `/${topic}`).catch(() => ({}))).body);
          const stop = transport.subscribe(topic, update => {
            if ('changed' in update) fetching = fetching.then(fetchView);
            else seen.push('view' in update ? update.view : {code: update.problem.code});
          });
          return {
            seen,
            stop: () => (stop(), fetching),
            shows: part => expect.poll(() => seen.at(-1), {timeout: 60_000}).toMatchObject(part),
          };
        }
        return {transport, watch};
      }
      return {...room, project, appOf, signIns, tellTime: () => heardFromServer(room.server.clock.now())};
    }

    test('a ticket: at once, moving up, and called', async () => {
      const {walkIns, join, callNext, addRoom, appOf} = await setting();
      await walkIns('Ben');
      const anna = await join('Anna');
      const ticket = appOf(anna.device).watch(`tickets/${anna.id}`);
      await ticket.shows({ahead: 1, etaMinutes: 10});
      await callNext();
      await ticket.shows({ahead: 0, state: 'waiting'});
      await anna.device.patch(anna.path, {arrived: true});
      await ticket.shows({presence: 'here'});
      await callNext(await addRoom('Raum 2'));
      await ticket.shows({state: 'called', roomName: 'Raum 2'});
    });

    test("a practice's queues, for patients and for staff", async () => {
      const {admin, code, queueId, join, walkIns, appOf} = await setting();
      const anna = await join('Anna');
      await anna.device.patch(anna.path, {state: 'left'});
      const app = appOf(anna.device);
      app.watch(`tickets/${anna.id}`);
      const practice = app.watch(`practices/${code}`);
      await practice.shows({queues: [{length: 0, open: true}]});
      const queues = appOf(admin).watch('queues');
      await queues.shows({items: [{length: 0}]});
      await walkIns('Ben');
      await admin.patch(`/queues/${queueId}`, {open: false});
      await practice.shows({queues: [{length: 1, open: false}]});
      await queues.shows({items: [{length: 1, open: false}]});
      await admin.patch('/practice', {name: 'Praxis Süd'});
      await practice.shows({name: 'Praxis Süd'});
    });

    test('a chat', async () => {
      const {admin, code, join, appOf} = await setting();
      const {device: patient, id} = await join('Anna');
      const app = appOf(patient);
      app.watch(`tickets/${id}`);
      const chat = app.watch(`practices/${code}/messages`);
      await chat.shows({items: []});
      await patient.post(`/practices/${code}/messages`, {patientName: 'Anna', body: 'Hello'});
      await admin.post(`/threads/${(await admin.get('/threads')).items[0].id}/messages`, {body: 'Good morning'});
      await chat.shows({items: [{body: 'Hello', read: true}, {body: 'Good morning'}]});
    });

    test("somebody else's ticket is not found, nor is one that has expired", async () => {
      const {server, project, join, appOf} = await setting();
      const [anna, ben] = [await join('Anna'), await join('Ben')];
      const app = appOf(anna.device);
      await app.watch(`tickets/${ben.id}`).shows({code: 'not_found'});
      // A ticket that expires before it was ever mirrored would give a listener nothing to hear.
      if (project) await eventually(async () => (await project.everything())[`tickets/${anna.id}`], 'the mirror');
      const own = app.watch(`tickets/${anna.id}`);
      await own.shows({state: 'waiting'});
      server.clock.advance(DAY + MINUTE);
      await server.catchUp();
      await own.shows({code: 'not_found'});
    });

    test('a topic that was left is silent', async () => {
      const {code, join, callNext, appOf} = await setting();
      const anna = await join('Anna');
      const app = appOf(anna.device);
      const [ticket, practice] = [app.watch(`tickets/${anna.id}`), app.watch(`practices/${code}`)];
      await ticket.shows({state: 'waiting'});
      await practice.shows({queues: [{length: 1}]});
      await ticket.stop();
      await callNext();
      await practice.shows({queues: [{length: 0}]});
      expect(ticket.seen.at(-1).state).toBe('waiting');
    });

    if (viaFirestore) {
      test('looking at a practice makes no Firebase user, and the first message does', async () => {
        const {server, code, walkIns, appOf, signIns} = await setting();
        const patient = server.patient();
        const app = appOf(patient, {withSocket: true});
        const [practice, chat] = [app.watch(`practices/${code}`), app.watch(`practices/${code}/messages`)];
        await chat.shows({items: []});
        await walkIns('Ben');
        await practice.shows({queues: [{length: 1}]});
        expect(server.log.join()).not.toContain('/firestore/session');
        await patient.post(`/practices/${code}/messages`, {patientName: 'Anna', body: 'Hello'});
        await eventually(() => signIns.length === 1, 'a session');
        expect(server.log.join()).toContain('/firestore/session');
      });

      test('a mirror that the server cannot reach does not hold back the call', async () => {
        const {project, join, callNext, appOf, signIns} = await setting();
        const anna = await join('Anna');
        const ticket = appOf(anna.device, {withSocket: true}).watch(`tickets/${anna.id}`);
        await eventually(async () => signIns[0] && (await project.everything())[`tickets/${anna.id}`]);
        project.line.cut();
        await callNext();
        await ticket.shows({state: 'called'});
        expect((await project.everything())[`tickets/${anna.id}`].state).toBe('waiting');
      });
    }

    test('it goes on after a restart of the server, and after a long sleep', async () => {
      const {server, join, callNext, appOf, signIns, tellTime} = await setting();
      const anna = await join('Anna');
      const app = appOf(anna.device);
      const ticket = app.watch(`tickets/${anna.id}`);
      await ticket.shows({state: 'waiting'});
      await server.restart();
      await eventually(() => server.nobody.get('/health').catch(() => false));
      server.clock.advance(20 * MINUTE);
      tellTime();
      app.transport.wake();
      if (viaFirestore) await eventually(() => signIns.length === 2, 'a new session');
      await callNext();
      await ticket.shows({state: 'called'});
    });
  });
});
