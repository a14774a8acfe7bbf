import { readEnvironment } from '../production/environment.ts';
import { readEncryptionKeys } from '../production/read-settings.ts';
import { type Cipher, createCipher } from '../src/cipher.ts';
import { CommandError } from './command-error.ts';

export function loadCipher(): Cipher {
  try {
    return createCipher(readEnvironment(process.env, readEncryptionKeys));
  } catch (error) {
    throw new CommandError('usage', (error as Error).message);
  }
}
