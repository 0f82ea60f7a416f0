import {render, screen} from '@testing-library/react-native';
import {clientOf} from '#test/support/client';
import {loadAllScreens} from './openApp';
import {fill, press, startPractice} from './phone';

let mockServer;

jest.mock('#common/platform/device/settings', () => ({serverUrl: mockServer.url}));

beforeAll(async () => (mockServer = await startPractice()));
beforeAll(loadAllScreens, 600_000);
afterAll(() => mockServer.stop());

test('on a phone, a patient chats and asks for a prescription', async () => {
  const desk = clientOf(mockServer.url, {token: mockServer.token});
  const {default: App} = await import('../../App');
  render(<App />);
  await fill('What is your practice code?', mockServer.code);
  await press('Continue');

  await press(/Chat/);
  await fill('What is your name?', 'Ayşe Yılmaz');
  await fill('Your message', 'Hello');
  await press('Send');
  await screen.findByLabelText(/^You: Hello, \d\d:\d\d · Sent$/);
  const [thread] = (await desk.get('/threads')).items;
  await desk.post(`/threads/${thread.id}/messages`, {body: 'Danke, wir haben es notiert.', preset: 'noted'});
  await screen.findByLabelText(/^Praxis Nord: Thank you, we have noted that/);

  await press('Back');
  await press(/Prescription/);
  await fill('Which medicine do you need?', 'Ibuprofen 400');
  await press('Send request');
  await screen.findByText(/The practice has your request/);
  const [request] = (await desk.get('/prescriptions')).items;
  expect(request.patientName).toBe('Ayşe Yılmaz');
  await desk.patch(`/prescriptions/${request.id}`, {state: 'ready', pickup: 'paper'});
  await screen.findByText(/Collect the paper prescription/);
});
