import { tossRoutes } from '../providers/toss/routes.ts';
import { settlePayment } from '../src/features/pay/settle.ts';
import { throwServiceUnavailable } from '../src/http/request-error.ts';
import { createServer } from '../src/server.ts';
import type { Services } from '../src/services.ts';
import { registerWebApps } from '../src/web-apps.ts';
import { appLinkRoutes } from './app-links.ts';
import type { Configuration } from './configuration.ts';
import { addRequestMetrics } from './metrics.ts';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

export async function startHttpServer(services: Services, configuration: Configuration) {
  const app = await createServer(services);
  addRequestMetrics(app);
  await app.register(tossRoutes, {
    toss: configuration.providers.toss,
    onPaymentHint: (paymentId) => settlePayment(services, paymentId).catch(throwServiceUnavailable),
  });
  await app.register(appLinkRoutes, configuration.appLinks);
  await registerWebApps(app, configuration.bundles);
  await app.listen(configuration.http);

  return {
    /** Stops listening, and resolves when the requests in flight have been answered. */
    async stop() {
      // `close` would wait out the keep-alive timeout of a connection that was busy when it began.
      const timer = setInterval(
        () => app.server.closeIdleConnections(),
        IDLE_CONNECTION_CHECK_INTERVAL_MS,
      );
      await app.close();
      clearInterval(timer);
    },
  };
}
