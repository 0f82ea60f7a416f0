import {MINUTE} from '#common/domain/time';
import {boardOn, pairTv, practiceWith} from '#test/support/board';
import {expect, test} from '#test/support/browser';

const DOCTORS = 'Sprechstunde';
const LAB = 'Labor';

interface Visit {
  number: string;
  queue: string;
  state: 'waiting' | 'called' | 'in_room' | 'done' | 'no_show' | 'left';
  room?: string;
}

/** The day as reception would keep it on paper. It never asks the server, so it can disagree with it. */
class DayBook {
  visits: Visit[] = [];

  add() {
    const visit: Visit = {
      number: `A${String(this.visits.length + 1).padStart(2, '0')}`,
      queue: DOCTORS,
      state: 'waiting',
    };
    this.visits.push(visit);
    return visit.number;
  }

  of = (number: string) => this.visits.find(visit => visit.number === number);
  waiting = (queue: string) => this.visits.filter(visit => visit.queue === queue && visit.state === 'waiting');
  served = () => this.visits.filter(({state}) => state === 'called' || state === 'in_room');

  /** With `at`, the visit also goes to the front or the end of the book. */
  note(number: string, changes: Partial<Visit>, at?: 'front' | 'end') {
    const visit = Object.assign(this.of(number), changes);
    const others = this.visits.filter(other => other !== visit);
    if (at) this.visits = at === 'front' ? [visit, ...others] : [...others, visit];
  }

  callNext(room: string, queue = DOCTORS) {
    for (const visit of this.served()) if (visit.room === room && visit.state === 'in_room') visit.state = 'done';
    const [{number}] = this.waiting(queue);
    this.note(number, {state: 'called', room}, 'end');
    return number;
  }

  onPhone(number: string) {
    const visit = this.of(number);
    const ahead = this.waiting(visit.queue).indexOf(visit);
    const place = ahead === 0 ? '(You are next|First in line,)' : `${ahead} ahead,`;
    return {
      // Past an hour, the clock time leads.
      waiting: new RegExp(`${visit.queue}.*${number}(Your turn at about \\d\\d:\\d\\d)?${place}`),
      called: visit.room ? `Please come to ${visit.room}` : 'Please come to reception',
      in_room: 'Your visit has begun',
      done: 'Your visit is finished',
      no_show: 'You missed your turn',
      left: 'The practice has closed for today',
    }[visit.state];
  }
}

test('a flu Monday: after every step, two desks, the TV and 15 phones agree', async ({server, open}) => {
  test.setTimeout(20 * MINUTE);
  const {admin, token, code, queueId, addQueue} = await practiceWith(server);
  await admin.patch(`/queues/${queueId}`, {doctors: 3});
  await addQueue(LAB);
  const front = boardOn(await open.desk('/staff/board', {token}));
  const back = boardOn(await open.desk('/staff/board', {token}));
  const tv = await open.desk('/tv');
  await pairTv(tv, admin);
  const phones = new Map();
  const book = new DayBook();

  async function allAgree() {
    for (const queue of [DOCTORS, LAB]) {
      const rows = [...book.served().filter(visit => visit.queue === queue), ...book.waiting(queue)];
      for (const desk of [front, back])
        await desk.shows(rows.map(({state, number}) => `${state}-${number}`).join(' '), queue);
      const next = book
        .waiting(queue)
        .slice(0, 4)
        .map(({number}) => number);
      if (next.length > 0)
        await expect(tv.getByTestId('next-numbers')).toContainText(new RegExp(`${queue}.*${next.join('')}`));
    }
    const calls = book.served().map(({number, room}) => `${number} ${room ?? 'Reception'}`);
    const onTv = () =>
      tv
        .getByTestId(/^(announcing|last-call|other-call)$/)
        .allTextContents()
        .then(texts => texts.map(text => /(A\d\d)\W*(.*)/.exec(text).slice(1).join(' ')).sort());
    await expect.poll(onTv).toEqual(calls.sort());
    await Promise.all(
      [...phones].map(([number, phone]) => expect(phone.locator('body')).toContainText(book.onPhone(number))),
    );
  }

  const step = (title: string, act: () => Promise<unknown>) =>
    test.step(title, async () => {
      await act();
      await allAgree();
    });

  async function onWaitingPhones(text: string | RegExp) {
    const waiting = book.waiting(DOCTORS).filter(({number}) => phones.has(number));
    expect(waiting.length).toBeGreaterThan(5);
    for (const {number} of waiting) await expect(phones.get(number).getByRole('main')).toContainText(text);
  }

  async function doctorSees(room: string) {
    let number: string;
    await step(`the doctor in ${room} calls the next`, async () => {
      server.clock.advance(3 * MINUTE);
      await expect(back.column().getByRole('button', {name: 'Call next'})).toBeVisible();
      const next = back.page.getByRole('list', {name: 'Rooms'}).getByRole('button', {name: `into ${room}`});
      const asksForQueue = await next.getAttribute('aria-haspopup');
      await next.click();
      if (asksForQueue) await back.page.getByRole('menuitem', {name: DOCTORS}).click();
      number = book.callNext(room);
    });
    await step(`${number} goes in`, async () => {
      await front.quickly(number, 'In room');
      book.note(number, {state: 'in_room'});
    });
    return number;
  }
  const round = async () => [await doctorSees('Raum 1'), await doctorSees('Raum 2'), await doctorSees('Raum 3')];

  for (let count = 1; count <= 15; count++) {
    await step(`patient ${count} joins from home`, async () => {
      const phone = await open.phone(`/p/${code}/join?queueId=${queueId}`);
      await phone.getByLabel('What is your name?').fill(`Handy ${count}`);
      await phone.getByRole('button', {name: 'Join queue'}).click();
      phones.set(book.add(), phone);
    });
    await step(`walk-in ${count} is added`, async () => {
      await (count % 2 ? front : back).addWalkIn(`Laufkunde ${count}`);
      book.add();
    });
  }

  const [forLab] = await round();

  await step('a mis-tap calls the wrong patient', async () => {
    await front.choose('A09', 'Reception');
    book.note('A09', {state: 'called'}, 'end');
  });
  await step('and is undone', async () => {
    await front.undo('called to reception');
    book.note('A09', {state: 'waiting'});
    book.visits.sort((a, b) => a.number.localeCompare(b.number));
  });

  await step('an emergency goes to the front', async () => {
    await front.choose('A20', 'Urgent');
    book.note('A20', {}, 'front');
  });
  await step('everyone is told', async () => {
    await front.page.getByRole('button', {name: 'Message all'}).click();
    await front.dialog.getByRole('button', {name: 'Send'}).click();
    await onWaitingPhones('We have an emergency. Your wait will be about 20 min longer.');
  });

  await step('a patient is sent to the lab', async () => {
    await back.choose(forLab, LAB);
    book.note(forLab, {state: 'waiting', queue: LAB, room: undefined});
  });
  expect(await round()).toEqual(['A20', 'A04', 'A05']);
  await step('the lab calls', async () => {
    await front.callNext(LAB);
    book.callNext(undefined, LAB);
  });
  await step('and sends them back to the doctors', async () => {
    await front.choose(forLab, DOCTORS);
    book.note(forLab, {state: 'waiting', queue: DOCTORS}, 'end');
  });

  for (const {number} of book.served()) {
    await step(`${number} is done`, async () => {
      await back.quickly(number, 'Done');
      book.note(number, {state: 'done'});
    });
  }
  await step('the doctors take a break', async () => {
    await front.fromMenu(`More for ${DOCTORS}`, 'Pause');
    await front.dialog.getByRole('textbox').fill('12:30');
    await front.page.keyboard.press('Enter');
    await expect(back.column()).toContainText('Pause until 12:30');
    await expect(tv.getByTestId('next-numbers')).toContainText('Break until 12:30');
    await onWaitingPhones('Break until 12:30');
  });
  await step('the break ends by itself', async () => {
    server.clock.set('2027-02-01T11:31:00Z');
    await server.catchUp();
    for (const page of [front.page, back.page, tv])
      await expect(page.getByRole('main')).not.toContainText('until 12:30');
  });

  await step('one patient never came', async () => {
    await front.choose('A07', 'No-show');
    book.note('A07', {state: 'no_show'});
  });
  await round();
  await round();

  await step('closing time', async () => {
    await front.fromMenu('More for the whole board', 'Close the day');
    await expect(front.dialog).toContainText(`${book.waiting(DOCTORS).length} people are still waiting`);
    await front.dialog.getByRole('button', {name: 'Close the day'}).click();
    for (const {number} of book.waiting(DOCTORS)) book.note(number, {state: 'left'});
    await expect(back.column()).toContainText('Closed for today');
    await expect(tv.getByTestId('next-numbers')).toContainText('Nobody is waiting');
  });
  for (const {number} of book.served()) {
    await step(`${number}, one of the last, is done`, async () => {
      await back.quickly(number, 'Done');
      book.note(number, {state: 'done'});
    });
  }
  expect(await tv.content()).not.toMatch(/Handy|Laufkunde/);
});
