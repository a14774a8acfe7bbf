import { parseBirthDate } from '@city-gas/rules/auto-debit';
import { maskAccountNo } from '@city-gas/rules/banks';
import { hasContractEnded } from '@city-gas/rules/contracts';
import { enforceVerdict, RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import { getAccount } from '../accounts/queries.ts';
import { checkConsent } from '../notices/terms.ts';

export async function createApplication(
  context: RouteContext<'POST /customers/:no/auto-debit'>,
): Promise<void> {
  const { services, db, now, today, request, userId, contract, body } = context;
  if (hasContractEnded(contract, today)) throw new RequestError('contractEnded');
  const birthDate = enforceVerdict(parseBirthDate(body.birthDate, today), 'birthDate');
  const termsId = await checkConsent(context, 'autoDebit', [body.agreedTermsId]);
  const applicant = await getAccount(db, userId);
  await db
    .insertInto('autoDebits')
    .values({
      contractId: contract.id,
      userId,
      bank: body.bank,
      holderName: body.holderName,
      accountMasked: maskAccountNo(body.accountNo),
      accountNoEncrypted: services.cipher.encrypt(body.accountNo),
      birthDateEncrypted: services.cipher.encrypt(birthDate),
      termsId,
      applicantName: applicant.name,
      applicantIp: request.ip,
      requestedAt: now,
      updatedAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new RequestError('autoDebitExists'));
}
