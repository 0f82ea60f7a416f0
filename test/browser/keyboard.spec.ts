import type {Locator, Page} from '@playwright/test';
import {boardOn, practiceWith} from '#test/support/board';
import {DESK, expect, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {practiceWithQueue, ticketFor} from '#test/support/patientScreens';

/** Reaches each control by Tab alone, and sees a focus ring on it. */
function keysOn(page: Page) {
  async function tabTo(target: Locator) {
    await expect(target).toBeVisible();
    const hasFocus = () => target.evaluate(part => part === document.activeElement);
    for (let tabs = 0; tabs < 60 && !(await hasFocus()); tabs++) await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
    await expect(target).toHaveCSS('outline-style', 'solid');
  }
  async function press(name: string | RegExp, role: 'button' | 'radio' | 'switch' | 'tab' = 'button') {
    await tabTo(page.getByRole(role, {name, exact: true}));
    await page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
  }
  async function type(label: string, text: string) {
    await tabTo(page.getByRole('textbox', {name: label}));
    await page.keyboard.type(text);
  }
  return {press, type};
}

test('by keyboard, a patient asks for a prescription, sends a form and writes, and staff answer', async ({
  open,
  server,
}) => {
  const {code, admin} = await server.createPractice();
  const fields = [{key: 'smokes', label: 'Do you smoke?', type: 'bool', required: true}];
  await admin.post('/forms', {title: 'New patient', fields, published: true});
  const page = await open.desk(`/p/${code}`);
  const patient = keysOn(page);

  await patient.press(/^Prescription/);
  await patient.type('Which medicine', 'Ibuprofen 400');
  await patient.type('What is the patient’s name?', 'Anna Berg');
  await patient.press('Send request');
  await expect(page.getByText('The practice has your request')).toBeVisible();
  await patient.press('Back');

  await patient.press(/^Forms/);
  await patient.press(/^New patient/);
  await patient.press('Yes', 'radio');
  await patient.press('Send form');
  await expect(page.getByRole('main')).toContainText('Your form has been sent');

  await page.goto(`/p/${code}`);
  await patient.press(/^Chat/);
  await patient.type('Your message', 'Is it ready?');
  await patient.press('Send');

  const desk = await open.desk('/staff/chat', {token: admin.token});
  const staff = keysOn(desk);
  await staff.press(/^Anna Berg/);
  await staff.type('Your reply', 'In a minute');
  await staff.press('Send');
  await expect(page.getByRole('main').getByText('In a minute')).toBeVisible();

  await desk.goto('/staff/inbox');
  await staff.press('Read');
  await expect(desk.getByRole('dialog')).toContainText('Do you smoke?');
  await desk.goto('/staff/prescriptions');
  await staff.press('Decline');
  await expect(desk.getByRole('dialog')).toBeVisible();
  await desk.keyboard.press('Escape');
  await expect(button(desk, 'Decline')).toBeFocused();
  await staff.press('Card first');
  await expect.poll(async () => (await admin.get('/prescriptions')).items[0].cardNeeded).toBe(true);
});

test('by keyboard, a waiting patient asks to be fetched, arrives and leaves', async ({open, server}) => {
  const {patient, ticket, deviceId, path} = await ticketFor(server, await practiceWithQueue(server, 2));
  const {press} = keysOn(await open.phone(path, {...DESK, hasTouch: false, deviceId}));
  const becomes = (view: object) => expect.poll(() => patient.get(`/tickets/${ticket.id}`)).toMatchObject(view);
  await press(/^Please fetch me/, 'switch');
  await becomes({wantsFetching: true});
  await press("I'm here");
  await becomes({presence: 'here'});
  await press('Leave');
  await press('Leave the queue');
  await becomes({state: 'left'});
});

test('after a look into a ticket, the keys go on from its row', async ({server, open}) => {
  const {token} = await practiceWith(server, 'Anna', 'Ben', 'Cem');
  const page = await open.desk('/staff/board', {token});
  const desk = boardOn(page);
  await desk.row('A02').press('Enter');
  await expect(desk.dialog).toContainText('Ben');
  await page.keyboard.press('Escape');
  await expect(desk.row('A02')).toBeFocused();
  await page.keyboard.press('c');
  await desk.shows('called-A02 waiting-A01 waiting-A03');
});
