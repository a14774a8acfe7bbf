import DataLoader from 'dataloader';
import type pg from 'pg';
import type { Services } from '../services.ts';
import { RequestError } from './request-error.ts';

/** A larger batch saves little more, and leaves the event loop idle while PostgreSQL runs it. */
const MAX_BATCH_SIZE = 16;

export interface HouseholdCredentials {
  services: Pick<Services, 'pool'>;
  tokenHash: Buffer;
  now: Date;
  params: { no: string };
}

interface HouseholdQueryDefinition<Parameter extends string> {
  name: string;
  /** The SQL type of each parameter, by its name in lower case. */
  parameterTypes: Record<Parameter, string>;
  /** May refer to `sessions`, `links`, `contracts` and `request.<parameter>`. */
  columns: string;
}

interface HouseholdIds {
  userId: string;
  contractId: number;
}

export interface HouseholdQuery<Row, Parameter extends string> {
  text: string;
  /** Throws unless the token's user is linked to the customer number. */
  execute(
    credentials: HouseholdCredentials,
    parameters: Record<Parameter, string>,
  ): Promise<Row & HouseholdIds>;
}

/** `$1` is a JSON array of requests. A request whose token is unknown or has expired gets no row. */
function buildStatement({ parameterTypes, columns }: HouseholdQueryDefinition<string>): string {
  const requestColumns = Object.entries({
    index: 'integer',
    token_hash: 'text',
    now: 'timestamptz',
    customer_no: 'text',
    ...parameterTypes,
  }).map(([name, type]) => `${name} ${type}`);
  // `limit` forces index lookups for each request. A plain join could be planned as a table scan.
  return `
    select request.index as "requestIndex", household.*
    from json_to_recordset($1) as request (${requestColumns.join(', ')})
    cross join lateral (
      select sessions.user_id as "userId", links.contract_id as "contractId", ${columns}
      from sessions
      left join links on links.user_id = sessions.user_id and links.customer_no = request.customer_no
      left join contracts on contracts.id = links.contract_id
      where sessions.token_hash = decode(request.token_hash, 'hex') and sessions.expires_at > request.now
      limit 1
    ) as household`;
}

/**
 * Builds a named statement that checks the token and the link and selects `columns`. The requests
 * that arrive in one turn of the event loop share one execution, and so one round trip.
 */
export function prepareHouseholdQuery<Row extends object, Parameter extends string = never>(
  definition: HouseholdQueryDefinition<Parameter>,
): HouseholdQuery<Row, Parameter> {
  type ResultRow = Row & HouseholdIds & { requestIndex: number };
  const text = buildStatement(definition);
  const loaders = new WeakMap<pg.Pool, DataLoader<object, ResultRow | undefined>>();

  async function executeBatch(pool: pg.Pool, requests: readonly object[]) {
    const values = [JSON.stringify(requests.map((request, index) => ({ index, ...request })))];
    const { rows } = await pool.query<ResultRow>({ name: definition.name, text, values });
    return requests.map((_, index) => rows.find((row) => row.requestIndex === index));
  }

  function getLoader(pool: pg.Pool) {
    const loader =
      loaders.get(pool) ??
      new DataLoader((requests) => executeBatch(pool, requests), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      });
    loaders.set(pool, loader);
    return loader;
  }

  return {
    text,
    async execute({ services, tokenHash, now, params }, parameters) {
      const row = await getLoader(services.pool).load({
        token_hash: tokenHash.toString('hex'),
        now: now.toISOString(),
        customer_no: params.no,
        ...parameters,
      });
      if (!row) throw new RequestError('unauthenticated');
      if (!row.contractId) throw new RequestError('notLinked');
      return row;
    },
  };
}
