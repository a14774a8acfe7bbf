import type { Transitions } from './state-machine.ts';

export const MAX_LINK_COUNT = 5;
export const MAX_NICKNAME_LENGTH = 20;

export const linkReportStates = ['received', 'removed', 'dismissed'] as const;
type LinkReportState = (typeof linkReportStates)[number];

/** A `removed` user cannot link the contract again until staff dismiss the report. */
export const linkReportTransitions: Transitions<LinkReportState> = {
  received: ['removed', 'dismissed'],
  removed: ['dismissed'],
  dismissed: [],
};

interface LinkFacts {
  isDefault: boolean;
  hasEnded: boolean;
  hasOwedBills: boolean;
}

/** The app opens on the default number, unless its contract has ended and is paid up. */
export function chooseInitialLink<Link extends LinkFacts>(links: Link[]): Link | undefined {
  const liveLinks = links.filter((link) => !link.hasEnded || link.hasOwedBills);
  const candidates = liveLinks.length > 0 ? liveLinks : links;
  return candidates.find((link) => link.isDefault) ?? candidates[0];
}
