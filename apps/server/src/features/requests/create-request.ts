import type { NewRequest, ServiceRequest } from '@city-gas/contract/features/requests';
import { maskAccountNo } from '@city-gas/rules/banks';
import {
  checkInstalmentAmount,
  checkRefundClaim,
  checkReviewValue,
  isRefundExplanationRequired,
  type RequestKind,
} from '@city-gas/rules/requests';
import type { Updateable } from 'kysely';
import type { DB } from '../../db/schema.ts';
import { enforceVerdict, RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import { assertIncludesPhoto, attachFiles } from '../files/attach-files.ts';
import { getContractCreditKrw } from '../ledger/credit.ts';
import { loadMeterFacts } from '../readings/meter-facts.ts';
import { getContractOwedKrw, getOwnRequest, serializeRequest } from './queries.ts';

type CreateContext = RouteContext<'POST /customers/:no/requests'>;
type Input<Kind extends RequestKind> = Extract<NewRequest, { kind: Kind }>;
type KindColumns = Promise<Updateable<DB['requests']>>;

async function buildRefundColumns(
  { services, db, contract }: CreateContext,
  input: Input<'refund'>,
): KindColumns {
  const { amountKrw, bank, holderName, accountNo } = input;
  const creditKrw = await getContractCreditKrw(db, contract.id);
  enforceVerdict(checkRefundClaim(amountKrw, creditKrw), 'amountKrw');
  if (isRefundExplanationRequired(creditKrw) && !input.body) {
    throw new RequestError('required', { field: 'body' });
  }
  return {
    amountKrw,
    bank,
    holderName,
    accountMasked: maskAccountNo(accountNo),
    accountNoEncrypted: services.cipher.encrypt(accountNo),
  };
}

async function buildInstalmentColumns(
  { db, contract }: CreateContext,
  input: Input<'instalment'>,
): KindColumns {
  const { amountKrw, instalmentCount, paymentDay } = input;
  const owedKrw = await getContractOwedKrw(db, contract.id);
  enforceVerdict(checkInstalmentAmount(amountKrw, owedKrw), 'amountKrw');
  return { amountKrw, instalmentCount, paymentDay };
}

async function buildReviewColumns(
  context: CreateContext,
  { readingValue }: Input<'meterReview'>,
): KindColumns {
  const { submissionWindow, previous, meterNo } = await loadMeterFacts(
    context,
    context.contract.id,
  );
  const window = enforceVerdict(submissionWindow);
  const previousValue = previous?.value ?? null;
  enforceVerdict(checkReviewValue(readingValue, previousValue), 'readingValue');
  return { readingValue, previousValue, meterNo, windowStart: window.start, windowEnd: window.end };
}

/** Enforces the rules of the request's kind, and returns the columns that only this kind has. */
function buildKindColumns(context: CreateContext): KindColumns {
  const input = context.body;
  switch (input.kind) {
    case 'refund':
      return buildRefundColumns(context, input);
    case 'instalment':
      return buildInstalmentColumns(context, input);
    case 'meterReview':
      return buildReviewColumns(context, input);
  }
}

export async function createRequest(context: CreateContext): Promise<ServiceRequest> {
  const { db, now, userId, contract } = context;
  const { kind, body, attachments } = context.body;
  const kindColumns = await buildKindColumns(context);
  const files = await attachFiles(context, attachments, 'attachments');
  if (kind === 'meterReview') assertIncludesPhoto(files, 'attachments');

  const { id } = await db
    .insertInto('requests')
    .values({
      ...kindColumns,
      contractId: contract.id,
      userId,
      kind,
      body,
      createdAt: now,
      updatedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (attachments.length > 0) {
    await db
      .insertInto('requestAttachments')
      .values(attachments.map((fileId, index) => ({ requestId: id, fileId, position: index + 1 })))
      .execute();
  }
  return serializeRequest(await getOwnRequest(db, userId, id));
}
