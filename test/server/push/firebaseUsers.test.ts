import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {expect, onTestFinished, test} from 'vitest';
import {DAY, MINUTE} from '#common/domain/time';
import {throwAwayKey} from '#test/support/firebase';
import {reservePort} from '#test/support/ports';
import {openWaitingRoom} from '#test/support/waitingRoom';

/** Stands in for Firebase Authentication's accounts:batchGet and accounts:batchDelete, two users a page. */
async function roomWithUsers() {
  const users = new Map<string, object>();
  const service = {isDown: false};
  const standIn = createServer(async (request, response) => {
    const {pathname, searchParams} = new URL(request.url, 'http://127.0.0.1');
    const answer = (status, body) =>
      response.writeHead(status, {'content-type': 'application/json'}).end(JSON.stringify(body));
    if (service.isDown) return answer(403, {error: {message: 'INSUFFICIENT_PERMISSION'}});
    if (pathname.endsWith('accounts:batchDelete')) {
      for (const uid of (await json(request))['localIds']) users.delete(uid);
      return answer(200, {});
    }
    const page = [...users.keys()]
      .sort()
      .filter(uid => uid > (searchParams.get('nextPageToken') ?? ''))
      .slice(0, 2);
    answer(200, {users: page.map(localId => ({localId, ...users.get(localId)})), nextPageToken: page[1]});
  });
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  const key = throwAwayKey();
  onTestFinished(() => void (standIn.close().closeAllConnections(), key.remove()));
  const room = await openWaitingRoom({
    env: {
      FIREBASE_KEY_FILE: key.file,
      PUSH_STAND_IN_HOST: `127.0.0.1:${(standIn.address() as AddressInfo).port}`,
      // Nothing listens there: these tests need no mirror.
      FIRESTORE_EMULATOR_HOST: `127.0.0.1:${await reservePort()}`,
    },
  });
  async function signIn(person) {
    const {uid} = (await person.get('/firestore/session')).session;
    users.set(uid, {});
    return uid;
  }
  const remaining = () => expect.poll(() => room.server.catchUp().then(() => [...users.keys()]), {timeout: 60_000});
  return {...room, users, service, signIn, remaining};
}

test("a device's Firebase user goes with its last record, also after an outage", async () => {
  const {server, join, signIn, remaining, service} = await roomWithUsers();
  const [anna, ben] = [await join('Anna'), await join('Ben')];
  const [annas, bens] = [await signIn(anna.device), await signIn(ben.device), await signIn(server.patient())];
  await remaining().toEqual([annas, bens]);

  service.isDown = true;
  await ben.device.delete('/devices/me');
  await remaining().toEqual([annas, bens]);
  service.isDown = false;
  await remaining().toEqual([annas]);

  server.clock.advance(2 * DAY + MINUTE);
  await remaining().toEqual([]);
});

test("a member's Firebase user goes with the account, and users that are not ours stay", async () => {
  const {admin, addStaff, signIn, remaining, users} = await roomWithUsers();
  const colleague = await addStaff();
  users
    .set('someone-else', {})
    .set('a'.repeat(32), {providerUserInfo: [{providerId: 'password', rawId: 'a@example.org'}]});
  const [others, admins, colleagues] = [[...users.keys()], await signIn(admin), await signIn(colleague)];
  await remaining().toEqual([...others, admins, colleagues]);
  await colleague.delete('/account');
  await remaining().toEqual([...others, admins]);
});
