import type { ApiErrorKind, ApiResult } from './apiResult';
import type { Action, Command } from './command';
import type { ScopeKind } from './scope';

export const MAX_LOG_ENTRY_COUNT = 200;

export type ActionResult = 'ok' | 'partial' | 'failed';

export interface ActionLogEntry {
  id: string;
  connectionId: string;
  roomName: string;
  scope: ScopeKind;
  targetCount: number;
  action: Action;
  result: ActionResult;
  /** Computer names, never user names. */
  failedNames: string[];
  skippedCount: number;
  alreadyOnCount: number;
  /** Why the request failed as a whole. */
  errorKind: ApiErrorKind | null;
  /** Epoch milliseconds. */
  at: number;
}

export type CommandOutcome = Omit<ActionLogEntry, 'id' | 'connectionId' | 'roomName' | 'at'>;

/** `response` holds the ids of the computers that failed. */
export function getCommandOutcome(
  { action, scope, targets, skippedCount, alreadyOnCount }: Command,
  response: ApiResult<ReadonlySet<string>>,
): CommandOutcome {
  const request = { action, scope, targetCount: targets.length, skippedCount, alreadyOnCount };
  if (!response.ok) {
    return { ...request, result: 'failed', failedNames: [], errorKind: response.error.kind };
  }
  const failedNames = targets
    .filter(({ serverComputerId }) => response.value.has(serverComputerId))
    .map(({ name }) => name);
  return {
    ...request,
    result: failedNames.length > 0 ? 'partial' : 'ok',
    failedNames,
    errorKind: null,
  };
}

interface LogDay {
  /** The time of the day's newest entry. */
  at: number;
  entries: ActionLogEntry[];
}

/** By the device's calendar day, in the order of `entries`. */
export function groupEntriesByDay(entries: readonly ActionLogEntry[]): LogDay[] {
  const days = new Map<string, LogDay>();
  for (const entry of entries) {
    const date = new Date(entry.at).toDateString();
    const day = days.get(date) ?? { at: entry.at, entries: [] };
    day.entries.push(entry);
    days.set(date, day);
  }
  return [...days.values()];
}
