import {once} from 'node:events';
import {request, type IncomingMessage} from 'node:http';
import {expect, onTestFinished, test} from 'vitest';
import {FILE_LIMITS} from '#common/domain/requests/attachments';
import {phonePhoto} from '#test/support/files';
import {testServer} from '#test/support/onBothDatabases';

test('senders that stall hold nobody up, and those that hang up leave their turn behind', async () => {
  const server = await testServer();
  const {code} = await server.createPractice();
  const patient = server.patient();
  const path = `/practices/${code}/uploads/one`;
  const large = Buffer.concat([await phonePhoto()], FILE_LIMITS.bytes);
  async function begin() {
    const headers = {'x-device-id': patient.deviceId, 'content-length': large.length, expect: '100-continue'};
    const sending = request(server.url + path, {method: 'PUT', headers}).on('error', () => {});
    onTestFinished(() => void sending.destroy());
    await once(sending, 'continue');
    sending.write(large.subarray(0, 1000));
    return sending;
  }
  const [slow, ...others] = [await begin(), await begin(), await begin(), await begin()];
  for (const sending of others.slice(1)) sending.destroy();
  const statuses = await Promise.all([1, 2, 3].map(async () => (await patient.request('PUT', path, large)).status));
  expect(statuses).toEqual([200, 200, 200]);

  slow.end(large.subarray(1000));
  const [answer] = (await once(slow, 'response')) as IncomingMessage[];
  expect(answer.resume().statusCode).toBe(200);
});
