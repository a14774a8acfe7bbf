import type { Command } from 'commander';
import { createApiKey, listApiKeys, revokeApiKey } from '../src/features/staff/api-keys.ts';
import { type ActorOptions, addActorOptions } from './actor-options.ts';
import { runAuditedChange } from './audited-change.ts';
import { CommandError } from './command-error.ts';
import { runWithDatabase } from './database.ts';

async function runCreate({ name, role }: ActorOptions): Promise<void> {
  const { token } = await runAuditedChange('POST /office/api-keys', (db, now) =>
    createApiKey(db, { name, role }, now),
  );
  console.log(token);
}

async function runRevoke(id: string): Promise<void> {
  await runAuditedChange('DELETE /office/api-keys/:id', async (db, now) => {
    const apiKeys = await listApiKeys(db);
    if (!apiKeys.some((apiKey) => apiKey.id === id)) {
      throw new CommandError(
        'refused',
        `No API key has the ID ${id}. "api-key list" prints the IDs.`,
      );
    }
    return revokeApiKey(db, id, now);
  });
  console.log(`Revoked API key ${id}.`);
}

async function runList(): Promise<void> {
  console.table(await runWithDatabase(listApiKeys));
}

export function addApiKeyCommand(program: Command): void {
  const apiKey = program.command('api-key').description('manage office API keys');
  addActorOptions(apiKey.command('create'))
    .description('create an API key and print its token, which is not shown again')
    .action(runCreate);
  apiKey
    .command('revoke')
    .description('revoke an API key')
    .argument('<id>', 'the ID that `api-key list` prints')
    .action(runRevoke);
  apiKey.command('list').description('list API keys').action(runList);
}
