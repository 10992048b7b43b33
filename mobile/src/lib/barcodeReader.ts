import { Linking } from 'react-native';

/** A phone reads barcodes itself. */
export const prepareBarcodeReader = async () => {};

export const openCameraSettings: (() => Promise<void>) | null = () => Linking.openSettings();
