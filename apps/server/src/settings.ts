import type { Localized } from '@city-gas/rules/languages';

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  /** The origin at which clients reach the server, with no trailing slash. */
  publicUrl: string;
  /** The base URL of the browser app, with no trailing slash. */
  appUrl: string;
  /** The only origin from which a staff session may write. */
  consoleOrigin: string;
  /** Origins other than `publicUrl` that may call the API from a browser. */
  allowedOrigins: string[];
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  /** 32-byte keys. The first encrypts, and all of them decrypt. */
  encryptionKeys: [Buffer, ...Buffer[]];
  minimumAppVersion: string;
  supplier: {
    name: Localized;
    emergencyPhone: string;
    callCentrePhone: string;
    websiteUrl: string;
  };
  /** Lines that let a phone read a verification code from its text message. */
  codeAutofill: { androidAppHash?: string; domain?: string };
  limits: Limits;
}

export const defaultLimits = {
  sessionDays: 90,
  codeLifetimeSeconds: 180,
  codeAttempts: 5,
  codesPerDay: 50_000,
  linkAttemptsPerHour: 5,
  escalationSeconds: 120,
  reminderStartTime: '08:00',
  reminderEndTime: '21:00',
};

export type Limits = typeof defaultLimits;
