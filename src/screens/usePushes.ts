import {StackActions, useNavigationContainerRef, type NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useState, type RefObject} from 'react';
import type {PushData} from '#common/contract/push';
import {keepPushCurrent} from '#common/data/patient/push';
import {useTranslations} from '#common/i18n';
import {toast} from '#common/overlays';
import type {RootRoutes} from '#common/routes';
import {linking} from './linking';

type Navigation = NavigationContainerRef<RootRoutes>;

/** The push's screen, and how far the patient is from it. */
function wayTo(navigation: Navigation, {path}: PushData): {inPractice: boolean; there: boolean; go: () => void} {
  const routes = linking.getStateFromPath?.(path, linking.config)?.routes ?? [];
  const [current, target] = [navigation.getCurrentRoute(), routes.at(-1)];
  const codeOf = (route?: {params?: object}): unknown => (route?.params as {code?: string} | undefined)?.code;
  const inPractice = codeOf(current) === codeOf(target);
  return {
    inPractice,
    there: inPractice && current?.name === target?.name,
    // On top of what is open, so that nothing typed is lost. From outside, the practice's home goes underneath.
    go() {
      if (!inPractice) for (const {name, params} of routes) navigation.dispatch(StackActions.push(name, params));
      else if (target) navigation.dispatch({type: 'NAVIGATE', payload: {name: target.name, params: target.params}});
    },
  };
}

/** For the navigation container. Listening starts once it can navigate, so that a tap from a cold start is not lost. */
export function usePushes(): {ref: RefObject<Navigation | null>; onReady: () => void} {
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (!ready) return undefined;
    return keepPushCurrent({
      onTap: data => wayTo(navigation, data).go(),
      onPush(data, unshownText) {
        const {inPractice, there, go} = wayTo(navigation, data);
        // Inside its practice, a call takes over the screen by itself, and reminders are cards.
        if (!unshownText || there || (inPractice && ['called', 'reminder'].includes(data.type))) return;
        if (data.type === 'called') go();
        else toast(unshownText, {action: {label: useTranslations.getState().patient('push.open'), onPress: go}});
      },
    });
  }, [navigation, ready]);
  return {ref: navigation, onReady: () => setReady(true)};
}
