import { endpoints } from '@city-gas/contract/catalog';
import type { Endpoint } from '@city-gas/contract/endpoint';
import type { EndpointKey } from '@city-gas/contract/types';
import { requestCode, verifyPhone } from '../support/accounts.ts';
import { createContract } from '../support/factories.ts';
import { createStaffMember } from '../support/staff.ts';
import { type TestServer, TODAY } from '../support/test-server.ts';
import { VISIT_DATE } from '../support/visits.ts';
import { createCallers } from './callers.ts';
import type { SampleIds } from './samples/ids.ts';
import { seedHousehold, seedHouseholdItems } from './seed-household.ts';
import { seedOfficeItems } from './seed-office.ts';
import type { RequestHeaders } from './send-request.ts';

/** Seeds the state in which every sample request is valid. Gwangju's centre must exist. */
export async function createScenario(server: TestServer) {
  // Seeding sends codes and a report, which the limits of an earlier scenario would refuse.
  await server.db.deleteFrom('rateLimits').execute();
  const staff = await createStaffMember(server, 'billing');
  const household = await seedHousehold(server, staff.password);
  const { user, contract, secondContract } = household;
  const { linkReportId, ...items } = await seedHouseholdItems(server, household);
  const { customerNo, payerName } = await createContract(server);
  const callers = await createCallers(server, household);
  const ids: SampleIds = {
    ...items,
    linkReportId,
    ...(await seedOfficeItems(server)),
    today: TODAY,
    visitDate: VISIT_DATE,
    password: staff.password,
    staff,
    account: user,
    customerNo: contract.customerNo,
    contractId: contract.id,
    secondCustomerNo: secondContract.customerNo,
    unlinkedContract: { customerNo, payerName },
    phoneTokens: {
      signUp: await verifyPhone(server, 'signUp', '01000008001'),
      phoneChange: await verifyPhone(server, 'phoneChange', '01000008002'),
      recovery: await verifyPhone(server, 'recovery', String(user.phone)),
    },
    verification: await requestCode(server, 'signUp', '01000008003'),
  };

  return {
    server,
    ids,
    callers,
    household,
    /** Text that marks a response or a table row as the household's. */
    privateValues: [
      user.id,
      user.name,
      String(user.phone),
      contract.payerName,
      ...Object.values(items).map((item) => (typeof item === 'string' ? item : item.id)),
    ],
    getAuthorizedCaller(key: EndpointKey): RequestHeaders {
      const { access }: Endpoint = endpoints[key];
      if (access === 'public') return {};
      if (typeof access !== 'string') return callers.office[access[0] ?? 'admin'].session;
      // The owner's pending payment and upcoming visit block the deletion of that account.
      return key === 'POST /me/deletion' ? callers.member : callers.owner;
    },
  };
}
