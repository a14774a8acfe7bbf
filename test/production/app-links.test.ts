import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { appLinkRoutes, readAppLinkOptions } from '../../apps/server/production/app-links.ts';
import { readEnvironment } from '../../apps/server/production/environment.ts';

const APP_ID = 'kr.example.gas';

function fetchFile(fileName: string, environment: NodeJS.ProcessEnv) {
  return Fastify()
    .register(appLinkRoutes, readEnvironment(environment, readAppLinkOptions))
    .inject(`/.well-known/${fileName}`);
}

test('iOS opens /app links in the app, except the result of a browser payment', async () => {
  const environment = { APP_ID, APPLE_TEAM_ID: 'ABCDE12345' };

  const response = await fetchFile('apple-app-site-association', environment);

  expect(response.json().applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.kr.example.gas'],
      components: [{ '/': '/app/payments/*', exclude: true }, { '/': '/app/*' }],
    },
  ]);
});

test('Android trusts the package under each signing certificate', async () => {
  const fingerprints = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));
  const environment = { APP_ID, ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints.join() };

  const response = await fetchFile('assetlinks.json', environment);

  expect(response.json()).toMatchObject([
    { target: { package_name: APP_ID, sha256_cert_fingerprints: fingerprints } },
  ]);
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  '%s is not served without its setting',
  async (fileName) => {
    expect((await fetchFile(fileName, { APP_ID })).statusCode).toBe(404);
  },
);

test('app links require APP_ID', () => {
  expect(() => readEnvironment({ APPLE_TEAM_ID: 'ABCDE12345' }, readAppLinkOptions)).toThrow(
    'APP_ID is required',
  );
});
