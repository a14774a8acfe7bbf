import { allowRefusal } from '../client.ts';
import type { RunContext } from '../context.ts';
import type { Household, SignedInMember } from '../households.ts';

const HOUSEHOLDS_PER_BURST = 6;
const BILLED_YEARS = [2023, 2024, 2025, 2026];

async function fetchHomeAndBills({ api }: SignedInMember, { contract }: Household, year: number) {
  const params = { no: contract.customerNo };
  const [home, { items: bills }] = await Promise.all([
    api('GET /customers/:no/home', { params }),
    api('GET /customers/:no/bills', { params, query: { year } }),
  ]);
  return { contract, year, home, bills };
}

/** Reads each of the member's numbers, and that of `otherHousehold`, which may not be linked. */
async function readNumbers(
  { journal, random }: RunContext,
  member: SignedInMember,
  otherHousehold: Household,
): Promise<void> {
  const readNumber = (household: Household) =>
    fetchHomeAndBills(member, household, random.pickItem(BILLED_YEARS));
  const [reads] = await Promise.all([
    Promise.all(member.linkedHouseholds.map(readNumber)),
    allowRefusal(readNumber(otherHousehold), 'notLinked'),
  ]);
  journal.reads.push(...reads.map((read) => ({ ...read, loginId: member.loginId })));
}

/**
 * Several households open Home and Bills at the same instant. The requests in flight then include
 * pairs that differ only in the token, and pairs that differ only in the customer number.
 */
export async function readInBurst(context: RunContext): Promise<void> {
  const { random } = context;
  const households = random.pickItems(
    context.households.filter(({ members }) => members.every((member) => member.api)),
    HOUSEHOLDS_PER_BURST,
  );
  const members = households.flatMap((household) => household.members as SignedInMember[]);
  await Promise.all(
    members.map((member) => readNumbers(context, member, random.pickItem(households))),
  );
}
