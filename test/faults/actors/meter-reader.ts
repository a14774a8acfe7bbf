import { uploadPhoto } from '../../support/files.ts';
import { allowRefusal } from '../client.ts';
import type { RunContext } from '../context.ts';
import type { Session } from '../households.ts';

/** Both members submit a reading for the same window at once. */
export async function submitReadings(
  { journal, random }: RunContext,
  { member, partner, params }: Session,
): Promise<void> {
  const uploads = await Promise.all(
    [member, partner].map(async ({ api }) => ({ api, photoId: await uploadPhoto(api) })),
  );
  const replies = await Promise.all(
    uploads.map(({ api, photoId }) => {
      const body = { value: random.drawInteger(1, 999), photoId, isUsageConfirmed: true };
      const request = api('POST /customers/:no/readings', { params, body });
      return allowRefusal(request, 'readingAlreadyAccepted', 'contractEnded');
    }),
  );
  const readings = replies.filter((reply) => reply !== undefined);
  const values = readings.map((reading) => reading.value);
  for (const { id } of readings) journal.readingValues.set(id, values);
}
