// On every screen of the catalogue, another tab ends the identity in the middle of the work.
import {randomUUID} from 'node:crypto';
import type {Page, Request} from '@playwright/test';
import {expect, test} from '#test/support/browser';
import {CATALOGUE, WRITES, type Entry, type Write} from '#test/support/catalogue';
import {practicesOn} from '#test/support/catalogue/practices';
import {stageIn} from '#test/support/catalogue/stage';
import {clientOf} from '#test/support/client';

type Stage = Awaited<ReturnType<typeof stageIn>>;

const TYPED = 'Kanarienvogel';

function writesFrom({screen, state}: Entry): Write[] {
  const listed: Write[] | string = WRITES[screen];
  return typeof listed === 'string' ? [] : listed.filter(({from = 'usual'}) => from === state);
}

/** Each write that a screen lists, each scene that opens something, and each other screen as it opens. */
function scenesOf(area: string): [Entry, Write?][] {
  const hasIdentity = (entry: Entry) => area === 'patient' || entry.as !== 'stranger';
  const entries = CATALOGUE.filter(entry => entry.area === area && !entry.in && !entry.condition && hasIdentity(entry));
  const writing = entries.flatMap(entry => writesFrom(entry).map((write): [Entry, Write] => [entry, write]));
  const isPlayed = (entry: Entry) =>
    entry.steps
      ? !writing.some(([other]) => other === entry)
      : entry.state === 'usual' && !writing.some(([other]) => other.screen === entry.screen);
  // The writes come last, since they change the practice.
  const scenes = [...entries.filter(isPlayed).map((entry): [Entry] => [entry]), ...writing];
  return scenes.filter(([{name}]) => new RegExp(process.env.SCENES ?? '').test(name));
}

/** Marking as read and registering for pushes happen without a press. */
const isPressed = (request: Request) => request.method() !== 'GET' && !/\/(read|push)$/.test(request.url());

async function typeEverywhere(page: Page) {
  const dialog = page.getByRole('dialog').last();
  const fields = ((await dialog.count()) > 0 ? dialog : page).getByRole('textbox', {disabled: false});
  for (const field of (await fields.all()).slice(0, 3).toReversed()) await field.fill(TYPED);
}

/** Stops at the write's question, or else sends it and holds the answer back. Returns the way to let it through. */
async function beginWrite(page: Page, stage: Stage, {fill = [], press}: Write): Promise<() => Promise<void>> {
  const steps = press.map(name => (typeof name === 'string' ? {press: name} : {pressNamed: name}));
  for (const step of [...fill, ...steps.slice(0, -1)]) await stage.take(step);
  if (steps.length > 1) return async () => {};
  let hold: (answer: () => Promise<void>) => void;
  const held = new Promise<() => Promise<void>>(resolve => (hold = resolve));
  await page.route('**', async route => {
    if (!isPressed(route.request())) return route.continue();
    const response = await route.fetch();
    hold(() => route.fulfill({response}));
  });
  await (await stage.controlOf(steps[0])).click();
  return held;
}

/** Stores what the app's own tab would. With `erasing`, as Delete my data does. */
const storeIn = (tab: Page, name: string, state: object, erasing = false) =>
  tab.evaluate(
    ([name, text, erasing]) => {
      localStorage.setItem(name, text);
      if (erasing) for (const other of Object.keys(localStorage)) if (other !== name) localStorage.removeItem(other);
    },
    [name, JSON.stringify({state, version: 0}), erasing] as const,
  );

const leftOn = (page: Page, secrets: string[]) =>
  page.evaluate(secrets => {
    const typed = [...document.querySelectorAll<HTMLInputElement>('input, textarea')].map(field => field.value);
    const held = [document.documentElement.outerHTML, ...typed, JSON.stringify([localStorage, sessionStorage])].join();
    const overlays = [...document.querySelectorAll<HTMLElement>('dialog, [aria-live]:has([aria-label=Dismiss])')];
    return [...secrets.filter(secret => held.includes(secret)), ...overlays.map(overlay => overlay.innerText)];
  }, secrets);

for (const area of ['patient', 'staff']) {
  test(`${area} screens keep nothing of an identity that has ended`, async ({open, server}) => {
    test.setTimeout(10 * 60_000);
    const otherTab = await open.desk('/health');
    const practices = practicesOn(server, {brandColor: '#0B7A75', language: 'en'});
    const stage = await stageIn(otherTab.context(), practices);
    const admin = clientOf(server.url, {token: (await practices()).visitors.admin.staff});
    const next = await server.createPractice({name: 'Praxis Süd'});
    const namesIn = async (path: string) => (await admin.get(path)).items.map(one => one.patientName ?? one.name);
    const names = await Promise.all(['/tickets', '/threads', '/prescriptions', '/queues'].map(namesIn));
    const secrets = [TYPED, 'Eva Roth', (await admin.get('/practice')).name, ...names.flat()];

    /** Each ends the identity from the other tab, and names what the page shows next. */
    const endings = {
      async erase(page: Page) {
        await storeIn(otherTab, 'device', {deviceId: randomUUID(), savedPractices: [], typedName: ''}, true);
        return page.getByRole('heading', {name: 'Find practice'});
      },
      async switch(page: Page) {
        await storeIn(otherTab, 'tokens', {staff: next.admin.token});
        return page.getByRole('img', {name: 'Praxis Süd'}).first();
      },
      async signOut(page: Page) {
        await storeIn(otherTab, 'tokens', {staff: null});
        return page.getByRole('heading', {name: 'Sign in'});
      },
      async unpair(page: Page) {
        await storeIn(otherTab, 'tokens', {display: null});
        return page.getByTestId('pairing-code');
      },
    };

    for (const [index, [entry, write]] of scenesOf(area).entries()) {
      const ofStaff = entry.as === 'tv' ? 'unpair' : index % 2 ? 'switch' : 'signOut';
      const ending = area === 'patient' ? 'erase' : ofStaff;
      await test.step(
        `${entry.name}, ${ending}`,
        async () => {
          const page = await stage.play(entry);
          const answer = write ? await beginWrite(page, stage, write) : await typeEverywhere(page);
          expect.soft(await leftOn(page, secrets), `${entry.name} has something to lose`).not.toEqual([]);

          await expect(await endings[ending](page)).toBeVisible();
          if (answer) await answer();
          await page.unrouteAll({behavior: 'ignoreErrors'});
          await stage.settle();
          expect.soft(await leftOn(page, secrets), `left of ${entry.name}`).toEqual([]);
        },
        {timeout: 90_000},
      );
    }
  });
}
