import {useEffect, useLayoutEffect, useState, type ComponentType, type ReactElement} from 'react';
import {isOnline} from '#common/client/connection';
import {SECOND} from '#common/domain/time';
import {loadLateWords} from '#common/i18n';
import {LoadingScreen} from '#components/screen/LoadingScreen';
import {NotDownloaded} from './NotDownloaded';

type Import<Props> = () => Promise<{default: ComponentType<Props>}>;
export type Late<Props> = ComponentType<Props> & {load: () => Promise<unknown>};

/**
 * A screen whose code and words load when it is first shown. Not `lazy`: React holds a fallback for at least 300 ms, also where
 * the code is at hand at once, as on a phone.
 */
export function lateScreen<Props extends object>(
  importScreen: Import<Props>,
  meanwhile: ReactElement | null = <LoadingScreen />,
): Late<Props> {
  interface Outcome {
    Shown?: ComponentType<Props>;
    error?: unknown;
  }
  let loaded: Outcome = {};
  let failedOffline = false;
  const load = (): Promise<Outcome> =>
    Promise.all([importScreen(), loadLateWords()]).then(
      ([module]) => (loaded = {Shown: module.default}),
      (error: unknown) => {
        failedOffline ||= !isOnline();
        return {error};
      },
    );

  function LateScreen(props: Props): ReactElement | null {
    const [{Shown, error}, setOutcome] = useState(loaded);
    useLayoutEffect(() => void (Shown || load().then(setOutcome)), [Shown]);
    if (error && failedOffline) return meanwhile && <NotDownloaded />;
    if (error) throw error;
    return Shown ? <Shown {...props} /> : meanwhile;
  }
  return Object.assign(LateScreen, {load});
}

/** The same for a part of the first page that most patients never see. Nothing stands in its place meanwhile. */
export const latePart = <Props extends object>(importPart: Import<Props>): Late<Props> => lateScreen(importPart, null);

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
