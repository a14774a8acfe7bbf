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
