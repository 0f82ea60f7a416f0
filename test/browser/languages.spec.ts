import {LANGUAGES} from '#common/domain/languages';
import {words as staffWords} from '#common/i18n/de/staff';
import {expect, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {PATIENT_WORDS as WORDS} from '#test/support/words';

test('a patient gets the device’s language, and downloads no other until they choose it', async ({open, server}) => {
  const {code} = await server.createPractice();
  for (const language of LANGUAGES) {
    const page = await open.phone('/health', {locale: language});
    const scripts: Promise<string>[] = [];
    // What is fetched ahead may still be arriving when the page closes.
    page.on('response', response => /\.js$/.test(response.url()) && scripts.push(response.text().catch(() => '')));
    const downloaded = async () => {
      const text = (await Promise.all(scripts)).join();
      expect(text).not.toContain(staffWords.board.searchHint);
      return LANGUAGES.filter(one => text.includes(WORDS[one].home.find.lead));
    };
    await page.goto(`/p/${code}`);
    await expect(button(page, WORDS[language].home.join)).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', language);
    expect(await downloaded()).toEqual([language]);
    if (language === 'de') {
      await button(page, /^Sprache/).click();
      await page.getByRole('menu').getByText('Українська').click();
      await expect(button(page, WORDS.uk.home.join)).toBeVisible();
      expect(await downloaded()).toEqual(['de', 'uk']);
    }
    await page.close();
  }
});

for (const [country, question, closing] of [
  ['CH', 'Wie heissen Sie?', 'Schliesstage'],
  ['DE', 'Wie heißen Sie?', 'Schließtage'],
]) {
  test(`German in ${country} asks "${question}", and leaves names as they are`, async ({open, server}) => {
    const {code, admin, queueId} = await server.createPractice({country, name: 'Praxis Weiß'});
    await admin.patch(`/queues/${queueId}`, {name: 'Dr. Weiß'});
    const patient = await open.phone(`/p/${code}/join`, {locale: 'de-CH'});
    const desk = await open.desk('/staff/settings', {locale: 'de-CH', token: admin.token});
    for (const [page, text] of [
      [patient, question],
      [desk, closing],
    ] as const) {
      const main = page.getByRole('main');
      await expect(main).toContainText(text);
      await expect(main).toContainText('Weiß');
      expect((await main.innerText()).replaceAll('Weiß', '').includes('ß')).toBe(country === 'DE');
    }
  });
}
