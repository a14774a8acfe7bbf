import { visitStrings } from '../../../apps/server/src/http/json-walk.ts';
import { createUnreliableClient } from '../client.ts';
import type { RunContext, Step } from '../context.ts';
import type { Household, Member, Session, SignedInMember } from '../households.ts';
import { linkContract, linkRelatives } from './linker.ts';
import { submitReadings } from './meter-reader.ts';
import { payBills, payBillsConcurrently } from './payer.ts';
import { viewOwnAndForeignData } from './viewer.ts';
import { bookVisits } from './visit-booker.ts';

type CustomerAction = (context: RunContext, session: Session) => Promise<void>;

/** On first use, signs in with a website account, registers a device and links the home. */
async function signInMember(
  context: RunContext,
  household: Household,
  member: Member,
): Promise<SignedInMember> {
  if (member.api) return { ...member, api: member.api };
  const { website, expoPush } = context.cluster.providers;
  const credentials = { loginId: member.loginId, password: 'correct horse battery' };
  website.addAccount({ ...credentials, name: '홍길동', phone: member.phone });
  const { token } = await createUnreliableClient(context, {})('POST /auth/login', {
    body: credentials,
  });
  const api = createUnreliableClient(context, {
    getToken: () => token,
    onReply: (reply) => visitStrings(reply, (text) => member.receivedStrings.add(text)),
  });

  // The login ID doubles as the push token, which identifies the recipient in Expo's records.
  const pushToken = member.loginId;
  if (context.random.drawBoolean(0.2)) expoPush.ticketErrors.set(pushToken, 'DeviceNotRegistered');
  await api('POST /devices', { body: { pushToken, platform: 'android' } });
  await linkContract(context, { ...member, api }, household);
  // The nickname identifies the user for whom a Home reply was built.
  const params = { no: household.contract.customerNo };
  await api('PATCH /links/:no', { params, body: { nickname: member.loginId } });
  member.linkedHouseholds.push(household);
  return Object.assign(member, { api });
}

function createCustomerStep(runAction: CustomerAction): Step {
  return async (context) => {
    const household = context.random.pickItem(context.households.filter(({ isBusy }) => !isBusy));
    household.isBusy = true;
    try {
      const member = await signInMember(context, household, household.members[0]);
      const partner = await signInMember(context, household, household.members[1]);
      const params = { no: household.contract.customerNo };
      await runAction(context, { household, member, partner, params });
    } finally {
      household.isBusy = false;
    }
  };
}

export const customerSteps = [
  ...Array.from({ length: 12 }, () => payBills),
  payBillsConcurrently,
  submitReadings,
  bookVisits,
  linkRelatives,
  viewOwnAndForeignData,
].map(createCustomerStep);
