import { MAX_IMAGE_SIDE_PIXELS, MAX_PHOTO_BYTES } from '@city-gas/rules/files';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { readFile } from './read-file';

const JPEG_QUALITY = 0.8;
const SHRINK_FACTOR = 0.7;

async function encodeJpeg(uri: string, maxSidePixels: number): Promise<ArrayBuffer> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: maxSidePixels,
    maxHeight: maxSidePixels,
  });
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Frees the native bitmaps without waiting for garbage collection.
  context.release();
  image.release();
  return readFile(jpeg.uri);
}

/** Re-encodes any image that the device can decode, such as HEIC, as a JPEG with no location data. */
export async function compressPhoto(
  uri: string,
  maxSidePixels = MAX_IMAGE_SIDE_PIXELS,
): Promise<ArrayBuffer> {
  const content = await encodeJpeg(uri, maxSidePixels);
  if (content.byteLength < MAX_PHOTO_BYTES) return content;
  return compressPhoto(uri, Math.round(maxSidePixels * SHRINK_FACTOR));
}
