import type {Page} from '@playwright/test';

/** An init script, which `withoutRequests` needs. */
export function makeRequestsHoldable() {
  const {send} = XMLHttpRequest.prototype;
  const onTheirWay = new Set<Promise<unknown>>();
  let held: (() => void)[] | undefined;
  XMLHttpRequest.prototype.send = function (body) {
    const start = () => {
      if (this.readyState !== this.OPENED) return;
      const end = new Promise(resolve => this.addEventListener('loadend', resolve)).then(() => onTheirWay.delete(end));
      onTheirWay.add(end);
      send.call(this, body);
    };
    if (held) held.push(start);
    else start();
  };
  Object.assign(window, {
    async holdRequests() {
      held = [];
      await Promise.all(onTheirWay);
    },
    letRequestsGo() {
      for (const start of held) start();
      held = undefined;
    },
  });
}

/** Waits until the pages' requests are answered, and keeps new ones back while `work` runs. */
export async function withoutRequests(pages: Page[], work: () => unknown) {
  for (const page of pages) await page.evaluate('holdRequests()');
  await work();
  for (const page of pages) await page.evaluate('letRequestsGo()');
}
