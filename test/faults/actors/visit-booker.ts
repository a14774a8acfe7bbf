import type { ApiClient } from '@city-gas/contract/client';
import type { Visit } from '@city-gas/contract/features/visits';
import type { VisitTime } from '@city-gas/rules/visits';
import { safetyCheckBooking } from '../../support/visits.ts';
import { allowRefusal } from '../client.ts';
import type { RunContext } from '../context.ts';
import { generateSerial, type Session, type SignedInMember } from '../households.ts';

/** Everyone asks for the earliest free slot, so that bookings compete for its last opening. */
async function findEarliestSlot(api: ApiClient): Promise<VisitTime | undefined> {
  const { items: days } = await api('GET /centres/:region/days', { params: { region: 'gwangju' } });
  return days.flatMap(({ date, freeSlots }) => freeSlots.map((slot) => ({ date, slot })))[0];
}

async function bookVisit(
  { journal, random }: RunContext,
  { api, loginId }: SignedInMember,
  params: Session['params'],
  time: VisitTime,
): Promise<void> {
  const note = `Booking ${generateSerial()}`;

  async function recordReply(request: Promise<Visit>) {
    const reply = await allowRefusal(
      request,
      'slotFull',
      'visitLimitReached',
      'visitDateOutOfRange',
      'changeCutoffPassed',
      'contractEnded',
      'visitClosed',
    );
    if (reply) journal.visits.set(note, { ...reply, bookerLoginId: loginId });
    if (reply?.state === 'changed') journal.changedVisitIds.add(reply.id);
    return reply;
  }

  const body = { ...safetyCheckBooking, ...time, note };
  const visit = await recordReply(api('POST /customers/:no/visits', { params, body }));
  if (!visit) return;
  const { id } = visit;
  const newTime = random.drawBoolean(0.3) && (await findEarliestSlot(api));
  if (newTime) await recordReply(api('PATCH /visits/:id', { params: { id }, body: newTime }));
  if (random.drawBoolean(0.2))
    await recordReply(api('POST /visits/:id/cancel', { params: { id } }));
}

/** Both members book the same slot at once, and may then change or cancel their bookings. */
export async function bookVisits(context: RunContext, session: Session): Promise<void> {
  const { member, partner, params } = session;
  const time = await findEarliestSlot(member.api);
  if (!time) return;
  await Promise.all([member, partner].map((booker) => bookVisit(context, booker, params, time)));
}
