import {pushRoutes, type PushAddress} from '#common/contract/push';
import {areSubscriptionKeys, isPushEndpoint} from '#server/adapters/push/pushHosts';
import {deviceRefOf, type Patient} from '#server/core/caller';
import {implement, type Feature} from '#server/core/feature';
import {invalidInput, notFound} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {dropAddress, dropUnneededAddresses, saveAddress} from './addresses';
import {sendersOf} from './senders';

function ownDevice(services: Services, {deviceRef}: Patient, deviceId: string): string {
  if (deviceId !== 'me' && deviceRefOf(services, deviceId) !== deviceRef) throw notFound();
  return deviceRef;
}

function checkSubscription({token, keys}: PushAddress): void {
  if (keys && !isPushEndpoint(token)) throw invalidInput({token: {code: 'unknown_push_service'}});
  if (keys && !areSubscriptionKeys(keys)) throw invalidInput({keys: {code: 'invalid'}});
}

export const push: Feature = {
  endpoints: implement(pushRoutes, {
    offer: {unscoped: ({services}) => sendersOf(services).offer},
    register: {
      unscoped({services, transaction, caller, params, language, body}) {
        const deviceRef = ownDevice(services, caller, params.deviceId);
        checkSubscription(body);
        // A token that this server could never use is not kept, and the board does not count on it.
        const usable = body.keys !== undefined || sendersOf(services).offer.fcm;
        return transaction(within =>
          usable
            ? saveAddress(services, within, {deviceRef, language}, body)
            : dropAddress(within, 'deviceRef', deviceRef),
        );
      },
    },
    withdraw: {
      unscoped: ({services, transaction, caller, params}) =>
        transaction(within => dropAddress(within, 'deviceRef', ownDevice(services, caller, params.deviceId))),
    },
  }),
  checkSettings: sendersOf,
  jobs: [dropUnneededAddresses],
};
