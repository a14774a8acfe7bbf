import type { PaperContext } from './create-pdf.ts';
import type { PaperField } from './paper.ts';
import { paperTexts } from './texts.ts';

export async function loadCustomerFields({ db, query }: PaperContext, contractId: number) {
  const texts = paperTexts[query.language].customer;
  const contract = await db
    .selectFrom('contracts')
    .select(['customerNo', 'payerName', 'address'])
    .where('id', '=', contractId)
    .executeTakeFirstOrThrow();
  const fields: PaperField[] = [
    { label: texts.customerNo, value: contract.customerNo },
    { label: texts.payerName, value: contract.payerName },
    { label: texts.address, value: contract.address, isFullWidth: true },
  ];
  return { title: texts.title, fields };
}
