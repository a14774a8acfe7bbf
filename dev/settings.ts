import { hash } from 'node:crypto';
import { defaultLimits, type Settings } from '../apps/server/src/settings.ts';
import { sampleSupplier } from './sample-supplier.ts';

/** Settings for a server whose browser app and console are served from `publicUrl` too. */
export function createDevSettings(databaseUrl: string, publicUrl: string): Settings {
  return {
    databaseUrl,
    databasePoolSize: 8,
    publicUrl,
    appUrl: `${publicUrl}/app`,
    consoleOrigin: publicUrl,
    allowedOrigins: [],
    trustedProxies: [],
    encryptionKeys: [hash('sha256', 'city-gas development key', 'buffer')],
    minimumAppVersion: '1.0.0',
    supplier: sampleSupplier,
    codeAutofill: {},
    limits: { ...defaultLimits },
  };
}
