import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { glob, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import which from 'which';
import { findFreePorts } from '../production/free-ports.ts';

const credentials = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const region = 'us-east-1';
const bucket = 'city-gas-files';

/** Starts SeaweedFS on loopback with telemetry off, and creates an empty bucket. */
export async function startSeaweedFs() {
  const executable = await which('weed', { nothrow: true });
  if (!executable) throw new Error('Install SeaweedFS and put its `weed` executable on PATH.');
  const directory = await mkdtemp(path.join(tmpdir(), 'city-gas-s3-'));
  const identity = {
    name: 'test',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write'],
  };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));
  const ports = await findFreePorts(
    ...['master', 'volume', 'filer', 's3'].flatMap((name) => [`${name}.port`, `${name}.port.grpc`]),
  );
  const flags = {
    ...ports,
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    's3.localSocket': 's3.sock',
    'filer.localSocket': 'filer.sock',
  };
  const child = spawn(
    executable,
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    { cwd: directory, env: {}, stdio: 'ignore' },
  );
  const exit = once(child, 'exit');

  async function stop() {
    child.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true });
    // No flag moves the gRPC sockets out of /tmp.
    const socketPatterns = Object.values(ports).map((port) => `/tmp/seaweedfs-*-grpc-${port}.sock`);
    for await (const socketPath of glob(socketPatterns)) await rm(socketPath);
  }

  const baseUrl = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new S3Client({ endpoint: baseUrl, region, credentials, forcePathStyle: true });
  try {
    const createBucket = () => client.send(new CreateBucketCommand({ Bucket: bucket }));
    await vi.waitFor(createBucket, { timeout: 90_000, interval: 500 });
  } catch (error) {
    await stop();
    throw error;
  }
  return { options: { baseUrl, region, bucket, timeoutMs: 90_000, ...credentials }, stop };
}
