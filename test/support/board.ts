import type {Page} from '@playwright/test';
import {expect} from './browser';
import type {TestServer} from './server';

/** A practice with three rooms, and these walk-ins in its first queue. */
export async function practiceWith(server: TestServer, ...names: string[]) {
  const practice = await server.createPractice();
  const {admin, queueId} = practice;
  await admin.patch(`/queues/${queueId}`, {name: 'Sprechstunde'});
  const rooms = [];
  for (const name of ['Raum 1', 'Raum 2', 'Raum 3']) rooms.push(await practice.addRoom(name));
  const tickets = [];
  for (const name of names) tickets.push(await practice.walkIn(name));
  return {...practice, token: admin.token, rooms, tickets};
}

/** Presses an action of the open ticket: a button, an item of its menu, or one in a submenu. */
export async function chooseInTicket(page: Page, name: string) {
  const dialog = page.getByRole('dialog').last();
  const more = dialog.getByRole('button', {name: 'More', exact: true});
  await expect(more).toBeVisible();
  const button = dialog.getByRole('button', {name, exact: true});
  if (await button.isVisible()) return button.click();
  await more.click();
  await expect(page.getByRole('menu')).toBeVisible();
  const item = page.getByRole('menuitem', {name, exact: true});
  const back = page.getByRole('menuitem', {name: 'Back', exact: true});
  // Two different keys, since a quick second press of one key or spot counts as a double press.
  for (const submenu of await page.locator('[role=menuitem][aria-haspopup]').all()) {
    if (await item.isVisible()) break;
    await submenu.press('Enter');
    await expect(back).toBeVisible();
    if (await item.isVisible()) break;
    await back.press('Space');
    await expect(back).toBeHidden();
  }
  await item.click();
}

/** Runs in the page. A long queue draws only the rows in view, so this scrolls through it as a reader would. */
async function readRows([column]: HTMLElement[]) {
  const rowsOf = (state: string) => [...(column?.querySelectorAll<HTMLElement>(`[data-testid^=${state}-]`) ?? [])];
  const waiting: string[] = [];
  let total = 0;
  function note() {
    for (const row of rowsOf('waiting')) {
      const item = row.closest('[role=listitem]');
      if (!item) continue;
      total = Number(item.getAttribute('aria-setsize'));
      waiting[Number(item.getAttribute('aria-posinset')) - 1] = row.dataset.testid;
    }
  }
  note();
  let scroller = rowsOf('waiting')[0];
  while (scroller && getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
  if (scroller && waiting.filter(Boolean).length < total) {
    const before = scroller.scrollTop;
    for (let top = 0; top < scroller.scrollHeight; top += scroller.clientHeight) {
      scroller.scrollTop = top;
      await new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)));
      note();
    }
    scroller.scrollTop = before;
  }
  const called = [...(column?.querySelectorAll<HTMLElement>('[data-testid^=called-], [data-testid^=in_room-]') ?? [])];
  return [...called.map(row => row.dataset.testid), ...waiting];
}

/** Runs in the page. Unless this ticket's row is drawn, every queue scrolls on by a page, or back to its top. */
function pageTowards(number: string) {
  if (document.querySelector(`[data-testid$="-${number}"]`)) return true;
  for (const part of document.querySelectorAll('[role=region] > div')) {
    const isAtEnd = part.scrollTop + part.clientHeight >= part.scrollHeight - 1;
    part.scrollTop = isAtEnd ? 0 : part.scrollTop + part.clientHeight;
  }
  return false;
}

/** The queue board as reception uses it. */
export function boardOn(page: Page) {
  const column = (name = 'Sprechstunde') => page.getByRole('region', {name, exact: true});
  const row = (number: string) => page.getByTestId(new RegExp(`^(waiting|called|in_room)-${number}$`)).first();
  const dialog = page.getByRole('dialog').last();
  /** `called-A01`, `waiting-A02`, from top to bottom. */
  const rows = (queue?: string) => column(queue).evaluateAll(readRows);
  async function fromMenu(menu: string, item: string | RegExp, within = page.getByRole('main')) {
    await within.getByRole('button', {name: menu}).click();
    await page.getByRole('menuitem', {name: item}).click();
  }
  return {
    page,
    column,
    row,
    rows,
    dialog,
    fromMenu,
    shows: (expected: string, queue?: string) => expect.poll(async () => (await rows(queue)).join(' ')).toBe(expected),
    /** A new practice's hint is the last thing that can move the rows. */
    standsStill: () => expect(page.getByText('Finish setting up')).toBeVisible(),
    callNext: (queue?: string) => column(queue).getByRole('button', {name: 'Call next'}).click(),
    async callInto(room: string, queue?: string) {
      await expect(column(queue).getByRole('button', {name: 'Call next'})).toBeVisible();
      await fromMenu('Call into another room', room, column(queue));
    },
    /** A button on a called patient's card. */
    quickly: (number: string, name: string) =>
      page.getByRole('group', {name: number}).getByRole('button', {name, exact: true}).click(),
    /** An action in a ticket's dialog. */
    async choose(number: string, name: string) {
      await expect.poll(() => page.evaluate(pageTowards, number), {intervals: [50]}).toBe(true);
      await expect(row(number)).toHaveAttribute('aria-busy', 'false');
      await row(number).click();
      await chooseInTicket(page, name);
    },
    undo: (what: string) => page.getByRole('button', {name: new RegExp(`^Undo: .*${what}`)}).click(),
    async addWalkIn(name: string) {
      await page.keyboard.press('w');
      await page.keyboard.type(name);
      await page.keyboard.press('Enter');
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  };
}

export async function pairTv(tv: Page, admin: {post: (path: string, body: unknown) => Promise<unknown>}) {
  await admin.post('/displays', {code: await tv.getByTestId('pairing-code').textContent(), name: 'Wartezimmer'});
  await expect(tv.getByTestId('next-numbers')).toBeVisible();
}
