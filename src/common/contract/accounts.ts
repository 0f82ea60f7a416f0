import * as z from 'zod/mini';
import {Email, Id} from './fields';
import {problems} from './problems';
import {route} from './route';

export const Role = z.enum(['admin', 'staff']);
export type Role = z.infer<typeof Role>;

export const Token = z.object({token: z.string()});

const SignInCode = z.string().check(
  z.overwrite(typed => typed.replace(/[\s-]/g, '')),
  z.refine(code => /^\d{8}$/.test(code), 'invalid_code'),
);

export const Account = z.object({
  email: z.string(),
  /** The practice that this token works in. */
  practiceId: z.nullable(z.string()),
  role: z.nullable(Role),
  practices: z.array(z.object({id: z.string(), name: z.string(), role: Role})),
});
export type Account = z.infer<typeof Account>;

export const accountProblems = problems({wrong_code: [401, 'The code is wrong, used or too old']});

export const accountRoutes = {
  requestCode: route({
    method: 'POST',
    path: '/auth/code',
    summary: 'Mails a sign-in code',
    who: ['anyone'],
    body: z.object({email: Email}),
  }),
  verify: route({
    method: 'POST',
    path: '/auth/verify',
    summary: "Signs in for 12 hours, or for 30 days on a computer that is `trusted` as the practice's",
    who: ['anyone'],
    body: z.object({email: Email, code: SignInCode, trusted: z.optional(z.boolean())}),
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
};
