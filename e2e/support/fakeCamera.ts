import { renameSync, writeFileSync } from 'node:fs';
import bwip from 'bwip-js/node';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_PIXELS = 4;

/** Chromium's flags for a camera that shows the file. It reads the file each time it starts. */
export const fakeCameraArgs = (file: string) => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

function writeFrame(file: string, brightness: Buffer, width = WIDTH, height = HEIGHT, rate = 30) {
  const header = `YUV4MPEG2 W${width} H${height} F${rate}:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const colourless = Buffer.alloc((width * height) / 2, 128);
  // A camera that is still running goes on with the file that it opened.
  writeFileSync(`${file}.new`, Buffer.concat([Buffer.from(header), brightness, colourless]));
  renameSync(`${file}.new`, file);
}

/** Small and slow, since the app would search every pixel and the browser draw every frame. */
export const showNothing = (file: string) =>
  writeFrame(file, Buffer.alloc(64 * 48, 110), 64, 48, 2);

export type BarcodeFormat = 'ean13' | 'ean8' | 'upca' | 'upce';

export function showBarcode(file: string, format: BarcodeFormat, code: string) {
  const widths = bwip.raw(format, code, {}).flatMap((part) => ('sbs' in part ? part.sbs : []));
  const picture = Buffer.alloc(WIDTH * HEIGHT, 235);
  let left = Math.round((WIDTH - MODULE_PIXELS * widths.reduce((a, b) => a + b)) / 2);
  widths.forEach((modules, index) => {
    const right = left + modules * MODULE_PIXELS;
    for (let y = 150; y < 330 && index % 2 === 0; y++) {
      picture.fill(16, y * WIDTH + left, y * WIDTH + right);
    }
    left = right;
  });
  writeFrame(file, picture);
}

/** Shows a photograph pixel for pixel, on a frame large enough to hold it. */
export async function showPhoto(file: string, photo: string) {
  const size = await sharp(photo).metadata();
  const width = Math.max(WIDTH, Math.ceil(size.width / 16) * 16);
  const height = Math.max(HEIGHT, Math.ceil(size.height / 16) * 16);
  const picture = await sharp(photo)
    .removeAlpha()
    .resize(width, height, { fit: 'contain', withoutEnlargement: true, background: '#888' })
    .greyscale()
    .raw()
    .toBuffer();
  writeFrame(file, picture, width, height);
}
