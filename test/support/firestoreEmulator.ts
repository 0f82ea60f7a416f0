import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, realpathSync} from 'node:fs';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {delimiter, join, resolve} from 'node:path';
import {initializeApp} from 'firebase/app';
import {connectFirestoreEmulator, getFirestore, setLogLevel} from 'firebase/firestore';
import {jwtVerify} from 'jose';
import {eventually} from './eventually';
import {throwAwayKey} from './firebase';
import {reservePort} from './ports';

const onPath = (name: string) =>
  process.env.PATH.split(delimiter)
    .map(folder => join(folder, name))
    .find(file => existsSync(file));

/** No registry has it. The Google Cloud SDK keeps it beside its `bin` folder. */
function findJar() {
  const gcloud = onPath('gcloud');
  const inSdk =
    gcloud && join(realpathSync(gcloud), '../../platform/cloud-firestore-emulator/cloud-firestore-emulator.jar');
  return onPath('java') && [process.env.FIRESTORE_EMULATOR_JAR, inSdk].find(jar => jar && existsSync(jar));
}

const JAR = findJar();
export const NO_EMULATOR = JAR ? undefined : "SKIPPED: needs Java and Google's Firestore emulator; see docs/push.md";

async function listening(onSocket: (socket: Socket) => void) {
  const server = createServer(onSocket);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {server, port: (server.address() as AddressInfo).port};
}

/** The server's way to the emulator, which a test can cut. */
async function lineTo(port: number) {
  const sockets = new Set<Socket>();
  let isCut = false;
  const line = await listening(near => {
    if (isCut) return void near.destroy();
    const far = connect(port, '127.0.0.1');
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  const cut = () => {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  };
  return {port: line.port, cut, mend: () => void (isCut = false), close: () => (cut(), line.server.close())};
}

export async function startFirestoreEmulator() {
  const port = await reservePort();
  const main = 'com.google.cloud.datastore.emulator.firestore.CloudFirestore';
  const args = ['start', '--host=127.0.0.1', `--port=${port}`, `--rules=${resolve('firestore.rules')}`];
  const java = spawn('java', ['-XX:TieredStopAtLevel=1', '-cp', JAR, main, ...args], {stdio: 'ignore'});
  const origin = `http://127.0.0.1:${port}`;
  await eventually(
    () =>
      fetch(origin).then(
        ({ok}) => ok,
        () => false,
      ),
    'the Firestore emulator',
    100_000,
  ).catch(error => {
    java.kill();
    throw error;
  });
  setLogLevel('silent');

  /** An empty project. `env` points a server at it, and leaves that server's pushes nowhere to go. */
  async function project() {
    const key = throwAwayKey(`demo-${randomUUID().slice(0, 8)}`);
    const line = await lineTo(port);
    const documents = `${origin}/v1/projects/${key.projectId}/databases/(default)/documents`;

    function clientWith(mockUserToken?: {sub: string}) {
      const firestore = getFirestore(initializeApp({projectId: key.projectId}, randomUUID()));
      connectFirestoreEmulator(firestore, '127.0.0.1', port, {mockUserToken});
      return firestore;
    }

    return {
      line,
      env: {
        FIREBASE_KEY_FILE: key.file,
        FIRESTORE_EMULATOR_HOST: `127.0.0.1:${line.port}`,
        PUSH_STAND_IN_HOST: origin.slice(7),
      },
      clientWith,
      /** Does what Firebase Auth would: checks the custom token, and gives its uid and claims to the rules. */
      async signIn(customToken: string) {
        const audience = 'https://identitytoolkit.googleapis.com/google.identity.identitytoolkit.v1.IdentityToolkit';
        const {payload} = await jwtVerify<{uid: string; claims: object}>(customToken, key.publicKey, {audience});
        return clientWith({...payload.claims, sub: payload.uid});
      },
      /** Every document there is, by path, read past the rules. */
      async everything(): Promise<Record<string, Record<string, unknown>>> {
        const body = JSON.stringify({structuredQuery: {from: [{allDescendants: true}]}});
        const response = await fetch(`${documents}:runQuery`, {
          method: 'POST',
          body,
          headers: {authorization: 'Bearer owner'},
        });
        const plain = value => ('integerValue' in value ? Number(value.integerValue) : Object.values(value)[0]);
        return Object.fromEntries(
          (await response.json())
            .flatMap(({document}) => document ?? [])
            .map(({name, fields}) => [
              name.split('/documents/')[1],
              Object.fromEntries(Object.entries(fields).map(([field, value]) => [field, plain(value)])),
            ]),
        );
      },
      close() {
        line.close();
        key.remove();
      },
    };
  }

  return {project, stop: () => void java.kill('SIGKILL')};
}
