import {expect, test} from '#test/support/browser';
import {askOnScreen} from '#test/support/chatScreens';
import {button} from '#test/support/locators';

test('10. Prescription flow', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const phone = await open.phone(`/p/${code}`);
  const desk = await open.desk('/staff/prescriptions', {token: admin.token});
  await button(phone, /^Prescription/).click();
  await askOnScreen(phone, 'Ibuprofen 400');
  const status = phone.getByRole('article', {name: 'Ibuprofen 400'}).getByRole('status');
  await expect(status.getByText('Sent', {exact: true})).toBeVisible();

  await expect(desk.getByRole('article', {name: 'Anna Berg'})).toContainText('Ibuprofen 400');
  await button(desk, 'Ready').click();
  await desk.getByRole('menuitem', {name: 'E-prescription, at the pharmacy'}).click();
  await expect(status.getByText('Ready', {exact: true})).toBeVisible();
  await expect(status).toContainText('Go straight to a pharmacy with your insurance card');
});
