import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { getTableConfig, type PgTable } from "drizzle-orm/pg-core";

/** A row by its Drizzle property names. */
type Row = Record<string, unknown>;

/**
 * Moves the rows of one table as JSON. Any number of rows then takes one statement with
 * one parameter, and one `UNION ALL` can read tables whose columns differ.
 */
export interface JsonRowCodec {
  /** Converts the result of `to_json(table)`. */
  parseRow: (json: Record<string, unknown>) => Row;
  /** Returns a statement that inserts `rows`, replacing those with the same primary key. */
  buildUpsert: (rows: Row[]) => SQL;
}

/** `table` must have a composite primary key. */
export function createJsonRowCodec(table: PgTable): JsonRowCodec {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => ({ key, column, name: toSnakeCase(column.name) }),
  );
  const [primaryKey] = getTableConfig(table).primaryKeys;
  const keyNames = primaryKey.columns.map(({ name }) => toSnakeCase(name));
  const assignments = columns
    .filter(({ name }) => !keyNames.includes(name))
    .map(({ name }) => `"${name}" = excluded."${name}"`);
  const conflictClause = sql.raw(
    `on conflict (${keyNames.join(", ")}) do update set ${assignments.join(", ")}`,
  );

  function parseRow(json: Record<string, unknown>): Row {
    const row: Row = {};
    for (const { key, column, name } of columns) {
      row[key] =
        json[name] === null ? null : column.mapFromDriverValue(json[name]);
    }
    return row;
  }

  function serializeRow(row: Row): Record<string, unknown> {
    const json: Record<string, unknown> = {};
    for (const { key, name } of columns) json[name] = row[key];
    return json;
  }

  function buildUpsert(rows: Row[]): SQL {
    const json = JSON.stringify(rows.map(serializeRow));
    return sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${json}) ${conflictClause}`;
  }

  return { parseRow, buildUpsert };
}
