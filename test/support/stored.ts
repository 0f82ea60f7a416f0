/** A browser's storage as the app leaves it: with a patient's device, or signed in as staff. */
export function storedIn(origin: string, {deviceId, token}: {deviceId?: string; token?: string}) {
  const localStorage = Object.entries({device: deviceId && {deviceId}, tokens: token && {staff: token}}).flatMap(
    ([name, state]) => (state ? [{name, value: JSON.stringify({state, version: 0})}] : []),
  );
  return {cookies: [], origins: [{origin, localStorage}]};
}
