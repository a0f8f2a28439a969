import { inspect, isDeepStrictEqual } from 'node:util';

/** Prints whether `actual` equals `expected`. A mismatch sets the exit code; later checks still run. */
export function reportCheck(description: string, actual: unknown, expected: unknown): void {
  if (isDeepStrictEqual(actual, expected)) {
    console.log(`PASS ${description}`);
  } else {
    console.log(`FAIL ${description}\nExpected ${inspect(expected)}, received ${inspect(actual)}`);
    process.exitCode = 1;
  }
}
