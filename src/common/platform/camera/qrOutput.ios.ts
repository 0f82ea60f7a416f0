import {isScannedCode, useObjectOutput, type CameraOutput, type ScannedObjectType} from 'react-native-vision-camera';

const QR_ONLY: ScannedObjectType[] = ['qr'];

export function useQrOutput(onText: (text: string | undefined) => void): CameraOutput {
  return useObjectOutput({types: QR_ONLY, onObjectsScanned: objects => onText(objects.find(isScannedCode)?.value)});
}
