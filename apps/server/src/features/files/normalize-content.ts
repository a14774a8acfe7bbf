import { MAX_IMAGE_SIDE_PIXELS, type StoredContentType } from '@city-gas/rules/files';
import sharp from 'sharp';
import { RequestError } from '../../http/request-error.ts';

const MAX_PIXEL_COUNT = 50_000_000;
const JPEG_QUALITY = 80;

// Matched against the first 12 bytes in hex. Only these formats reach a decoder: sharp would also
// parse SVG, TIFF and others.
const signatures = {
  pdf: /^255044462d/,
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
};

function throwImageUnreadable(cause: unknown): never {
  throw new RequestError('imageUnreadable', {}, { cause });
}

/** sharp writes no metadata unless asked to, so the result has no location data. */
async function convertToJpeg(content: Buffer): Promise<Buffer> {
  // The default level, `warning`, refuses the harmless defects that some phone cameras write.
  const image = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  // `metadata` reads only the header, so an oversized image is refused before it is decoded.
  const { width, height } = await image.metadata().catch(throwImageUnreadable);
  if (width * height > MAX_PIXEL_COUNT) throw new RequestError('imageTooLarge');
  return image
    .resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwImageUnreadable);
}

/** Judges an upload's type by its content, and returns the form in which it is stored. */
export async function normalizeContent(
  content: Buffer,
): Promise<{ content: Buffer; contentType: StoredContentType }> {
  const header = content.toString('hex', 0, 12);
  if (!Object.values(signatures).some((signature) => signature.test(header))) {
    throw new RequestError('fileTypeUnsupported');
  }
  return signatures.pdf.test(header)
    ? { content, contentType: 'application/pdf' }
    : { content: await convertToJpeg(content), contentType: 'image/jpeg' };
}
