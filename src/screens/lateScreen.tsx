import {useEffect, useLayoutEffect, useState, type ComponentType, type ReactElement} from 'react';
import {isOnline} from '#common/client/connection';
import {SECOND} from '#common/domain/time';
import {LoadingScreen} from '#components/screen/LoadingScreen';
import {NotDownloaded} from './NotDownloaded';

/**
 * A screen whose code loads when it is first shown. Not `lazy`: React holds a fallback for at least 300 ms, also where
 * the code is at hand at once, as on a phone.
 */
export function lateScreen<Props extends object>(
  importScreen: () => Promise<{default: ComponentType<Props>}>,
): ComponentType<Props> & {load: () => Promise<unknown>} {
  interface Outcome {
    Shown?: ComponentType<Props>;
    error?: unknown;
  }
  let loaded: Outcome = {};
  let failedOffline = false;
  const load = (): Promise<Outcome> =>
    importScreen().then(
      module => (loaded = {Shown: module.default}),
      (error: unknown) => {
        failedOffline ||= !isOnline();
        return {error};
      },
    );

  function LateScreen(props: Props): ReactElement {
    const [{Shown, error}, setOutcome] = useState(loaded);
    useLayoutEffect(() => void (Shown || load().then(setOutcome)), [Shown]);
    if (error && failedOffline) return <NotDownloaded />;
    if (error) throw error;
    return Shown ? <Shown {...props} /> : <LoadingScreen />;
  }
  return Object.assign(LateScreen, {load});
}

/** Loads the next screen while the patient is busy with this one. */
export function leadingTo<Props extends object>(
  next: {load: () => Promise<unknown>},
  Shown: ComponentType<Props>,
): ComponentType<Props> {
  return function Leading(props: Props): ReactElement {
    useEffect(() => {
      const timer = setTimeout(() => void next.load(), SECOND);
      return () => clearTimeout(timer);
    }, []);
    return <Shown {...props} />;
  };
}
