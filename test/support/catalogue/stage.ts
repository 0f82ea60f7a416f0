import {expect, type BrowserContext, type Page, type Request} from '@playwright/test';
import {words as staffDe} from '#common/i18n/de/staff';
import {words as staffEn} from '#common/i18n/en/staff';
import {PATIENT_WORDS} from '../words';
import type {Entry} from '.';
import type {practicesOn} from './practices';
import type {Step} from './scene';

export const WORDS = {
  en: {...PATIENT_WORDS.en, staff: staffEn},
  de: {...PATIENT_WORDS.de, staff: staffDe},
  ar: PATIENT_WORDS.ar,
};

/** What a screen needs before it can show its own title. */
const FRAME = /^\/?(health|account|membership|practice|practices\/\w+)$/;
const SERVER_ERROR = {code: 'server_error', message: 'Something went wrong on the server'};

function urlOf({pattern, withParam, params}: Entry, values: Record<string, string>) {
  const filled = {...values, ...params};
  return pattern
    .replace(/\/link$/, `/link#${filled.linkToken}`)
    .replace(/\/:(\w+)(\?)?/g, (_, name, optional) => (optional && withParam !== name ? '' : `/${filled[name]}`));
}

function storageOf({deviceId, typedName, practiceName, staff, display}: Record<string, string>, code: string) {
  const device = deviceId && {deviceId, typedName, savedPractices: [{code, name: practiceName, city: 'Hamburg'}]};
  const stored = Object.entries({device, tokens: {staff, display}}).filter(([, state]) => state);
  return stored.map(([name, state]) => [name, JSON.stringify({state, version: 0})]);
}

/** Plays the catalogue's scenes, one after the other, in one tab of this browser. */
export async function stageIn(context: BrowserContext, practices: ReturnType<typeof practicesOn>, language = 'en') {
  const unanswered = new Set<Request>();
  let condition: Entry['condition'];
  let page: Page;

  async function newPage() {
    await page?.close();
    page = await context.newPage();
    // No screen waits for marking as read, and one that the last scene's page sent as it went never ends.
    page.on('request', request => request.url().endsWith('/read') || unanswered.add(request));
    page.on('requestfinished', request => unanswered.delete(request));
    // A refusal whose body nobody reads never finishes.
    page.on('response', response => response.ok() || unanswered.delete(response.request()));
    page.on('requestfailed', request => unanswered.delete(request));
  }

  async function withholdViews() {
    await page.routeWebSocket('**/live', socket => {
      const server = socket.connectToServer();
      socket.onMessage(text => FRAME.test(JSON.parse(String(text)).subscribe ?? 'health') && server.send(text));
    });
    await page.route('**', route => {
      const request = route.request();
      if (request.resourceType() !== 'xhr' || FRAME.test(new URL(request.url()).pathname)) return route.continue();
      return condition === 'failed' ? route.fulfill({status: 500, json: SERVER_ERROR}) : unanswered.delete(request);
    });
  }

  async function settle() {
    await expect(page.getByRole('heading').first()).toBeAttached();
    const isLoading = () =>
      page.evaluate(async () => {
        await document.fonts.ready;
        await new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)));
        return [...document.querySelectorAll('[role=status][aria-busy=true]')].some(one => one.checkVisibility());
      });
    const awaited = async () => [
      ...((await isLoading()) && condition !== 'loading' ? [page.url()] : []),
      ...[...unanswered].map(request => request.url()),
    ];
    await expect.poll(awaited, {intervals: [30], timeout: 30_000}).toEqual([]);
  }

  function named(key: string) {
    const text = key.split('.').reduce((words, part) => words[part], WORDS[language]);
    return new RegExp(`^\u200f?${text.replace(/[?.()]/g, '\\$&').replace(/\{\{.*?}}/g, '.*')}`);
  }

  /** In the dialog on top, where one is open. */
  async function inFront() {
    const dialog = page.getByRole('dialog').last();
    return (await dialog.count()) > 0 ? dialog : page;
  }

  async function controlOf(step: Extract<Step, {press: string} | {pressNamed: RegExp}>) {
    const name = 'press' in step ? named(step.press) : step.pressNamed;
    const within = await inFront();
    return within.getByRole('button', {name}).or(within.getByRole('radio', {name})).first();
  }

  async function take(step: Step) {
    if ('key' in step) await page.keyboard.press(step.key);
    else if (!('type' in step)) await (await controlOf(step)).click();
    else await (await inFront()).getByLabel('into' in step ? named(step.into) : step.intoNamed).fill(step.type);
    await settle();
  }

  /** Leaves the scene on the page that it returns. */
  async function play(entry: Entry) {
    const {params, visitors} = await practices(entry.in);
    const visitor = visitors[entry.as ?? (entry.area === 'staff' ? 'admin' : 'stranger')] ?? {};
    // A tab cannot be rid of a socket's route.
    if (!page || condition || entry.condition) await newPage();
    condition = entry.condition;
    await context.setOffline(false);
    if (condition && condition !== 'offline') await withholdViews();

    await page.goto('/health');
    await page.evaluate(
      stored => {
        localStorage.clear();
        sessionStorage.clear();
        for (const [name, value] of stored) localStorage.setItem(name, value);
      },
      storageOf(visitor, params.code),
    );
    unanswered.clear();
    await page.goto(urlOf(entry, {...params, ticketId: visitor.ticketId}));
    await settle();
    for (const step of entry.steps ?? []) await take(step);
    if (condition === 'offline') {
      await context.setOffline(true);
      await settle();
    }
    await page.mouse.move(0, 0);
    return page;
  }

  return {play, settle, take, controlOf};
}
