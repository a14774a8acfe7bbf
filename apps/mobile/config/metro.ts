import { availableParallelism } from 'node:os';
import { getConfig } from 'expo/config';
import { getDefaultConfig } from 'expo/metro-config';

/**
 * Babel inlines the app config into the browser bundle, but Metro's cache key does not cover it.
 * Without `cacheVersion`, a build would reuse an earlier build's values, such as EMERGENCY_PHONE.
 */
export function createMetroConfig(projectRoot: string) {
  const { exp: appConfig } = getConfig(projectRoot, { isPublicConfig: true });
  return {
    ...getDefaultConfig(projectRoot),
    cacheVersion: JSON.stringify(appConfig),
    // The default leaves one of two cores idle.
    maxWorkers: Math.min(availableParallelism(), 6),
  };
}
