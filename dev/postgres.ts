import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { connectDatabase } from '../apps/server/src/db/connection.ts';
import { migrateDatabase } from '../apps/server/src/db/migrate.ts';
import { explainDatabaseError } from './prerequisites.ts';

/** Returns `DATABASE_URL` or the development default, optionally pointed at another database. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432/city_gas_dev');
  url.username ||= userInfo().username;
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on the server's `postgres` maintenance database. */
export async function runMaintenanceQuery(
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw explainDatabaseError(error as Error, getDatabaseUrl());
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export interface ScratchDatabase {
  name: string;
  url: string;
}

/** Creates a database with a unique name: empty, or a copy of `templateName`. The caller drops it. */
export async function createScratchDatabase(templateName?: string): Promise<ScratchDatabase> {
  const name = `city_gas_scratch_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, templateName);
  return { name, url: getDatabaseUrl(name) };
}

export async function createMigratedDatabase(): Promise<ScratchDatabase> {
  const database = await createScratchDatabase();
  const { db, pool } = connectDatabase({
    databaseUrl: database.url,
    poolSize: 1,
    onConnectionError: console.error,
  });
  try {
    await migrateDatabase(db).finally(() => pool.end());
  } catch (error) {
    await dropDatabase(database.name);
    throw error;
  }
  return database;
}
