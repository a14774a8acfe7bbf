import { expect } from 'vitest';
import { runOffice } from '../../support/office.ts';
import { test } from '../../support/server-test.ts';
import { createStaffMember, generateTotpCode } from '../../support/staff.ts';
import type { TestServer } from '../../support/test-server.ts';

async function runCommand(server: TestServer, command: string): Promise<string> {
  const { stdout } = await runOffice(server.services.settings.databaseUrl, ...command.split(' '));
  return stdout.trim();
}

async function completeSetup(server: TestServer, commandOutput: string) {
  const [, setupToken = ''] = commandOutput.split('/console/#/setup/');
  const { totpKey } = await server.api('POST /office/setup/start', { body: { setupToken } });
  return server.api('POST /office/setup/complete', {
    body: { setupToken, newPassword: 'a long first phrase', code: generateTotpCode(totpKey) },
  });
}

async function createApiKey(server: TestServer) {
  const admin = await createStaffMember(server, 'admin');
  return admin.api('POST /office/api-keys', { body: { name: 'ERP', role: 'billing' } });
}

test('the first admin is made on the command line', async ({ server }) => {
  const output = await runCommand(server, 'staff add jiwon --name 한지원 --role admin');

  expect(await completeSetup(server, output)).toMatchObject({ name: '한지원', role: 'admin' });
});

test('the command line can reset the last admin', async ({ server }) => {
  const { id, loginId } = await createStaffMember(server, 'admin');

  const output = await runCommand(server, `staff reset ${loginId}`);

  expect(await completeSetup(server, output)).toMatchObject({ id });
});

test('creating an API key prints only its token', async ({ server }) => {
  const token = await runCommand(server, 'api-key create --name ERP --role billing');

  expect(await server.createClient(token)('GET /office/session')).toMatchObject({ name: 'ERP' });
});

test('the staff list shows each member with their role', async ({ server }) => {
  const { loginId } = await createStaffMember(server, 'dispatch');

  const output = await runCommand(server, 'staff list');

  expect(output).toMatch(new RegExp(`${loginId}.+김담당.+dispatch`));
});

test('the API key list shows the ID of a key and not its token', async ({ server }) => {
  const { id, token } = await createApiKey(server);

  const output = await runCommand(server, 'api-key list');

  expect(output).toMatch(new RegExp(`${id}.+ERP.+billing`));
  expect(output).not.toContain(token);
});

test('an API key that is revoked on the command line is refused', async ({ server }) => {
  const { id, token } = await createApiKey(server);

  await runCommand(server, `api-key revoke ${id}`);

  await expect(server.createClient(token)('GET /office/session')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('revoking an API key by its name says which argument is expected', async ({ server }) => {
  await createApiKey(server);

  await expect(runCommand(server, 'api-key revoke ERP')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No API key has the ID ERP.'),
  });
});
