import type {Channel} from '#common/domain/notifications/channels';
import {consumer, type Consumer, type Delivery, type Feature} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {pushStateOf} from '../push/reach';
import {deliverNotification} from './deliver';
import type {Readers} from './message';
import {notifyNewAddress, notifyOfCard} from './notify';
import {deliverPushOnly} from './pushOnly';
import {notifierSettings} from './settings';

/** Each channel has a consumer of its own, and so has the call, so that nothing slow can delay anything else. */
function consumers(services: Services, readers: Readers): Consumer[] {
  const by =
    (channel: Channel) =>
    ({notificationId: id = ''}: {notificationId?: string}, delivery: Delivery): Promise<void> =>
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
    consumer({name: 'patient-mail', events: ['mail_due'], deliver: by('mail')}),
    consumer({name: 'patient-sms', events: ['sms_due'], deliver: by('sms')}),
  ];
}

export const notifier = (readers: Readers): Feature => ({
  checkSettings: ({config}) => notifierSettings(config),
  listeners: {card_added: notifyOfCard, contact_changed: notifyNewAddress},
  consumers: services => consumers(services, readers),
});
