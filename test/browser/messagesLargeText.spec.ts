import {expect, expectAccessible, test} from '../support/browser';
import {cutOffOn, doubleTextSize} from '../support/largeText';

const SMALL_AND_GERMAN = {
  viewport: {width: 320, height: 640},
  hasTouch: true,
  locale: 'de',
  colorScheme: 'dark',
} as const;
const NAME = 'Maximiliane von Hohenzollern-Sigmaringen';

test('chat, prescriptions and workflows fit 320 px with 200% text in German', async ({open, server}) => {
  const {id: practiceId, code, admin} = await server.createPractice();
  const patient = server.patient();
  await patient.post(`/practices/${code}/messages`, {patientName: NAME, body: 'Arbeitsunfähigkeitsbescheinigung?'});
  await patient.post('/prescriptions', {practiceId, patientName: NAME, medication: 'Hydrochlorothiazid-ratiopharm'});
  const [thread] = (await admin.get('/threads')).items;
  const phone = await open.phone('/', {...SMALL_AND_GERMAN, deviceId: patient.deviceId});
  const desk = await open.desk('/', {...SMALL_AND_GERMAN, token: admin.token});

  for (const [page, path, text] of [
    [phone, `/p/${code}/chat`, 'Arbeitsunfähigkeit'],
    [phone, `/p/${code}/prescription`, 'Hydrochlorothiazid'],
    [desk, '/staff/chat', NAME],
    [desk, `/staff/chat/${thread.id}`, 'Antwortvorlagen'],
    [desk, '/staff/prescriptions', 'Hydrochlorothiazid'],
    [desk, '/staff/settings/chat', 'Danke, wir haben es notiert'],
    [desk, '/staff/settings/workflows', 'Am Tag vor einem Termin'],
  ] as const) {
    await page.goto(path);
    await doubleTextSize(page);
    await expect(page.getByRole('main')).toContainText(text);
    expect(await cutOffOn(page), path).toEqual([]);
    await expectAccessible(page);
  }
});
