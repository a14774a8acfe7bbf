import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '../src/ports/file-store.ts';

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  // Sharded by the key's first two characters to keep directories small.
  const getFilePath = (key: string) => path.join(rootDirectory, key.slice(0, 2), key);
  return {
    async writeFile(key, content) {
      await mkdir(path.dirname(getFilePath(key)), { recursive: true, mode: 0o700 });
      await writeFile(getFilePath(key), content, { mode: 0o600, flush: true });
    },
    async readFile(key) {
      const file = await open(getFilePath(key));
      return file.createReadStream();
    },
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
  };
}
