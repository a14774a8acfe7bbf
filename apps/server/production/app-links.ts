import type { FastifyInstance } from 'fastify';
import { createListSchema, type ReadVariable, text } from './environment.ts';

const HANDLE_URLS_RELATION = 'delegate_permission/common.handle_all_urls';

// A payment made in a browser must return to that browser, which holds the session.
const pathRules = [{ '/': '/app/payments/*', exclude: true }, { '/': '/app/*' }];

const teamId = text.regex(/^[A-Z\d]{10}$/, 'must be a 10-character Apple team ID');
const fingerprints = createListSchema(
  text.regex(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/, 'must list SHA-256 fingerprints such as 14:6D:...'),
);

export function readAppLinkOptions(read: ReadVariable) {
  const appleTeamId = read('APPLE_TEAM_ID', teamId.optional());
  const androidFingerprints = read('ANDROID_CERTIFICATE_FINGERPRINTS', fingerprints.optional());
  const appId = appleTeamId || androidFingerprints ? read('APP_ID', text) : undefined;
  return { appId, appleTeamId, androidFingerprints };
}

/** Serves the files with which iOS and Android verify that /app links may open the phone app. */
export async function appLinkRoutes(
  app: FastifyInstance,
  { appId, appleTeamId, androidFingerprints }: ReturnType<typeof readAppLinkOptions>,
) {
  const routeOptions = { schema: { hide: true } };

  if (appleTeamId) {
    const appIds = [`${appleTeamId}.${appId}`];
    app.get('/.well-known/apple-app-site-association', routeOptions, () => ({
      applinks: { details: [{ appIDs: appIds, components: pathRules }] },
      webcredentials: { apps: appIds },
    }));
  }

  if (androidFingerprints) {
    app.get('/.well-known/assetlinks.json', routeOptions, () => [
      {
        relation: [HANDLE_URLS_RELATION],
        relation_extensions: { [HANDLE_URLS_RELATION]: { dynamic_app_link_components: pathRules } },
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
}
