import type { SqlExecutor, SqlValue } from '../../../services/SqlDatabase';

/** Rows per statement or page. The slowest use, GPX, takes about 10 ms for them without a JIT. */
export const ROWS_PER_CHUNK = 125;

export function splitIntoChunks<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_CHUNK) }, (_, chunkIndex) =>
    rows.slice(chunkIndex * ROWS_PER_CHUNK, (chunkIndex + 1) * ROWS_PER_CHUNK),
  );
}

/** Returns `(?, ?, …)` with `count` placeholders. */
export function createPlaceholderList(count: number): string {
  return `(${Array(count).fill('?').join(', ')})`;
}

/** Runs `insertClause`, such as `INSERT INTO samples`, with one statement per chunk of `rows`. */
export async function insertRows<Column extends string>(
  executor: SqlExecutor,
  insertClause: string,
  columns: readonly Column[],
  rows: readonly Record<NoInfer<Column>, SqlValue>[],
): Promise<void> {
  const placeholderList = createPlaceholderList(columns.length);
  for (const chunk of splitIntoChunks(rows)) {
    await executor.runStatement(
      `${insertClause} (${columns.join()}) VALUES ${chunk.map(() => placeholderList).join()}`,
      chunk.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}
