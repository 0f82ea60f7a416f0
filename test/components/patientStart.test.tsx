import {readdirSync} from 'node:fs';
import {resolve} from 'node:path';
import {screen, waitFor} from '@testing-library/react-native';
import {openApp} from './openApp';
import {fill, press, startPractice} from './phone';

let mockServer;

jest.mock('#common/platform/device/settings', () => ({serverUrl: mockServer.url}));

beforeAll(async () => (mockServer = await startPractice()));
afterAll(() => mockServer.stop());

const FOR_THE_PRACTICE = /\/(staff|display|board)\/.*(?<!\.(web|test))\.tsx?$/;

test("no staff code is evaluated on a patient's way into the queue", async () => {
  const evaluated = [];
  for (const file of readdirSync('src', {recursive: true}).map(String)) {
    if (!FOR_THE_PRACTICE.test(file)) continue;
    jest.doMock(resolve('src', file), () => (evaluated.push(file), jest.requireActual(resolve('src', file))));
  }

  await openApp(`${mockServer.url}/p/${mockServer.code}`);
  await press('Join queue');
  await fill('What is your name?', 'Anna Berg');
  await press('Join queue');
  await screen.findByRole('heading', {name: 'My wait'});
  expect(evaluated).toEqual([]);

  screen.unmount();
  await openApp(`${mockServer.url}/tv`);
  await waitFor(() => expect(evaluated).toContain('screens/display/Display.tsx'));
});
