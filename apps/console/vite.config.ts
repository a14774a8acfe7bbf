import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const { SERVER_URL } = process.env;

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // The session cookie is same-origin, so the dev server forwards every path outside `base`.
  server: { proxy: SERVER_URL ? { '^/(?!console).': SERVER_URL } : undefined },
  // Staff load one cached bundle a release, so it is not split by route.
  build: { chunkSizeWarningLimit: 1500 },
});
