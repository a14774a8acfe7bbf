import type { Readable } from 'node:stream';

/** Stores uploaded files. The server generates every `key` as a UUID. */
export interface FileStore {
  writeFile(key: string, content: Uint8Array): Promise<void>;
  /** Rejects if `key` does not exist. */
  readFile(key: string): Promise<Readable>;
  /** Succeeds if `key` does not exist. */
  deleteFile(key: string): Promise<void>;
}
