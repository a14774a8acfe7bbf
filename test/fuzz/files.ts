import { crc32 } from 'node:zlib';
import { zipSync } from 'fflate';
import { createImage, programContent } from '../support/files.ts';
import { BILL_HEADER } from '../support/imports.ts';

const png = await createImage().png().toBuffer();
const jpeg = await createImage().jpeg().toBuffer();

/** Rewrites the IHDR chunk, which holds the dimensions, and its checksum. */
function declarePngSize(side: number): Buffer {
  const content = Buffer.from(png);
  content.writeUInt32BE(side, 16);
  content.writeUInt32BE(side, 20);
  content.writeUInt32BE(crc32(content.subarray(12, 29)), 29);
  return content;
}

function declareJpegSize(side: number): Buffer {
  const content = Buffer.from(jpeg);
  const frameOffset = content.indexOf('ffc0', 0, 'hex');
  content.writeUInt16BE(side, frameOffset + 5);
  content.writeUInt16BE(side, frameOffset + 7);
  return content;
}

export const malformedFiles: Record<string, Buffer> = {
  'a PNG 2,147,483,647 pixels square': declarePngSize(2 ** 31 - 1),
  'a PNG 100,000 pixels square': declarePngSize(100_000),
  'a PNG 7,000 pixels square with the data of a small one': declarePngSize(7000),
  'a JPEG 65,000 pixels square': declareJpegSize(65_000),
  'a PNG one pixel high': await createImage(100_000, 1).png().toBuffer(),
  'a truncated JPEG': jpeg.subarray(0, 100),
  'a program': programContent,
  'an archive that inflates to 40 MB': Buffer.from(
    zipSync({ 'xl/workbook.xml': new Uint8Array(40_000_000) }),
  ),
  'a CSV with NUL bytes': Buffer.from(`${BILL_HEADER},\0\n\0,\0,\0,\0,\0,\0,\0`),
  'a CSV with an unclosed quote': Buffer.from(`${BILL_HEADER}\n"${'a'.repeat(1_000_000)}`),
  'a CSV with a million columns': Buffer.from(`${BILL_HEADER}\n${','.repeat(1_000_000)}1`),
};
