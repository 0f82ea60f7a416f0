import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {MINUTE, SECOND} from '#common/domain/time';
import {SocketTransport} from './socket';

vi.mock('#common/platform/device/settings', () => ({serverUrl: 'http://127.0.0.1'}));

let sockets: StandInSocket[];
let onSubscribe: (socket: StandInSocket, topic: string) => void;

class StandInSocket {
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: {data: string}) => void;

  constructor() {
    sockets.push(this);
    setTimeout(() => this.onopen?.(), 10);
  }

  answer(message: object): void {
    setTimeout(() => this.onmessage?.({data: JSON.stringify(message)}), 10);
  }

  send(text: string): void {
    const {subscribe, ping} = JSON.parse(text);
    if (subscribe) onSubscribe(this, subscribe);
    if (ping) this.answer({pong: true});
  }

  close(): void {}
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', StandInSocket);
  // The shortest waits that the spread allows.
  vi.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
  vi.restoreAllMocks();
});

test('a socket that is cut after each first view backs off, and is quick again once one has lasted', () => {
  const answer = (socket: StandInSocket, topic: string) => socket.answer({topic, rev: 1, view: {}});
  onSubscribe = (socket, topic) => {
    answer(socket, topic);
    setTimeout(() => socket.onclose?.(), 50);
  };
  new SocketTransport({token: 'token'}, () => {}).subscribe('board', () => {});
  vi.advanceTimersByTime(20 * SECOND);
  expect(sockets).toHaveLength(8);
  vi.advanceTimersByTime(5 * MINUTE);
  expect(sockets).toHaveLength(18);

  onSubscribe = answer;
  vi.advanceTimersByTime(2 * MINUTE);
  sockets.at(-1)?.onclose?.();
  vi.advanceTimersByTime(250);
  expect(sockets).toHaveLength(20);
});

test('a view that is too large for the socket is fetched every 10 seconds, until it fits', () => {
  onSubscribe = (socket, topic) => socket.answer({topic, error: {status: 413, code: 'too_large'}});
  const updates: object[] = [];
  new SocketTransport({token: 'token'}, () => {}).subscribe('board', update => updates.push(update));
  vi.advanceTimersByTime(15 * SECOND);
  onSubscribe = (socket, topic) => socket.answer({topic, rev: 1, view: {}});
  vi.advanceTimersByTime(MINUTE);
  expect(updates).toMatchObject([{changed: true}, {changed: true}, {rev: 1}]);
  expect(sockets).toHaveLength(1);
});
