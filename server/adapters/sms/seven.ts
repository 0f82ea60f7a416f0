import * as z from 'zod/mini';
import {SetupError} from '#server/core/setupError';
import {
  askGateway,
  receiptOfFault,
  receiptOfStatus,
  type GatewayAnswer,
  type SmsGateway,
  type SmsReceipt,
} from './gateway';
import type {SmsSettings} from './settings';

/** The statuses of its `dlr` webhook that settle a message. */
export const SEVEN_REPORTS = new Map<string, 'delivered' | 'failed'>([
  ['DELIVERED', 'delivered'],
  ['NOTDELIVERED', 'failed'],
  ['EXPIRED', 'failed'],
  ['REJECTED', 'failed'],
  ['FAILED', 'failed'],
]);

const ACCEPTED = '100';
/** The same text went to the same number a moment ago. */
const REPEATED = '402';
const CARRIER_FAULT = '600';

const textOrNumber = z.pipe(z.union([z.string(), z.number()]), z.transform(String));
const Sent = z.object({
  success: textOrNumber,
  messages: z.optional(z.array(z.object({id: z.nullish(textOrNumber), success: z.boolean()}))),
});
const Balance = z.object({amount: z.number(), currency: z.optional(z.string())});

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const bareCodeOf = (text: string): string | undefined => /^"?(\d{3})\b/.exec(text)?.[1];

/** Most refusals come with status 200, and some as a bare code in place of the JSON object. */
function receiptOf({status, text}: GatewayAnswer): SmsReceipt {
  if (status !== 200) return receiptOfStatus(status);
  const {success: code = bareCodeOf(text), messages: [message] = []}: Partial<z.infer<typeof Sent>> =
    z.safeParse(Sent, parsed(text)).data ?? {};
  if (code === undefined) return {outcome: 'unanswered', code: 'unreadable answer'};
  if (code === REPEATED) return {outcome: 'sent'};
  if (code === ACCEPTED && message?.success !== false) return {outcome: 'sent', gatewayId: message?.id ?? undefined};
  return {outcome: code === CARRIER_FAULT ? 'busy' : 'refused', code};
}

export function seven({origin, user: key, from}: SmsSettings): SmsGateway {
  const headers = {'x-api-key': key, accept: 'application/json'};
  return {
    send({id, to, text, validMinutes}) {
      const body = new URLSearchParams({to, text, from, foreign_id: id, ttl: String(validMinutes)});
      return askGateway(`${origin}/api/sms`, {method: 'POST', headers, body}).then(receiptOf, receiptOfFault);
    },
    async verify() {
      const {status, text} = await askGateway(`${origin}/api/balance`, {headers});
      const balance = z.safeParse(Balance, parsed(text)).data;
      if (!balance) throw new SetupError(bareCodeOf(text) ? `code ${bareCodeOf(text)}` : `HTTP ${status}`);
      if (balance.amount <= 0) throw new SetupError('no credit is left');
      return `seven.io accepts the key, with ${balance.amount.toFixed(2)} ${balance.currency ?? 'EUR'} of credit`;
    },
  };
}
