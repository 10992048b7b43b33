import { Asset } from 'expo-asset';
import { prepareZXingModule, purgeZXingModule } from 'zxing-wasm/reader';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

// One object, because the library starts the decoder afresh whenever its options differ.
const overrides = { locateFile: () => Asset.fromModule(decoderFile).uri };

/** Loads the decoder from our own origin. Left alone, it would come from a CDN. */
export async function prepareBarcodeReader() {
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
