// Screens are mostly tried in a browser. Here each one meets React Native, which has no DOM and knows no CSS.
import {randomUUID} from 'node:crypto';
import {screen, waitFor} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {dayOf} from '#common/domain/time';
import {clientOf} from '#test/support/client';
import {fillPractice, screenAddresses, SMALL} from '#test/support/everyScreen';
import {loadAllScreens, openApp} from './openApp';
import {layOut, setWindowWidth, startPractice} from './phone';

let mockServer;
let filled;

jest.mock('#common/platform/device/settings', () => ({serverUrl: mockServer.url}));
jest.mock('#common/platform/crashReports');

beforeAll(async () => {
  mockServer = await startPractice();
  filled = await fillPractice(mockServer.url, mockServer, SMALL);
});
beforeAll(loadAllScreens, 600_000);
afterAll(() => mockServer.stop());

const isHost = node => typeof node.type === 'string';
const CSS_ONLY = /^(fixed|sticky|grid|block|inline.*|.*-content|(calc|var|min|max)\(.*|[\d.]+(px|r?em|d?v[hw]|ch))$/;

/** Text outside a `Text`, HTML elements and CSS values. */
function webOnlyParts() {
  return screen.UNSAFE_root.findAll(isHost).flatMap(({type, props, children}) => [
    ...(/Text|TSpan/.test(type as string) ? [] : children.filter(child => typeof child === 'string' && child !== '')),
    ...(/^[a-z]/.test(type as string) ? [`<${type}>`] : []),
    ...Object.entries(StyleSheet.flatten(props.style) ?? {})
      .filter(([, value]) => typeof value === 'string' && CSS_ONLY.test(value))
      .map(([name, value]) => `${name}: ${value}`),
  ]);
}

const PHONE = 390;
const TABLET = 1280;
const CASES = screenAddresses({}).flatMap(([name, path]) =>
  (path.startsWith('/p/') ? [PHONE] : [PHONE, TABLET]).map(width => [name, width] as const),
);

test.each(CASES)('%s opens as React Native, %d wide', async (name, width) => {
  const {reportCrash} = await import('#common/platform/crashReports');
  const {queryClient} = await import('#common/client/views/cache');
  jest.mocked(reportCrash).mockClear();
  setWindowWidth(width);
  const path = new Map(screenAddresses(filled.params)).get(name);
  // With a ticket, these two go on to My wait.
  const deviceId = ['JoinQueue', 'ClaimTicket'].includes(name) ? randomUUID() : filled.deviceId;
  await openApp(mockServer.url + path, {deviceId, token: mockServer.token});

  await waitFor(() => {
    const nodes = screen.UNSAFE_root.findAll(node => node.props.route?.name === name || node.props['aria-busy']);
    expect(nodes.some(node => node.props.route)).toBe(true);
    expect(nodes.filter(node => node.props['aria-busy']).length + queryClient.isFetching()).toBe(0);
  });
  layOut();
  expect(jest.mocked(reportCrash).mock.calls).toEqual([]);
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(webOnlyParts()).toEqual([]);
});

test.each([PHONE, TABLET])('the calendar draws its bookings once it is measured, %d wide', async width => {
  const {url, token} = mockServer;
  const {items} = await clientOf(url, {token}).get('/bookings');
  const {start} = items.find(({name}) => name === 'Gast 0');
  setWindowWidth(width);
  await openApp(`${url}/staff/appointments?day=${dayOf(Date.parse(start), 'Europe/Berlin')}`, {token});
  await waitFor(() => {
    layOut();
    expect(screen.getByLabelText(/^\d\d:\d\d Gast 0/)).toBeOnTheScreen();
  });
  expect(webOnlyParts()).toEqual([]);
});
