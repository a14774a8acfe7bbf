import type { PushService } from './push-service';

/** A browser may be shared, so it is never registered for push. */
export const pushService: PushService | null = null;
