import { sql } from 'kysely';
import type { Cipher } from '../../cipher.ts';
import type { Database } from '../../db/connection.ts';

const BATCH_SIZE = 500;

interface EncryptedColumn {
  tableName: string;
  columnName: string;
}

async function listEncryptedColumns(db: Database): Promise<EncryptedColumn[]> {
  const { rows } = await sql<EncryptedColumn>`
    select table_name, column_name
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = current_schema() and table_type = 'BASE TABLE' and column_name ~ '_encrypted$'
    order by table_name, column_name`.execute(db);
  return rows;
}

/** Scans the column once. Returns how many values it found under an older key. */
async function reencryptColumn(
  connection: Database,
  cipher: Cipher,
  { tableName, columnName }: EncryptedColumn,
): Promise<number> {
  const table = sql.table(tableName);
  const column = sql.ref(columnName);
  // WITH HOLD lets each batch commit on its own, so no row stays locked for long.
  await sql`
    declare stale_values cursor with hold for
    select ctid, ${column} as value from ${table}
    where substring(${column} for ${sql.lit(cipher.currentKeyId.length)}) <> ${cipher.currentKeyId}`.execute(
    connection,
  );
  let staleCount = 0;
  try {
    while (true) {
      const { rows } = await sql<{ ctid: string; value: Buffer }>`
        fetch ${sql.lit(BATCH_SIZE)} from stale_values`.execute(connection);
      if (rows.length === 0) return staleCount;
      staleCount += rows.length;
      const rowIds = rows.map((row) => row.ctid);
      const oldValues = rows.map((row) => row.value);
      const newValues = oldValues.map((value) => cipher.encrypt(cipher.decrypt(value)));
      await sql`
        update ${table} set ${column} = batch.new_value
        from unnest(${rowIds}::tid[], ${oldValues}::bytea[], ${newValues}::bytea[])
          as batch (row_id, old_value, new_value)
        where ctid = batch.row_id and ${column} = batch.old_value`.execute(connection);
    }
  } finally {
    await sql`close stale_values`.execute(connection);
  }
}

/**
 * Re-encrypts every `*_encrypted` column with the current key, while the servers keep running.
 * Returns the number of values that needed it, by `table.column`.
 */
export function rotateEncryptionKey(db: Database, cipher: Cipher): Promise<Record<string, number>> {
  return db.connection().execute(async (connection) => {
    const counts: Record<string, number> = {};
    for (const column of await listEncryptedColumns(connection)) {
      let staleCount = await reencryptColumn(connection, cipher, column);
      counts[`${column.tableName}.${column.columnName}`] = staleCount;
      // A row that was updated during a scan has a new ctid, and is left for the next scan.
      while (staleCount > 0) staleCount = await reencryptColumn(connection, cipher, column);
    }
    return counts;
  });
}
