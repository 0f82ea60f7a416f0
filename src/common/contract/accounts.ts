import * as z from 'zod/mini';
import {LIMITS} from '#common/domain/limits';
import {MINUTE} from '#common/domain/time';
import {Email, Id, InstantText, line, list, TextOrNull, typedCode} from './fields';
import {problems} from './problems';
import {route} from './route';

export const Role = z.enum(['admin', 'staff']);
export type Role = z.infer<typeof Role>;

const Token = z.object({token: z.string()});

/** An email that is guessed at or flooded gets a long code. */
export const CODE_DIGITS = {short: 8, long: 20};

/** The form names a code of the wrong shape; to the server it is one more wrong code. */
export const SignInCode = typedCode(/^(\d{8}|\d{20})$/, 'invalid_code');

export const CODE_LIFETIME = 10 * MINUTE;

/** `/auth/*` ignores the Idempotency-Key. This random value, sent again with a retry, stands in for it. */
export const Attempt = z.optional(Id);

/** `sent`: the mail server took it. `delayed`: it is being tried again. `refused`: it will not be. */
export const MailState = z.enum(['sending', 'sent', 'delayed', 'refused']);
export type MailState = z.infer<typeof MailState>;

export const LostPractice = z.object({name: z.string(), reason: z.enum(['removed', 'deleted', 'invitation_expired'])});
export type LostPractice = z.infer<typeof LostPractice>;

export const Account = z.object({
  email: z.string(),
  /** The practice that this token works in. */
  practiceId: TextOrNull,
  role: z.nullable(Role),
  practices: z.array(z.object({id: z.string(), name: z.string(), role: Role})),
  /** For 30 days: why the token's practice, or the account's last, is shut. After a sign-in also any other, until a switch. */
  lost: z.nullable(LostPractice),
  /** False while the operator has closed sign-up. */
  canCreatePractice: z.boolean(),
});
export type Account = z.infer<typeof Account>;

export const Session = z.object({
  id: z.string(),
  device: TextOrNull,
  trusted: z.boolean(),
  /** The session that is asking. */
  current: z.boolean(),
  createdAt: InstantText,
  expiresAt: InstantText,
});
export type Session = z.infer<typeof Session>;

export const accountProblems = problems({
  wrong_code: [401, 'The code is wrong, used or too old'],
  membership_ended: [401, "The token's practice is deleted, or its holder was removed from it. The session goes on"],
  last_admin_of: [409, 'This account is the last admin of a practice'],
});

export const accountRoutes = {
  requestCode: route({
    method: 'POST',
    path: '/auth/code',
    summary: 'Mails a sign-in code. Asking again with the same `attempt` leaves the first code in place',
    who: ['anyone'],
    body: z.object({email: Email, attempt: Attempt}),
  }),
  codeMail: route({
    method: 'GET',
    path: '/auth/code/:attempt',
    summary: 'What became of the mail that was asked for with this `attempt`; null unless its code is still open',
    who: ['anyone'],
    answer: z.object({mail: z.nullable(MailState)}),
  }),
  verify: route({
    method: 'POST',
    path: '/auth/verify',
    summary:
      "Signs in for 12 hours, or for 30 days on a computer that is `trusted` as the practice's. The same code with the same `attempt` gives the same session again",
    who: ['anyone'],
    body: z.object({
      email: Email,
      code: typedCode(/./, 'invalid_code'),
      trusted: z.optional(z.boolean()),
      /** Names the session in the account's list. */
      device: z.optional(line(LIMITS.title)),
      attempt: Attempt,
      /** The `attempt` that asked for the code, where that was another. Strangers cannot use up its five tries. */
      askedWith: Attempt,
    }),
    answer: Token,
    problems: [accountProblems.wrong_code],
  }),
  switchPractice: route({
    method: 'POST',
    path: '/auth/switch',
    summary: 'Gives a token for another practice of this account',
    who: ['account'],
    body: z.object({practiceId: Id}),
    answer: Token,
  }),
  signOut: route({method: 'POST', path: '/auth/sign-out', summary: 'Ends this session', who: ['account']}),
  me: route({method: 'GET', path: '/account', summary: 'The signed-in account', who: ['account'], answer: Account}),
  delete: route({
    method: 'DELETE',
    path: '/account',
    summary: 'Deletes the account, with its sessions and memberships',
    who: ['account'],
    problems: [accountProblems.last_admin_of],
    endsAccess: true,
  }),
  sessions: route({
    method: 'GET',
    path: '/account/sessions',
    summary: 'Where this account is signed in, newest first',
    who: ['account'],
    answer: list(Session),
  }),
  endSession: route({
    method: 'DELETE',
    path: '/account/sessions/:id',
    summary: 'Signs one session out, at once',
    who: ['account'],
  }),
  endOtherSessions: route({
    method: 'DELETE',
    path: '/account/sessions',
    summary: 'Signs every other session out, at once',
    who: ['account'],
  }),
};
