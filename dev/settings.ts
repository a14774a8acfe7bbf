import { hash } from 'node:crypto';
import { defaultLimits, type Settings } from '../apps/server/src/settings.ts';

/** An invented supplier. No Korean exchange begins with 0, so its numbers cannot be dialled. */
export const sampleSupplier: Settings['supplier'] = {
  name: { ko: '온누리도시가스', en: 'Onnuri City Gas' },
  emergencyPhone: '0620000119',
  callCentrePhone: '0620000100',
  websiteUrl: 'https://www.onnuri-gas.example',
};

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
