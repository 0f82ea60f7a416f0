import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  terminate,
  where,
} from 'firebase/firestore';
import {afterAll, beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {DAY, HOUR, MINUTE} from '#common/domain/time';
import {checkFirestore} from '#server/features/integrations/firestore/check';
import {NO_EMULATOR, startFirestoreEmulator} from '#test/support/firestoreEmulator';
import {onPostgres, testServer} from '#test/support/onBothDatabases';
import {realClock} from '#test/support/server';
import {openWaitingRoom} from '#test/support/waitingRoom';

test('without a Firebase project there is no session', async () => {
  const server = await testServer();
  expect(await server.patient().get('/firestore/session')).toEqual({session: null});
  expect((await server.nobody.request('GET', '/firestore/session')).status).toBe(401);
});

describe.skipIf(NO_EMULATOR)(NO_EMULATOR ?? "in Google's emulator", {timeout: 300_000}, () => {
  let emulator: Awaited<ReturnType<typeof startFirestoreEmulator>>;
  beforeAll(async () => void (emulator = await startFirestoreEmulator()));
  afterAll(() => emulator?.stop());

  /** The rules read the real time, so the server's clock starts there. */
  async function mirrored() {
    const project = await emulator.project();
    onTestFinished(project.close);
    const room = await openWaitingRoom({env: project.env, clock: await realClock()});
    // A transaction that an outage cuts off keeps its lock in Firestore for a minute.
    const patiently = {timeout: 240_000};
    return {
      ...room,
      project,
      document: (path: string) => expect.poll(async () => (await project.everything())[path], patiently),
      collections: () =>
        expect.poll(
          async () => [...new Set(Object.keys(await project.everything()).map(path => path.split('/')[0]))].sort(),
          patiently,
        ),
      write: (patient, body = 'Hello') =>
        patient.post(`/practices/${room.code}/messages`, {patientName: 'Anna Berg', body}),
      async firestoreOf(person) {
        const {session} = await person.get('/firestore/session');
        const firestore = await project.signIn(session.token);
        onTestFinished(() => terminate(firestore));
        return {firestore, uid: session.uid};
      },
    };
  }

  test('queues, tickets and messages are mirrored, without a name, a text or a device id', async () => {
    const {project, id, queueId, admin, join, callNext, addRoom, document, write, firestoreOf} = await mirrored();
    await admin.post('/tickets', {queueId, patientName: 'CANARY Walk-in', note: 'CANARY note', phone: '040 7654321'});
    const anna = await join('CANARY Anna');
    const message = await write(anna.device, 'CANARY text');
    const {uid} = await firestoreOf(anna.device);
    await document(`practices/${id}/queues/${queueId}`).toMatchObject({length: 2, open: true});
    await document(`tickets/${anna.id}`).toMatchObject({
      ahead: 1,
      etaMinutes: 10,
      state: 'waiting',
      roomName: null,
      owner: uid,
    });
    await document(`threads/${id}_${uid}/messages/${message.id}`).toMatchObject({messageId: message.id, owner: uid});

    await callNext();
    await callNext(await addRoom('Raum 2'));
    await document(`tickets/${anna.id}`).toMatchObject({ahead: 0, state: 'called', roomName: 'Raum 2'});
    const everything = JSON.stringify(await project.everything());
    for (const secret of ['CANARY', 'Anna', '7654321', anna.device.deviceId]) expect(everything).not.toContain(secret);
    expect(await checkFirestore(project)).toContain('answers');
  });

  test('after a burst from two servers, the mirror holds the last revision', async () => {
    const {server, project, id, queueId, document} = await mirrored();
    const other = onPostgres ? await testServer({clock: server.clock, env: server.env}) : server;
    await Promise.all(
      Array.from({length: 20}, (_, index) =>
        [server, other][index % 2].patient().post('/tickets', {queueId, patientName: 'Anna'}),
      ),
    );
    await document(`practices/${id}/queues/${queueId}`).toMatchObject({length: 20});
    const places = Object.values(await project.everything()).flatMap(({ahead}) => ahead ?? []);
    expect(places.toSorted((a: number, b: number) => a - b)).toEqual([...Array(20).keys()]);
  });

  test('what the clock alone changes is mirrored too', async () => {
    const {server, project, id, queueId, admin, document} = await mirrored();
    const path = `practices/${id}/queues/${queueId}`;
    await admin.post(`/queues/${queueId}/pause`, {until: new Date(server.clock.now() + 10 * MINUTE).toISOString()});
    const {headers} = await admin.request('GET', '/queues');
    await document(path).toMatchObject({rev: expect.toSatisfy(rev => rev >= Number(headers.get('x-revision')))});
    const {version} = (await project.everything())[path];
    server.clock.advance(11 * MINUTE);
    await server.catchUp();
    await document(path).not.toMatchObject({version});
  });

  test('documents go on expiry, with Delete my data, and with their practice', async () => {
    const {server, project, admin, code, join, write, collections} = await mirrored();
    const everyKind = ['ledgers', 'practices', 'threads', 'tickets'];
    await write((await join('Anna')).device);
    await collections().toEqual(everyKind);
    server.clock.advance(DAY + MINUTE);
    await server.catchUp();
    await collections().toEqual(['ledgers', 'practices']);

    const ben = await join('Ben');
    const {session} = await ben.device.get('/firestore/session');
    await write(ben.device);
    await collections().toEqual(everyKind);
    await ben.device.delete('/devices/me');
    await expect
      .poll(async () => JSON.stringify(await project.everything()), {timeout: 60_000})
      .not.toContain(session.uid);

    await join('Cem');
    await admin.delete(`/practice?code=${code}`);
    await collections().toEqual([]);
  });

  test('in an outage every request succeeds, and afterwards the mirror catches up', async () => {
    const {project, join, callNext, document} = await mirrored();
    const anna = await join('Anna');
    await document(`tickets/${anna.id}`).toMatchObject({state: 'waiting'});
    project.line.cut();
    const ben = await join('Ben');
    await callNext();
    expect((await anna.view()).state).toBe('called');
    expect((await project.everything())[`tickets/${anna.id}`].state).toBe('waiting');
    project.line.mend();
    await document(`tickets/${anna.id}`).toMatchObject({state: 'called'});
    await document(`tickets/${ben.id}`).toMatchObject({ahead: 0});
  });

  test('an outage that outlasts the records, their practice, the outbox and the process leaves nothing behind', async () => {
    const {server, project, admin, code, join, write, collections} = await mirrored();
    await write((await join('Anna')).device);
    await collections().toContain('threads');
    project.line.cut();
    await admin.delete(`/practice?code=${code}`);
    server.clock.advance(2 * DAY);
    await server.catchUp();
    await server.restart();
    await collections().toContain('tickets');
    project.line.mend();
    await collections().toEqual([]);
  });

  test('removed staff are refused while their token still lasts', async () => {
    const {id, admin, addStaff, document, firestoreOf} = await mirrored();
    const colleague = await addStaff();
    const {firestore, uid} = await firestoreOf(colleague);
    const read = () => getDocs(collection(firestore, `practices/${id}/queues`));
    await document(`practices/${id}/staff/${uid}`).toBeDefined();
    expect((await read()).size).toBe(1);
    await admin.delete(`/members/${colleague.memberId}`);
    await document(`practices/${id}/staff/${uid}`).toBeUndefined();
    await expect(read()).rejects.toMatchObject({code: 'permission-denied'});
  });

  test('the rules give a device its own documents, staff those of their practice, and nobody a write', async () => {
    const {server, project, id, queueId, admin, join, write, document, firestoreOf} = await mirrored();
    const [anna, ben] = [await join('Anna'), await join('Ben')];
    const message = await write(anna.device);
    const [own, other, staff] = await Promise.all([anna.device, ben.device, admin].map(firestoreOf));
    const otherStaff = await firestoreOf((await server.createPractice()).admin);
    const thread = `threads/${id}_${own.uid}/messages`;
    await document(`${thread}/${message.id}`).toBeDefined();
    server.clock.advance(-HOUR);
    const ended = await firestoreOf(anna.device);

    const clients = {
      own: own.firestore,
      other: other.firestore,
      staff: staff.firestore,
      otherStaff: otherStaff.firestore,
      ended: ended.firestore,
      withoutEnd: project.clientWith({sub: own.uid}),
      signedOut: project.clientWith(),
    };
    onTestFinished(() => Promise.all([clients.withoutEnd, clients.signedOut].map(terminate)).then(() => {}));
    async function whoMay(act) {
      const allowed = [];
      for (const [name, firestore] of Object.entries(clients)) {
        await act(firestore).then(
          () => allowed.push(name),
          error => expect(error.code).toBe('permission-denied'),
        );
      }
      return allowed;
    }
    const ticket = `tickets/${anna.id}`;
    expect(await whoMay(db => getDoc(doc(db, ticket)))).toEqual(['own', 'staff']);
    expect(await whoMay(db => getDocs(collection(db, thread)))).toEqual(['own', 'staff']);
    expect(await whoMay(db => getDocs(collection(db, `practices/${id}/queues`)))).toEqual(['own', 'other', 'staff']);
    expect(await whoMay(db => getDocs(query(collection(db, 'tickets'), where('practiceId', '==', id))))).toEqual([
      'staff',
    ]);
    expect(await whoMay(db => getDocs(collection(db, 'tickets')))).toEqual([]);
    expect(await whoMay(db => getDocs(collectionGroup(db, 'messages')))).toEqual([]);
    expect(await whoMay(db => getDoc(doc(db, `ledgers/${id}`)))).toEqual([]);
    for (const path of [ticket, 'tickets/new', `${thread}/new`, `practices/${id}/queues/${queueId}`, `ledgers/${id}`]) {
      expect(await whoMay(db => setDoc(doc(db, path), {practiceId: id, owner: own.uid}))).toEqual([]);
    }
    expect(await whoMay(db => deleteDoc(doc(db, ticket)))).toEqual([]);
  });
});
