import {openCalendar} from '../support/appointments';
import {PHONE, test} from '../support/browser';
const shot = async (p, n) => { await p.waitForTimeout(700); await p.screenshot({path: `/tmp/booking-shots/${n}.png`}); };
const b = (p, name) => p.getByRole('button', {name}).first();
test('shots', async ({open, server}) => {
  const c = await openCalendar(server);
  await c.admin.patch('/practice', {address: 'Mühlweg 3\n20095 Hamburg', phone: '040 123456'});
  const qs = [c.queueId, await c.addQueue('Dr. Annemarie Schulze-Brinkmann'), await c.addQueue('Labor')];
  const names = ['Zoë D’Angelo-Weiß','Karl Roth','Олена Коваленко','Ayşe Yılmaz','Maximiliane von Hohenberg-Schwarzenstein'];
  let n = 0, mine, caller;
  for (const [i, queueId] of qs.entries()) {
    const s = await c.addSlots({queueId, from: '2027-02-01', until: '2027-04-30', weekdays: [1,2,3,4,5], startTime: '08:00', endTime: '12:00', minutes: [15,20,30][i]});
    await c.addSlots({queueId, from: '2027-02-01', until: '2027-04-30', weekdays: [1,2,4], startTime: '15:00', endTime: '17:00', minutes: [15,20,30][i]});
    for (const k of [1,2,5,6,9,14,15,19,30,33]) { const x = await c.book(s[k], {name: names[n++ % 5], reason: 'Rückenschmerzen', phone: '040 123456', birthDate: '14.3.1948'}, k==9 ? c.admin : undefined); if (i==0&&k==1) mine = x; if (i==1&&k==9) caller = x; if (i==0&&k==2) await c.admin.post(x.path+'/check-in'); }
    await c.admin.patch(`/slots/${s[7].id}`, {state: 'cancelled'});
  }
  await c.admin.delete(`/slots/${caller.slotId}/booking`);
  await c.admin.patch('/practice/holidays', {closedDays: [{from: '2027-02-05', until: '2027-02-05'}]});
  const p = await open.phone(`/p/${c.code}/book`, {deviceId: mine.device.deviceId});
  await b(p, /^Take/).waitFor(); await shot(p, 'p1');
  await p.getByText('All free times').evaluate(e => e.scrollIntoView()); await shot(p, 'p2');
  await b(p, /^Tuesday.*Labor/).click(); await p.getByLabel('Name', {exact: true}).fill('Anna Berg'); await shot(p, 'p3');
  const lab = (await c.free(`from=2027-02-02&queueId=${qs[2]}`))[0]; await c.book(lab);
  await b(p, 'Confirm').click(); await shot(p, 'p4');
  await b(p, /^Tuesday/).click(); await b(p, 'Confirm').click(); await shot(p, 'p5');
  await b(p, 'My app').click(); await shot(p, 'p6');
  const d = await open.desk('/staff/appointments', {token: c.admin.token});
  await b(d, /^10:00/).waitFor(); await shot(d, 'd1');
  await d.getByRole('radio', {name: 'Week'}).click(); await shot(d, 'd2');
  await b(d, 'Add slots').click(); await shot(d, 'd3'); await d.keyboard.press('Escape');
  await b(d, /^09:15 Zo/).click(); await shot(d, 'd4');
  await d.goto('/staff/settings/booking'); await d.getByText('Good Friday').waitFor(); await shot(d, 'd5');
  const s = await open.desk('/staff/appointments', {token: c.admin.token, ...PHONE, locale: 'de-DE', colorScheme: 'dark'});
  await b(s, /^10:00/).waitFor(); await shot(s, 's1');
  await b(s, /^10:00 Frei/).click(); await shot(s, 's2'); await s.keyboard.press('Escape');
  await b(s, 'Termine anlegen').click(); await shot(s, 's3'); await s.keyboard.press('Escape');
  await b(s, 'Datum wählen').click(); await shot(s, 's4'); await s.keyboard.press('Escape');
  await b(s, 'Liste zeigen').click(); await shot(s, 's5'); await s.keyboard.press('Escape');
  const big = async x => { await x.setViewportSize({width: 320, height: 844}); await x.evaluate("document.documentElement.style.fontSize='200%'"); };
  await big(s); await shot(s, 'z1');
  const z = await open.phone(`/p/${c.code}/book`, {deviceId: mine.device.deviceId, locale: 'de-DE'});
  await big(z); await z.getByText('Nächster freier').evaluate(e => e.scrollIntoView()); await shot(z, 'z2');
  await z.getByText('Alle freien Zeiten').evaluate(e => e.scrollIntoView()); await shot(z, 'z3');
  await b(z, /^Dienstag/).click(); await shot(z, 'z4');
  await z.goto(`/p/${c.code}/appointments`); await big(z); await b(z,'Verschieben').scrollIntoViewIfNeeded(); await shot(z, 'z5');
});
