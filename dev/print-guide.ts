import { devOptions } from './options.ts';
import { getDatabaseUrl } from './postgres.ts';
import { SAMPLE_PASSWORD, sampleAccounts, sampleHouseholds } from './sample-data/households.ts';
import { SAMPLE_STAFF_PASSWORD, sampleStaff } from './sample-data/staff.ts';

function formatTable(rows: string[][]): string {
  return rows.map(([name = '', ...cells]) => `  ${name.padEnd(14)}${cells.join('  ')}`).join('\n');
}

/** Prints the addresses and the sample sign-ins. */
export function printGuide(addresses: Record<string, string>): void {
  const standInsUrl = `${devOptions.server.url}/dev`;
  const unlinkedHouseholds = Object.values(sampleHouseholds).filter(
    (household) => !sampleAccounts.some((account) => account.households.includes(household)),
  );
  console.log(`
${formatTable(Object.entries({ ...addresses, 'Stand-ins': standInsUrl, DATABASE_URL: getDatabaseUrl() }))}

Customers (password ${SAMPLE_PASSWORD})
${formatTable(sampleAccounts.map(({ loginId, description }) => [loginId, description]))}

Numbers to link after signing up (text codes appear here and on the stand-ins page)
${formatTable(unlinkedHouseholds.map(({ customerNo, payerName, unpaidBillCount }) => [customerNo, payerName, `${unpaidBillCount} unpaid`]))}

Staff (password ${SAMPLE_STAFF_PASSWORD}; authenticator codes are on the stand-ins page)
  ${sampleStaff.map(({ loginId }) => loginId).join(', ')}
`);
}
