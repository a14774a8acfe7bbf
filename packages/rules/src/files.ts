export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_FILE_NAME_LENGTH = 255;

/** The app compresses a photo to fewer bytes than this. */
export const MAX_PHOTO_BYTES = 2_000_000;
/** The longest side of a stored image. An A4 page at this size has 200 dots per inch. */
export const MAX_IMAGE_SIDE_PIXELS = 2400;

/** Every accepted image format is stored as JPEG. */
export const storedContentTypes = ['image/jpeg', 'application/pdf'] as const;
export type StoredContentType = (typeof storedContentTypes)[number];
