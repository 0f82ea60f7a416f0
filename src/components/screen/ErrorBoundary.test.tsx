import {fireEvent, render, screen} from '@testing-library/react-native';
import {showLanguage} from '#common/i18n';
import {reportCrash} from '#common/platform/crashReports';
import {Text} from '#components/ui/Text';
import {ErrorBoundary} from './ErrorBoundary';

jest.mock('#common/platform/crashReports');

test('a screen that fails is reported, can be tried again, and can be left', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await showLanguage('en');
  const fault = new TypeError('broken');
  let onBrokenScreen = true;
  function Page() {
    if (onBrokenScreen) throw fault;
    return <Text>Find practice</Text>;
  }
  render(
    <ErrorBoundary onStartOver={() => (onBrokenScreen = false)}>
      <Page />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeTruthy();

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(jest.mocked(reportCrash).mock.calls).toEqual([[fault], [fault]]);

  fireEvent.press(screen.getByRole('button', {name: 'Back to the start'}));
  expect(screen.getByText('Find practice')).toBeTruthy();
});
