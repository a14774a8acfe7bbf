import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { lightColors } from '@city-gas/palette';
import sharp from 'sharp';

const { accent, faceplate } = lightColors;
const iconDirectory = path.join(import.meta.dirname, '../assets/icon');

const icons = [
  { name: 'icon', size: 1024, markSize: 660, background: faceplate },
  // Android masks these two to a central circle of 61% of their width.
  { name: 'adaptive-icon', size: 1024, markSize: 460 },
  { name: 'monochrome-icon', size: 1024, markSize: 460, color: 'white' },
  { name: 'splash', size: 1024, markSize: 720 },
  { name: 'notification-icon', size: 96, markSize: 84, color: 'white' },
  { name: 'favicon', size: 96, markSize: 76, background: faceplate },
];

const markSource = await readFile(path.join(iconDirectory, 'mark.svg'), 'utf8');

for (const { name, size, markSize, color = accent, background } of icons) {
  await sharp(Buffer.from(markSource.replace('currentColor', color)))
    // The App Store rejects an icon that has an alpha channel.
    .flatten(background ? { background } : false)
    .resize(markSize)
    .extend({ ...createPadding((size - markSize) / 2), background: background ?? 'transparent' })
    .png({ compressionLevel: 9 })
    .toFile(path.join(iconDirectory, `${name}.png`));
}

function createPadding(pixels: number) {
  return { top: pixels, right: pixels, bottom: pixels, left: pixels };
}
