import {act, configure, render, screen, waitFor} from '@testing-library/react-native';
import {Camera, useObjectOutput, VisionCamera} from 'react-native-vision-camera';
import {Scanner} from './scanner';

configure({asyncUtilTimeout: 30_000});

function show() {
  const handlers = {onCode: jest.fn(), onUnavailable: jest.fn()};
  render(<Scanner {...handlers} />);
  return handlers;
}

const viewfinder = () => waitFor(() => screen.UNSAFE_getByType(Camera));

test('a code held in front of the camera is reported once', async () => {
  const {onCode, onUnavailable} = show();
  await viewfinder();
  const {onObjectsScanned} = jest.mocked(useObjectOutput).mock.lastCall![0];
  act(() => ['K7M2PX', 'K7M2PX', undefined, 'K7M2PX', 'other'].forEach(value => onObjectsScanned([{value}])));
  expect(onCode.mock.calls).toEqual([['K7M2PX'], ['other']]);
  expect(onUnavailable).not.toHaveBeenCalled();
});

test.each([
  ['refused', () => jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValueOnce(false)],
  ['missing', () => jest.mocked(VisionCamera.createDeviceFactory).mockResolvedValueOnce({getDefaultCamera() {}})],
])('a camera that is %s hands over to typing', async (_, arrange) => {
  arrange();
  const {onUnavailable} = show();
  await waitFor(() => expect(onUnavailable).toHaveBeenCalledTimes(1));
  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});

test('a camera that fails later hands over to typing', async () => {
  const {onUnavailable} = show();
  (await viewfinder()).props.onError(new Error('in use'));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
