import * as z from 'zod/mini';
import {InstantText, TextOrNull} from './fields';
import {route} from './route';

export const AUDIT_DAYS = 180;

export const AuditEntry = z.object({
  id: z.string(),
  at: InstantText,
  /** An email address, or null for the server's operator. */
  actor: TextOrNull,
  /** An event such as `signed_in`, or an admin's route such as `DELETE /members/:id`. */
  action: z.string(),
  /** The member, queue or device that it was about. */
  subject: z.optional(z.string()),
  /** The names of the fields that were sent; a role or a switch with its value: `role=admin`. */
  fields: z.optional(z.array(z.string())),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const auditRoutes = {
  list: route({
    method: 'GET',
    path: '/audit',
    summary: `Sign-ins and admin changes of ${AUDIT_DAYS} days, newest first; pass \`older\` as \`before\` for the next page`,
    who: ['admin'],
    query: z.object({before: z.optional(z.string().check(z.regex(/^\d{1,15}$/)))}),
    answer: z.object({items: z.array(AuditEntry), older: TextOrNull}),
    live: true,
  }),
};
