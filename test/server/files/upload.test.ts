import { request as createRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { MAX_FILE_BYTES } from '@city-gas/rules/files';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createApiKey } from '../../../apps/server/src/features/staff/api-keys.ts';
import { createUser } from '../../support/factories.ts';
import {
  createImage,
  pdfContent,
  programContent,
  uploadFile,
  uploadPhoto,
} from '../../support/files.ts';
import { createMeteredHousehold, submitReading } from '../../support/readings.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

async function readStoredMetadata(server: TestServer, fileId: string) {
  return sharp(await buffer(await server.services.fileStore.readFile(fileId))).metadata();
}

const padPdf = (byteCount: number) => Buffer.concat([pdfContent], byteCount);

test('the content decides the type and the extension, not the name', async ({ server }) => {
  const { api } = await createUser(server);

  const file = await uploadFile(api, '../영수증.exe', await createImage().png().toBuffer());

  expect(file).toMatchObject({ name: '영수증.jpg', contentType: 'image/jpeg' });
});

test.for([
  ['a program', programContent, 'fileTypeUnsupported'],
  ['an SVG image', Buffer.from('<svg width="1" height="1"></svg>'), 'fileTypeUnsupported'],
  ['an empty file', Buffer.alloc(0), 'fileTypeUnsupported'],
  ['a damaged JPEG', Buffer.from('ffd8ffe000104a46', 'hex'), 'imageUnreadable'],
] as const)('%s named .pdf is refused', async ([, content, code], { server }) => {
  const { api } = await createUser(server);

  await expect(uploadFile(api, 'receipt.pdf', content)).rejects.toMatchObject({ code });
});

test('a file of exactly 10 MB is accepted', async ({ server }) => {
  const { api } = await createUser(server);

  const file = await uploadFile(api, 'scan.pdf', padPdf(MAX_FILE_BYTES));

  expect(file).toMatchObject({ contentType: 'application/pdf', byteCount: MAX_FILE_BYTES });
});

test('a file of 11 MB is refused', async ({ server }) => {
  const { api } = await createUser(server);

  const upload = uploadFile(api, 'scan.pdf', padPdf(11_000_000));

  await expect(upload).rejects.toMatchObject({ code: 'bodyTooLarge' });
});

test('a small file that declares enormous dimensions is refused', async ({ server }) => {
  const { api } = await createUser(server);
  const jpeg = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = jpeg.indexOf('ffc0', 0, 'hex');
  jpeg.writeUInt16BE(60_000, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(60_000, frameHeaderOffset + 7);

  await expect(uploadFile(api, 'a.jpg', jpeg)).rejects.toMatchObject({ code: 'imageTooLarge' });
});

test('a photo is stored without its location', async ({ server }) => {
  const { api } = await createUser(server);
  const gps = { GPSLatitudeRef: 'N', GPSLatitude: '35/1 9/1 0/1' };
  const photo = await createImage().withExif({ IFD3: gps }).jpeg().toBuffer();
  expect(await sharp(photo).metadata()).toHaveProperty('exif');

  const file = await uploadFile(api, 'meter.jpg', photo);

  expect(await readStoredMetadata(server, file.id)).not.toHaveProperty('exif');
});

test('a photo taken sideways is stored upright', async ({ server }) => {
  const { api } = await createUser(server);
  const photo = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const file = await uploadFile(api, 'meter.jpg', photo);

  expect(await readStoredMetadata(server, file.id)).toMatchObject({ width: 48, height: 64 });
});

test('a user can upload 40 files an hour', async ({ server }) => {
  const { api } = await createUser(server);
  await Promise.all(Array.from({ length: 40 }, () => uploadFile(api, 'a.pdf', pdfContent)));

  await expect(uploadFile(api, 'a.pdf', pdfContent)).rejects.toMatchObject({ code: 'rateLimited' });
});

test('an upload that nothing uses is deleted after a day', async ({ server }) => {
  const household = await createMeteredHousehold(server);
  const usedId = await uploadPhoto(household.api);
  const unusedId = await uploadPhoto(household.api);
  await submitReading(household, 1351, { photoId: usedId });

  server.setSeoulTime('2026-06-17T11:00');
  await server.runDueWork();

  expect(await server.db.selectFrom('files').select('id').execute()).toEqual([{ id: usedId }]);
  await expect(server.services.fileStore.readFile(unusedId)).rejects.toThrow('ENOENT');
});

test("another user's upload cannot be attached", async ({ server }) => {
  const household = await createMeteredHousehold(server);
  const stranger = await createUser(server);

  const submission = submitReading(household, 1351, { photoId: await uploadPhoto(stranger.api) });

  await expect(submission).rejects.toMatchObject({ code: 'fileUnavailable', field: 'photoId' });
});

test('an interrupted upload is not a server failure', async ({ server }) => {
  const { token } = await createApiKey(server.db, { name: 'ERP', role: 'billing' }, new Date());
  const request = createRequest(`${server.url}/office/imports/files/bills?fileName=bills.csv`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
  });

  request.on('error', () => {}).write('id,customerNo', () => request.destroy());

  await expect
    .poll(() => server.db.selectFrom('auditLog').select('refusalCode').execute(), {
      timeout: 30_000,
    })
    .toEqual([{ refusalCode: 'invalidRequest' }]);
});
