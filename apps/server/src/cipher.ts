import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
// Layout of an encrypted value: key ID, IV, authentication tag, ciphertext.
const IV_OFFSET = 4;
const TAG_OFFSET = IV_OFFSET + 12;
const CIPHERTEXT_OFFSET = TAG_OFFSET + 16;

/** Encrypts values at rest. Every column that holds one is named `*_encrypted`. */
export interface Cipher {
  /** The prefix of every value that the current key encrypts. */
  currentKeyId: Buffer;
  encrypt(plaintext: string): Buffer;
  decrypt(encrypted: Buffer): string;
}

function getKeyId(key: Buffer): Buffer {
  return hash('sha256', key, 'buffer').subarray(0, IV_OFFSET);
}

export function createCipher(keys: readonly [Buffer, ...Buffer[]]): Cipher {
  const [currentKey] = keys;
  const currentKeyId = getKeyId(currentKey);
  const keysById = new Map(keys.map((key) => [getKeyId(key).toString('hex'), key]));

  return {
    currentKeyId,
    encrypt(plaintext) {
      const iv = randomBytes(TAG_OFFSET - IV_OFFSET);
      const cipher = createCipheriv(ALGORITHM, currentKey, iv);
      const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
      return Buffer.concat([currentKeyId, iv, cipher.getAuthTag(), ciphertext]);
    },
    decrypt(encrypted) {
      const keyId = encrypted.toString('hex', 0, IV_OFFSET);
      const key = keysById.get(keyId);
      if (!key) throw new Error(`ENCRYPTION_KEYS does not contain the key with ID ${keyId}`);
      const decipher = createDecipheriv(ALGORITHM, key, encrypted.subarray(IV_OFFSET, TAG_OFFSET));
      decipher.setAuthTag(encrypted.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
      const ciphertext = encrypted.subarray(CIPHERTEXT_OFFSET);
      return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
    },
  };
}
