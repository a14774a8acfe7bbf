import { allowRefusal } from '../client.ts';
import type { RunContext, Step } from '../context.ts';
import { UNATTENDED_DETAIL } from './smell-reporter.ts';

const DECISIONS_PER_STEP = 5;

/** A customer can change an item between the list and the decision. */
function allowConflict<Reply>(request: Promise<Reply>) {
  return allowRefusal(request, 'versionConflict', 'transitionNotAllowed');
}

async function acknowledgeReports({ office, journal }: RunContext): Promise<void> {
  const { items } = await office('GET /office/reports', { query: { state: 'received' } });
  for (const { id, version } of items.filter(({ detail }) => detail !== UNATTENDED_DETAIL)) {
    const body = { state: 'acknowledged', version } as const;
    await office('PATCH /office/reports/:id', { params: { id }, body });
    journal.decidedIds.add(id);
  }
}

async function acceptReadings({ office, journal, random }: RunContext): Promise<void> {
  const { items } = await office('GET /office/readings', { query: { state: 'submitted' } });
  for (const { id, version } of random.pickItems(items, DECISIONS_PER_STEP)) {
    const body = { state: 'accepted', version } as const;
    const reply = await allowConflict(
      office('PATCH /office/readings/:id', { params: { id }, body }),
    );
    if (reply) journal.decidedIds.add(id);
  }
}

async function confirmVisits({ office, journal, random }: RunContext): Promise<void> {
  const { items } = await office('GET /office/visits', { query: { state: 'unconfirmed' } });
  for (const { id, version } of random.pickItems(items, DECISIONS_PER_STEP)) {
    const body = { state: 'confirmed', version } as const;
    const reply = await allowConflict(office('PATCH /office/visits/:id', { params: { id }, body }));
    if (reply) journal.decidedIds.add(id);
  }
}

export const deskStaffSteps: Step[] = [acknowledgeReports, acceptReadings, confirmVisits];
