import * as z from 'zod/mini';
import {Attempt} from './accounts';
import {typedCode} from './fields';
import {problems} from './problems';
import {route} from './route';

export const RECOVERY_CODE_LENGTH = 16;

const RecoveryCodes = z.object({recoveryCodes: z.array(z.string())});

export const secondFactorProblems = problems({
  second_factor_needed: [403, 'This session has yet to prove its second factor'],
  second_factor_required: [403, 'This practice requires a second factor; set one up'],
  second_factor_stale: [403, 'Prove the second factor again first'],
  second_factor_exists: [409, 'This account has a second factor already'],
  second_factor_first: [409, 'Set up your own second factor first'],
  wrong_second_factor: [422, 'The code is wrong or was used already'],
  second_factor_paused: [429, 'Too many wrong codes; wait, or use a recovery code'],
});

const {second_factor_exists, second_factor_first, second_factor_paused, second_factor_stale, wrong_second_factor} =
  secondFactorProblems;

export const secondFactorRoutes = {
  prove: route({
    method: 'POST',
    path: '/auth/second-factor',
    summary:
      "Proves the second factor for this session, with the authenticator's code or a recovery code. Until then every other call answers 403 `second_factor_needed`",
    who: ['account'],
    body: z.object({
      code: typedCode(new RegExp(`^(\\d{6}|[A-Z\\d]{${RECOVERY_CODE_LENGTH}})$`), 'invalid_second_factor'),
      attempt: Attempt,
    }),
    problems: [wrong_second_factor, second_factor_paused],
  }),
  status: route({
    method: 'GET',
    path: '/account/second-factor',
    summary: "Whether the account's second factor is on",
    who: ['account'],
    answer: z.object({on: z.boolean(), recoveryCodesLeft: z.number()}),
  }),
  begin: route({
    method: 'POST',
    path: '/account/second-factor',
    summary:
      'Makes a TOTP secret, which counts once it is confirmed. Until then every device of the account gets the same',
    who: ['account'],
    answer: z.object({secret: z.string(), uri: z.string()}),
    creates: true,
    problems: [second_factor_exists],
  }),
  confirm: route({
    method: 'POST',
    path: '/account/second-factor/confirm',
    summary: 'Turns the second factor on, and gives its recovery codes',
    who: ['account'],
    body: z.object({code: typedCode(/^\d{6}$/, 'invalid_app_code')}),
    answer: RecoveryCodes,
    problems: [wrong_second_factor, second_factor_exists],
  }),
  renewRecoveryCodes: route({
    method: 'POST',
    path: '/account/second-factor/recovery-codes',
    summary: 'Replaces the recovery codes, within five minutes of a proof',
    who: ['account'],
    answer: RecoveryCodes,
    problems: [second_factor_stale],
  }),
  turnOff: route({
    method: 'DELETE',
    path: '/account/second-factor',
    summary: 'Removes the second factor, within five minutes of a proof',
    who: ['account'],
    problems: [second_factor_stale],
  }),
  require: route({
    method: 'PUT',
    path: '/practice/second-factor',
    summary: 'Requires a second factor of the whole team. A member without one then gets 403 `second_factor_required`',
    who: ['admin'],
    body: z.object({required: z.boolean()}),
    problems: [second_factor_first],
  }),
};
