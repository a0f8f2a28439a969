import type { StoreApi } from 'zustand';

import type { ApiError } from '@/domain/apiResult';
import type { Batch, BatchKind } from '@/domain/batch';
import type { Channel, Command } from '@/domain/command';
import { type ComputerList, EMPTY_COMPUTER_LIST } from '@/domain/computerList';
import type { Tracking } from '@/domain/tracking';

import type { LogState } from '../logStore';
import type { NetworkState } from '../networkStore';
import type { SessionsState } from '../sessionsStore';
import type { SettingsState } from '../settingsStore';

/** Commands that have not been sent yet. */
export interface BatchRequest {
  kind: BatchKind;
  commands: Command[];
  retriedBatch?: Batch;
}

export type Notice =
  | { type: 'batch'; batch: Batch }
  /** Undo first fetches the current state; `error` is set if that failed. */
  | { type: 'undoCheck'; batch: Batch; error: ApiError | null }
  | { type: 'noTargets'; command: Command }
  | { type: 'computersGone' | 'nothingToUndo' | 'busy' | 'offline' };

export interface RoomState extends ComputerList {
  roomName: string;
  /** Null until the first poll succeeds. */
  fetchedAt: number | null;
  pollError: ApiError | null;
  /** Polling has resumed after a pause or an error, and no response has arrived yet. */
  isOutdated: boolean;
  selectedIds: ReadonlySet<string>;
  tracking: Tracking;
  sendingChannels: readonly Channel[];
  /** Waits for the user's confirmation. */
  confirmation: BatchRequest | null;
  notice: Notice | null;
}

export type RoomStore = StoreApi<RoomState>;

export interface RoomDependencies {
  connectionId: string;
  serverRoomId: string;
  settings: StoreApi<SettingsState>;
  network: StoreApi<NetworkState>;
  sessions: StoreApi<SessionsState>;
  log: StoreApi<LogState>;
}

/** The part of the state that ends when the screen closes. */
export const CLOSED_ROOM_STATE = {
  ...EMPTY_COMPUTER_LIST,
  fetchedAt: null,
  pollError: null,
  isOutdated: false,
  selectedIds: new Set<string>(),
  confirmation: null,
  notice: null,
} satisfies Partial<RoomState>;
