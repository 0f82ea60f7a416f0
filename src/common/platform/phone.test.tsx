import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {setGenericPassword} from 'react-native-keychain';
import Share from 'react-native-share';
import * as z from 'zod/mini';
import {keepAwake} from './attention/wakeLock';
import {watchNetwork} from './device/network';
import {serverUrl} from './device/settings';
import {saveFile} from './files';
import {storage} from './storage';
import {newId} from './storage/ids';

test('values are encrypted under one key that never leaves the device', async () => {
  await Promise.all([storage.setItem('name', 'Олена Коваленко'), storage.setItem('code', 'K7M2PX')]);
  expect(await storage.getItem('name')).toBe('Олена Коваленко');
  expect(await createAsyncStorage('waiting-room').getItem('code')).toMatch(/^[0-9a-f]{68}$/);
  expect(jest.mocked(setGenericPassword).mock.calls.map(call => call[2]?.accessible)).toEqual([
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  ]);
});

test('ids are distinct version 4 UUIDs', () => {
  const ids = new Set(Array.from({length: 200}, newId));
  expect([...ids].filter(id => z.uuidv4().safeParse(id).success)).toHaveLength(200);
});

test('only our own server is probed, and a pending probe is not offline', () => {
  const seen: boolean[] = [];
  watchNetwork(online => seen.push(online));
  const [report] = jest.mocked(NetInfo.addEventListener).mock.calls[0];
  report({isConnected: true, isInternetReachable: null});
  report({isConnected: true, isInternetReachable: false});
  report({isConnected: false, isInternetReachable: null});
  expect(seen).toEqual([true, false, false]);
  expect(NetInfo.configure).toHaveBeenCalledWith(expect.objectContaining({reachabilityUrl: `${serverUrl}/health`}));
});

test('the screen stays on until the last caller lets go', () => {
  const [first, second] = [keepAwake(), keepAwake()];
  first();
  first();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  second();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('a file reaches the share sheet byte for byte', async () => {
  await saveFile({name: 'a/b.ics', type: 'text/calendar; charset=utf-8', bytes: Uint8Array.of(0, 200, 255).buffer});
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({url: 'data:text/calendar;base64,AMj/', filename: 'a-b.ics'}),
  );
});
