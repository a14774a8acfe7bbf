import { Directory, Paths } from 'expo-file-system';

const APP_DIRECTORY_NAME = 'CustomerFiles';
/** Where the Expo modules of these names keep their copies of a file. */
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Returns the directory for downloads and photos, and creates it if it is missing. */
export function ensureCacheDirectory(): Directory {
  const directory = new Directory(Paths.cache, APP_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export function deleteCachedFiles(): void {
  for (const name of [APP_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
    try {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    } catch (error) {
      // Signing out must not fail because of a file.
      console.warn(`Could not delete the cache directory ${name}`, error);
    }
  }
}
