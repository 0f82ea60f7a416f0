import {describe, expect, onTestFinished, test} from 'vitest';
import {gatewayKey} from '#server/features/notify/notifier/gatewayCalls';
import {NO_KANNEL, prepareKannel} from '#test/support/kannel';
import {runCommand} from '#test/support/process';
import {MOBILE, texting} from './texting';

const poll = <Value>(read: () => Value) => expect.poll(read, {timeout: 30_000});

describe.skipIf(NO_KANNEL)(NO_KANNEL ?? 'through a real Kannel', () => {
  test('doctor sets it up; a caller is told to leave and called, with reports; Cyrillic arrives; STOP holds', async () => {
    const kannel = await prepareKannel();
    onTestFinished(kannel.stop);
    const {server, queueId, addCaller, settle, row, call} = await texting({env: kannel.env});
    const doctor = async (SMS_URL = kannel.env.SMS_URL) =>
      (await runCommand(['doctor'], {...server.env, SMS_URL, PUBLIC_URL: server.url})).stdout;
    expect(await doctor()).toMatch(/MEND +SMS: .*ECONNREFUSED/);
    const replyUrl = `${server.url}/sms/kannel/replies?key=${gatewayKey(server.services.keys)}&from=%p&text=%a`;
    await kannel.start(replyUrl);
    const [sound, wrong] = await Promise.all([doctor(), doctor(kannel.env.SMS_URL.replace('praxis:', 'praxis:x'))]);
    expect(sound).toMatch(/ok +SMS: Kannel accepts the password/);
    expect(sound).toContain(replyUrl);
    expect(wrong).toMatch(/MEND +SMS: .*wrong user or password/);

    const caller = await addCaller();
    const told = async () => (await row(caller)).told;
    await settle();
    await poll(told).toMatchObject({topic: 'leave_now', state: 'delivered'});
    await call(caller);
    await poll(told).toMatchObject({topic: 'called', state: 'delivered'});
    await poll(() =>
      kannel
        .partsTo(MOBILE)
        .map(({from, text}) => `${from} ${text.replace(/\d\d:\d\d/, '09:00')}`)
        .sort(),
    ).toEqual([
      `Praxis Praxis Nord: Sie sind dran (09:00). Bitte kommen Sie zum Empfang. Info/Stopp: ${caller.link}`,
      `Praxis Praxis Nord: Sie sind in der Warteschlange. Info/Stopp: ${caller.link}`,
      `Praxis Praxis Nord: Zeit loszugehen (09:00). Sie sind bald dran. Info/Stopp: ${caller.link}`,
    ]);

    const phone = '+491713920002';
    const body = {queueId, patientName: 'Олена', presence: 'here', phone};
    const olena = await server.patient().post('/tickets', body, {'accept-language': 'uk'});
    await poll(() =>
      kannel
        .partsTo(phone)
        .map(({text}) => text)
        .join(''),
    ).toBe(`Praxis Nord: Ви в черзі. Інфо/стоп: ${olena.link}`);

    kannel.reply(MOBILE, 'STOP');
    await poll(async () => (await row(caller)).textChannel).toBeNull();
    expect((await row(olena)).textChannel).toBe('sms');
  });
});
