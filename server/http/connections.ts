import type {Server} from 'node:http';
import type {Duplex} from 'node:stream';
import {commonProblems} from '#common/contract/problems';
import {SECOND} from '#common/domain/time';
import {invalidInput, Refusal} from '#server/core/refusal';

const LONGEST_DRAIN = 10 * SECOND;

/** Node waits for every connection: also for one kept open after its last answer, and for one that never ends. */
export function drain(server: Server): void {
  const closeIdle = setInterval(() => server.closeIdleConnections(), SECOND / 10).unref();
  const closeAll = setTimeout(() => server.closeAllConnections(), LONGEST_DRAIN).unref();
  server.once('close', () => {
    clearInterval(closeIdle);
    clearTimeout(closeAll);
  });
}

/** Answers what Node cannot read as HTTP in the form of every other refusal. */
export function refuseUnreadable({code}: {code: string}, socket: Duplex): void {
  const {status, body} =
    code === 'HPE_HEADER_OVERFLOW' ? new Refusal(commonProblems.too_large) : invalidInput({'': {code: 'unreadable'}});
  const json = JSON.stringify(body);
  const head = `HTTP/1.1 ${status} Refused\r\nconnection: close\r\ncontent-type: application/json\r\ncontent-length: ${json.length}`;
  // A request that was merely too slow gets no answer at all, so that the app tries it again.
  if (socket.writable && code.startsWith('HPE_')) socket.write(`${head}\r\n\r\n${json}`);
  socket.destroy();
}
