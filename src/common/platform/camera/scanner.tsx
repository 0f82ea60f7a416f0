import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Camera, VisionCamera, type CameraDevice} from 'react-native-vision-camera';
import type {ScannerProps} from '../types';
import {useQrOutput} from './qrOutput';
import {useNewCodes} from './useNewCodes';

async function backCamera(): Promise<CameraDevice> {
  const allowed =
    VisionCamera.cameraPermissionStatus === 'authorized' || (await VisionCamera.requestCameraPermission());
  const camera = allowed && (await VisionCamera.createDeviceFactory()).getDefaultCamera('back');
  if (!camera) throw new Error('No camera');
  return camera;
}

/** A square viewfinder as wide as its parent. The camera runs while it is mounted. */
export function Scanner({onCode, onUnavailable}: ScannerProps): ReactElement {
  const [camera, setCamera] = useState<CameraDevice>();
  const output = useQrOutput(useNewCodes(onCode));
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    let mounted = true;
    backCamera().then(setCamera, () => mounted && giveUp());
    return () => {
      mounted = false;
    };
  }, []);

  return (
    <View style={styles.viewfinder}>
      {camera && (
        <Camera style={StyleSheet.absoluteFill} device={camera} outputs={[output]} isActive onError={onUnavailable} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({viewfinder: {width: '100%', aspectRatio: 1, overflow: 'hidden'}});
