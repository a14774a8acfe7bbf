import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import pg from 'pg';
import { destination, type DestinationStream, type Logger, pino } from 'pino';

/** Six or more digits, with or without hyphens: a code, a phone, an account or a customer number. */
const LONG_NUMBER_PATTERN = /(?<![\w-])\d(?:-?\d){5,}(?![\w-])/g;
const SQLSTATE_DATA_EXCEPTION_CLASS = '22';

function redactMessage(error: Error): string {
  // JSON.parse and PostgreSQL's data exceptions quote the offending input.
  const quotesInput =
    error instanceof SyntaxError ||
    (error instanceof pg.DatabaseError && error.code?.startsWith(SQLSTATE_DATA_EXCEPTION_CLASS));
  const message = quotesInput ? error.message.replace(/".*"/s, '[redacted]') : error.message;
  return message.replace(LONG_NUMBER_PATTERN, '[redacted]');
}

/** Keeps only listed fields, because others hold data: pg's `detail` quotes the whole failing row. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: redactMessage(error),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.match(/(?<=^ {4})at .+/gm)?.join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Saves a system call for each request. It flushes on exit, so only a SIGKILL loses the last lines. */
export function createBufferedOutput(): DestinationStream {
  return destination({ sync: false, minLength: 8192, periodicFlush: 100 });
}

/** Creates a logger that writes JSON lines to `output`, or to standard output. */
export function createLogger(level: string, output?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, output);
}

/** Logs one line for each request. It names the route, since a URL can hold personal data. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        ...(error && { err: error }),
      },
      'Request',
    );
  }
}
