import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApiClient } from '@city-gas/contract/client';
import type { Clock } from '../../apps/server/src/ports/clock.ts';
import { createScratchDatabase, dropDatabase } from '../../dev/postgres.ts';
import { sampleSupplier } from '../../dev/sample-supplier.ts';
import { startExpoPushSimulator } from '../providers/simulators/expo-push.ts';
import { startSolapiSimulator } from '../providers/simulators/solapi.ts';
import { startTossSimulator } from '../providers/simulators/toss.ts';
import { startWebsiteSimulator } from '../providers/simulators/website.ts';
import { findFreePorts } from './free-ports.ts';
import { type ProcessOptions, type ServerProcess, spawnServerProcess } from './server-process.ts';

/** An empty database, a simulator of every provider, and the environment that points at them. */
export async function createDeployment(gatewayClock?: Clock) {
  const database = await createScratchDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'city-gas-deployment-'));
  const toss = await startTossSimulator(gatewayClock);
  const solapi = await startSolapiSimulator();
  const expoPush = await startExpoPushSimulator();
  const website = await startWebsiteSimulator();
  const ports = await findFreePorts('http', 'metrics');
  const url = `http://127.0.0.1:${ports.http}`;
  const processes: ServerProcess[] = [];

  const environment = {
    DATABASE_URL: database.url,
    PGPASSWORD: process.env.PGPASSWORD,
    PUBLIC_URL: url,
    PORT: String(ports.http),
    METRICS_PORT: String(ports.metrics),
    TRUSTED_PROXIES: '127.0.0.1',
    ENCRYPTION_KEYS: randomBytes(32).toString('base64'),
    FILE_DIRECTORY: path.join(directory, 'files'),
    SUPPLIER_NAME_KO: sampleSupplier.name.ko,
    SUPPLIER_NAME_EN: sampleSupplier.name.en,
    EMERGENCY_PHONE: sampleSupplier.emergencyPhone,
    CALL_CENTRE_PHONE: sampleSupplier.callCentrePhone,
    WEBSITE_URL: sampleSupplier.websiteUrl,
    TOSS_API_URL: toss.url,
    TOSS_SDK_URL: toss.sdkUrl,
    TOSS_CLIENT_KEY: toss.credentials.clientKey,
    TOSS_SECRET_KEY: toss.credentials.secretKey,
    SOLAPI_API_URL: solapi.url,
    SOLAPI_API_KEY: solapi.credentials.apiKey,
    SOLAPI_API_SECRET: solapi.credentials.apiSecret,
    SOLAPI_SENDER_PHONE: solapi.credentials.senderPhone,
    KAKAO_CHANNEL_ID: 'KA01PFSIMULATED',
    KAKAO_TEMPLATE_IDS: 'billIssued.ko=KA01TPBILLKO,billIssued.en=KA01TPBILLEN',
    EXPO_PUSH_API_URL: expoPush.url,
    EXPO_PUSH_ACCESS_TOKEN: expoPush.credentials.accessToken,
    WEBSITE_API_URL: website.url,
    WEBSITE_API_KEY: website.credentials.apiKey,
    // Production runs on the real clock, so reminders must be allowed at any hour.
    REMINDER_START_TIME: '00:00',
    REMINDER_END_TIME: '24:00',
  };

  return {
    url,
    metricsUrl: `http://127.0.0.1:${ports.metrics}/metrics`,
    /** A temporary directory, removed by `stop`. */
    directory,
    environment,
    toss,
    solapi,
    expoPush,
    website,
    createClient: (token?: string) =>
      createApiClient({ baseURL: url, proxy: false, timeout: 60_000, getToken: () => token }),
    /** Starts the production entry. `options.environment` overrides single variables. */
    async startProcess(options: ProcessOptions = {}) {
      const serverProcess = spawnServerProcess({
        ...options,
        environment: { ...environment, ...options.environment },
      });
      processes.push(serverProcess);
      await serverProcess.waitForLog('Started');
      return serverProcess;
    },
    async stop() {
      await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
      await Promise.all([toss, solapi, expoPush, website].map((simulator) => simulator.stop()));
      await dropDatabase(database.name);
      await rm(directory, { recursive: true });
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
