import { expect, onTestFinished, test } from 'vitest';
import { createS3FileStore } from '../../apps/server/providers/s3-file-store.ts';
import { startSimulator } from './simulators/simulator.ts';
import { SHORT_TIMEOUT_MS } from './timeouts.ts';

test.for(['writeFile', 'readFile', 'deleteFile'] as const)(
  '%s times out when S3 is silent',
  async (operation) => {
    const simulator = await startSimulator(() => {});
    onTestFinished(() => simulator.stop());
    simulator.setFaultPolicy(() => 'hang');
    const store = createS3FileStore({
      baseUrl: simulator.url,
      timeoutMs: SHORT_TIMEOUT_MS,
      region: 'local',
      bucket: 'files',
      accessKeyId: 'simulated-key',
      secretAccessKey: 'simulated-secret',
    });

    await expect(store[operation]('key', Buffer.from('content'))).rejects.toThrow('aborted');
  },
);
