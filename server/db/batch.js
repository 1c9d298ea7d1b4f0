import { setImmediate } from 'node:timers/promises';
import { getTableColumns, sql } from 'drizzle-orm';
import { retryOnDeadlock } from './connection.js';

const MAX_BATCH_SIZE = 1000;

/**
 * Turns a function of many items into a function of one. One batch runs at a time, and the items
 * that arrive meanwhile form the next, in order: a lone call never waits, and concurrent calls
 * share a statement and a commit. `processBatch` resolves to one result per item, or to nothing.
 */
export function createBatcher(processBatch) {
  const queue = [];
  let isRunning = false;

  async function drainQueue() {
    isRunning = true;
    await setImmediate();
    while (queue.length > 0) {
      const entries = queue.splice(0, MAX_BATCH_SIZE);
      try {
        const items = entries.map(({ item }) => item);
        const results = await retryOnDeadlock(() => processBatch(items));
        entries.forEach(({ resolve }, index) => resolve(results?.[index]));
      } catch (error) {
        // Failing the queued items too keeps the queue bounded while the database is down.
        for (const { reject } of [...entries, ...queue.splice(0)]) reject(error);
      }
    }
    isRunning = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!isRunning) drainQueue();
    });
}

/**
 * A table that a statement reads from the JSON array in the placeholder `name`, so that one
 * prepared statement serves a batch of any size. Returns `source`, each column, and each row's `index`.
 */
export function defineInputTable(name, columnTypes) {
  const entries = Object.entries(columnTypes);
  const definitions = entries.map(([key, type]) => `"${key}" ${type}`).join(', ');
  const rows = sql`json_to_recordset(${sql.placeholder(name)}) as (${sql.raw(definitions)})`;
  return {
    // The condition always holds. It lowers the planner's estimate from 100 rows to 1, so that it
    // looks each row up by its key instead of hashing the joined tables.
    source: sql`(select * from rows from (${rows}) with ordinality
      where sign(ordinality) = 1) as ${sql.raw(name)}`,
    index: sql.raw(`${name}.ordinality::int - 1`),
    ...Object.fromEntries(entries.map(([key]) => [key, sql.raw(`${name}."${key}"`)])),
  };
}

export const matchAny = (column, placeholderName) =>
  sql`${column} = any(${sql.placeholder(placeholderName)})`;

/** The select list of an INSERT … SELECT: `values` in column order, and defaults for the rest. */
export function listInsertValues(table, values) {
  const columns = Object.entries(getTableColumns(table));
  const expressions = columns.map(([key, column]) => values[key] ?? column.default ?? sql`null`);
  return sql.join(expressions, sql`, `);
}

/**
 * Selects columns of `table`, or of a common table expression that returns its rows, as one JSON
 * object with ISO times. That decodes several times faster than Drizzle maps separate columns.
 */
export function selectAsJson(table, source = table) {
  const pairs = Object.entries(getTableColumns(table)).map(([key, { dataType }]) => {
    const isoTime = sql`to_char(${source[key]} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
    return sql`${sql.raw(`'${key}'`)}, ${dataType === 'date' ? isoTime : source[key]}`;
  });
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
