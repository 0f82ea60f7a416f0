import {render} from '@testing-library/react-native';
import {Linking} from 'react-native';

/** Without Jest's cache this takes longer than a test waits for a screen. */
export async function loadAllScreens() {
  const {PATIENT_SCREENS} = await import('../../src/screens/patient/patientScreens');
  const {SETTINGS_PAGES, STAFF_TABS} = await import('../../src/screens/staff/staffScreens');
  const staff = Object.values({...STAFF_TABS, ...SETTINGS_PAGES}).map(({screen}) => screen);
  await Promise.all([...Object.values(PATIENT_SCREENS), ...staff].map(screen => screen['load']?.()));
  await import('../../src/screens/staff/StaffNavigator');
  await import('../../src/common/i18n/staff/en');
  await import('../../App');
}

/** Starts the app from a link, with this patient's device and this member of staff signed in. */
export async function openApp(link: string, {deviceId, token}: {deviceId?: string; token?: string} = {}) {
  // Loaded late, because the app reads the server's address as it loads.
  const {default: App} = await import('../../App');
  const {useDevice, useTokens} = await import('../../src/common/api/identity');
  // What the last test's device saved is not this one's.
  await (await import('../../src/common/platform/storage')).storage.removeItem('views');
  if (deviceId) useDevice.setState({deviceId});
  if (token) useTokens.setState({staff: token});
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(link);
  render(<App />);
}

// Its timers would keep Jest from ending.
afterAll(async () => (await import('../../src/common/data/views/cache')).queryClient.clear());
