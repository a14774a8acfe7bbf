import type { Command } from 'commander';
import { rotateEncryptionKey } from '../src/features/system/rotate-key.ts';
import { appendAuditEntry } from '../src/http/audit.ts';
import { createAuditEvent } from './audit-event.ts';
import { loadCipher } from './cipher.ts';
import { runWithDatabase } from './database.ts';

export function addRotateKeyCommand(program: Command): void {
  program
    .command('rotate-key')
    .description('re-encrypt stored values with the first key of ENCRYPTION_KEYS')
    .action(() =>
      runWithDatabase(async (db) => {
        const counts = await rotateEncryptionKey(db, loadCipher());
        await appendAuditEntry(db, { ...createAuditEvent('rotate-key'), data: null });
        for (const [column, count] of Object.entries(counts)) console.log(`${column}: ${count}`);
        console.log('Every value now uses the first key. Keep the older keys with older backups.');
      }),
    );
}
