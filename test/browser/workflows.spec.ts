import {expect, expectAccessible, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {joinOnScreen} from '#test/support/patientScreens';

test('staff read each rule as a sentence, switch one off and add one that reaches the patient', async ({
  open,
  server,
}) => {
  const {code, admin} = await server.createPractice();
  const desk = await open.desk('/staff/settings/workflows', {token: admin.token});
  await expect(desk.getByRole('list', {name: 'Workflows'}).getByRole('listitem')).toContainText([
    'When a patient joins a queue, remind them to bring their insurance card.',
    'When a patient books an appointment, remind them to bring their insurance card and referral.',
    'On the day before an appointment, remind them to bring their insurance card and referral.',
  ]);
  await desk.getByRole('switch', {name: /^When a patient joins/}).click();

  await button(desk, 'Add workflow').click();
  await desk.getByLabel('For which queue?').selectOption({label: 'Sprechstunde'});
  await button(desk, 'Save').click();
  await expect(desk.getByLabel('What should the message say?')).toBeFocused();
  await desk.keyboard.type('Please come fasting');
  await desk.getByRole('radio', {name: 'Reminder'}).click();
  await desk.getByRole('radio', {name: 'Message'}).click();
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  const sentence = 'When a patient joins “Sprechstunde”, send the message “Please come fasting”.';
  await expect(desk.getByRole('switch', {name: sentence})).toBeChecked();
  await expectAccessible(desk);

  const phone = await open.phone(`/p/${code}`);
  await joinOnScreen(phone);
  await expect(phone.getByText('Please come fasting')).toBeVisible();
  await expect(phone.getByText('Please bring your insurance card')).toHaveCount(0);
  await desk.getByRole('tab', {name: 'Chat', exact: true}).click();
  await button(desk, 'Only automatic messages (1)').click();
  await expect(desk.getByRole('list', {name: 'Open chats'})).toContainText('Anna Berg');
});

test('a rule whose queue was deleted says so, and asks for another before it goes on', async ({open, server}) => {
  const {admin} = await server.createPractice();
  const lab = await admin.post('/queues', {name: 'Labor'});
  await admin.post('/workflows', {
    trigger: 'ticket_called',
    conditionQueueId: lab.id,
    action: 'send_chat',
    payload: 'Door 2',
  });
  const desk = await open.desk('/staff/settings/workflows', {token: admin.token});
  const rule = desk.getByRole('switch', {name: /Door 2/});
  await expect(rule).toBeChecked();
  await admin.delete(`/queues/${lab.id}`);
  await expect(desk.getByText('Switched off because its queue was deleted')).toBeVisible();

  await rule.click();
  await button(desk, 'Save').click();
  await expect(desk.getByRole('alert')).toContainText('Choose a queue, or all queues.');
  await desk.getByLabel('For which queue?').selectOption({label: 'All queues'});
  await button(desk, 'Save').click();
  await expect(rule).toBeChecked();

  await button(desk, /^Delete: .*Door 2/).click();
  await button(desk, 'Delete').click();
  await expect(rule).toHaveCount(0);
});

test('a rule sends a published form, and says so while it cannot', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const desk = await open.desk('/staff/settings/workflows', {token: admin.token});
  await button(desk, 'Add workflow').click();
  await desk.getByRole('radio', {name: 'Form'}).click();
  await expect(desk.getByText('No forms published')).toBeVisible();
  await button(desk, 'Save').click();
  await expect(desk.getByRole('alert')).toContainText('Choose a published form.');

  const fields = [{key: 'allergies', label: 'Allergies?', type: 'text'}];
  const form = await admin.post('/forms', {title: 'History', fields, published: true});
  await desk.getByLabel('Which form?').selectOption({label: 'History'});
  await button(desk, 'Save').click();
  await expect(desk.getByRole('switch', {name: /ask them to fill in “History”/})).toBeChecked();
  const phone = await open.phone(`/p/${code}`);
  await joinOnScreen(phone);
  await expect(button(phone, 'Fill in form')).toBeVisible();

  await admin.patch(`/forms/${form.id}`, {published: false});
  await expect(desk.getByText('Not sent while its form is unpublished')).toBeVisible();
  await admin.delete(`/forms/${form.id}`);
  await expect(desk.getByText('Switched off because its form was deleted')).toBeVisible();
});
