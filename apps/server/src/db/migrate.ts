import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import type { Database } from './connection.ts';

const migrationDirectory = path.join(import.meta.dirname, 'migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(migrationDirectory)) {
    if (!fileName.endsWith('.sql')) continue;
    const statements = await readFile(path.join(migrationDirectory, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction, under Kysely's advisory lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .+ is missing/.test(error.message)) {
    throw new Error('A newer release has migrated this database. Run that release.', {
      cause: error,
    });
  }
  if (error) throw error;
}
