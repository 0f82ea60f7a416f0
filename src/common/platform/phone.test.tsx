import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {NativeModules, Platform} from 'react-native';
import * as z from 'zod/mini';
import {chime} from './attention';
import {keepAwake} from './attention/wakeLock';
import {calendarAccess, sendToCalendar} from './calendar';
import {watchNetwork} from './device/network';
import {serverUrl} from './device/settings';
import {saveFile} from './files';
import {storage} from './storage';
import {newId} from './storage/ids';

const {CalendarEditor, ReactNativeKCKeepAwake, RNKeychainManager, RNShare, RNSound} = NativeModules;

test('values are encrypted under one key that never leaves the device', async () => {
  await Promise.all([storage.setItem('name', 'Олена Коваленко'), storage.setItem('code', 'K7M2PX')]);
  expect(await storage.getItem('name')).toBe('Олена Коваленко');
  expect(await createAsyncStorage('waiting-room').getItem('code')).toMatch(/^[0-9a-f]{68}$/);
  expect(RNKeychainManager.setGenericPasswordForOptions.mock.calls.map(([options]) => options.accessible)).toEqual([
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
  expect(ReactNativeKCKeepAwake.deactivate).not.toHaveBeenCalled();
  second();
  expect(ReactNativeKCKeepAwake.deactivate).toHaveBeenCalled();
});

test('a file reaches the share sheet byte for byte', async () => {
  await saveFile({name: 'a/b.csv', type: 'text/csv; charset=utf-8', bytes: Uint8Array.of(0, 200, 255).buffer});
  expect(RNShare.open).toHaveBeenCalledWith(
    expect.objectContaining({urls: ['data:text/csv;base64,AMj/'], filenames: ['a-b.csv']}),
  );
});

test('the chime asks iOS for a category without options, which Ambient does not take', () => {
  chime('call');
  expect(RNSound.setCategory.mock.calls).toEqual([['Ambient', false]]);
  expect(RNSound.prepare.mock.lastCall[0]).toBe('/app/chime_call.wav');
});

test("an appointment opens the system's editor, filled in", async () => {
  const file = `BEGIN:VCALENDAR
BEGIN:VEVENT
DTSTART:20270201T080000Z
DTEND:20270201T083000Z
SUMMARY:Termin: Praxis Süd
LOCATION:Haus B\\; Mühlweg 3\\,
  Hamburg
END:VEVENT
END:VCALENDAR
`;
  await sendToCalendar(Uint8Array.from(Buffer.from(file.replaceAll('\n', '\r\n'))).buffer);
  const [start, end] = ['08:00', '08:30'].map(time => Date.parse(`2027-02-01T${time}Z`));
  expect(CalendarEditor.open.mock.calls).toEqual([
    ['Termin: Praxis Süd', 'Haus B; Mühlweg 3, Hamburg', '', start, end],
  ]);
});

test.each([
  ['16.7', 'none'],
  ['17.0', 'add'],
])('on iOS %s the calendar offers: %s', (version, access) => {
  const asked = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  expect(calendarAccess()).toBe(access);
  asked.mockRestore();
});
