import { formatWon } from '@city-gas/rules/format';
import type { Language } from '@city-gas/rules/languages';
import { cardIssuerNames, paymentMethodNames } from '@city-gas/rules/pay';
import type { GatewaySession } from './stand-ins/gateway.ts';

const pageTexts = {
  ko: {
    title: '모의 결제창',
    warning: '개발용 모의 결제창이에요. 실제 돈은 나가지 않아요.',
    method: '결제 수단',
    approve: '승인하기',
    refuse: '거절하기',
    callback: '서버에 콜백 보내기',
    return: '앱으로 돌아가기',
    close: '결제하지 않고 닫기',
    decided: '이미 처리된 결제예요.',
    missing: '결제 정보가 없어요. 서버를 다시 시작하면 모의 결제 내역이 지워져요.',
  },
  en: {
    title: 'Stand-in payment page',
    warning: 'This is a stand-in for development. No real money moves.',
    method: 'Method',
    approve: 'Approve',
    refuse: 'Refuse',
    callback: 'Send the callback to the server',
    return: 'Return to the app',
    close: 'Close without paying',
    decided: 'This payment has been decided.',
    missing:
      'There is no such payment. The stand-in forgets its payments when the server restarts.',
  },
};

export function getReturnUrl({ order, result }: GatewaySession): string {
  const query = 'gatewayTxId' in result ? `gatewayTxId=${result.gatewayTxId}` : 'outcome=aborted';
  return `${order.returnUrl}?${query}`;
}

function renderDocument(language: Language, content: string): string {
  const texts = pageTexts[language];
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${texts.title}</title>
    <link rel="stylesheet" href="/dev/gateway-page.css">
    <script type="module" src="/dev/gateway-buttons.js"></script>
  </head>
  <body>
    <main>
      <h1>${texts.title}</h1>
      <p class="warning">${texts.warning}</p>
      ${content}
    </main>
  </body>
</html>`;
}

/** The server generates every field of an order, so none needs escaping. */
export function renderGatewayPage(session: GatewaySession): string {
  const { language, orderName, amountKrw, method, issuer } = session.order;
  const texts = pageTexts[language];
  const issuerSuffix = issuer ? ` · ${cardIssuerNames[issuer][language]}` : '';
  const isOpen = session.result.status === 'open';
  const form = `
    <form>
      <label><input type="checkbox" name="callback" checked> ${texts.callback}</label>
      <label><input type="checkbox" name="return" checked> ${texts.return}</label>
      <button value="approve" disabled>${texts.approve}</button>
      <button value="refuse" disabled>${texts.refuse}</button>
    </form>`;
  return renderDocument(
    language,
    `<section>
      <p>${orderName}</p>
      <p class="amount">${formatWon(amountKrw, language)}</p>
      <dl><dt>${texts.method}</dt><dd>${paymentMethodNames[method][language]}${issuerSuffix}</dd></dl>
    </section>
    ${isOpen ? form : `<p>${texts.decided}</p>`}
    <a href="${getReturnUrl(session)}">${isOpen ? texts.close : texts.return}</a>`,
  );
}

export function renderMissingSessionPage(): string {
  return renderDocument(
    'ko',
    `<p>${pageTexts.ko.missing}</p><p lang="en">${pageTexts.en.missing}</p>`,
  );
}
