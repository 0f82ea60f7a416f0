import {screen} from '@testing-library/react-native';
import {clientOf} from '#test/support/client';
import {loadAllScreens, openApp} from './openApp';
import {press, startPractice} from './phone';

let mockServer;

jest.mock('#common/platform/device/settings', () => ({serverUrl: mockServer.url}));

beforeAll(async () => (mockServer = await startPractice()));
beforeAll(loadAllScreens, 600_000);
afterAll(() => mockServer.stop());

test('a personal link that opens the phone app brings its token along', async () => {
  const {url, token, queueId} = mockServer;
  const {link, number} = await clientOf(url, {token}).post('/tickets', {queueId, patientName: 'Anna Berg'});
  await openApp(link);
  await screen.findByText(`Your place in the queue: ${number}`);
  await press('Show my wait');
  await screen.findByRole('heading', {name: 'My wait'});
});
