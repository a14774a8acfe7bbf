import { once } from 'node:events';
import { createServer } from 'node:net';

/** Something that the developer must fix. Its message is one sentence that says what to do. */
export class PrerequisiteError extends Error {
  constructor(message: string) {
    super(message);
    this.stack = message;
  }
}

/** Ends the process with the message alone if `error` is a `PrerequisiteError`, and rethrows otherwise. */
export function exitOnPrerequisiteError(error: unknown): never {
  if (!(error instanceof PrerequisiteError)) throw error;
  console.error(error.message);
  process.exit(1);
}

/** Translates a failure to connect to PostgreSQL, or to create a database there. */
export function explainDatabaseError(error: NodeJS.ErrnoException, databaseUrl: string): Error {
  const { host, username } = new URL(databaseUrl);
  const example = 'DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/city_gas_dev';
  // pg reports a missing password as a SASL error that has no code.
  switch (error.message.startsWith('SASL') ? '28P01' : error.code) {
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return new PrerequisiteError(
        `No PostgreSQL server answers at ${host}: start one, or set ${example}.`,
      );
    case '28000':
      return new PrerequisiteError(
        `PostgreSQL does not admit the role "${username}": run "createuser --createdb ${username}" as its administrator, or set ${example}.`,
      );
    case '28P01':
      return new PrerequisiteError(
        `PostgreSQL needs the right password for "${username}": set ${example}.`,
      );
    case '42501':
      return new PrerequisiteError(
        `The role "${username}" cannot create databases: run "alter role ${username} createdb" as PostgreSQL's administrator.`,
      );
    default:
      return error;
  }
}

export async function assertPortIsFree(
  host: string,
  { port, variableName }: { port: number; variableName: string },
): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(() => {
    throw new PrerequisiteError(
      `Port ${port} is taken: stop what uses it, or set ${variableName} to another port.`,
    );
  });
  await once(probe.close(), 'close');
}
