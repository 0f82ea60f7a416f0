import {render, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, Vibration} from 'react-native';
import {clientOf} from '#test/support/client';
import {loadAllScreens} from './openApp';
import {fill, press, startPractice} from './phone';

let mockServer;

jest.mock('#common/platform/device/settings', () => ({serverUrl: mockServer.url}));

beforeAll(async () => (mockServer = await startPractice()));
beforeAll(loadAllScreens, 600_000);
afterAll(() => mockServer.stop());

test('on a phone, a patient finds the practice, joins, moves up and is called', async () => {
  const {url, code, queueId, token} = mockServer;
  const desk = clientOf(url, {token});
  const room = await desk.post('/rooms', {name: 'Raum 2'});
  // Loaded late, because the app reads the server's address as it loads.
  const {default: App} = await import('../../App');
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  render(<App />);

  await fill('What is your practice code?', code.toLowerCase());
  await press('Continue');
  await press('Join queue');
  await fill('What is your name?', 'Олена Коваленко');
  await press('Join queue');
  await screen.findByRole('heading', {name: 'My wait'});
  await screen.findByText('3 ahead, about 36 min');

  await desk.post(`/queues/${queueId}/call-next`);
  await screen.findByText('2 ahead, about 24 min');
  await press("I'm here");
  await screen.findByText(/The practice knows you are here/);
  const own = async () => (await desk.get('/tickets')).items.find(ticket => ticket.patientName === 'Олена Коваленко');

  await desk.patch(`/tickets/${(await own()).id}`, {state: 'called', roomId: room.id});
  await screen.findByRole('heading', {name: 'Please come to Raum 2'});
  await waitFor(async () => expect((await own()).callSeen).toBe(true));
  expect(vibrate).toHaveBeenCalledTimes(1);
  const spoken = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([text]) => text);
  expect(spoken).toEqual(['2 ahead, about 24 min', 'Please come to Raum 2']);

  await press('Leave');
  await press('Leave the queue');
  await screen.findByText('You have left the queue');
  expect(await own()).toMatchObject({state: 'left'});
});
