import NetInfo from '@react-native-community/netinfo';
import {serverUrl} from './settings';

// Left alone, netinfo asks a Google address.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: response => Promise.resolve(response.ok),
  useNativeReachability: false,
});

/** Reports the present state, then each change. While the first probe is under way, the phone counts as online. */
export const watchNetwork = (listener: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false && state.isInternetReachable !== false));
