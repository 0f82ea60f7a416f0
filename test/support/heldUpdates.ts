import type {BrowserContext} from '@playwright/test';

/** Lets a test hold live updates back, so that a colleague's change is one that this browser has not seen yet. */
export async function holdableUpdates(context: BrowserContext) {
  let held: (() => void)[] | undefined;
  await context.routeWebSocket('**/live', socket => {
    socket.connectToServer().onMessage(text => {
      const deliver = () => socket.send(text);
      if (held && 'view' in JSON.parse(String(text))) held.push(deliver);
      else deliver();
    });
  });
  return {
    hold: () => void (held = []),
    release() {
      for (const deliver of held ?? []) deliver();
      held = undefined;
    },
  };
}
