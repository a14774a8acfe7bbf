import type { ApiClient } from '@city-gas/contract/client';

export interface Member {
  loginId: string;
  phone: string;
  /** The payer names that this member has given to link a contract. */
  knownPayerNames: Set<string>;
  /** Every string in every reply that this member has received. */
  receivedStrings: Set<string>;
  /** The households whose links this member keeps for the rest of the run. */
  linkedHouseholds: Household[];
  /** Set by the first sign-in. */
  api?: ApiClient;
}

export type SignedInMember = Required<Member>;

export interface Household {
  /** The payer name is unique, so it identifies the contract. */
  contract: { customerNo: string; payerName: string; startsOn: string };
  members: [Member, Member];
  /** The previous or next tenant of the same customer number. */
  otherTenant?: Household;
  /** A household runs one action at a time, so that its latest acknowledged write is known. */
  isBusy: boolean;
}

export interface Session {
  household: Household;
  member: SignedInMember;
  partner: SignedInMember;
  /** Addresses the contract in `/customers/:no` paths. */
  params: { no: string };
}

/** Starts above the numbers of the on-call phones. */
let sequence = 10_000;

/** Returns seven digits that no earlier call has returned. */
export function generateSerial(): string {
  sequence += 1;
  return String(sequence).padStart(7, '0');
}

function generateMember(): Member {
  const serial = generateSerial();
  return {
    loginId: `user${serial}`,
    phone: `0100${serial}`,
    knownPayerNames: new Set(),
    receivedStrings: new Set(),
    linkedHouseholds: [],
  };
}

export function generateHousehold(overrides: Partial<Household['contract']> = {}): Household {
  const serial = generateSerial();
  return {
    contract: {
      customerNo: `007${serial}`,
      payerName: `납부자${serial}`,
      startsOn: '2020-01-01',
      ...overrides,
    },
    members: [generateMember(), generateMember()],
    isBusy: false,
  };
}
