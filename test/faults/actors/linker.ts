import { MAX_LINK_COUNT } from '@city-gas/rules/links';
import { allowRefusal } from '../client.ts';
import type { RunContext } from '../context.ts';
import type { Household, Session, SignedInMember } from '../households.ts';

export async function linkContract(
  { journal }: RunContext,
  { api, loginId, knownPayerNames }: SignedInMember,
  { contract: { customerNo, payerName } }: Household,
) {
  knownPayerNames.add(payerName);
  const link = await api('POST /links', { body: { customerNo, payerName } });
  journal.links.set(`${loginId} ${customerNo}`, true);
  return link;
}

/** Requests more links at once than the account has room for, then removes some of them. */
export async function linkRelatives(context: RunContext, session: Session): Promise<void> {
  const { households, journal, random } = context;
  const { member, params } = session;
  const candidates = households.filter(({ contract }) => contract.customerNo !== params.no);
  const relatives = random.pickItems(candidates, MAX_LINK_COUNT);
  const links = await Promise.all(
    relatives
      .map((relative) => linkContract(context, member, relative))
      .map((request) => allowRefusal(request, 'linkLimitReached', 'alreadyLinked', 'rateLimited')),
  );
  for (const relative of relatives.filter((_, index) => links[index])) {
    if (random.drawBoolean(0.6)) {
      member.linkedHouseholds.push(relative);
      continue;
    }
    const { customerNo } = relative.contract;
    await member.api('DELETE /links/:no', { params: { no: customerNo } });
    journal.links.set(`${member.loginId} ${customerNo}`, false);
    journal.removedLinkKeys.add(`${member.loginId} ${customerNo}`);
  }
}
