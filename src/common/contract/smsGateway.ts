// Called by the SMS gateway. `waiting-room doctor` prints the addresses with their `key`.
import * as z from 'zod/mini';
import {route} from './route';

const Key = z.string();
const GatewayId = z.pipe(z.union([z.string().check(z.regex(/^[\w-]{1,100}$/)), z.number()]), z.transform(String));

export const smsGatewayRoutes = {
  kannelReport: route({
    method: 'GET',
    path: '/sms/kannel/reports/:id',
    summary: "Kannel's delivery report. Only Kannel is told a message's id",
    who: ['anyone'],
    query: z.object({status: z.string()}),
  }),
  kannelReply: route({
    method: 'GET',
    path: '/sms/kannel/replies',
    summary: 'An SMS that Kannel received. STOP ends the messages to its sender',
    who: ['anyone'],
    query: z.object({key: Key, from: z.string(), text: z.optional(z.string())}),
  }),
  seven: route({
    method: 'POST',
    path: '/sms/seven',
    summary: "seven.io's webhooks `dlr` and `sms_mo`",
    who: ['anyone'],
    query: z.object({key: Key}),
    body: z.object({
      webhook_event: z.string(),
      data: z.object({
        msg_id: z.nullish(GatewayId),
        status: z.nullish(z.string()),
        sender: z.nullish(z.string()),
        text: z.nullish(z.string()),
      }),
    }),
  }),
};
