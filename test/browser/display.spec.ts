import {pairTv, practiceWith} from '#test/support/board';
import {expect, expectAccessible, test} from '#test/support/browser';
import {linesOf} from '#test/support/linesOf';

const TV = {viewport: {width: 1280, height: 720}};

test('a TV is paired by its code, shows no name, and is revoked from the desk', async ({server, open}) => {
  const {token, rooms, callNext} = await practiceWith(server, 'Ayşe Yılmaz', 'Paul Krause');
  const tv = await open.desk('/tv', TV);
  const code = await tv.getByTestId('pairing-code').textContent();
  await expectAccessible(tv);

  const desk = await open.desk('/staff/settings/tv', {token});
  const field = desk.getByLabel('Which code');
  await field.fill('000000');
  await field.press('Enter');
  await expect(desk.getByRole('alert')).toContainText('No TV shows this code');
  await field.fill(code.toLowerCase());
  await field.press('Enter');
  await expect(tv.getByTestId('next-numbers')).toContainText('A01A02');
  await expectAccessible(desk);

  await callNext(rooms[1]);
  await expect(tv.getByTestId('last-call')).toContainText(/A01.*Raum 2/);
  expect(await tv.content()).not.toMatch(/Yılmaz|Krause/);
  await expectAccessible(tv);

  await desk.getByRole('button', {name: 'Disconnect Waiting room'}).click();
  await desk.getByRole('dialog').getByRole('button', {name: 'Disconnect'}).click();
  await expect(tv.getByTestId('pairing-code')).not.toHaveText(code);
});

test('calls made during an announcement are all announced, whole and in order; an undone one is not', async ({
  server,
  open,
}) => {
  const {admin, rooms, callNext, addQueue, walkIn} = await practiceWith(server, 'Anna', 'Bernd', 'Clara');
  const lab = await addQueue('Labor');
  await walkIn('Doris', {queueId: lab});
  const tv = await open.desk('/tv', TV);
  await pairTv(tv, admin);
  await tv.getByRole('button', {name: 'Chime'}).click();

  // A browser without a sound card has no voice, so this one speaks until the test ends the sentence.
  const heard = [];
  let endSentence: () => void;
  await tv.exposeFunction('say', (text: string, shown: string) => {
    heard.push([text, shown]);
    return new Promise<void>(resolve => (endSentence = resolve));
  });
  await tv.evaluate(() => {
    speechSynthesis.speak = async sentence => {
      await window['say'](sentence.text, document.querySelector('[data-testid=announcing]').textContent);
      sentence.dispatchEvent(new Event('end'));
    };
  });

  await callNext(rooms[0]);
  await expect.poll(() => heard).toHaveLength(1);
  await callNext(rooms[2], lab);
  await admin.post(`/undo/${(await callNext(rooms[1])).undoId}`);
  await admin.patch(`/tickets/${(await admin.get('/board')).queues[0].waiting[1].id}`, {state: 'called'});

  const sentences = [
    ['Number A01, please come to Raum 1.', expect.stringMatching(/A01.*Raum 1/)],
    ['Number B01, please come to Raum 3.', expect.stringMatching(/B01.*Raum 3/)],
    ['Number A03, please come to reception.', expect.stringMatching(/A03.*Reception/)],
  ];
  for (const count of [1, 2, 3]) {
    await expect.poll(() => heard).toEqual(sentences.slice(0, count));
    endSentence();
  }
});

test('a TV says when it is stale, and catches up by itself', async ({server, open}) => {
  const {admin, callNext} = await practiceWith(server, 'Anna');
  const tv = await open.desk('/tv', TV);
  await pairTv(tv, admin);
  await server.stop();
  await expect(tv.getByText('These numbers may be out of date')).toBeVisible();
  await expect(tv.getByTestId('next-numbers')).toContainText('A01');
  await server.restart();
  await callNext();
  await expect(tv.getByTestId('last-call')).toContainText('A01');
  await expect(tv.getByText('These numbers may be out of date')).toBeHidden();
});

test('an everyday German room name stays in one piece, on an upright TV too', async ({server, open}) => {
  const {admin, addRoom, callNext} = await practiceWith(server, 'Anna', 'Bernd', 'Clara', 'Doris');
  for (const place of [1, 2, 3, 4]) await callNext(await addRoom(`Behandlungszimmer ${place}`));
  const tv = await open.desk('/tv', TV);
  await pairTv(tv, admin);
  const rooms = tv.getByText(/^Behandlungszimmer/);
  await expect(rooms).toHaveCount(4);
  const lines = async () => Promise.all((await rooms.all()).map(room => linesOf('Behandlungszimmer', room)));
  for (const size of [TV.viewport, {width: 720, height: 1280}]) {
    await tv.setViewportSize(size);
    await expect.poll(lines).toEqual([1, 1, 1, 1]);
  }
});
