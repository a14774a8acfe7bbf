import { z } from 'zod';
import { defaultLimits, type Limits, type Settings } from '../src/settings.ts';
import {
  createListSchema,
  httpUrl,
  phone,
  positiveInteger,
  type ReadVariable,
  secureUrl,
  text,
} from './environment.ts';

const databaseUrl = text.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL');
const origin = secureUrl.refine(
  (url) => new URL(url).origin === url,
  'must be an origin with no path',
);
const proxyAddresses = createListSchema(
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
);
const encryptionKeys = createListSchema(
  text
    .regex(/^[\w+/]{43}=$/, 'must list 32-byte keys in base64')
    .transform((key) => Buffer.from(key, 'base64')),
).transform((keys: Buffer[]) => keys as Settings['encryptionKeys']);
const version = text.regex(/^\d+\.\d+\.\d+$/, 'must be a version such as 1.2.0');
const appHash = text.length(11, 'must have 11 characters');
const hostname = z.hostname('must be a host name');
const timeOfDay = text.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'must be a time such as 08:00');

/** Reads each limit from the variable of the same name: `sessionDays` from `SESSION_DAYS`. */
function readLimits(read: ReadVariable): Limits {
  const entries = Object.entries(defaultLimits).map(([key, defaultValue]) => {
    const name = key.replace(/[A-Z]/g, '_$&').toUpperCase();
    return typeof defaultValue === 'number'
      ? [key, read(name, positiveInteger.default(defaultValue))]
      : [key, read(name, timeOfDay.default(defaultValue))];
  });
  return Object.fromEntries(entries) as Limits;
}

export function readEncryptionKeys(read: ReadVariable): Settings['encryptionKeys'] {
  return read('ENCRYPTION_KEYS', encryptionKeys);
}

export function readSettings(read: ReadVariable): Settings {
  const publicUrl = read('PUBLIC_URL', origin);
  return {
    databaseUrl: read('DATABASE_URL', databaseUrl),
    databasePoolSize: read('DATABASE_POOL_SIZE', positiveInteger.default(10)),
    publicUrl,
    appUrl: `${publicUrl}/app`,
    consoleOrigin: publicUrl,
    allowedOrigins: [],
    // Required: behind an untrusted proxy, all customers would share one address's rate limits.
    trustedProxies: read('TRUSTED_PROXIES', proxyAddresses),
    encryptionKeys: readEncryptionKeys(read),
    minimumAppVersion: read('MINIMUM_APP_VERSION', version.default('1.0.0')),
    supplier: {
      name: { ko: read('SUPPLIER_NAME_KO', text), en: read('SUPPLIER_NAME_EN', text) },
      emergencyPhone: read('EMERGENCY_PHONE', phone),
      callCentrePhone: read('CALL_CENTRE_PHONE', phone),
      websiteUrl: read('WEBSITE_URL', httpUrl),
    },
    codeAutofill: {
      androidAppHash: read('ANDROID_APP_HASH', appHash.optional()),
      domain: read('CODE_AUTOFILL_DOMAIN', hostname.optional()),
    },
    limits: readLimits(read),
  };
}
