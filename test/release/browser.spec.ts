import {expect, PHONE, test} from '#test/support/browser';
import {conversation} from '#test/support/chatScreens';
import {movableClock, startTestServer} from '#test/support/server';
import {fileOf, jsonOf, releases, sqliteFolderOf, TYPED} from './fixture';

for (const release of releases()) {
  test(`what release ${release} stored in a browser opens whole`, async ({browser}) => {
    const {now, code} = jsonOf(release, 'sqlite.json');
    const {folder, remove} = sqliteFolderOf(release);
    const env = {DATA_DIR: folder, MASTER_KEY_FILE: fileOf(release, 'sqlite.throw-away-key')};
    const server = await startTestServer({clock: movableClock(now), env});
    const localStorage = Object.entries<string>(jsonOf(release, 'browser.json')).map(([name, value]) => ({
      name,
      value,
    }));
    const page = await browser.newPage({
      ...PHONE,
      baseURL: server.url,
      locale: 'en-GB',
      storageState: {cookies: [], origins: [{origin: server.url, localStorage}]},
    });
    try {
      await page.clock.setSystemTime(now);
      await page.goto('/');
      await expect(page.getByRole('button', {name: 'Praxis Nord Hamburg'})).toBeVisible();

      const {deviceId} = jsonOf(release, 'phone.json');
      const lastMessage = async () =>
        (await server.patient(deviceId).get(`/practices/${code}/messages`)).items.at(-1).body;
      await expect.poll(lastMessage).toBe(TYPED.unsent);
      await page.goto(`/p/${code}/chat`);
      await expect(conversation(page).getByText(TYPED.unsent)).toHaveCount(1);

      await page.goto(`/p/${code}/prescription`);
      await page.getByRole('button', {name: 'Continue your draft'}).click();
      await expect(page.getByLabel('Which medicine do you need?')).toHaveValue(TYPED.draft);
    } finally {
      await page.close();
      await server.close();
      remove();
    }
  });
}
