export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement, with `parameters` bound to its `?` placeholders. */
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  /** Runs one query. Each row is an object keyed by column name. */
  queryRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

/** One SQLite connection. Every statement joins the transaction that is open on it. */
export interface SqlDatabase extends SqlExecutor {
  /** Runs any number of statements that have no parameters. */
  runScript: (sql: string) => Promise<void>;
  close: () => Promise<void>;
}

export type OpenSqlDatabase = () => Promise<SqlDatabase>;
