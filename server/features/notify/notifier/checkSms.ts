import type {ServerKeys} from '#server/adapters/crypto/serverKeys';
import {createSmsGateway} from '#server/adapters/sms';
import {faultCodeOf} from '#server/adapters/sms/gateway';
import type {Config} from '#server/config';
import {SetupError} from '#server/core/setupError';
import {gatewayKey} from './gatewayCalls';
import {notifierSettings} from './settings';

/** What the server's data adds, once it has any. */
interface Stored {
  keys: ServerKeys;
  practices: number;
  publicUrl: string;
}

/** Signs in at the gateway without sending, and says what is left to set up there. */
export async function checkSms(config: Config, readStored: () => Promise<Stored | undefined>): Promise<string> {
  const {sms} = notifierSettings(config);
  if (!sms) return 'off; set SMS_URL to send any';
  const found = await createSmsGateway(sms)
    .verify()
    .catch((error: unknown) => {
      const fault = error instanceof SetupError ? error.message : faultCodeOf(error);
      throw new SetupError(`The SMS gateway at ${sms.origin} does not let us send (${fault}). Check SMS_URL.`);
    });
  const stored = await readStored();
  const lines = [`${found}; from ${sms.from} to mobiles in ${sms.countries.join(', ')}`];
  if (stored) {
    const key = gatewayKey(stored.keys);
    lines.push(
      `practices that may send: ${stored.practices}; allow one with: waiting-room practices sms CODE on`,
      sms.provider === 'seven'
        ? `point the webhooks dlr and sms_mo at ${stored.publicUrl}/sms/seven?key=${key}`
        : `for STOP, set the sms-service's get-url to ${stored.publicUrl}/sms/kannel/replies?key=${key}&from=%p&text=%a`,
    );
  }
  if (sms.countries.includes('AT') && /[a-z]/i.test(sms.from))
    lines.push('Austria takes a sender of letters only if it is registered; see SMS_FROM');
  return lines.join('\n      ');
}
