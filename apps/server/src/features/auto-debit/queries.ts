import type { BankCode } from '@city-gas/rules/banks';
import type { Database } from '../../db/connection.ts';

export function selectMandates(db: Database) {
  return db
    .selectFrom('autoDebits')
    .innerJoin('contracts', 'contracts.id', 'autoDebits.contractId')
    .select([
      'autoDebits.id',
      'autoDebits.version',
      'contractId',
      'customerNo',
      'payerName',
      'bank',
      'accountMasked',
      'holderName',
      'state',
      'rejectionReason',
      'requestedAt',
      'updatedAt',
    ])
    .$narrowType<{ bank: BankCode }>();
}

export function serializeMandate<
  Row extends { contractId: number; requestedAt: Date; updatedAt: Date },
>({ contractId, requestedAt, updatedAt, ...row }: Row) {
  return {
    ...row,
    contractId: String(contractId),
    requestedAt: requestedAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
  };
}
