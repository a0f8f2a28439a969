import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/lib/database/database';

/** Real SQLite, in memory, behind expo-sqlite's method names. */
export class SqlJsConnection implements SqlConnection {
  /** Statements that match this pattern fail, as on a full disk. */
  failingStatements: RegExp | null = null;

  constructor(private readonly database: Database) {}

  async execAsync(source: string) {
    this.throwIfFailing(source);
    this.database.exec(source);
  }

  runAsync(source: string, parameters: SqlValue[]) {
    return this.getAllAsync(source, parameters);
  }

  async getAllAsync<Row>(source: string, parameters: SqlValue[] = []) {
    this.throwIfFailing(source);
    const [result] = this.database.exec(source, parameters);
    return (result?.values ?? []).map(
      (values) =>
        Object.fromEntries(values.map((value, index) => [result.columns[index], value])) as Row,
    );
  }

  async withTransactionAsync(task: () => Promise<void>) {
    try {
      await this.execAsync('BEGIN');
      await task();
      await this.execAsync('COMMIT');
    } catch (exception) {
      await this.execAsync('ROLLBACK');
      throw exception;
    }
  }

  /** The database file as text, for checking what it does not contain. */
  exportText() {
    const text = Buffer.from(this.database.export()).toString();
    // export reopens the database, which resets its pragmas.
    this.database.exec('PRAGMA foreign_keys = ON');
    return text;
  }

  private throwIfFailing(source: string) {
    if (this.failingStatements?.test(source)) throw new Error('database or disk is full');
  }
}
