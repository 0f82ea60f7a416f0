export type Visitor = {deviceId?: string; token?: string; tvToken?: string};

/** A browser's storage as the app leaves it: with a patient's device, signed in as staff, or paired as a TV. */
export function storedIn(origin: string, {deviceId, token, tvToken}: Visitor) {
  const localStorage = Object.entries({
    device: deviceId && {deviceId},
    tokens: (token || tvToken) && {staff: token, display: tvToken},
  }).flatMap(([name, state]) => (state ? [{name, value: JSON.stringify({state, version: 0})}] : []));
  return {cookies: [], origins: [{origin, localStorage}]};
}
