import {create} from 'zustand';
import {SECOND, type Instant} from '#common/domain/time';

export interface Connection {
  hasNetwork: boolean;
  serverAnswers: boolean;
  /** When the server was last heard, by its clock. */
  lastContact: Instant | null;
  /** How far the server's clock is ahead of this device's. */
  clockOffset: number;
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  serverAnswers: true,
  lastContact: null,
  clockOffset: 0,
}));

export const isOnline = ({hasNetwork, serverAnswers}: Connection = useConnection.getState()): boolean =>
  hasNetwork && serverAnswers;

/** A device's own clock may be a day off. */
export const serverNow = (): Instant => Date.now() + useConnection.getState().clockOffset;

/** The measured offset varies with each answer's travel time, and storing it redraws everything that shows a time. */
const CLOCK_JITTER = 2 * SECOND;

export function heardFromServer(itsClock: Instant = serverNow()): void {
  const moved = Math.abs(itsClock - serverNow()) > CLOCK_JITTER;
  useConnection.setState({
    serverAnswers: true,
    lastContact: itsClock,
    ...(moved && {clockOffset: itsClock - Date.now()}),
  });
}
