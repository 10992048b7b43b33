import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

// One object, because the library starts the decoder afresh whenever its options differ.
const overrides = { locateFile: () => Asset.fromModule(decoderFile).uri };

/**
 * Loads the decoder from our own origin. Left alone, expo-camera fetches it from a CDN and,
 * if that fails, shows a picture that never scans.
 */
export async function prepareBarcodeReader() {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // It would otherwise give the same failure to every later try.
    purgeZXingModule();
    throw error;
  }
}

/** A page cannot open the browser's settings. */
export const openCameraSettings = null;
