import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readConfiguration } from '../../apps/server/production/configuration.ts';
import { readEnvironment } from '../../apps/server/production/environment.ts';

const exampleFile = readFileSync('.env.example', 'utf8');

const requiredVariables = {
  PUBLIC_URL: 'https://gas.example/',
  DATABASE_URL: 'postgres://db.example/gas',
  TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  ENCRYPTION_KEYS: Buffer.alloc(32, 1).toString('base64'),
  SUPPLIER_NAME_KO: '온누리도시가스',
  SUPPLIER_NAME_EN: 'Onnuri City Gas',
  EMERGENCY_PHONE: '062-000-0119',
  CALL_CENTRE_PHONE: '062-000-0100',
  WEBSITE_URL: 'https://www.gas.example',
  TOSS_CLIENT_KEY: 'test_ck_1',
  TOSS_SECRET_KEY: 'test_sk_1',
  SOLAPI_API_KEY: 'key',
  SOLAPI_API_SECRET: 'secret',
  SOLAPI_SENDER_PHONE: '062-000-0100',
  KAKAO_CHANNEL_ID: 'KA01PF1',
  EXPO_PUSH_ACCESS_TOKEN: 'token',
  WEBSITE_API_URL: 'https://www.gas.example/api',
  WEBSITE_API_KEY: 'key',
  FILE_DIRECTORY: '/var/lib/city-gas',
};

const readWith = (overrides: NodeJS.ProcessEnv) =>
  readEnvironment({ ...requiredVariables, ...overrides }, readConfiguration);

test('every missing variable is named in one error', () => {
  const expected = Object.keys(requiredVariables).map((name) => `  ${name} is required`);

  expect(() => readEnvironment({}, readConfiguration)).toThrow(expected.join('\n'));
});

test('values are normalized, and limits have defaults', () => {
  expect(readWith({ SESSION_DAYS: '30' }).settings).toMatchObject({
    publicUrl: 'https://gas.example',
    trustedProxies: ['10.0.0.0/8', '::1'],
    encryptionKeys: [Buffer.alloc(32, 1)],
    supplier: { emergencyPhone: '0620000119' },
    limits: { sessionDays: 30, codeAttempts: 5 },
  });
});

test.for([
  ['PUBLIC_URL', 'gas.example', 'must be an http or https URL'],
  ['PUBLIC_URL', 'http://gas.example', 'must use https, except on loopback'],
  ['PUBLIC_URL', 'https://gas.example/app', 'must be an origin with no path'],
  ['ENCRYPTION_KEYS', 'c2hvcnQ=', 'must list 32-byte keys in base64'],
  ['TRUSTED_PROXIES', 'true', 'must list IP addresses or CIDR ranges'],
  ['EMERGENCY_PHONE', '12', 'must be a Korean phone number'],
  ['PORT', '70000', 'must be a port number'],
  ['REMINDER_END_TIME', '9pm', 'must be a time such as 08:00'],
  ['TOSS_SECRET_KEY', 'test_gsk_1', 'must be an sk key'],
  ['KAKAO_TEMPLATE_IDS', 'billIssued=T1', 'must list pairs such as billIssued.ko=TEMPLATE_ID'],
] as const)('%s=%s is refused without quoting the value', ([name, value, problem]) => {
  const expected = new Error(`Invalid settings (see .env.example):\n  ${name} ${problem}`);

  expect(() => readWith({ [name]: value })).toThrow(expected);
});

test('S3 has no default endpoint', () => {
  expect(() => readWith({ FILE_STORE: 's3' })).toThrow('S3_ENDPOINT is required');
});

test('.env.example lists every variable that the server reads', () => {
  const documentedNames = Object.keys(parseEnv(exampleFile.replace(/^#(?=\w)/gm, '')));

  readEnvironment(requiredVariables, (read) =>
    readConfiguration((name, schema) => {
      expect(documentedNames).toContain(name);
      return read(name, schema);
    }),
  );
});
