import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

const keepingAwake = new Set<symbol>();

/** Keeps the screen on until every caller has let go. */
export function keepAwake(): () => void {
  const caller = Symbol();
  keepingAwake.add(caller);
  activateKeepAwake();
  return () => {
    keepingAwake.delete(caller);
    if (keepingAwake.size === 0) deactivateKeepAwake();
  };
}
