import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

const { values: flags } = parseArgs({
  options: { reset: { type: 'boolean', default: false }, lan: { type: 'boolean', default: false } },
});

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
const hostname = flags.lan && lanAddress ? lanAddress : 'localhost';

function readAddress(variableName: string, defaultPort: number) {
  const port = Number(process.env[variableName] ?? defaultPort);
  return { variableName, port, url: `http://${hostname}:${port}` };
}

/** The command line flags and ports of `npm run dev` and `npm run dev:server`. */
export const devOptions = {
  ...flags,
  listenHost: flags.lan ? '0.0.0.0' : 'localhost',
  server: readAddress('PORT', 3000),
  app: readAddress('APP_PORT', 8081),
  console: readAddress('CONSOLE_PORT', 5173),
};
