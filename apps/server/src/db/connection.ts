import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { DB } from './schema.ts';

/** A connection pool or a transaction. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection is a new PostgreSQL process with empty caches, and pg would drop it after 10 s. */
const IDLE_TIMEOUT_MS = 10 * 60_000;

const types = new pg.TypeOverrides();
// pg's default parser would turn a calendar date into midnight in the host's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

export interface ConnectionOptions {
  databaseUrl: string;
  poolSize: number;
  onConnectionError: (error: Error) => void;
}

export function connectDatabase(options: ConnectionOptions): { pool: pg.Pool; db: Database } {
  const pool = new pg.Pool({
    connectionString: options.databaseUrl,
    max: options.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Detects a database host that vanished without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // A lost connection emits `error` on its client, and on the pool too if the client was idle.
  // An `error` event without a listener would terminate the process.
  pool.on('connect', (client) => client.on('error', options.onConnectionError));
  pool.on('error', options.onConnectionError);
  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  return { pool, db };
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
