import {SECOND} from '#common/domain/time';

export interface Sms {
  /** Ours, and quoted in the gateway's delivery report. */
  id: string;
  /** E.164. */
  to: string;
  text: string;
  /** The network drops it if the phone is not reached within this time. */
  validMinutes: number;
  /** Where Kannel sends the delivery report. seven.io has one webhook for the whole account. */
  reportUrl?: string;
}

/** `busy`: it was not taken, so try again. `unanswered`: it may have been taken. `refused`: trying again would not help. */
export type SmsReceipt =
  {outcome: 'sent'; gatewayId?: string} | {outcome: 'busy' | 'unanswered' | 'refused'; code: string};

export interface SmsGateway {
  send(sms: Sms): Promise<SmsReceipt>;
  /** Signs in without sending. Says what it found, or throws what is wrong. */
  verify(): Promise<string>;
}

const TIMEOUT = 10 * SECOND;

export interface GatewayAnswer {
  status: number;
  text: string;
}

export async function askGateway(url: string, init?: RequestInit): Promise<GatewayAnswer> {
  // A redirect would carry the credentials to another host.
  const response = await fetch(url, {...init, redirect: 'manual', signal: AbortSignal.timeout(TIMEOUT)});
  return {status: response.status, text: await response.text()};
}

const BROKE_OFF = ['ECONNRESET', 'UND_ERR_SOCKET', 'timeout'];

/** Names the fault without its message, which may quote the URL and so the password. */
export function faultCodeOf(error: unknown): string {
  const {name, cause} = error as {name?: string; cause?: {code?: string}};
  return name === 'TimeoutError' ? 'timeout' : (cause?.code ?? 'no answer');
}

export function receiptOfFault(error: unknown): SmsReceipt {
  const code = faultCodeOf(error);
  return {outcome: BROKE_OFF.includes(code) ? 'unanswered' : 'busy', code};
}

export const receiptOfStatus = (status: number): SmsReceipt => ({
  outcome: status === 429 || status >= 500 ? 'busy' : 'refused',
  code: `HTTP ${status}`,
});
