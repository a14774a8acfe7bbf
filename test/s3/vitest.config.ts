import { defineConfig } from 'vitest/config';

// Separate from `npm test`, because it needs SeaweedFS's `weed` on PATH.
export default defineConfig({
  test: { include: ['test/s3/*.s3.ts'], testTimeout: 120_000, hookTimeout: 120_000 },
});
