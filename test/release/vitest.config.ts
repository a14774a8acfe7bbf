import { defineConfig } from 'vitest/config';

// Separate from `npm test`, because it inspects the output of `npm run build`.
export default defineConfig({
  test: { include: ['test/release/*.build.ts'], testTimeout: 60_000 },
});
