import { sql } from 'kysely';
import { throwServiceUnavailable } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';

export function addSystemRoutes(router: Router): void {
  router.add('GET /health', () => ({ status: 'ok' }));

  router.add('GET /ready', async ({ db }) => {
    await sql`select 1`.execute(db).catch(throwServiceUnavailable);
    return { status: 'ok' };
  });

  router.add('GET /app-config', ({ services: { settings } }) => ({
    minimumAppVersion: settings.minimumAppVersion,
    callCentrePhone: settings.supplier.callCentrePhone,
    websiteUrl: settings.supplier.websiteUrl,
  }));
}
