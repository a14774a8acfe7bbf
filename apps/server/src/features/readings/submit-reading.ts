import type { Reading } from '@city-gas/contract/features/readings';
import { isNewPhotoRequired } from '@city-gas/rules/readings';
import { checkReadingValue } from '@city-gas/rules/readings-value';
import { enforceVerdict, RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import { assertIncludesPhoto, attachFiles } from '../files/attach-files.ts';
import { loadMeterFacts } from './meter-facts.ts';
import { getReadingRow, serializeReading } from './queries.ts';
import { lockReadings, saveReading } from './save-reading.ts';

type SubmitContext = RouteContext<'POST /customers/:no/readings'>;

async function resolvePhotoId(context: SubmitContext, earlier: Reading | null): Promise<string> {
  const canKeepPhoto = earlier !== null && !isNewPhotoRequired(earlier.state);
  const keptPhotoId = canKeepPhoto ? (await getReadingRow(context.db, earlier.id)).photoId : null;
  const photoId = context.body.photoId ?? keptPhotoId;
  if (!photoId) throw new RequestError('photoRequired', { field: 'photoId' });
  if (photoId !== keptPhotoId) {
    assertIncludesPhoto(await attachFiles(context, [photoId], 'photoId'), 'photoId');
  }
  return photoId;
}

export async function submitReading(context: SubmitContext): Promise<Reading> {
  const { db, now, userId, contract, body } = context;
  await lockReadings(db, contract.id);
  const meter = await loadMeterFacts(context, contract.id);
  const window = enforceVerdict(meter.submissionWindow);
  const baseline = {
    previousValue: meter.previous?.value ?? null,
    usualUsageM3: meter.usualUsageM3,
  };
  const value = enforceVerdict(
    checkReadingValue(body.value, baseline, body.isUsageConfirmed),
    'value',
  );

  const id = await saveReading(context, {
    contractId: contract.id,
    userId,
    windowStart: window.start,
    windowEnd: window.end,
    meterNo: meter.meterNo,
    value,
    previousValue: baseline.previousValue,
    isUnusual: !checkReadingValue(value, baseline, false).ok,
    photoId: await resolvePhotoId(context, meter.reading),
    state: 'submitted',
    submittedAt: now,
    decidedAt: null,
  });
  return serializeReading(await getReadingRow(db, id));
}
