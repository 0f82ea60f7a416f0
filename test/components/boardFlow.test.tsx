import {fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {loadAllScreens} from './openApp';
import {fill, press, startPractice} from './phone';

let mockServer;

jest.mock('#common/platform/device/settings', () => ({serverUrl: mockServer.url}));

beforeAll(async () => (mockServer = await startPractice()));
beforeAll(loadAllScreens, 600_000);
afterAll(() => mockServer.stop());

test('on a phone, reception adds a walk-in, calls them and takes the call back', async () => {
  Linking.getInitialURL = async () => `${mockServer.url}/staff/board`;
  const {useTokens} = await import('#common/client/identity');
  useTokens.setState({staff: mockServer.token});
  const {default: App} = await import('../../App');
  render(<App />);

  await press('Add walk-in');
  await fill('Name', 'Ayşe Yılmaz');
  await press('Add');
  fireEvent.press(await screen.findByTestId('waiting-A04'));
  await press('Call to reception');
  expect(await screen.findByTestId('called-A04')).toHaveTextContent(/Ayşe Yılmaz/);
  await press(/^Undo: A04 Ayşe Yılmaz called/);
  await screen.findByTestId('waiting-A04');
});
