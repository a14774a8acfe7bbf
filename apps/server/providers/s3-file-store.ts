import { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { FileStore } from '../src/ports/file-store.ts';
import type { ProviderConnection } from './request-json.ts';

export interface S3Options extends ProviderConnection {
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3FileStore(options: S3Options): FileStore {
  const { baseUrl, region, bucket, accessKeyId, secretAccessKey, timeoutMs } = options;
  // With an explicit endpoint, region and keys, the SDK never queries an instance metadata service.
  const client = new S3Client({
    endpoint: baseUrl,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Several S3-compatible services reject the SDK's default CRC32 checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  const createDeadline = () => ({ abortSignal: AbortSignal.timeout(timeoutMs) });

  return {
    async writeFile(key, content) {
      const command = new PutObjectCommand({ Bucket: bucket, Key: key, Body: content });
      await client.send(command, createDeadline());
    },
    async readFile(key) {
      const command = new GetObjectCommand({ Bucket: bucket, Key: key });
      const { Body: body } = await client.send(command, createDeadline());
      if (!body) throw new Error(`S3 returned no body for key ${key}`);
      // Buffered, so that the deadline does not cut off a customer who downloads slowly.
      return Readable.from([await body.transformToByteArray()], { objectMode: false });
    },
    async deleteFile(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }), createDeadline());
    },
  };
}
