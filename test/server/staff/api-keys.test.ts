import { expect } from 'vitest';
import { test } from '../../support/server-test.ts';
import { createStaffMember } from '../../support/staff.ts';

const body = { name: 'ERP', role: 'billing' } as const;

test('an API key has only the role that it was given', async ({ server }) => {
  const admin = await createStaffMember(server, 'admin');

  const erp = server.createClient((await admin.api('POST /office/api-keys', { body })).token);

  expect(await erp('GET /office/session')).toMatchObject(body);
  await expect(erp('GET /office/api-keys')).rejects.toMatchObject({ code: 'forbidden' });
});

test('the list of keys contains no token', async ({ server }) => {
  const admin = await createStaffMember(server, 'admin');
  const { id } = await admin.api('POST /office/api-keys', { body });

  const { items } = await admin.api('GET /office/api-keys');

  expect(items).toEqual([{ ...body, id, createdAt: expect.any(String), revokedAt: null }]);
});

test('a revoked key is refused', async ({ server }) => {
  const admin = await createStaffMember(server, 'admin');
  const { id, token } = await admin.api('POST /office/api-keys', { body });

  await admin.api('DELETE /office/api-keys/:id', { params: { id } });

  await expect(server.createClient(token)('GET /office/session')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
