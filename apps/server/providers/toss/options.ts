import type { ProviderConnection } from '../request-json.ts';

export interface TossOptions extends ProviderConnection {
  clientKey: string;
  secretKey: string;
  /** Replaces `timeoutMs` for confirming, refunding and listing, which can take Toss a minute. */
  slowCallTimeoutMs: number;
  /** The URL of Toss's browser SDK. */
  sdkUrl: string;
  /** The origin that serves the checkout page. */
  publicUrl: string;
}
