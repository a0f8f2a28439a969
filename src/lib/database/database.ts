export type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface Database {
  query<Row>(source: string, parameters?: SqlValue[]): Promise<Row[]>;
  runTransaction(task: (sql: SqlConnection) => Promise<unknown>): Promise<void>;
}

/** Runs one operation at a time, because expo-sqlite lets other statements join an open transaction. */
export function createDatabase(sql: SqlConnection): Database {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  return {
    query: (source, parameters = []) => enqueueOperation(() => sql.getAllAsync(source, parameters)),
    runTransaction: (task) =>
      enqueueOperation(() =>
        sql.withTransactionAsync(async () => {
          await task(sql);
        }),
      ),
  };
}
