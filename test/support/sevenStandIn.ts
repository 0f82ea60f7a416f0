import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {eventually} from './eventually';

const KEY = 'seven-test-key';

/** A documented refusal code, in the JSON answer or bare; an HTTP status; or no answer at all. */
export type Verdict = {code: string; bare?: true} | {status: number} | 'silence';

interface Try {
  id: string;
  to: string;
  text: string;
  fields: Record<string, string>;
  accepted: boolean;
}

/** Stands in for seven.io, written from its documented answers. `env` sends a server's SMS here. */
export async function startSevenStandIn() {
  const tries: Try[] = [];
  const verdicts = new Map<string, Verdict[]>();
  const silent = new Set<ServerResponse>();

  const server = createServer(async (request, response) => {
    const fields = Object.fromEntries(new URLSearchParams(await text(request)));
    const answer = (body: unknown) =>
      void response.setHeader('content-type', 'application/json').end(JSON.stringify(body));
    if (request.headers['x-api-key'] !== KEY) return answer('900');
    if (request.url === '/api/balance') return answer({amount: 12.5, currency: 'EUR'});

    const verdict = verdicts.get(fields.to)?.shift();
    const id = String(77_000_000_000 + tries.length);
    tries.push({id, to: fields.to, text: fields.text, fields, accepted: !verdict});
    if (verdict === 'silence') return void silent.add(response);
    if (verdict && 'status' in verdict) return void response.writeHead(verdict.status).end();
    const {code = '100', bare = false} = verdict ?? {};
    const message = {id: verdict ? null : id, recipient: fields.to.slice(1), parts: 1, success: !verdict};
    answer(bare ? Number(code) : {success: code, total_price: 0.075, balance: 12.5, messages: [message]});
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;

  const sentTo = (to: string) => tries.filter(one => one.to === to && one.accepted);
  return {
    env: {SMS_URL: `seven://${KEY}@127.0.0.1:${port}`},
    tries,
    sentTo,
    textsTo: (to: string) => sentTo(to).map(one => one.text),
    /** Waits for an SMS whose text matches. */
    sms: (to: string, pattern: RegExp) =>
      eventually(() => sentTo(to).findLast(one => pattern.test(one.text)), `an SMS ${pattern}`),
    /** How the next messages to this number are answered. */
    answer: (to: string, ...next: Verdict[]) => void verdicts.set(to, next),
    /** How many senders are still waiting for an answer. */
    hanging: () => [...silent].filter(response => !response.destroyed).length,
    /** Answers them at last, with success. */
    wakeUp: () => silent.forEach(response => response.end('100')),
    hangUp: () => silent.forEach(response => response.destroy()),
    reopen: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    close: () => server.close().closeAllConnections(),
  };
}
