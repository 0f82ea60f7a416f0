import {callWhileCurrent} from '#common/client/callWhileCurrent';
import type {StaffBooking} from '#common/contract/bookings';
import {reachRoutes} from '#common/contract/notifications';

const SENTENCES = {push: 'appointments.getsCard', mail: 'appointments.getsMail', sms: 'appointments.getsSms'} as const;
export const NOT_TOLD = 'appointments.getsNoCard';

/** The sentence that says how a patient would hear of a change. In doubt, the desk is to tell them. */
export async function howTold({
  id,
  hasDevice,
}: StaffBooking): Promise<(typeof SENTENCES)[keyof typeof SENTENCES] | typeof NOT_TOLD> {
  if (hasDevice) return SENTENCES.push;
  const reach = await callWhileCurrent('staff', reachRoutes.ofRecord, {params: {id}}, {retries: 0}).then(
    ({answer}) => answer,
    () => undefined,
  );
  return reach?.channel && reach.state !== 'failed' && reach.state !== 'stopped' ? SENTENCES[reach.channel] : NOT_TOLD;
}
