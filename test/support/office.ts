import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs `npm run office` in a child process. Rejects if its exit code is not 0. */
export function runOffice(databaseUrl: string | undefined, ...commandArguments: string[]) {
  return promisify(execFile)(process.execPath, ['apps/server/office.ts', ...commandArguments], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}
