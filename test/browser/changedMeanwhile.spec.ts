import {readdirSync, readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {expect, test} from '#test/support/browser';
import {USUAL} from '#test/support/catalogue';
import {practicesOn} from '#test/support/catalogue/practices';
import {stageIn} from '#test/support/catalogue/stage';
import {CHANGES_BY_SCREEN, read, write, type Editing, type Pressing} from '#test/support/changesByScreen';
import {clientOf, type Client} from '#test/support/client';
import {holdableUpdates} from '#test/support/heldUpdates';
import {button} from '#test/support/locators';

const SCREENS = USUAL.filter(({area}) => area === 'staff');
const isEditing = (change: Editing | Pressing): change is Editing => 'typed' in change;

const clashOn = (page: Page) => page.getByRole('status').filter({hasText: 'This was changed while you were editing'});
const nextWrite = (page: Page) => page.waitForResponse(response => response.request().method() !== 'GET');

test('every screen that changes a stored record says here how', async () => {
  expect(Object.keys(CHANGES_BY_SCREEN).sort()).toEqual(SCREENS.map(({screen}) => screen).sort());
  const sourceOf = (folder: string) =>
    readdirSync(folder, {recursive: true, withFileTypes: true})
      .filter(file => file.isFile())
      .map(file => readFileSync(`${file.parentPath}/${file.name}`, 'utf8'))
      .join();
  const folders = readdirSync('src/screens/staff');
  const withoutTest = (kind: RegExp, is: (change: Editing | Pressing) => boolean) =>
    Object.entries(CHANGES_BY_SCREEN)
      .filter(
        ([screen, changes]) =>
          folders.includes(screen) && kind.test(sourceOf(`src/screens/staff/${screen}`)) && !changes.some(is),
      )
      .map(([screen]) => screen);
  expect(withoutTest(/\buseEditor\(/, isEditing)).toEqual([]);
  expect(withoutTest(/\bshown: /, () => true)).toEqual([]);
});

type Desk = {page: Page; admin: Client; stored: Parameters<typeof read>[1]} & Awaited<
  ReturnType<typeof holdableUpdates>
>;

async function edit(
  {page, admin, stored, hold, release}: Desk,
  {open, typed, untouched, save = 'Save', ifDeleted}: Editing,
) {
  const [mine, first, second] = typed.values;
  const input = page.getByRole('textbox', {name: typed.label});
  const clash = clashOn(page);
  await open?.(page);

  // A change that this desk has not heard of is found by the server, and the saved value can be kept.
  await input.fill(mine);
  await hold(page);
  await write(admin, stored, {[typed.name]: first});
  await button(page, save).click();
  await expect(clash).toContainText(new RegExp(`Saved now.*${first}.*Yours.*${mine}`));
  await expect(input).toHaveValue(mine);
  expect((await read(admin, stored))[typed.name]).toBe(first);
  release();
  await button(page, /^Keep the saved one/).click();
  await expect(input).toHaveValue(String(first));

  // One that it hears of is shown at once, untouched fields follow, and the own value can be kept.
  await input.fill(mine);
  await write(admin, stored, {[typed.name]: second, ...(untouched && {[untouched.name]: untouched.value})});
  await expect(clash).toContainText(String(second));
  await expect(input).toBeFocused();
  await expect(button(page, save)).toBeDisabled();
  if (untouched?.label)
    await expect(page.getByRole('textbox', {name: untouched.label})).toHaveValue(String(untouched.value));
  await button(page, /^Use mine/).click();
  const url = page.url();
  const [saved] = await Promise.all([nextWrite(page), button(page, save).click()]);
  expect(saved.status()).toBe(200);
  expect(Object.keys(saved.request().postDataJSON())).toEqual([...(stored.whole?.fields ?? [typed.name]), 'shown']);
  const now = await read(admin, stored);
  expect(String(now[typed.name])).toBe(mine);
  if (untouched) expect(now[untouched.name]).toEqual(untouched.value);
  if (!ifDeleted) return;

  await page.goto(url);
  await open?.(page);
  await input.fill(String(first));
  await admin.delete(stored.path);
  await expect(page.getByText('This was deleted meanwhile')).toBeVisible();
  await expect(input).toHaveValue(String(first));
  if (ifDeleted === 'keepsText') return expect(button(page, save)).toBeDisabled();
  const [added] = await Promise.all([nextWrite(page), button(page, 'Save as new').click()]);
  expect(await added.json()).toMatchObject({[typed.name]: first});
}

async function press({page, admin, stored, hold, release}: Desk, change: Pressing) {
  await change.open?.(page);
  await hold(page);
  await admin.patch(stored.path, change.meanwhile);
  const before = await read(admin, stored);
  const [refusal] = await Promise.all([nextWrite(page), change.press(page)]);
  expect(await refusal.json()).toMatchObject({code: 'changed_meanwhile'});
  await expect(page.getByText(/nothing was (done|changed)/i)).toBeVisible();
  expect(await read(admin, stored)).toEqual(before);
  release();
}

for (const [title, is] of [
  [
    'every form follows its record, sends only its changes, and shows a clash or a deletion with nothing lost',
    isEditing,
  ],
  [
    'every press on a record that has changed is refused, and says so',
    (change: Editing | Pressing) => !isEditing(change),
  ],
] as const) {
  test(title, async ({open, server}) => {
    const context = (await open.desk('/health')).context();
    const updates = await holdableUpdates(context);
    const practices = practicesOn(server, {brandColor: '#0B7A75', language: 'en'});
    const stage = await stageIn(context, practices);
    const {visitors, params} = await practices();
    const admin = clientOf(server.url, {token: visitors.admin.staff});
    for (const entry of SCREENS.filter(({name}) => new RegExp(process.env.SCENES ?? '').test(name))) {
      for (const change of CHANGES_BY_SCREEN[entry.screen].filter(is)) {
        await test.step(entry.screen, async () => {
          const stored = await change.record(admin, params);
          const desk = {page: await stage.play(entry), admin, stored, ...updates};
          await (isEditing(change) ? edit(desk, change) : press(desk, change));
        });
      }
    }
  });
}
