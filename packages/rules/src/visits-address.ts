import { type Region, regionNames, regions } from './regions.ts';
import { allowed, refuseWith, type Verdict } from './verdict.ts';
import type { VisitType } from './visits.ts';

/** The merged province's name, the two names that it replaced in July 2026, and their short forms. */
const PROVINCE_PREFIX = /^(전남광주통합특별시|광주광역시|전라남도|광주시|광주|전남)+/;
const GWANGJU_DISTRICT_PREFIX = /^(동|서|남|북|광산)구/;

// Hyphens are kept: 12-3 and 123 are different buildings.
function normalizeAddress(address: string): string {
  return address.normalize('NFKC').toLowerCase().replace(/[\s,]/g, '').replace(PROVINCE_PREFIX, '');
}

/** Supply is restarted only at the address of the contract. Other visits accept any address. */
export function checkVisitAddress(
  visit: { type: VisitType; address: string },
  contractAddress: string,
): Verdict<'addressMismatch'> {
  if (visit.type !== 'supplyRestart') return allowed;
  const isMatch = normalizeAddress(visit.address) === normalizeAddress(contractAddress);
  return isMatch ? allowed : refuseWith('addressMismatch');
}

/** Reads the area from the city, county or district that follows the province. */
export function findRegionOfAddress(address: string): Region | undefined {
  const localPart = normalizeAddress(address);
  if (GWANGJU_DISTRICT_PREFIX.test(localPart)) return 'gwangju';
  return regions.find((region) => localPart.startsWith(regionNames[region].ko));
}

/** Refuses an address that names another area. An address that names none is accepted. */
export function checkAddressInRegion(
  address: string,
  region: Region,
): Verdict<'addressInOtherRegion'> {
  const namedRegion = findRegionOfAddress(address);
  return namedRegion && namedRegion !== region ? refuseWith('addressInOtherRegion') : allowed;
}
