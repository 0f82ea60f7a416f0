// What the SMS gateway tells us: delivery reports, and replies.
import {smsGatewayRoutes} from '#common/contract/smsGateway';
import {asksToStop} from '#common/domain/notifications/smsText';
import {isSameSecret} from '#server/adapters/crypto/isSameSecret';
import type {ServerKeys} from '#server/adapters/crypto/serverKeys';
import {KANNEL_REPORTS} from '#server/adapters/sms/kannel';
import {SEVEN_REPORTS} from '#server/adapters/sms/seven';
import {implement} from '#server/core/feature';
import {notFound} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {markSent} from './deliver';
import {tryNextChannel} from './notify';
import {addressRefOf} from './sendText';
import type {Notification} from './tables';

type Report = 'sent' | 'delivered' | 'failed';

export const gatewayKey = (keys: ServerKeys): string => keys.hash('sms gateway', '');

function checkKey({keys}: Services, key: string): void {
  if (!isSameSecret(key, gatewayKey(keys))) throw notFound();
}

/** A report may be repeated, come out of order, or overtake the gateway's own answer. */
async function applyReport(scope: Scope, notification: Notification, report: Report): Promise<void> {
  const {state, recordId, topic} = notification;
  if (state === 'delivered' || state === report) return;
  if (report === 'failed') {
    await scope.emit({type: 'message_settled', recordId, topic, arrived: false});
    await tryNextChannel(scope, notification);
  } else if (report === 'delivered' || state !== 'failed' || notification.unanswered) {
    await markSent(scope, notification, {state: report});
  }
}

async function withEachSms(
  {database, store}: Services,
  column: 'id' | 'gatewayId' | 'addressRef',
  value: string,
  work: (scope: Scope, notification: Notification) => Promise<void>,
): Promise<void> {
  const matching = database.db.selectFrom('notifications').select(['id', 'practiceId']).where(column, '=', value);
  for (const {id, practiceId} of await matching.execute()) {
    await store.write(practiceId, async scope => {
      const notification = await scope.findRow('notifications', id);
      if (notification?.channel === 'sms') await work(scope, notification);
    });
  }
}

/** An unknown message is no fault: its record may have been erased. */
async function takeReport(services: Services, by: 'id' | 'gatewayId', value: string, report?: Report): Promise<void> {
  if (report) await withEachSms(services, by, value, (scope, sms) => applyReport(scope, sms, report));
}

/** STOP holds for every record, in any practice, about which that number was sent something. */
async function takeReply(services: Services, sender: string, text: string): Promise<void> {
  if (!asksToStop(text)) return;
  const e164 = `+${sender.replace(/\D/g, '').replace(/^00/, '')}`;
  await withEachSms(services, 'addressRef', addressRefOf(services, e164), (scope, {contactId}) =>
    scope.updateRow('contacts', contactId, {stopped: true}),
  );
}

export const gatewayEndpoints = implement(smsGatewayRoutes, {
  kannelReport: {
    unscoped: ({services, params, query}) => takeReport(services, 'id', params.id, KANNEL_REPORTS.get(query.status)),
  },
  kannelReply: {
    unscoped({services, query: {key, from, text = ''}}) {
      checkKey(services, key);
      return takeReply(services, from, text);
    },
  },
  seven: {
    async unscoped({services, query, body: {webhook_event: event, data}}) {
      checkKey(services, query.key);
      if (event === 'dlr')
        await takeReport(services, 'gatewayId', data.msg_id ?? '', SEVEN_REPORTS.get(data.status ?? ''));
      if (event === 'sms_mo') await takeReply(services, data.sender ?? '', data.text ?? '');
    },
  },
});
