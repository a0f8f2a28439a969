import { z } from 'zod';

import { LOCK_KINDS, type LockKind } from '../../src/domain/computer';

const API_CALLS = ['session', 'rooms', 'computers', 'locks', 'power'] as const;
export type ApiCall = (typeof API_CALLS)[number];

export const faultsSchema = z.strictObject({
  maintenanceExpired: z.boolean(),
  unsupportedInterface: z.boolean(),
  rateLimited: z.boolean(),
  htmlError: z.boolean(),
  malformedBody: z.boolean(),
  redirect: z.boolean(),
  serverError: z.boolean(),
  /** Delays the response only: the request is handled on arrival. */
  latencyMs: z.number().nonnegative(),
  /** Neither handles the request nor responds. */
  hang: z.boolean(),
  hangAfterExecuting: z.boolean(),
  /** Returned in `failedComputerIds`. */
  failingComputerIds: z.array(z.string()),
  /** Reported as successful, but their state does not change. */
  ignoringComputerIds: z.array(z.string()),
  /** Limits every fault to these calls; null for all calls. */
  onlyCalls: z.array(z.enum(API_CALLS)).nullable(),
  /** Limits every fault to lock commands of these kinds; null for no limit. */
  onlyLocks: z.array(z.enum(LOCK_KINDS)).nullable(),
});
export type Faults = z.infer<typeof faultsSchema>;

export const NO_FAULTS: Faults = {
  maintenanceExpired: false,
  unsupportedInterface: false,
  rateLimited: false,
  htmlError: false,
  malformedBody: false,
  redirect: false,
  serverError: false,
  latencyMs: 0,
  hang: false,
  hangAfterExecuting: false,
  failingComputerIds: [],
  ignoringComputerIds: [],
  onlyCalls: null,
  onlyLocks: null,
};

/** Returns the faults that apply to one request. `lock` is undefined except for lock commands. */
export function selectFaults(faults: Faults, call: ApiCall, lock: LockKind | undefined): Faults {
  const matchesCall = faults.onlyCalls?.includes(call) ?? true;
  const matchesLock = faults.onlyLocks?.some((kind) => kind === lock) ?? true;
  return matchesCall && matchesLock ? faults : NO_FAULTS;
}
