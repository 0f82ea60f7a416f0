import {AppState} from 'react-native';
import {call} from '#common/client/call';
import {isOnline, useConnection} from '#common/client/connection';
import {
  IDENTITY_KEYS,
  loadIdentity,
  onIdentityEnd,
  readIdentity,
  useDevice,
  type Identity,
} from '#common/client/identity';
import {forgetExpired, queryClient, refetch} from '#common/client/views/cache';
import {isStale, watchFreshness} from '#common/client/views/freshness';
import {keepSavingViews, loadViews} from '#common/client/views/savedViews';
import {closeTransport, isLive, reconnect, wakeTransports} from '#common/client/views/subscriptions';
import {healthRoutes} from '#common/contract/health';
import {LANGUAGES, pickLanguage, type Language} from '#common/domain/languages';
import {SECOND} from '#common/domain/time';
import {showLanguage} from '#common/i18n';
import {deviceLanguages} from '#common/platform/device/locale';
import {watchNetwork} from '#common/platform/device/network';
import {onStoredElsewhere} from '#common/platform/storage';
import {changeLocalRecords} from './patient/localRecords';
import {syncLocalRecords} from './patient/syncLocalRecords';
import {reportSignOuts} from './reportSignOuts';
import {upgradeStorage} from './upgradeStorage';

const IDENTITIES: Identity[] = ['patient', 'staff', 'display'];
const POLL_EVERY = 2.5 * SECOND;

export const chosenLanguage = (): Language =>
  useDevice.getState().language ?? pickLanguage(deviceLanguages(), LANGUAGES) ?? 'en';

export async function chooseLanguage(language: Language): Promise<void> {
  await showLanguage(language);
  useDevice.setState({language});
}

// Nothing of one person or practice may show under the next.
for (const identity of IDENTITIES) {
  onIdentityEnd(identity, () => {
    queryClient.removeQueries({queryKey: [identity]});
    reconnect(identity);
  });
}

// The device and the tokens are each stored as one value, so a tab with an old copy would bring back an erased device id, or unpair a TV.
onStoredElsewhere(key => IDENTITY_KEYS.some(own => own === key) && readIdentity().then(() => changeLocalRecords()));

/** Reads what the device has stored. A store that cannot be read leaves the app as new, rather than unusable. */
export async function loadData(): Promise<void> {
  await upgradeStorage().catch(() => {});
  await loadIdentity()
    .then(loadViews)
    .then(() => changeLocalRecords())
    .catch(() => {});
  await showLanguage(chosenLanguage());
}

function catchUp(): void {
  forgetExpired();
  syncLocalRecords();
  reportSignOuts();
  wakeTransports();
  void refetch({type: 'active'});
}

function poll(): void {
  forgetExpired();
  syncLocalRecords();
  if (!isOnline()) return void call('patient', healthRoutes.ready, {}, {retries: 0}).catch(() => {});
  reportSignOuts();
  for (const identity of IDENTITIES) {
    void queryClient.refetchQueries(
      {
        queryKey: [identity],
        type: 'active',
        predicate: query => isStale(query) || (query.meta?.live === true && !isLive(identity)),
      },
      {cancelRefetch: false},
    );
  }
}

/** Follows the network and the app's life. Returns the way to stop. */
export function keepDataCurrent(): () => void {
  const timer = setInterval(poll, POLL_EVERY);
  const appState = AppState.addEventListener('change', state => state === 'active' && catchUp());
  const stops = [
    keepSavingViews(),
    watchFreshness(wakeTransports),
    watchNetwork(hasNetwork => useConnection.setState({hasNetwork, ...(hasNetwork && {serverAnswers: true})})),
    useConnection.subscribe((now, before) => isOnline(now) && !isOnline(before) && catchUp()),
  ];
  return () => {
    clearInterval(timer);
    appState.remove();
    stops.forEach(stop => stop());
    IDENTITIES.forEach(closeTransport);
  };
}
