import type { OfficeRequest, OfficeRequestDetail } from '@city-gas/contract/features/requests';
import type { BankCode } from '@city-gas/rules/banks';
import { sumBalances } from '@city-gas/rules/bills';
import type { InferResult } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../db/connection.ts';
import { createNotFoundError } from '../../http/request-error.ts';
import type { FileResult, OperationContext } from '../../http/route-context.ts';
import { openFile } from '../files/open-file.ts';
import { getContractCreditKrw } from '../ledger/credit.ts';

export function selectRequests(db: Database) {
  return db
    .selectFrom('requests')
    .innerJoin('contracts', 'contracts.id', 'requests.contractId')
    .leftJoin('users', 'users.id', 'requests.userId')
    .selectAll('requests')
    .select((eb) => [
      'contracts.customerNo',
      'contracts.payerName',
      'users.name as authorName',
      'users.phone as authorPhone',
      jsonArrayFrom(
        eb
          .selectFrom('requestAttachments')
          .innerJoin('files', 'files.id', 'requestAttachments.fileId')
          .select(['files.id', 'files.name', 'files.contentType', 'files.byteCount'])
          .whereRef('requestAttachments.requestId', '=', 'requests.id')
          .orderBy('requestAttachments.position'),
      ).as('attachments'),
    ])
    .$narrowType<{ bank: BankCode | null }>();
}

export type RequestRow = InferResult<ReturnType<typeof selectRequests>>[number];

export function serializeRequest(row: RequestRow): OfficeRequest {
  return {
    ...row,
    contractId: String(row.contractId),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** Another user's request is reported as missing, even within one household. */
export function getOwnRequest(db: Database, userId: string, id: string): Promise<RequestRow> {
  return selectRequests(db)
    .where('requests.id', '=', id)
    .where('requests.userId', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function openAttachment(
  context: OperationContext,
  request: RequestRow,
  fileId: string,
): Promise<FileResult> {
  if (!request.attachments.some((file) => file.id === fileId)) throw createNotFoundError();
  return openFile(context, fileId);
}

export async function getContractOwedKrw(db: Database, contractId: number): Promise<number> {
  const bills = await db
    .selectFrom('bills')
    .select(['amountKrw', 'paidKrw'])
    .where('contractId', '=', contractId)
    .execute();
  return sumBalances(bills).owedKrw;
}

export async function getOfficeRequestDetail(
  { services, db }: OperationContext,
  id: string,
): Promise<OfficeRequestDetail> {
  const row = await selectRequests(db)
    .where('requests.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    ...serializeRequest(row),
    accountNo: row.accountNoEncrypted && services.cipher.decrypt(row.accountNoEncrypted),
    creditKrw: await getContractCreditKrw(db, row.contractId),
    owedKrw: await getContractOwedKrw(db, row.contractId),
  };
}
