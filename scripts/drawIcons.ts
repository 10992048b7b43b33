// Redraws mobile/assets from the logo and the palette: `npx tsx scripts/drawIcons.ts`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { LOGO } from '../mobile/src/theme/logo';
import { lightPalette } from '../mobile/src/theme/palettes';

const { solid, secondFill, onSolid } = lightPalette;

const ground = (corner: number) => `
  <linearGradient id="sky" x2="1" y2="1">
    <stop stop-color="${solid}"/><stop offset="1" stop-color="${secondFill}"/>
  </linearGradient>
  <rect width="48" height="48" rx="${corner}" fill="url(#sky)"/>`;

/** The pulse is cut out of the heart, since Android keeps only the outline of some icons. */
const heart = (scale: number) => `
  <mask id="pulse">
    <rect width="48" height="48" fill="white"/>
    <path d="${LOGO.pulse}" fill="none" stroke="black" stroke-width="${LOGO.pulseWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(24 24) scale(${scale}) translate(-24 -24)">
    <path d="${LOGO.heart}" fill="${onSolid}" mask="url(#pulse)"/>
  </g>`;

const PICTURES = [
  { name: 'icon', size: 1024, shapes: ground(0) + heart(1) },
  { name: 'android-background', size: 432, shapes: ground(0) },
  { name: 'android-foreground', size: 432, shapes: heart(0.68) },
  { name: 'notification', size: 96, shapes: heart(1.45) },
  { name: 'splash', size: 512, shapes: ground(14) + heart(1) },
  { name: 'favicon', size: 48, shapes: ground(12) + heart(1.15) },
];

for (const { name, size, shapes } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 48 48">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url)));
}
