import { APP_URL_PREFIX, PAYMENT_RETURN_URL_PREFIX } from '@city-gas/rules/pay';

const bareSchemePattern = new RegExp(`^${APP_URL_PREFIX}/*([?#]|$)`);

/**
 * Stops two links from navigating a running app. A card app hands back with the bare scheme, which
 * would open Home mid-payment. The gateway's return link is handled by `openPaymentPage`.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  const isPaymentLink = bareSchemePattern.test(path) || path.startsWith(PAYMENT_RETURN_URL_PREFIX);
  return isPaymentLink && !initial ? null : path;
}
