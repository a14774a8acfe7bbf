import type { Router } from '../../http/router.ts';
import { loadBillPaper } from './bill-paper.ts';
import { listCertificateYears, loadCertificatePaper } from './certificate-paper.ts';
import { createPdf } from './create-pdf.ts';
import { loadReceiptPaper } from './receipt-paper.ts';

export function addPaperRoutes(router: Router): void {
  router.add('GET /bills/:id/pdf', async (context) =>
    createPdf(context, await loadBillPaper(context, context.params.id)),
  );

  router.add('GET /payments/:id/receipt', async (context) =>
    createPdf(context, await loadReceiptPaper(context, context.params.id)),
  );

  router.add('GET /customers/:no/certificates', async ({ db, contract }) => ({
    items: await listCertificateYears(db, contract.id),
  }));

  router.add('GET /customers/:no/certificates/:year', async (context) => {
    const { contract, params } = context;
    return createPdf(context, await loadCertificatePaper(context, contract.id, params.year));
  });
}
