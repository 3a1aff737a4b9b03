export type SqlValue = string | number | null;

/** A SQLite connection. Only `createDatabase` holds one; all other code receives a `Transaction`. */
export interface SqlConnection {
  /** Executes one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Executes one statement with positional `parameters` and returns its result rows. */
  execute<Row = never>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** Exclusive access to the connection, valid until the operation that received it settles. */
export type Transaction = Pick<SqlConnection, "execute">;

export type DatabaseOperation<Result> = (transaction: Transaction) => Promise<Result>;

/** Serialized access to the journal. An operation must not start another operation or perform file I/O. */
export interface Database {
  /** Connects and applies pending migrations. Can be called again after a rejection. */
  open(): Promise<void>;
  read<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, and increments the revision after the commit. */
  write<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction without incrementing the revision, so no query refetches. */
  writeDraft<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  getRevision: () => number;
  /** Calls `listener` after each revision change. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
