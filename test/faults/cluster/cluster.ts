import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getSeoulInstant } from '@city-gas/rules/calendar';
import { reminderTypeOfMessage } from '@city-gas/rules/reminders';
import { connectDatabase } from '../../../apps/server/src/db/connection.ts';
import { migrateDatabase } from '../../../apps/server/src/db/migrate.ts';
import { createDeployment } from '../../production/deployment.ts';
import { startS3Simulator } from '../../providers/simulators/s3.ts';
import { TODAY } from '../../support/test-server.ts';
import type { Journal } from '../journal.ts';
import { createFileClock } from './file-clock.ts';
import { startSupervisor } from './supervisor.ts';

const settings = {
  PROVIDER_TIMEOUT_MS: '2000',
  TOSS_SLOW_CALL_TIMEOUT_MS: '3000',
  SOLAPI_REQUESTS_PER_SECOND: '1000',
  // The default would refuse a sixth concurrent link before the link limit could.
  LINK_ATTEMPTS_PER_HOUR: '1000',
  // Each template is named after its message type, which identifies it in Solapi's records.
  KAKAO_TEMPLATE_IDS: Object.keys(reminderTypeOfMessage)
    .map((type) => `${type}.ko=${type}`)
    .join(),
  FILE_STORE: 's3',
  S3_REGION: 'local',
  S3_ACCESS_KEY_ID: 'simulated-key',
  S3_SECRET_ACCESS_KEY: 'simulated-secret',
};

/** Starts two servers, two workers and every provider's simulator. `resources` stops them. */
export async function startCluster(resources: AsyncDisposableStack, journal: Journal) {
  const directory = resources.use(await mkdtempDisposable(path.join(tmpdir(), 'city-gas-clock-')));
  const clockPath = path.join(directory.path, 'clock');
  const clock = createFileClock(clockPath);
  clock.setTime(getSeoulInstant(TODAY, '08:00'));

  const deployment = resources.adopt(await createDeployment(clock), (value) => value.stop());
  const s3 = resources.adopt(await startS3Simulator(), (value) => value.stop());
  const { db, pool } = connectDatabase({
    databaseUrl: deployment.environment.DATABASE_URL,
    poolSize: 1,
    // A query on a lost connection rejects, which reports the error.
    onConnectionError: () => {},
  });
  resources.defer(() => pool.end());
  await migrateDatabase(db);

  const environment = {
    ...settings,
    CLOCK_PATH: clockPath,
    S3_ENDPOINT: s3.url,
    S3_BUCKET: s3.bucket,
    // A killed server cannot remove the upload of an import.
    TMPDIR: deployment.directory,
    NODE_COMPILE_CACHE: path.join(deployment.directory, 'compile-cache'),
  };
  const supervisors = await Promise.all(
    (['server', 'server', 'worker', 'worker'] as const).map(async (role) =>
      resources.use(await startSupervisor(deployment, journal, { role, environment })),
    ),
  );

  const { toss, solapi, expoPush, website } = deployment;
  return {
    db,
    clock,
    providers: { toss, solapi, expoPush, website, s3 },
    servers: supervisors.filter(({ role }) => role === 'server'),
    workers: supervisors.filter(({ role }) => role === 'worker'),
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
