import {readFileSync} from 'node:fs';
import {copiedOn, DESK, expect, expectAccessible, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {readPdf} from '#test/support/pdf';

test('a starter form is copied, published, filled in, read, copied and saved', async ({open, server}) => {
  const {admin, code} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/forms`);
  await expect(phone.getByText('No forms published')).toBeVisible();

  const desk = await open.desk('/staff/settings/forms', {
    token: admin.token,
    ...DESK,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await desk.getByRole('button', {name: /^Request for a sick note/}).click();
  await button(desk, 'Add a question').click();
  await button(desk, 'Save').click();
  await expect(desk.getByRole('textbox', {name: 'Question 6', exact: true})).toBeFocused();
  await desk.keyboard.type('<b>Anything else?</b>');
  await button(desk, 'Move question 6 up').click();
  await button(desk, 'Remove question 3').click();
  await button(desk, 'Undo').click();
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await button(desk, 'Publish: Request for a sick note').click();
  await expectAccessible(desk);

  await phone.getByRole('button', {name: /^Request for a sick note/}).click();
  await phone.getByLabel('What is the patient’s name?').fill('Mia & Ben <Kind>');
  await phone.getByLabel('What is your date of birth?').fill('03/04/48');
  await phone.getByLabel('Since when').fill('1.2.2027');
  await phone.getByLabel('<b>Anything else?</b>').fill('<script>no</script>');
  await button(phone, 'Send form').click();
  await expect(phone.getByLabel('What is your date of birth?')).toBeFocused();
  await expect(phone.getByText('Choose Yes or No.')).toHaveCount(2);
  await expectAccessible(phone);

  // Neither an edit nor a reload changes the questions under the patient's answers.
  const [form] = (await admin.get('/forms')).items;
  await admin.patch(`/forms/${form.id}`, {fields: [{key: 'job', label: 'Changed', type: 'text'}]});
  await phone.reload();
  await phone.getByLabel('What is your date of birth?').fill('14.3.1948');
  for (const no of await phone.getByRole('radio', {name: 'No', exact: true}).all()) await no.click();
  await button(phone, 'Send form').click();
  await expect(phone.getByRole('heading', {name: 'Your form has been sent'})).toBeVisible();
  await phone.goto(`/p/${code}/forms`);

  await desk.getByRole('tab', {name: 'Inbox, 1 to do'}).click();
  await desk.getByRole('button', {name: /^Mia & Ben <Kind>/}).click();
  await expect(phone.getByText('Read by the practice')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Copy').click();
  await expect
    .poll(() => copiedOn(desk))
    .toMatch(
      /birth\?\n14\.03\.1948[^]*your work\?\nNo answer[^]*<b>Anything else\?<\/b>\n<script>no<\/script>\n\nWas it an accident at work\?\nNo$/,
    );
  const [saved] = await Promise.all([desk.waitForEvent('download'), button(desk, 'Save as PDF').click()]);
  expect((await readPdf(readFileSync(await saved.path()))).text).toContain('<b>Anything else?</b> <script>no</script>');
});

test('the editor draws only the questions in view, and Save goes to a fault that is out of view', async ({
  open,
  server,
}) => {
  const {admin} = await server.createPractice();
  const fields = Array.from({length: 40}, (_, index) => ({
    key: `q${index}`,
    label: `Frage ${index + 1}`,
    type: 'text',
  }));
  const form = await admin.post('/forms', {title: 'Anamnese', fields});
  const desk = await open.desk(`/staff/settings/forms/${form.id}`, {token: admin.token});
  const question = (number: number) => desk.getByRole('textbox', {name: `Question ${number}`, exact: true});
  await question(1).fill('');
  await expect(question(40)).toHaveCount(0);
  await button(desk, 'Add a question').click();
  await question(41).fill('Allergien');
  await expect(question(40)).toHaveValue('Frage 40');
  await expect(question(1)).toHaveCount(0);
  await button(desk, 'Save').click();
  await expect(question(1)).toBeFocused();
  await expect(question(1)).toBeInViewport();
});
