import type {Page} from '@playwright/test';

/**
 * From the next load on, Chromium gives sound and a wake lock as WebKit does: only while a tap is being handled.
 * Returns what the page has got: the notes that could be heard, and the locks that are held.
 */
export async function imitateWebKit(page: Page) {
  await page.addInitScript(() => {
    const got = (window['got'] = {notes: 0, locks: 0, throughSilentSwitch: false, savesBattery: false});
    const inTap = () => ['click', 'touchend', 'keydown'].includes(window.event?.type) && window.event.isTrusted;
    const audioSession = (navigator['audioSession'] = {type: 'auto'});
    const contexts = [];
    const sentinels = [];

    window.AudioContext = class extends AudioContext {
      allowed = false;
      waiting = [];
      get state(): AudioContextState {
        return this.allowed ? 'running' : 'suspended';
      }
      allow(allowed: boolean) {
        this.allowed = allowed;
        this.dispatchEvent(new Event('statechange'));
      }
      resume() {
        contexts.push(this);
        if (inTap()) this.allow(true);
        const resumed = new Promise<void>(resolve => this.waiting.push(resolve));
        if (this.allowed) this.waiting.splice(0).forEach(resolve => resolve());
        return resumed;
      }
    };
    // A note that is started without sound waits, and is heard at the next tap.
    OscillatorNode.prototype.start = function () {
      const hear = () => {
        got.notes++;
        got.throughSilentSwitch = audioSession.type === 'playback';
      };
      if (this.context.allowed) hear();
      else this.context.waiting.push(hear);
    };
    OscillatorNode.prototype.stop = () => {};

    navigator.wakeLock.request = async () => {
      if (!inTap() || got.savesBattery) throw new DOMException('Permission was denied', 'NotAllowedError');
      got.locks++;
      const sentinel = {
        released: false,
        onrelease: () => {},
        async release() {
          if (!sentinel.released) got.locks--;
          sentinel.released = true;
          sentinel.onrelease();
        },
      };
      sentinels.push(sentinel);
      return sentinel as never;
    };
    window['interrupt'] = () => {
      contexts.forEach(context => context.allow(false));
      sentinels.forEach(sentinel => sentinel.release());
    };
  });
  return {
    got: () => page.evaluate(() => window['got']),
    /** As a phone call or another app does. */
    interrupt: () => page.evaluate('interrupt()'),
    saveBattery: () => page.evaluate('got.savesBattery = true'),
  };
}
