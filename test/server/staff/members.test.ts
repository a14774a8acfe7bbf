import { expect } from 'vitest';
import { createOfficeClient } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { createStaffMember } from '../../support/staff.ts';

test.for(['billing', 'dispatch', 'safety'] as const)(
  'the %s role cannot promote itself',
  async (role, { server }) => {
    const { api, id } = await createStaffMember(server, role);

    const promotion = api('PATCH /office/staff/:id', {
      params: { id },
      body: { version: 1, role: 'admin' },
    });

    await expect(promotion).rejects.toMatchObject({ code: 'forbidden' });
  },
);

test('an ID is unique in any letter case', async ({ server }) => {
  const { api, loginId } = await createStaffMember(server, 'admin');

  const addition = api('POST /office/staff', {
    body: { loginId: loginId.toUpperCase(), name: '이새롬', role: 'billing' },
  });

  await expect(addition).rejects.toMatchObject({ code: 'staffLoginIdTaken', field: 'loginId' });
});

test('a change of role applies to an open session', async ({ server }) => {
  const admin = await createStaffMember(server, 'admin');
  const { api, id } = await createStaffMember(server, 'admin');

  await admin.api('PATCH /office/staff/:id', {
    params: { id },
    body: { version: 1, role: 'safety' },
  });

  await expect(api('GET /office/staff')).rejects.toMatchObject({ code: 'forbidden' });
});

test('a disabled member cannot sign in', async ({ server }) => {
  const office = await createOfficeClient(server);
  const { id, getCredentials } = await createStaffMember(server, 'billing');

  await office('PATCH /office/staff/:id', {
    params: { id },
    body: { version: 1, isDisabled: true },
  });

  await expect(
    server.api('POST /office/session', { body: getCredentials() }),
  ).rejects.toMatchObject({ code: 'staffCredentialsIncorrect' });
});

test('enabling a member again does not restore their sessions', async ({ server }) => {
  const office = await createOfficeClient(server);
  const { api, id } = await createStaffMember(server, 'billing');

  await office('PATCH /office/staff/:id', {
    params: { id },
    body: { version: 1, isDisabled: true },
  });
  await office('PATCH /office/staff/:id', {
    params: { id },
    body: { version: 2, isDisabled: false },
  });

  await expect(api('GET /office/session')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('an edit of an outdated version is refused', async ({ server }) => {
  const office = await createOfficeClient(server);
  const { id } = await createStaffMember(server, 'billing');
  await office('PATCH /office/staff/:id', {
    params: { id },
    body: { version: 1, isDisabled: true },
  });

  const edit = office('PATCH /office/staff/:id', {
    params: { id },
    body: { version: 1, isDisabled: false },
  });

  await expect(edit).rejects.toMatchObject({ code: 'versionConflict' });
});

test.for([{ isDisabled: true }, { role: 'billing' }] as const)(
  'the last admin cannot be changed to %o',
  async (change, { server }) => {
    const { api, id } = await createStaffMember(server, 'admin');
    await api('POST /office/staff', {
      body: { loginId: 'not-set-up', name: '이새롬', role: 'admin' },
    });

    const edit = api('PATCH /office/staff/:id', {
      params: { id },
      body: { version: 1, ...change },
    });

    await expect(edit).rejects.toMatchObject({ code: 'lastAdmin' });
  },
);

test('the last admin cannot be reset through the API', async ({ server }) => {
  const { api, id } = await createStaffMember(server, 'admin');

  await expect(api('POST /office/staff/:id/reset', { params: { id } })).rejects.toMatchObject({
    code: 'lastAdmin',
  });
});

test('disabling both admins at the same time leaves one', async ({ server }) => {
  const office = await createOfficeClient(server);
  const admins = [
    await createStaffMember(server, 'admin'),
    await createStaffMember(server, 'admin'),
  ];

  const results = await Promise.allSettled(
    admins.map(({ id }) =>
      office('PATCH /office/staff/:id', { params: { id }, body: { version: 1, isDisabled: true } }),
    ),
  );

  expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
    { reason: { code: 'lastAdmin' } },
  ]);
});
