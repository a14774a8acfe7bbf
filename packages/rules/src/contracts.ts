import type { CalendarDate } from './calendar.ts';

export const MAX_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 200;

/** `endsOn` is the last day of the contract, inclusive. */
export function hasContractEnded(
  contract: { endsOn: CalendarDate | null },
  today: CalendarDate,
): boolean {
  return contract.endsOn !== null && contract.endsOn < today;
}
