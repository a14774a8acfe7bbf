import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createNotFoundError } from './http/request-error.ts';

/** Metro and Vite put a content hash in the name of every file under these directories. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // react-native-web and Emotion insert style elements at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    // A picked or downloaded file is previewed and read through a blob: or data: URL.
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'", 'data:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
};

async function serveSinglePageApp(scope: FastifyInstance, { root }: { root: string }) {
  await scope.register(helmet, { contentSecurityPolicy, strictTransportSecurity: false });
  await scope.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, filePath) {
      const [topDirectory = ''] = path.relative(root, filePath).split(path.sep);
      const isHashed = HASHED_DIRECTORIES.includes(topDirectory);
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  scope.get('', { schema: { hide: true } }, (_request, reply) =>
    reply.redirect(`${scope.prefix}/`),
  );
  scope.setNotFoundHandler((request, reply) => {
    const [pathname = ''] = request.url.split('?');
    // A missing asset must be a 404: the browser would parse index.html as JavaScript.
    if (request.method !== 'GET' || path.extname(pathname)) throw createNotFoundError();
    return reply.sendFile('index.html');
  });
}

/** Serves the browser app at /app/ and the staff console at /console/. */
export async function registerWebApps(
  app: FastifyInstance,
  { appDirectory, consoleDirectory }: { appDirectory: string; consoleDirectory: string },
): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  await app.register(serveSinglePageApp, { prefix: '/app', root: path.resolve(appDirectory) });
  await app.register(serveSinglePageApp, {
    prefix: '/console',
    root: path.resolve(consoleDirectory),
  });
}
