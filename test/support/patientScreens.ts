import type {Page} from '@playwright/test';
import {button} from './locators';
import type {TestServer} from './server';

type Practice = Awaited<ReturnType<TestServer['createPractice']>>;

/** A practice whose queue takes 12 minutes a visit, with `waiting` walk-ins in it. */
export async function practiceWithQueue(server: TestServer, waiting: number, details = {}) {
  const practice = await server.createPractice(details);
  const {admin, queueId} = practice;
  await admin.patch(`/queues/${queueId}`, {avgMinutes: 12});
  const walkIns = [];
  for (let place = 1; place <= waiting; place++) walkIns.push(await practice.walkIn(`Walk-in ${place}`));
  return {...practice, walkIns};
}

/** From Practice home to My wait. Returns the ticket's id. */
export async function joinOnScreen(page: Page, name = 'Anna Berg', travelMinutes?: string) {
  await button(page, 'Join queue').click();
  await page.getByLabel('What is your name?').fill(name);
  if (travelMinutes) await page.getByLabel('How many minutes').fill(travelMinutes);
  await button(page, 'Join queue').click();
  await page.waitForURL('**/wait/*');
  return page.url().split('/').at(-1);
}

/** A ticket taken through the API, and where its device shows it. */
export async function ticketFor(server: TestServer, {code, queueId}: Practice, details = {}) {
  const patient = server.patient();
  const ticket = await patient.post('/tickets', {queueId, patientName: 'Anna Berg', ...details});
  return {patient, ticket, deviceId: patient.deviceId, path: `/p/${code}/wait/${ticket.id}`};
}
