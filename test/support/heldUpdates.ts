import type {BrowserContext, Page} from '@playwright/test';
import {makeRequestsHoldable, withoutRequests} from './heldRequests';

/** Lets a test hold live updates back, so that a colleague's change is one that this browser has not seen yet. */
export async function holdableUpdates(context: BrowserContext) {
  let held: (() => void)[] | undefined;
  await context.addInitScript(makeRequestsHoldable);
  await context.routeWebSocket('**/live', socket => {
    socket.connectToServer().onMessage(text => {
      const deliver = () => socket.send(text);
      if (held && 'view' in JSON.parse(String(text))) held.push(deliver);
      else deliver();
    });
  });
  return {
    /** A read that is still on its way would bring the change too. */
    hold: (page: Page) => withoutRequests([page], () => (held = [])),
    release() {
      for (const deliver of held ?? []) deliver();
      held = undefined;
    },
  };
}
