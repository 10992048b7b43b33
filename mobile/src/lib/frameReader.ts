import { readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';

/** One way to present a frame to the decoder. Distances are in pixels of the drawn picture. */
interface Treatment {
  /** Widening lets the decoder place an edge between two of the camera's pixels. */
  stretch: number;
  /** Leaves out the picture's sides, whose glare would set the decoder's threshold. */
  isNarrow?: boolean;
  sharpenOver?: number;
  evenOutOver?: number;
  binarizer?: ReaderOptions['binarizer'];
}

/** Each reads codes that the others miss: small, soft, shaded, dim, glaring or badly blurred. */
const TREATMENTS: Treatment[] = [
  { stretch: 2 },
  { stretch: 1, isNarrow: true },
  { stretch: 2, sharpenOver: 3 },
  { stretch: 2, sharpenOver: 3, evenOutOver: 60, binarizer: 'FixedThreshold' },
  { stretch: 1, evenOutOver: 30, binarizer: 'FixedThreshold' },
  { stretch: 3, binarizer: 'FixedThreshold' },
  { stretch: 0.75, sharpenOver: 2, evenOutOver: 22, binarizer: 'FixedThreshold' },
];
/** In degrees, one for each round of the treatments. */
const TILTS = [0, -5, 5, 90, -12, 12, 45, -45];
/** How much of the picture's shorter side the band across the viewfinder takes. */
const BAND = 0.6;
const NARROW = 0.75;
/** Squeezing the bars' height averages the sensor's noise away. */
const SQUEEZE = 0.5;
/** A little lighter than the decoder's threshold, so that plain paper stays white. */
const PAPER = 140;

const FOOD_CODES: ReaderOptions = {
  formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
  tryInvert: false,
  maxNumberOfSymbols: 1,
};

function draw(video: HTMLVideoElement, tilt: number, treatment?: Treatment) {
  const { videoWidth, videoHeight } = video;
  const [across, down] = treatment ? [treatment.stretch, SQUEEZE] : [1, 1];
  const seenWidth = treatment?.isNarrow ? NARROW * videoWidth : videoWidth;
  const seenHeight = treatment ? BAND * Math.min(videoWidth, videoHeight) : videoHeight;
  const [width, height] = [Math.round(seenWidth * across), Math.round(seenHeight * down)];
  const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!canvas) throw new Error('The browser gave no canvas to read the picture on.');
  canvas.setTransform(across, 0, 0, down, width / 2, height / 2);
  canvas.rotate((tilt * Math.PI) / 180);
  canvas.drawImage(video, -videoWidth / 2, -videoHeight / 2);
  return canvas.getImageData(0, 0, width, height);
}

/** Works on red alone, the light that barcodes are printed to be read in. */
function enhance({ data }: ImageData, { sharpenOver = 0, evenOutOver }: Treatment) {
  const original = data.slice();
  const redAt = (at: number) => original[at] ?? PAPER;
  const reach = 4 * sharpenOver;
  let average = PAPER;
  for (let at = 0; at < data.length; at += 4) {
    const sharp = 3 * redAt(at) - redAt(at - reach) - redAt(at + reach);
    if (evenOutOver) average += (redAt(at) - average) / evenOutOver;
    data[at] = data[at + 1] = data[at + 2] = (PAPER * sharp) / average;
  }
}

/** Reads the video's present frame in a browser. Each `turn` looks at it in another way. */
export async function readFrame(video: HTMLVideoElement, turn: number) {
  const roundLength = TREATMENTS.length + 1;
  const tilt = TILTS[Math.floor(turn / roundLength) % TILTS.length] ?? 0;
  // A round starts with the whole picture as it is.
  const treatment = TREATMENTS[(turn % roundLength) - 1];
  const picture = draw(video, tilt, treatment);
  if (treatment?.sharpenOver || treatment?.evenOutOver) enhance(picture, treatment);
  const binarizer = treatment?.binarizer ?? 'LocalAverage';
  const [read] = await readBarcodes(picture, { ...FOOD_CODES, binarizer });
  // The decoder spells out UPC-A and UPC-E as EAN-13.
  return read && { data: read.text, type: read.format === 'EAN8' ? 'ean8' : 'ean13' };
}
