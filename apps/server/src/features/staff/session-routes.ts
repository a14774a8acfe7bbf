import type { Router } from '../../http/router.ts';

export function addSessionRoutes(router: Router): void {
  router.add('GET /office/session', ({ actor }) => actor);
}
