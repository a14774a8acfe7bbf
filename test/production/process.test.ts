import pg from 'pg';
import { test as baseTest, expect, onTestFinished } from 'vitest';
import { startDatabaseProxy } from './database-proxy.ts';
import { createDeployment, type Deployment } from './deployment.ts';
import { findFreePorts } from './free-ports.ts';

const POLL_OPTIONS = { timeout: 30_000 };

const test = baseTest.extend<{ deployment: Deployment; database: pg.Client }>({
  deployment: async ({}, provide) => {
    const deployment = await createDeployment();
    await provide(deployment);
    await deployment.stop();
  },
  database: async ({ deployment }, provide) => {
    const client = new pg.Client(deployment.environment.DATABASE_URL);
    await client.connect();
    await provide(client);
    await client.end();
  },
});

function requestCode(deployment: Deployment) {
  const body = { phone: '01000000001', purpose: 'signUp', language: 'ko' } as const;
  return deployment.createClient()('POST /auth/verifications', { body });
}

function reportGasSmell(deployment: Deployment) {
  const body = {
    kind: 'gasSmell',
    location: '서구 온누리로 12',
    contactPhone: '01000000001',
  } as const;
  return deployment.createClient()('POST /reports', { body });
}

async function readMetrics(deployment: Deployment) {
  const response = await fetch(deployment.metricsUrl);
  return (await response.text()).split('\n');
}

test('a server and a worker that migrate an empty database at once deliver a code', async ({
  deployment,
}) => {
  const { metrics } = await findFreePorts('metrics');
  await Promise.all([
    deployment.startProcess({ role: 'server' }),
    deployment.startProcess({ role: 'worker', environment: { METRICS_PORT: String(metrics) } }),
  ]);

  await requestCode(deployment);

  await expect.poll(() => deployment.solapi.messages.size, POLL_OPTIONS).toBe(1);
});

test('a database from a newer release is refused', async ({ deployment, database }) => {
  await database.query(`
    create table kysely_migration (name text primary key, timestamp text);
    insert into kysely_migration values ('9999-future', '2099-01-01T00:00:00.000Z')`);

  await expect(deployment.startProcess()).rejects.toThrow('A newer release has migrated');
});

test('SIGTERM lets a request in flight finish, then the process exits with 0', async ({
  deployment,
  database,
}) => {
  const serverProcess = await deployment.startProcess();
  await database.query('begin; lock table reports in share mode');
  const report = reportGasSmell(deployment);
  async function countBlockedInserts() {
    await database.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await database.query(`
      select from pg_stat_activity
      where datname = current_database() and query like 'insert into "reports"%'`);
    return rowCount;
  }
  await expect.poll(countBlockedInserts, POLL_OPTIONS).toBe(1);

  const exitCode = serverProcess.stop('SIGTERM');
  await serverProcess.waitForLog('Stopping');
  await database.query('commit');

  expect(await report).toMatchObject({ state: 'received' });
  expect(await exitCode).toBe(0);
});

test('the server and the worker recover from a database restart', async ({ deployment }) => {
  const proxy = await startDatabaseProxy(deployment.environment.DATABASE_URL);
  onTestFinished(() => proxy.stop());
  await deployment.startProcess({ environment: { DATABASE_URL: proxy.url } });
  const api = deployment.createClient();

  proxy.startOutage();
  await expect(api('GET /ready')).rejects.toMatchObject({ status: 503 });
  expect(await api('GET /health')).toEqual({ status: 'ok' });
  proxy.endOutage();

  await expect.poll(() => api('GET /ready'), POLL_OPTIONS).toEqual({ status: 'ok' });
  await requestCode(deployment);
  await expect.poll(() => deployment.solapi.messages.size, POLL_OPTIONS).toBe(1);
});

test('metrics report texts and unacknowledged reports, on the private port only', async ({
  deployment,
}) => {
  await deployment.startProcess();

  await requestCode(deployment);
  await reportGasSmell(deployment);

  await expect
    .poll(() => readMetrics(deployment), POLL_OPTIONS)
    .toEqual(
      expect.arrayContaining([
        'city_gas_messages_sent_total{channel="sms",result="accepted"} 1',
        'city_gas_unacknowledged_reports 1',
        'city_gas_request_duration_seconds_count{status="200"} 2',
        'city_gas_queue_age_seconds 0',
        'city_gas_urgent_queue_age_seconds 0',
        'city_gas_stuck_payments 0',
        'city_gas_open_payment_incidents 0',
      ]),
    );
  expect(await fetch(`${deployment.url}/metrics`)).toMatchObject({ status: 404 });
});

test("Toss's webhook settles a payment whose customer never came back", async ({
  deployment,
  database,
}) => {
  const { toss, website } = deployment;
  await deployment.startProcess({ role: 'server' });
  await database.query(`
    insert into contracts (customer_no, payer_name, address, region, starts_on)
    values ('0012345678', '홍길동', '서구 온누리로 12', 'gwangju', '2020-01-01');
    insert into bills (id, contract_id, period, usage_m3, amount_krw, due_date, issued_at)
    select 'b-2405', id, '2024-05', 42.5, 38120, '2024-06-25', '2024-06-01' from contracts`);
  const credentials = { loginId: 'gildong', password: 'website password' };
  website.addAccount({ ...credentials, name: '홍길동', phone: null });
  const { token } = await deployment.createClient()('POST /auth/login', { body: credentials });
  const api = deployment.createClient(token);
  await api('POST /links', { body: { customerNo: '0012345678', payerName: '홍길동' } });
  const payment = await api('POST /payments', {
    body: { billIds: ['b-2405'], method: 'transfer', amountKrw: 38_120 },
  });

  toss.records.authorizePayment({ orderId: payment.id, amount: 38_120 });
  await toss.sendWebhook(deployment.url, payment.id);

  const { rows } = await database.query('select paid_krw from bills');
  expect(rows).toEqual([{ paid_krw: 38_120 }]);
});
