import type {Locator} from '@playwright/test';
import {expect, expectAccessible, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {PATIENT_WORDS} from '#test/support/words';

const {common, home, wait} = PATIENT_WORDS.ar;
const leftOf = async (part: Locator) => (await part.boundingBox()).x;

/** The figures of a text as they are drawn, from left to right. */
const drawnFigures = (part: Locator) =>
  part.evaluate(element => {
    const text = document.createTreeWalker(element.lastElementChild, NodeFilter.SHOW_TEXT).nextNode();
    const range = document.createRange();
    const drawn = [...text.textContent.matchAll(/[\d+]/g)].map(({0: figure, index}) => {
      range.setStart(text, index);
      range.setEnd(text, index + 1);
      return {figure, x: range.getBoundingClientRect().x};
    });
    return drawn
      .sort((a, b) => a.x - b.x)
      .map(({figure}) => figure)
      .join('');
  });

test('Arabic runs from the right, keeps its figures in order, and reads Arabic digits', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  await admin.patch('/practice', {phone: '+49 40 66969 123'});
  const page = await open.phone(`/p/${code}`, {locale: 'ar'});
  expect(await leftOf(button(page, home.join))).toBeGreaterThan(await leftOf(button(page, home.book)));
  expect(await drawnFigures(page.getByRole('link', {name: '66969'}))).toBe('+494066969123');
  await expectAccessible(page);

  await button(page, home.join).click();
  await page.getByRole('textbox').first().fill('نور حداد');
  await page.locator('input[inputmode=numeric]').fill('٢٥');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', {name: wait.title})).toBeVisible();
  await expect(button(page, /25/)).toBeVisible();

  await button(page, new RegExp(common.language)).click();
  const dialog = page.getByRole('dialog');
  expect(await leftOf(dialog.getByRole('heading'))).toBeGreaterThan(await leftOf(button(dialog, common.close)));
  await dialog.getByText('Deutsch').click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  expect(await leftOf(button(page, /^Zurück/))).toBeLessThan(await leftOf(button(page, /^Sprache/)));
});

test('the desk stays left to right on an Arabic device', async ({open, server}) => {
  const {admin} = await server.createPractice();
  const desk = await open.desk('/staff/settings', {locale: 'ar', token: admin.token});
  await expect(desk.getByRole('main')).toContainText('Schließtage');
  expect(await leftOf(desk.getByRole('tab').first())).toBeLessThan(await leftOf(desk.getByRole('main')));
});
