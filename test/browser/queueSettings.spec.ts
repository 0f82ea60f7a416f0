import {expect, expectAccessible, test} from '#test/support/browser';
import {inDialog} from '#test/support/locators';

test('an admin adds, edits, closes and deletes a queue', async ({server, open}) => {
  const {admin, queueId} = await server.createPractice();
  await admin.post('/tickets', {queueId, patientName: 'Anna'});
  const page = await open.desk('/staff/settings/queues', {token: admin.token});
  const lab = async () => (await admin.get('/queues')).items[1];

  await page.getByRole('button', {name: 'Add queue'}).click();
  await page.getByLabel('Queue name').fill('Labor');
  const minutes = page.getByLabel('How many minutes does a visit take?');
  await minutes.fill('500');
  await minutes.press('Enter');
  await expect(page.getByText('Enter 120 or less.')).toBeVisible();
  await expectAccessible(page);
  await minutes.fill('5 min');
  await minutes.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', {name: 'Edit Labor'}).click();
  await page.getByLabel('How many may wait at most?').fill('12');
  await page.keyboard.press('Escape');
  await page.getByRole('button', {name: 'Keep editing'}).click();
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('switch', {name: 'Let patients join Labor'}).click();
  await expect.poll(lab).toMatchObject({name: 'Labor', avgMinutes: 5, maxLength: 12, open: false});

  for (const name of ['Sprechstunde', 'Labor']) {
    await page.getByRole('button', {name: `Delete ${name}`}).click();
    await inDialog(page, 'Delete').click();
    if (name === 'Sprechstunde') await expect(page.getByText('This queue still has patients')).toBeVisible();
  }
  await expect(page.getByText('1 of 10 in use')).toBeVisible();
});

test('rooms are added by name and Enter, marked, renamed and deleted', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const page = await open.desk('/staff/settings/rooms', {token: admin.token});
  await expect(page.getByText('No rooms yet')).toBeVisible();

  await page.getByLabel('Name of the new room').focus();
  for (const name of ['Raum 1', 'Raum 2']) {
    await page.keyboard.type(`${name}\n`);
    await expect(page.getByLabel('Name of the new room')).toHaveValue('');
  }
  await page.getByRole('button', {name: 'Mark busy: Raum 1'}).click();
  await expect(page.getByText('Busy', {exact: true})).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', {name: 'Rename Raum 1'}).click();
  await page.getByLabel('Room name').fill('EKG');
  await page.keyboard.press('Enter');
  await page.getByRole('button', {name: 'Delete Raum 2'}).click();
  await inDialog(page, 'Delete').click();
  await expect.poll(async () => (await admin.get('/rooms')).items).toMatchObject([{name: 'EKG', status: 'busy'}]);
});

test('hours that overlap or run backwards are refused beside the field; good ones are copied and saved', async ({
  server,
  open,
}) => {
  const {admin} = await server.createPractice();
  await admin.post('/queues', {name: 'Labor'});
  const page = await open.desk('/staff/settings/hours', {token: admin.token});
  const save = () => page.getByRole('button', {name: 'Save'}).click();
  const [from, until] = [page.getByLabel('Monday (2) from'), page.getByLabel('Monday (2) until')];

  await page.getByRole('button', {name: 'Set opening hours'}).click();
  await page.getByRole('button', {name: 'Add a time on Monday'}).click();
  await from.fill('11');
  await save();
  await expect(from).toBeFocused();
  await expect(from).toHaveAccessibleDescription(/overlaps another time/);
  await expectAccessible(page);
  await from.fill('19');
  await save();
  await expect(until).toHaveAccessibleDescription('The end must be later than the start.');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Keep editing'}).click();
  await from.fill('14.30');
  await page.getByRole('button', {name: 'Copy Monday to'}).click();
  await page.getByRole('menuitem', {name: 'Thursday'}).click();
  await page.getByRole('checkbox', {name: 'Use for all queues'}).click();
  await save();
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  await expect(page.getByLabel('Thursday (2) from')).toHaveValue('14:30');
  for (const {hours} of (await admin.get('/queues')).items) {
    expect(hours.filter(time => time.from === '14:30').map(time => time.weekday)).toEqual([1, 4]);
    expect(hours).toHaveLength(7);
  }

  // Also where nothing was typed, and in one write.
  const {id} = await admin.post('/queues', {name: 'Impfung'});
  await expect(page.getByRole('option', {name: 'Impfung'})).toBeAttached();
  const writes = [];
  page.on('request', request => request.method() !== 'GET' && writes.push(request.url()));
  await page.getByRole('checkbox', {name: 'Use for all queues'}).click();
  await save();
  await expect
    .poll(async () => (await admin.get('/queues')).items.find(queue => queue.id === id).hours)
    .toHaveLength(7);
  expect(writes).toHaveLength(1);
});
