import {reachRoutes} from '#common/contract/notifications';
import type {Channel} from '#common/domain/notifications/channels';
import {consumer, implement, type Consumer, type Delivery, type Feature} from '#server/core/feature';
import {found} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {contactOf, contactOfToken} from '../contacts/contacts';
import {pushStateOf} from '../push/reach';
import {notifyOfCard} from './cardNews';
import {deliverNotification} from './deliver';
import {gatewayEndpoints} from './gatewayCalls';
import {lastMessages} from './lastMessages';
import type {Readers} from './message';
import {notifyNewAddress, resumeAllNews, type Due} from './notify';
import {deliverPushOnly} from './pushOnly';
import {reachOf} from './reach';
import {notifierSettings} from './settings';

type Deliver = (due: Due, delivery: Delivery) => Promise<void>;

function inTurn(deliver: Deliver): Deliver {
  const last = new Map<string, Promise<void>>();
  return (due, delivery) => {
    const {inTurnWith: key} = due;
    const mine: Promise<void> = Promise.allSettled([last.get(key)])
      .then(() => deliver(due, delivery))
      .finally(() => last.get(key) === mine && last.delete(key));
    last.set(key, mine);
    return mine;
  };
}

/** Each channel has a consumer of its own, and so has the call, so that nothing slow can delay anything else. */
function consumers(services: Services, readers: Readers): Consumer[] {
  const by =
    (channel: Channel) =>
    ({notificationId: id = ''}: Partial<Due>, delivery: Delivery): Promise<void> =>
      deliverNotification(services, readers, {id, channel, practiceId: delivery.practiceId ?? ''}, delivery);
  return [
    consumer({name: 'push-calls', events: ['urgent_push_due'], deliver: by('push')}),
    consumer({
      name: 'push-news',
      events: ['push_due', 'card_push_due', 'message_to_patient'],
      async wants(scope, event) {
        const message = event.type === 'message_to_patient' && (await scope.findRow('messages', event.messageId));
        return !message || (await pushStateOf(scope, [message.deviceRef])) !== 'none';
      },
      deliver: (event, delivery) =>
        event.type === 'push_due'
          ? by('push')(event, delivery)
          : deliverPushOnly(services, readers.cards, event, delivery),
    }),
    consumer({name: 'patient-mail', events: ['mail_due'], deliver: inTurn(by('mail'))}),
    consumer({name: 'patient-sms', events: ['sms_due'], deliver: inTurn(by('sms'))}),
    lastMessages(services),
  ];
}

const reachEndpoints = implement(reachRoutes, {
  ofRecord: async ({scope, params}) => reachOf(scope, found(await contactOf(scope, params.id)).recordId),
  ownPush: async ({scope, caller}) => ({refused: (await pushStateOf(scope, [caller.deviceRef])) === 'refused'}),
  async stop({scope, body: {token, stopped = true}}) {
    await scope.updateRow('contacts', found(await contactOfToken(scope, token)).id, {stopped});
  },
});

export const notifier = (readers: Readers): Feature => ({
  checkSettings: ({config}) => notifierSettings(config),
  endpoints: [...reachEndpoints, ...gatewayEndpoints],
  listeners: {card_added: notifyOfCard, contact_changed: notifyNewAddress, restored: resumeAllNews},
  consumers: services => consumers(services, readers),
});
