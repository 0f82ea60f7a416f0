import * as z from 'zod/mini';
import {LANGUAGES} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {HOUR} from '#common/domain/time';
import {Email, InstantText, list, optionalInput, Phone, text, TextOrNull} from './fields';
import {route} from './route';

/** How one ticket, booking or request reaches its patient. */
export const Contact = z.object({
  /** The record's. */
  id: z.string(),
  link: z.string(),
  /** Both are null for a `limited` device. */
  phone: TextOrNull,
  email: TextOrNull,
  /** An SMS can go to the phone, and a mail to the address. */
  bySms: z.boolean(),
  byMail: z.boolean(),
  /** The patient has stopped mail and SMS. */
  stopped: z.boolean(),
  /** How many devices have opened the link. */
  linkedDevices: z.number(),
  asksBirthDate: z.boolean(),
  expiresAt: InstantText,
});
export type Contact = z.infer<typeof Contact>;

/** `own` made the record. The others opened its link, with the date of birth or, `limited`, without. */
export const OwnContact = z.extend(Contact, {access: z.enum(['own', 'verified', 'limited'])});
export type OwnContact = z.infer<typeof OwnContact>;

export const StaffContact = z.extend(Contact, {
  language: z.enum(LANGUAGES),
  /** None is on file, or a device opened the link before it was entered. */
  openWithoutBirthDate: z.boolean(),
  /** No device has set the language. */
  madeAtDesk: z.boolean(),
  /** By too many wrong dates of birth. */
  locked: z.boolean(),
});
export type StaffContact = z.infer<typeof StaffContact>;

export const ContactChanges = z.object({
  phone: optionalInput(Phone),
  email: optionalInput(Email),
  /** Of mail and SMS, for a record that was made at the desk. */
  language: z.optional(z.enum(LANGUAGES)),
});

const answers = {who: ['patient', 'staff'], answer: OwnContact, staffAnswer: StaffContact} as const;

export const contactRoutes = {
  get: route({
    method: 'GET',
    path: '/practices/:code/contacts/:id',
    summary: 'The personal link, phone and email address of the ticket, booking or request with this id',
    ...answers,
    live: true,
  }),
  change: route({
    method: 'PATCH',
    path: '/practices/:code/contacts/:id',
    summary:
      'Sets phone or email address. Replacing or removing one withdraws the link, since it may have reached a stranger',
    ...answers,
    body: ContactChanges,
    shown: StaffContact,
    limits: [{counts: 'contacts', by: ['patient'], per: 'device', most: 20, window: HOUR}],
  }),
  withdraw: route({
    method: 'POST',
    path: '/practices/:code/contacts/:id/new-link',
    summary: 'Withdraws the link, ends the access of the other devices that opened it, and makes a new one',
    ...answers,
  }),
  leave: route({
    method: 'DELETE',
    path: '/practices/:code/contacts/:id/device',
    summary: 'Takes a record that was opened by its link off this device. The record stays',
    who: ['patient'],
  }),
};

export const DeskMessage = z.object({text: text(LIMITS.note)});
const SentMessage = z.object({id: z.string(), text: z.string(), sentAt: InstantText, expiresAt: InstantText});

export const deskMessageRoutes = {
  list: route({
    method: 'GET',
    path: '/bookings/:id/messages',
    summary: 'What the desk wrote to this patient, as far as they have not put it away; oldest first',
    who: ['staff'],
    answer: list(SentMessage),
    live: true,
  }),
  send: route({
    method: 'POST',
    path: '/bookings/:id/messages',
    summary: 'Leaves a card for a booked patient. Push, mail or SMS say only that there is one',
    who: ['staff'],
    body: DeskMessage,
  }),
};
