import {create} from 'zustand';
import type {Instant} from '../domain/time';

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

export function heardFromServer(itsClock: Instant = serverNow()): void {
  useConnection.setState({serverAnswers: true, lastContact: itsClock, clockOffset: itsClock - Date.now()});
}
