import type { Localized } from '@city-gas/rules/languages';
import type { GatewayOrder } from '../../src/ports/payment-gateway.ts';
import type { TossOptions } from './options.ts';
import { issuerCodes } from './payment.ts';

const texts: Localized<{ heading: string; cancel: string }> = {
  ko: { heading: '결제창을 여는 중이에요', cancel: '납부하지 않고 돌아가기' },
  en: { heading: 'Opening the payment page', cancel: 'Go back without paying' },
};

/** The argument of the browser SDK's `requestPayment`. */
function buildPaymentRequest(order: GatewayOrder, publicUrl: string) {
  const query = new URLSearchParams({ next: order.returnUrl });
  const request = {
    amount: { currency: 'KRW', value: order.amountKrw },
    orderId: order.paymentId,
    orderName: order.orderName.slice(0, 100),
    successUrl: `${publicUrl}/toss/success?${query}`,
    failUrl: order.returnUrl,
  };
  if (!order.issuer) return { ...request, method: 'TRANSFER' };
  const card = {
    flowMode: 'DIRECT',
    cardCompany: issuerCodes[order.issuer],
    appScheme: order.appScheme,
  };
  return { ...request, method: 'CARD', card };
}

/** Escaping `<` keeps a value from closing the script element. */
function serializeForScript(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}

export function renderCheckoutPage(
  order: GatewayOrder,
  options: TossOptions,
  nonce: string,
): string {
  const request = buildPaymentRequest(order, options.publicUrl);
  const { heading, cancel } = texts[order.language];
  return `<!doctype html>
<html lang="${order.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${heading}</title>
<style>
  main { margin: 30vh 20px 0; font: 18px/1.5 system-ui, sans-serif; text-align: center; }
  h1 { font-size: 24px; }
  main a { display: inline-block; padding: 16px; color: inherit; }
</style>
<main>
  <h1>${heading}</h1>
  <a href="${request.failUrl}">${cancel}</a>
</main>
<script nonce="${nonce}" src="${options.sdkUrl}"></script>
<script nonce="${nonce}" type="module">
  const request = ${serializeForScript(request)};
  const leavePage = () => location.replace(request.failUrl);
  async function requestPayment() {
    const toss = TossPayments(${serializeForScript(options.clientKey)});
    await toss.payment({ customerKey: '@@ANONYMOUS' }).requestPayment(request);
  }
  // Back from the issuer's page lands here, and must not open that page again.
  if (performance.getEntriesByType('navigation')[0]?.type === 'back_forward') leavePage();
  else requestPayment().catch(leavePage);
</script>
</html>`;
}
