import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

export type Fault =
  /** Responds with a load balancer's 503 page, without acting on the request. */
  | 'unavailable'
  /** Neither acts nor responds. */
  | 'hang'
  /** Acts on the request, then resets the connection instead of responding. */
  | 'dropResponse'
  /** Responds with this, without acting on the request. */
  | { status: number; body: object };

export interface Simulator {
  url: string;
  /** Faults for the next requests, in order. `undefined` lets one request through. */
  queueFaults(...faults: (Fault | undefined)[]): void;
  /** Decides the fault, if any, of each request for which none is queued. */
  setFaultPolicy(chooseFault: (request: FastifyRequest) => Fault | undefined): void;
  stop(): Promise<void>;
}

/** Starts a loopback HTTP server with scriptable faults. */
export async function startSimulator(
  addRoutes: (app: FastifyInstance) => void,
): Promise<Simulator> {
  const app = Fastify({ forceCloseConnections: true, bodyLimit: 16 * 1024 * 1024 });
  const queuedFaults: (Fault | undefined)[] = [];
  const droppedRequests = new WeakSet<FastifyRequest>();
  let faultPolicy: (request: FastifyRequest) => Fault | undefined = () => undefined;

  app.addHook('onRequest', async (request, reply) => {
    const fault = queuedFaults.length > 0 ? queuedFaults.shift() : faultPolicy(request);
    if (fault === 'hang') reply.hijack();
    else if (fault === 'dropResponse') droppedRequests.add(request);
    else if (fault === 'unavailable') await reply.status(503).send('<h1>Unavailable</h1>');
    else if (fault) await reply.status(fault.status).send(fault.body);
  });
  app.addHook('onSend', async (request) => {
    if (droppedRequests.has(request)) request.socket.destroy();
  });
  addRoutes(app);

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    queueFaults(...faults) {
      queuedFaults.push(...faults);
    },
    setFaultPolicy(chooseFault) {
      faultPolicy = chooseFault;
    },
    stop: () => app.close(),
  };
}
