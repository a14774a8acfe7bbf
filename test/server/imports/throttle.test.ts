import { Readable } from 'node:stream';
import pg from 'pg';
import { expect } from 'vitest';
import {
  THROTTLE_DELAY_MS,
  throttleBatches,
} from '../../../apps/server/src/features/imports/throttle-batches.ts';
import { test } from '../../support/server-test.ts';

test('an import pauses between batches while another session is active', async ({ server }) => {
  const { pool, settings } = server.services;
  const client = new pg.Client({
    connectionString: settings.databaseUrl,
    application_name: 'other',
  });
  await client.connect();
  const { rows } = await client.query('select pg_backend_pid() as pid');
  const statement = Promise.allSettled([client.query('select pg_sleep(60)')]);
  const getState = async () =>
    (await pool.query('select state from pg_stat_activity where pid = $1', [rows[0].pid])).rows;
  await expect.poll(getState, { timeout: 20_000 }).toEqual([{ state: 'active' }]);
  const startTime = performance.now();

  const batches = await Array.fromAsync(throttleBatches(server.db, Readable.from([1, 2, 3, 4, 5])));

  const elapsedMs = performance.now() - startTime;
  await Promise.all([client.end(), statement]);
  expect(batches).toEqual([1, 2, 3, 4, 5]);
  expect(elapsedMs).toBeGreaterThan(3 * THROTTLE_DELAY_MS);
});
