import {isGsm} from '#common/domain/notifications/smsText';
import {SetupError} from '#server/core/setupError';
import {askGateway, receiptOfFault, receiptOfStatus, type GatewayAnswer, type SmsGateway} from './gateway';
import type {SmsSettings} from './settings';

/** What Kannel puts in place of `%d` in a report's URL. */
export const KANNEL_REPORTS = new Map<string, 'sent' | 'delivered' | 'failed'>([
  ['1', 'delivered'],
  ['2', 'failed'],
  ['8', 'sent'],
  ['16', 'failed'],
]);
const ALL_REPORTS = [...KANNEL_REPORTS.keys()].reduce((mask, bit) => mask + Number(bit), 0);

export function kannel({origin, user, password, from}: SmsSettings): SmsGateway {
  const sendsms = (fields: Record<string, string>): Promise<GatewayAnswer> =>
    askGateway(`${origin}/cgi-bin/sendsms?${new URLSearchParams({username: user, password, ...fields})}`);
  return {
    send: ({to, text, validMinutes, reportUrl}) =>
      sendsms({
        from,
        to,
        text,
        charset: 'UTF-8',
        validity: String(validMinutes),
        // Without it, each character outside the GSM alphabet becomes a question mark.
        ...(!isGsm(text) && {coding: '2'}),
        ...(reportUrl && {'dlr-mask': String(ALL_REPORTS), 'dlr-url': `${reportUrl}?status=%d`}),
      }).then(({status}) => (status === 202 ? {outcome: 'sent'} : receiptOfStatus(status)), receiptOfFault),
    // Kannel checks the password first, and then misses the recipient.
    async verify() {
      const {status} = await sendsms({});
      if (status !== 400) throw new SetupError(status === 403 ? 'wrong user or password' : `HTTP ${status}`);
      return 'Kannel accepts the password';
    },
  };
}
