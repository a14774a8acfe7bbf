import pg from 'pg';
import { createDatabase, dropDatabase, getDatabaseUrl, runMaintenanceQuery } from './postgres.ts';
import { PrerequisiteError } from './prerequisites.ts';

const OWNERSHIP_COMMENT = 'Created by npm run dev';

/** Creates the database of `DATABASE_URL` if it is missing. `reset` drops it first, if dev created it. */
export async function prepareDevDatabase({ reset }: { reset: boolean }): Promise<void> {
  const name = decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));
  const { rows } = await runMaintenanceQuery(
    `select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1`,
    [name],
  );
  const [existing] = rows as { comment: string | null }[];
  if (existing && !reset) return;
  if (existing && existing.comment !== OWNERSHIP_COMMENT) {
    throw new PrerequisiteError(
      `--reset drops only a database that "npm run dev" created, and "${name}" is not one: name another in DATABASE_URL.`,
    );
  }
  await dropDatabase(name);
  await createDatabase(name);
  await runMaintenanceQuery(
    `comment on database ${pg.escapeIdentifier(name)} is ${pg.escapeLiteral(OWNERSHIP_COMMENT)}`,
  );
}
