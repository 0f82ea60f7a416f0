import type {CameraOutput} from 'react-native-vision-camera';
import {useBarcodeScannerOutput, type TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';

const QR_ONLY: TargetBarcodeFormat[] = ['qr-code'];

/** Android reads codes with ML Kit, on the phone. */
export function useQrOutput(onText: (text: string | undefined) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: QR_ONLY,
    onBarcodeScanned: codes => onText(codes[0]?.rawValue),
    // One unreadable frame says nothing about the next.
    onError: () => {},
  });
}
