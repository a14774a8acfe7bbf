import type { EndpointKey } from '@city-gas/contract/types';
import { buildAccountSamples, buildItemSamples, buildNumberSamples } from './customer.ts';
import type { SampleIds } from './ids.ts';
import { buildOfficeSamples } from './office.ts';
import { buildPublicSamples } from './public.ts';

const builders = {
  public: buildPublicSamples,
  account: buildAccountSamples,
  number: buildNumberSamples,
  item: buildItemSamples,
  office: buildOfficeSamples,
};

export type SampleGroup = keyof typeof builders;

export interface Sample {
  key: EndpointKey;
  params?: Record<string, string | number>;
  query?: Record<string, string | number>;
  body?: unknown;
}

/**
 * Returns a valid request for each route of `groups`. Each is valid in the state that `ids`
 * describes, so one write can invalidate another.
 */
export function listSamples(
  ids: SampleIds,
  groups = Object.keys(builders) as SampleGroup[],
): Sample[] {
  return groups
    .flatMap((group) => Object.entries(builders[group](ids)))
    .map(([key, request]) => ({ key, ...request }) as Sample);
}
