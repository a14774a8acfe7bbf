import path from 'node:path';
import { z } from 'zod';
import { readAppLinkOptions } from './app-links.ts';
import { port, type ReadVariable, text } from './environment.ts';
import { readProviderOptions } from './providers.ts';
import { readSettings } from './read-settings.ts';

const appsDirectory = path.resolve(import.meta.dirname, '../..');
const logLevel = z.enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent');

export function readConfiguration(read: ReadVariable) {
  const settings = readSettings(read);
  return {
    settings,
    providers: readProviderOptions(read, settings.publicUrl),
    logLevel: read('LOG_LEVEL', logLevel.default('info')),
    http: { host: read('HOST', text.default('127.0.0.1')), port: read('PORT', port.default(3000)) },
    metrics: {
      host: read('METRICS_HOST', text.default('127.0.0.1')),
      port: read('METRICS_PORT', port.default(9464)),
    },
    appLinks: readAppLinkOptions(read),
    bundles: {
      appDirectory: read('APP_DIRECTORY', text.default(`${appsDirectory}/mobile/dist/web`)),
      consoleDirectory: read('CONSOLE_DIRECTORY', text.default(`${appsDirectory}/console/dist`)),
    },
  };
}

export type Configuration = ReturnType<typeof readConfiguration>;
