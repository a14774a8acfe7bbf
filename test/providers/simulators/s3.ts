import { startSimulator } from './simulator.ts';

interface ObjectRoute {
  Params: { key: string };
}

/** A bucket that records its keys. It stores no content and verifies no signature. */
export async function startS3Simulator() {
  const bucket = 'files';
  const objectKeys = new Set<string>();

  const simulator = await startSimulator((app) => {
    app.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
    app.put<ObjectRoute>(`/${bucket}/:key`, ({ params }, reply) => {
      objectKeys.add(params.key);
      return reply.send();
    });
    app.delete<ObjectRoute>(`/${bucket}/:key`, ({ params }, reply) => {
      objectKeys.delete(params.key);
      return reply.status(204).send();
    });
  });

  return { ...simulator, bucket, objectKeys };
}
