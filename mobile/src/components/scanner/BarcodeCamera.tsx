import { CameraView, type BarcodeSettings } from 'expo-camera';
import { Platform, StyleSheet } from 'react-native';

const FOOD_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

// A Pro iPhone cannot focus up close (expo/expo#19472). About 2× makes people hold it further off.
const ZOOM = Platform.select({ ios: 0.13, default: 0 });

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  onReady: () => void;
  onRead: (data: string, type: string) => void;
  onFailure: () => void;
}

export const BarcodeCamera = ({ isTorchOn, onReady, onRead, onFailure }: BarcodeCameraProps) => (
  <CameraView
    style={StyleSheet.absoluteFill}
    zoom={ZOOM}
    enableTorch={isTorchOn}
    barcodeScannerSettings={FOOD_CODES}
    onCameraReady={onReady}
    onBarcodeScanned={({ data, type }) => onRead(data, type)}
    onMountError={onFailure}
  />
);
