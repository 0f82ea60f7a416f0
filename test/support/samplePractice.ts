import {withToken} from '../../demo/api';
import {createSamplePractice} from '../../demo/samplePractice';
import {fillWeek} from '../../demo/week';
import {clientOf} from './client';
import type {TestServer} from './server';
import {allowSms} from './sms';

/** The practice of `npm run demo`, at its real pace and from the server's today. For SMS, the server needs `SMS_URL`. */
export async function samplePractice(server: TestServer) {
  const {email, token} = await server.signIn();
  const practice = await createSamplePractice(server.url, withToken(server.url, token));
  await allowSms(server, practice.id);
  const week = await fillWeek(practice, server.clock.now());
  return {...practice, ...week, admin: {...clientOf(server.url, {token: practice.token}), email}};
}
