import { userInfo } from 'node:os';
import pg from 'pg';
import { connectDatabase, type Database } from '../src/db/connection.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { CommandError } from './command-error.ts';

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL;
  if (databaseUrl) return databaseUrl;
  throw new CommandError(
    'usage',
    'Set DATABASE_URL, for example to postgres://user:password@localhost:5432/city_gas.',
  );
}

/** Connects to `DATABASE_URL`, applies pending migrations, runs `operation` and disconnects. */
export async function runWithDatabase<Result>(
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  // pg takes its default user from `USER`, which cron and containers leave unset.
  process.env.PGUSER ??= pg.defaults.user ?? userInfo().username;
  const { db, pool } = connectDatabase({
    databaseUrl: getDatabaseUrl(),
    poolSize: 2,
    onConnectionError: (error) => console.error(`Database connection lost: ${error.message}`),
  });
  try {
    await pool.query('select').catch((error: NodeJS.ErrnoException) => {
      throw new CommandError(
        'failure',
        `Cannot connect to DATABASE_URL: ${error.message || error.code}`,
      );
    });
    await migrateDatabase(db);
    return await operation(db);
  } finally {
    await pool.end();
  }
}
