import {fork} from 'node:child_process';
import {once} from 'node:events';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {WebSocket} from 'ws';
import {clientOf} from '../support/client';

let mockServer;

jest.mock('../../src/common/platform/settings', () => ({serverUrl: mockServer.url}));

const SLOW = {timeout: 30_000};
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, SLOW), text);
const tap = name => screen.findByRole('button', {name}, SLOW).then(found => act(async () => fireEvent.press(found)));

const serverProcess = fork('test/components/servePractice.ts', {execArgv: ['--import', 'tsx']});
const started = once(serverProcess, 'message');

afterAll(() => (serverProcess.disconnect(), once(serverProcess, 'exit')));

test('on a phone, a patient chats and asks for a prescription', async () => {
  [mockServer] = await started;
  const desk = clientOf(mockServer.url, {token: mockServer.token});
  Object.assign(globalThis, {WebSocket});
  AppState.currentState = 'active';
  const {default: App} = await import('../../App');
  render(<App />);
  await type('What is your practice code?', mockServer.code);
  await tap('Continue');

  await tap(/Write instead of phoning/);
  await type('What is your name?', 'Ayşe Yılmaz');
  await type('Your message', 'Hello');
  await tap('Send');
  await screen.findByLabelText(/^You: Hello, \d\d:\d\d · Sent$/, {}, SLOW);
  const [thread] = (await desk.get('/threads')).items;
  await desk.post(`/threads/${thread.id}/messages`, {body: 'Danke, wir haben es notiert.', preset: 'noted'});
  await screen.findByLabelText(/^Praxis Nord: Thank you, we have noted that/, {}, SLOW);

  await tap('Back');
  await tap(/Prescription/);
  await type('Which medicine do you need?', 'Ibuprofen 400');
  await tap('Send request');
  await screen.findByText(/The practice has your request/, {}, SLOW);
  const [request] = (await desk.get('/prescriptions')).items;
  expect(request.patientName).toBe('Ayşe Yılmaz');
  await desk.patch(`/prescriptions/${request.id}`, {state: 'ready', pickup: 'paper'});
  await screen.findByText(/Collect the paper prescription/, {}, SLOW);
});
