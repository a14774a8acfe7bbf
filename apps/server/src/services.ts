import type pg from 'pg';
import type { Logger } from 'pino';
import { type Cipher, createCipher } from './cipher.ts';
import { connectDatabase, type Database } from './db/connection.ts';
import { createHolidayCache, type HolidayCache } from './features/holidays/cache.ts';
import type { AuthService } from './ports/auth-service.ts';
import type { Clock } from './ports/clock.ts';
import type { FileStore } from './ports/file-store.ts';
import type { PaymentGateway } from './ports/payment-gateway.ts';
import type { MessengerSender, PushSender, SmsSender } from './ports/senders.ts';
import type { Settings } from './settings.ts';

/** The implementations of the ports, which an entry point supplies. */
export interface Providers {
  clock: Clock;
  authService: AuthService;
  paymentGateway: PaymentGateway;
  smsSender: SmsSender;
  messengerSender: MessengerSender;
  pushSender: PushSender;
  fileStore: FileStore;
}

export interface Services extends Providers {
  settings: Settings;
  log: Logger;
  db: Database;
  /** The pool behind `db`, for named statements and COPY. `pool.end()` closes both. */
  pool: pg.Pool;
  cipher: Cipher;
  holidayCache: HolidayCache;
}

export function createServices(settings: Settings, providers: Providers, log: Logger): Services {
  const { db, pool } = connectDatabase({
    databaseUrl: settings.databaseUrl,
    poolSize: settings.databasePoolSize,
    onConnectionError: (error) => log.warn({ reason: error.message }, 'Database connection lost'),
  });
  return {
    ...providers,
    settings,
    log,
    db,
    pool,
    cipher: createCipher(settings.encryptionKeys),
    holidayCache: createHolidayCache(),
  };
}
