import { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import { RequestError } from './request-error.ts';

async function* limitByteCount(payload: Readable, maxBytes: number): AsyncIterable<Buffer> {
  let byteCount = 0;
  try {
    // The socket must outlive an early exit, or the client would never receive the error response.
    for await (const chunk of payload.iterator({
      destroyOnReturn: false,
    }) as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) throw new RequestError('bodyTooLarge', { values: { maxBytes } });
      yield chunk;
    }
  } catch (error) {
    if (error instanceof RequestError) throw error;
    // A phone that loses its signal is not a server failure, and must not be logged as one.
    throw new RequestError('invalidRequest', { detail: 'The upload was interrupted.' });
  }
}

/** Passes a binary body to the route as a stream. Fastify does not apply `bodyLimit` to streams. */
export async function parseBinaryBody(
  request: FastifyRequest,
  payload: Readable,
): Promise<Readable> {
  const { bodyLimit: maxBytes, config } = request.routeOptions;
  if (!config.hasBinaryBody) {
    throw new RequestError('invalidRequest', { detail: 'Content-Type must be application/json.' });
  }
  if (Number(request.headers['content-length']) > maxBytes) {
    throw new RequestError('bodyTooLarge', { values: { maxBytes } });
  }
  return Readable.from(limitByteCount(payload, maxBytes), { objectMode: false });
}

declare module 'fastify' {
  interface FastifyContextConfig {
    hasBinaryBody?: boolean;
  }
}
