import {act, render, screen, waitFor} from '@testing-library/react-native';
import {Linking, NativeModules} from 'react-native';
import notifee, {AuthorizationStatus} from 'react-native-notify-kit';
import {clientOf} from '#test/support/client';
import {startPushService} from '#test/support/pushService';
import {emitFromFirebase} from './firebaseBuild';
import {loadAllScreens} from './openApp';
import {fill, press, startPractice} from './phone';

let mockServer;
let service;

jest.mock('#common/platform/device/settings', () => ({serverUrl: mockServer.url}));

// It seems connected and brings nothing, so only a push can change the screen.
jest.mock('#common/client/live/socket', () => ({
  SocketTransport: jest.fn(() => ({connected: true, subscribe: () => () => {}, wake() {}, close() {}})),
}));

beforeAll(async () => {
  service = await startPushService();
  mockServer = await startPractice(service.env);
});
beforeAll(loadAllScreens, 600_000);

afterAll(async () => {
  await mockServer.stop();
  service.close();
});

const {NativeRNFBTurboMessaging: messaging, NotifeeApiModule: notifications} = NativeModules;
const emit = (event, body) => act(async () => emitFromFirebase(`messaging_${event}`, body));

test('a phone asks after joining, and follows the very messages that the server sent to FCM', async () => {
  const {url, code, token} = mockServer;
  const desk = clientOf(url, {token});
  const own = async () => (await desk.get('/tickets')).items.find(ticket => ticket.patientName === 'Anna Berg');
  let authorizationStatus = AuthorizationStatus.NOT_DETERMINED;
  notifications.getNotificationSettings.mockImplementation(async () => ({authorizationStatus}));
  notifications.requestPermission.mockImplementation(
    async () => (authorizationStatus = AuthorizationStatus.AUTHORIZED),
  );
  // Only Android has channels, so on this iPhone they go no further.
  jest.spyOn(notifee, 'createChannels');
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`${url}/p/${code}/join`);
  const {default: App} = await import('../../App');
  const {chooseLanguage} = await import('#common/data/startData');
  const {useDevice} = await import('#common/client/identity');
  const firstRun = render(<App />);

  await fill('What is your name?', 'Anna Berg');
  expect(notifications.requestPermission).not.toHaveBeenCalled();
  expect(messaging.getToken).not.toHaveBeenCalled();
  await press('Join queue');
  await screen.findByText('3 ahead, about 36 min');
  await waitFor(async () => expect((await own()).reach).toBe('push'));
  await waitFor(() => expect(screen.queryByText('Keep this page open')).toBeNull());
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);

  // A message shows as a note that leads to the chat.
  const thread = await desk.post('/threads', {ticketId: (await own()).id});
  await desk.post(`/threads/${thread.id}/messages`, {body: 'Good morning'});
  await emit('message_received', await service.message('fcm-token', 'chat'));
  await screen.findByText('You have a new message.');

  // A new token takes the place of the old one, and gets the call.
  const {checkPushStatus} = await import('#common/data/patient/push');
  messaging.getToken.mockClear().mockResolvedValue('fresh-token');
  await emit('token_refresh', {token: 'fresh-token'});
  await waitFor(() => expect(messaging.getToken).toHaveBeenCalled());
  // Its turn comes once the server has the token.
  await act(checkPushStatus);
  const room = await desk.post('/rooms', {name: 'Raum 2'});
  await desk.patch(`/tickets/${(await own()).id}`, {state: 'called', roomId: room.id});
  const call = await service.message('fresh-token', 'called');
  expect(screen.queryByText('Please come to Raum 2')).toBeNull();
  await emit('message_received', call);
  await screen.findByRole('heading', {name: 'Please come to Raum 2'});
  const channels = jest.mocked(notifee.createChannels).mock.lastCall[0];
  expect(channels.map(({id}) => id)).toContain(call.android.notification.channel_id);

  // A tap starts the app at the same screen.
  firstRun.unmount();
  messaging.getInitialNotification.mockResolvedValueOnce(call);
  render(<App />);
  await screen.findByRole('heading', {name: 'Please come to Raum 2'});

  // Channels and pushes follow the language.
  await act(() => chooseLanguage('de'));
  await waitFor(() => expect(jest.mocked(notifee.createChannels).mock.lastCall[0][0].name).toBe('Aufrufe'));
  await act(checkPushStatus);
  await desk.post(`/threads/${thread.id}/messages`, {body: 'Guten Morgen'});
  expect((await service.message('fresh-token', 'chat')).notification.body).toBe('Sie haben eine neue Nachricht.');

  await act(async () => useDevice.setState({deviceId: crypto.randomUUID()}));
  await waitFor(() => expect(messaging.deleteToken).toHaveBeenCalledTimes(1));
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});
