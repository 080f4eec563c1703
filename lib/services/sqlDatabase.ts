export type SqlValue = string | number | null;

/** One SQLite connection, version 3.42 or later with FTS5. A write to a full disk rejects with `LowStorage`. */
export interface SqlDatabase {
  /** Runs a script of statements without parameters. */
  execute(script: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
