import { execFileSync } from 'node:child_process';
import { createMigratedDatabase, dropDatabase } from './postgres.ts';

const OUTPUT_PATH = 'apps/server/src/db/schema.ts';

const database = await createMigratedDatabase();
try {
  execFileSync(
    'kysely-codegen',
    [
      `--url=${database.url}`,
      `--out-file=${OUTPUT_PATH}`,
      '--camel-case',
      '--date-parser=string',
      '--type-mapping={"int8":"number"}',
    ],
    { stdio: 'inherit' },
  );
  execFileSync('oxfmt', [OUTPUT_PATH], { stdio: 'inherit' });
} finally {
  await dropDatabase(database.name);
}
