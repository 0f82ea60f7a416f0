import * as z from 'zod/mini';
import {LANGUAGES} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {REPLY_PRESETS} from '#common/domain/notices/presets';
import {Id, InstantOrNull, InstantText, list, PersonName, text, TextOrNull} from './fields';
import {problems} from './problems';
import {route} from './route';
import {ticketProblems} from './tickets';

export const MessageBody = text(LIMITS.message);
const ReplyPreset = z.enum(REPLY_PRESETS);

export const Message = z.object({
  id: z.string(),
  from: z.enum(['patient', 'staff']),
  /** The name that a patient's message was sent under. */
  patientName: TextOrNull,
  body: z.string(),
  /** A built-in reply, which each reader's device shows in its own language instead of `body`. */
  preset: z.nullable(ReplyPreset),
  /** Sent by a workflow. */
  automatic: z.boolean(),
  /** By the other side. */
  read: z.boolean(),
  /** The id that the patient's device gave the message before sending it. */
  clientId: TextOrNull,
  sentAt: InstantText,
  expiresAt: InstantText,
});
export type Message = z.infer<typeof Message>;

export const Thread = z.object({
  id: z.string(),
  /** Null once the patient has not sent it for 24 hours. */
  patientName: TextOrNull,
  unread: z.number(),
  /** When the oldest unread message will be deleted. */
  unreadExpiresAt: InstantOrNull,
  language: z.nullable(z.enum(LANGUAGES)),
  /** The patient's latest ticket of the day. */
  ticketId: TextOrNull,
  /** Only workflows have written so far. */
  automatic: z.boolean(),
  /** With the first 200 characters of its `body`. */
  last: z.nullable(Message),
  expiresAt: InstantText,
});
export type Thread = z.infer<typeof Thread>;

export const chatProblems = problems({
  chat_off: [409, 'This practice has switched chat off'],
  thread_full: [422, 'This chat, or the list of chats, is full for today'],
  ticket_without_device: [409, 'No phone is attached to this ticket'],
});

const ReadUpTo = z.object({messageId: Id});

export const chatRoutes = {
  own: route({
    method: 'GET',
    path: '/practices/:code/messages',
    summary: "This device's chat with the practice, oldest first",
    who: ['patient'],
    answer: list(Message),
    live: true,
    whileSuspended: true,
  }),
  send: route({
    method: 'POST',
    path: '/practices/:code/messages',
    summary: 'Sends the practice a message',
    who: ['patient'],
    body: z.object({patientName: PersonName, body: MessageBody, clientId: z.optional(Id)}),
    answer: Message,
    creates: true,
    problems: [
      chatProblems.chat_off,
      chatProblems.thread_full,
      ticketProblems.device_blocked,
      ticketProblems.address_limit,
    ],
  }),
  readOwn: route({
    method: 'POST',
    path: '/practices/:code/messages/read',
    summary: "Marks the practice's messages as read, up to this one",
    who: ['patient'],
    body: ReadUpTo,
  }),
  threads: route({
    method: 'GET',
    path: '/threads',
    summary: 'The open chats, latest first',
    who: ['staff'],
    answer: list(Thread),
    live: true,
  }),
  start: route({
    method: 'POST',
    path: '/threads',
    summary: "The chat with a ticket's patient, started if there is none",
    who: ['staff'],
    body: z.object({ticketId: Id}),
    answer: z.object({id: z.string()}),
    creates: true,
    problems: [chatProblems.chat_off, chatProblems.ticket_without_device],
  }),
  messages: route({
    method: 'GET',
    path: '/threads/:id/messages',
    summary: "A chat's messages, oldest first",
    who: ['staff'],
    answer: list(Message),
    live: true,
  }),
  reply: route({
    method: 'POST',
    path: '/threads/:id/messages',
    summary: "Sends the patient a message, and marks the patient's as read",
    who: ['staff'],
    body: z.object({body: MessageBody, preset: z.optional(ReplyPreset)}),
    answer: Message,
    creates: true,
    problems: [chatProblems.chat_off],
  }),
  read: route({
    method: 'POST',
    path: '/threads/:id/read',
    summary: "Marks the patient's messages as read, up to this one",
    who: ['staff'],
    body: ReadUpTo,
  }),
};
