import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { beforeAll, expect, test } from 'vitest';
import { createS3FileStore, type S3Options } from '../../apps/server/providers/s3-file-store.ts';
import { startSeaweedFs } from './seaweedfs.ts';

let options: S3Options;

beforeAll(async () => {
  const seaweedFs = await startSeaweedFs();
  options = seaweedFs.options;
  return seaweedFs.stop;
});

test('a 10 MB file that one server wrote is read intact by another', async () => {
  const key = randomUUID();
  const content = randomBytes(10 * 1024 * 1024);
  await createS3FileStore(options).writeFile(key, content);

  const storedContent = await buffer(await createS3FileStore(options).readFile(key));

  expect(storedContent.equals(content)).toBe(true);
});

test('a deleted file cannot be read', async () => {
  const store = createS3FileStore(options);
  const key = randomUUID();
  await store.writeFile(key, Buffer.from('photo'));

  await store.deleteFile(key);

  await expect(store.readFile(key)).rejects.toMatchObject({ name: 'NoSuchKey' });
});

test('deleting a missing file succeeds', async () => {
  await expect(createS3FileStore(options).deleteFile(randomUUID())).resolves.toBeUndefined();
});

test('a wrong secret key is refused', async () => {
  const store = createS3FileStore({ ...options, secretAccessKey: 'wrong' });

  await expect(store.writeFile(randomUUID(), Buffer.from('photo'))).rejects.toMatchObject({
    name: 'SignatureDoesNotMatch',
  });
});
