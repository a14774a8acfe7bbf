import type { Services } from '../services.ts';
import { RequestError } from './request-error.ts';

export interface HouseholdCredentials {
  services: Pick<Services, 'pool'>;
  tokenHash: Buffer;
  now: Date;
  params: { no: string };
}

export interface HouseholdQuery<Row> {
  text: string;
  /** `values` are bound to `$4` and up. Throws unless the token's user is linked to the number. */
  execute(credentials: HouseholdCredentials, ...values: unknown[]): Promise<Row & HouseholdIds>;
}

interface HouseholdIds {
  userId: string;
  contractId: number;
}

/**
 * Builds a named statement that checks the token and the link and selects `columns`, in one round
 * trip. `columns` may refer to the tables `sessions`, `links` and `contracts`.
 */
export function prepareHouseholdQuery<Row extends object>(
  name: string,
  columns: string,
): HouseholdQuery<Row> {
  const text = `
    select sessions.user_id as "userId", links.contract_id as "contractId", ${columns}
    from sessions
    left join links on links.user_id = sessions.user_id and links.customer_no = $3
    left join contracts on contracts.id = links.contract_id
    where sessions.token_hash = $1 and sessions.expires_at > $2`;
  return {
    text,
    async execute({ services, tokenHash, now, params }, ...values) {
      const { rows } = await services.pool.query<Row & HouseholdIds>({
        name,
        text,
        values: [tokenHash, now.toISOString(), params.no, ...values],
      });
      const [row] = rows;
      if (!row) throw new RequestError('unauthenticated');
      if (!row.contractId) throw new RequestError('notLinked');
      return row;
    },
  };
}
