export const paymentClient = 'browser';

/**
 * Uses the same tab, because the session is in its `sessionStorage`. Resolves only if Back restores
 * this page from the back-forward cache.
 */
export function openPaymentPage(url: string): Promise<void> {
  return new Promise((resolve) => {
    window.addEventListener('pageshow', () => resolve(), { once: true });
    window.location.assign(url);
  });
}
