import type { SqlDatabase, SqlValue } from '@/lib/services/sqlDatabase';

/** Serialises access to one connection, so that no statement lands in another caller's transaction. */
export class Database {
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqlDatabase) {}

  query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.enqueueTask(() => this.connection.query<Row>(sql, parameters));
  }

  run(sql: string, parameters: SqlValue[]): Promise<void> {
    return this.enqueueTask(() => this.connection.run(sql, parameters));
  }

  execute(script: string): Promise<void> {
    return this.enqueueTask(() => this.connection.execute(script));
  }

  runTransaction(callback: (connection: SqlDatabase) => Promise<void>): Promise<void> {
    return this.enqueueTask(async () => {
      await this.connection.execute('BEGIN IMMEDIATE');
      try {
        await callback(this.connection);
        await this.connection.execute('COMMIT');
      } catch (error) {
        // After a full disk SQLite has already rolled back, and ROLLBACK fails.
        await Promise.allSettled([this.connection.execute('ROLLBACK')]);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.enqueueTask(() => this.connection.close());
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
