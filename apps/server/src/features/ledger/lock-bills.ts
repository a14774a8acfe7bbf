import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';

/**
 * Locks bills until `transaction` ends and returns their current balances. Every writer locks in ID
 * order, so a payment and an import cannot deadlock.
 */
export function lockBills(transaction: Database, billIds: string[]) {
  return transaction
    .selectFrom('bills')
    .select(['id', 'period', 'amountKrw', 'paidKrw', 'dueDate', 'isDebitScheduled'])
    .where('id', '=', sql<string>`any(${billIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
