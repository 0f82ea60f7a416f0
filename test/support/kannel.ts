import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {eventually} from './eventually';
import {reservePort} from './ports';

const BEARERBOX = '/usr/sbin/bearerbox';
const SMSBOX = '/usr/sbin/smsbox';
const FAKESMSC = '/usr/lib/kannel/test/fakesmsc';
const PASSWORD = 'p@ss/word';

export const NO_KANNEL = [BEARERBOX, SMSBOX, FAKESMSC].every(existsSync)
  ? undefined
  : "SMS through a real Kannel needs Debian's kannel and kannel-extras";

const configOf = ([admin, boxes, smsc, sendsms]: number[], replyUrl: string) => `
group = core
admin-port = ${admin}
admin-password = admin
admin-interface = 127.0.0.1
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1
dlr-storage = internal

group = smsc
smsc = fake
smsc-id = fake
port = ${smsc}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = praxis
password = "${PASSWORD}"
max-messages = 4
concatenation = true

group = sms-service
keyword = default
catch-all = true
max-messages = 0
get-url = "${replyUrl}"
`;

const bytesOf = (escaped: string) =>
  Buffer.from(
    escaped.replaceAll('+', ' ').replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    'latin1',
  );

/** fakesmsc logs `<from to text ...>`, and a part of a long or UCS-2 message in URL encoding. */
function partsIn(log: string) {
  return [...log.matchAll(/Got message \d+: <(\S+) (\S+) (?:udh \S+ )?(\S+) (.*)>$/gm)].map(
    ([, from, to, type, body]) => {
      const bytes = type === 'text' ? Buffer.from(body) : bytesOf(body);
      return {from, to, text: bytes.includes(0) ? bytes.swap16().toString('utf16le') : bytes.toString()};
    },
  );
}

/** A real Kannel on loopback, with fakesmsc as its network. Its ports are known before it starts. */
export async function prepareKannel() {
  const ports = await Promise.all(Array.from({length: 4}, reservePort));
  const folder = mkdtempSync(join(tmpdir(), 'waiting-room-kannel-'));
  const children: ChildProcess[] = [];
  let network: ChildProcess;
  let log = '';

  const answers = (url: string, pattern = /./) =>
    eventually(
      () =>
        fetch(url).then(
          async answer => pattern.test(await answer.text()),
          () => false,
        ),
      `Kannel at ${url}`,
    );

  return {
    env: {SMS_URL: `kannel://praxis:${encodeURIComponent(PASSWORD)}@127.0.0.1:${ports[3]}`},
    async start(replyUrl: string) {
      const file = join(folder, 'kannel.conf');
      const status = `http://127.0.0.1:${ports[0]}/status.txt?password=admin`;
      writeFileSync(file, configOf(ports, replyUrl));
      children.push(spawn(BEARERBOX, [file], {stdio: 'ignore'}));
      await answers(status, /Status: running/);
      network = spawn(FAKESMSC, ['-H', '127.0.0.1', '-r', String(ports[2])], {stdio: ['pipe', 'ignore', 'pipe']});
      network.stderr.setEncoding('utf8').on('data', text => (log += text));
      children.push(network, spawn(SMSBOX, [file], {stdio: 'ignore'}));
      await answers(status, /smsbox.*on-line[^]*\(online/);
      await answers(`http://127.0.0.1:${ports[3]}/cgi-bin/sendsms`);
    },
    /** Each segment that reached the network. */
    partsTo: (to: string) => partsIn(log).filter(part => part.to === to),
    reply: (from: string, text: string) => network.stdin.write(`${from} 4915100000 text ${text}\n`),
    async stop() {
      const running = children.filter(child => child.exitCode === null && child.signalCode === null);
      await Promise.all(running.map(child => (child.kill('SIGKILL'), once(child, 'exit'))));
      rmSync(folder, {recursive: true, force: true});
    },
  };
}
