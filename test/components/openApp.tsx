import {render} from '@testing-library/react-native';
import {Linking} from 'react-native';

/** Without Jest's cache this takes longer than a test waits for a screen. */
export async function loadAllScreens() {
  const {PATIENT_SCREENS} = await import('#screens/patient/patientScreens');
  const {SETTINGS_PAGES, STAFF_TABS} = await import('#screens/staff/staffScreens');
  const staff = Object.values({...STAFF_TABS, ...SETTINGS_PAGES}).map(({screen}) => screen);
  await Promise.all([...Object.values(PATIENT_SCREENS), ...staff].map(screen => screen['load']?.()));
  await import('#screens/staff/StaffNavigator');
  await import('#common/i18n/en/staff');
  await import('../../App');
}

/** Starts the app from a link, with this patient's device and this member of staff signed in. */
export async function openApp(link: string, {deviceId, token}: {deviceId?: string; token?: string} = {}) {
  // Loaded late, because the app reads the server's address as it loads.
  const {default: App} = await import('../../App');
  const {useDevice, useTokens} = await import('#common/client/identity');
  // What the last test's device saved is not this one's.
  await (await import('#common/platform/storage')).storage.removeItem('views');
  if (deviceId) useDevice.setState({deviceId});
  if (token) useTokens.setState({staff: token});
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(link);
  render(<App />);
}

// Its timers would keep Jest from ending.
afterAll(async () => (await import('#common/client/views/cache')).queryClient.clear());
