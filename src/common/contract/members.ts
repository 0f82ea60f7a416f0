import * as z from 'zod/mini';
import {DAY} from '#common/domain/time';
import {MailState, Role} from './accounts';
import {Email, InstantText, list} from './fields';
import {problems} from './problems';
import {route} from './route';

export const INVITATION_DAYS = 14;

export const Invitation = z.object({
  /** `failed`: the mail server could not be reached for a day. `unknown`: release 1.0 kept no record of the mail. */
  state: z.enum([...MailState.options, 'failed', 'unknown', 'expired']),
  endsAt: InstantText,
});
export type Invitation = z.infer<typeof Invitation>;

export const Member = z.object({
  id: z.string(),
  email: z.string(),
  role: Role,
  /** False until the invited person has worked in this practice. */
  joined: z.boolean(),
  /** Null once joined. */
  invitation: z.nullable(Invitation),
  hasSecondFactor: z.boolean(),
  createdAt: InstantText,
});
export type Member = z.infer<typeof Member>;

export const memberProblems = problems({
  already_member: [409, 'This address is already on the team'],
  already_joined: [409, 'This person has accepted the invitation'],
  last_admin: [409, 'A practice keeps at least one admin'],
  member_limit: [422, 'The team is at its limit'],
});

const INVITATION_LIMITS = [
  {counts: 'invitations', per: 'account', most: 50, window: DAY},
  {counts: 'invitations', per: 'address', most: 100, window: DAY, leavesEachPractice: 20},
] as const;

export const memberRoutes = {
  mine: route({
    method: 'GET',
    path: '/membership',
    summary: "The caller's role in the token's practice",
    who: ['staff'],
    answer: z.object({role: Role}),
    live: true,
  }),
  list: route({
    method: 'GET',
    path: '/members',
    summary: "The practice's staff",
    who: ['admin'],
    answer: list(Member),
    live: true,
  }),
  invite: route({
    method: 'POST',
    path: '/members',
    summary: 'Adds someone to the team and mails them an invitation',
    who: ['admin'],
    body: z.object({email: Email, role: z.optional(Role)}),
    answer: Member,
    creates: true,
    problems: [memberProblems.already_member, memberProblems.member_limit],
    limits: INVITATION_LIMITS,
  }),
  inviteAgain: route({
    method: 'POST',
    path: '/members/:id/invitation',
    summary: `Mails the invitation again, which then lasts another ${INVITATION_DAYS} days`,
    who: ['admin'],
    answer: Member,
    problems: [memberProblems.already_joined],
    limits: INVITATION_LIMITS,
  }),
  changeRole: route({
    method: 'PATCH',
    path: '/members/:id',
    summary: "Changes a member's role",
    who: ['admin'],
    shown: Member,
    body: z.object({role: Role}),
    answer: Member,
    problems: [memberProblems.last_admin],
  }),
  remove: route({
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Removes a member, at once',
    who: ['admin'],
    shown: Member,
    problems: [memberProblems.last_admin],
  }),
};
