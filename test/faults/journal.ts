import type { Bill } from '@city-gas/contract/features/bills';
import type { Home } from '@city-gas/contract/features/home';
import type { ImportSummary, JsonRow } from '@city-gas/contract/features/imports';
import type { Payment } from '@city-gas/contract/features/pay';
import type { Visit } from '@city-gas/contract/features/visits';
import type { ImportKind } from '@city-gas/rules/imports';
import type { Household } from './households.ts';

export interface ImportRecord {
  kind: ImportKind;
  rows: JsonRow[];
  /** `undefined` if the server refused the import. */
  summary: ImportSummary | undefined;
}

/** The replies that a member got for Home and for one year of bills of a linked contract. */
interface ReadRecord {
  loginId: string;
  contract: Household['contract'];
  year: number;
  home: Home;
  bills: Bill[];
}

/** What the clients were told. The checks compare it with the database and the providers' records. */
export function createJournal() {
  return {
    /** The latest reply about each payment, by ID. */
    payments: new Map<string, Payment>(),
    /** The latest reply about each visit, by its unique note. */
    visits: new Map<string, Visit & { bookerLoginId: string }>(),
    changedVisitIds: new Set<string>(),
    /** The values of the latest concurrent submissions, by reading ID. */
    readingValues: new Map<string, number[]>(),
    /** Whether the link must exist, by `<loginId> <customerNo>`. */
    links: new Map<string, boolean>(),
    /** The keys of `links` that were removed at any time. */
    removedLinkKeys: new Set<string>(),
    /** Report IDs, by their unique location. */
    reportIds: new Map<string, string>(),
    /** The IDs of the accepted readings, the confirmed visits and the acknowledged reports. */
    decidedIds: new Set<string>(),
    imports: [] as ImportRecord[],
    reads: [] as ReadRecord[],
    /** Writes whose retry was not answered with the reply that had been lost. */
    replayMismatches: [] as string[],
    faultCounts: new Map<string, number>(),
    /** Crashes, SQL errors and refusals that no injected fault or race explains. */
    unexpectedErrors: new Map<string, number>(),
  };
}

export type Journal = ReturnType<typeof createJournal>;

export function incrementCount(counts: Map<string, number>, key: string, amount = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}
