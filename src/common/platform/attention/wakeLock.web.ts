import {onTap} from './activity.web';
import {reportNeedsTap, useNeedsTap} from './needsTap';

/** Keeps the screen on until the returned function is called. WebKit grants that only inside a tap. */
export function keepAwake(): () => void {
  let lock: WakeLockSentinel | undefined;
  let wanted = true;
  /** A browser that refuses even a tap is saving its battery, and asking for another would not help. */
  let refusedATap = false;
  const isHeld = (): boolean => lock !== undefined && !lock.released;
  const report = (): void => reportNeedsTap('screen', () => (wanted ? !isHeld() && !refusedATap : undefined));

  async function request(byTap: boolean): Promise<void> {
    if (document.hidden || isHeld() || !navigator.wakeLock) return;
    try {
      const granted = await navigator.wakeLock.request('screen');
      if (!wanted || isHeld()) return await granted.release();
      lock = Object.assign(granted, {onrelease: report});
      refusedATap = false;
    } catch {
      refusedATap ||= byTap;
    }
    report();
  }

  // Browsers drop the lock whenever the page is hidden.
  const requestUnasked = (): void => void request(false);
  document.addEventListener('visibilitychange', requestUnasked);
  const stopTaps = onTap(() => void request(true));
  requestUnasked();
  return () => {
    wanted = false;
    document.removeEventListener('visibilitychange', requestUnasked);
    stopTaps();
    void lock?.release();
    useNeedsTap.setState({screen: false});
  };
}
