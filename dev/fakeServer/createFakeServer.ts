import { Hono } from 'hono';

import type { LockKind } from '../../src/domain/computer';
import { createApiRoutes } from './apiRoutes';
import { createLockUpdate, type Command, type CommandDelays } from './commands';
import type { ComputerUpdate, FakeComputer } from './computer';
import { NO_FAULTS, type Faults } from './faults';
import { SEED_SCHOOL, type FakeRoom } from './school';
import { ServerState, type RecordedRequest } from './ServerState';

export interface FakeServerOptions extends Partial<CommandDelays> {
  rooms?: FakeRoom[];
}

/** The methods throw a RangeError for an unknown `roomId`, `computerId` or `username`. */
export interface FakeServer {
  readonly app: Hono;
  /** Every API request received, including refused ones. */
  readonly requests: readonly RecordedRequest[];
  /** The commands that were executed, with `computerIds` as the client sent them. */
  readonly executedCommands: readonly Command[];
  /** Clears `requests` and `executedCommands`. */
  clearRequests(): void;
  getFaults(): Faults;
  /** Merges `faults` into the current faults. */
  setFaults(faults: Partial<Faults>): void;
  resetFaults(): void;
  expireSessions(): void;
  setPassword(username: string, password: string): void;
  /** Returns the computers in definition order; the API returns them reversed. */
  getComputers(roomId: string): FakeComputer[];
  updateComputer(roomId: string, computerId: string, update: ComputerUpdate): void;
  /** Changes a lock immediately, as another client would. Nothing is recorded. */
  setLock(roomId: string, computerIds: string[], lock: LockKind, enabled: boolean): void;
  removeComputers(roomId: string, computerIds: string[]): void;
  removeRoom(roomId: string): void;
  setRooms(rooms: FakeRoom[]): void;
}

/** Creates a stateful school server without opening a socket; listen.ts serves it. */
export function createFakeServer({
  rooms = SEED_SCHOOL,
  lockDelayMs = 0,
  powerDelayMs = 5000,
}: FakeServerOptions = {}): FakeServer {
  const state = new ServerState(rooms, { lockDelayMs, powerDelayMs });

  return {
    app: new Hono().route('/api', createApiRoutes(state)),
    requests: state.requests,
    executedCommands: state.executedCommands,
    clearRequests() {
      state.requests.length = 0;
      state.executedCommands.length = 0;
    },
    getFaults: () => state.faults,
    setFaults(faults) {
      state.faults = { ...state.faults, ...faults };
    },
    resetFaults() {
      state.faults = NO_FAULTS;
    },
    expireSessions: () => state.sessions.expireSessions(),
    setPassword: (username, password) => state.sessions.setPassword(username, password),
    getComputers: (roomId) => state.getRoom(roomId).getComputers(),
    updateComputer(roomId, computerId, update) {
      state.getRoom(roomId).updateComputer(computerId, update);
    },
    setLock(roomId, computerIds, lock, enabled) {
      const room = state.getRoom(roomId);
      for (const id of computerIds) room.updateComputer(id, createLockUpdate(lock, enabled));
    },
    removeComputers(roomId, computerIds) {
      const room = state.getRoom(roomId);
      for (const id of computerIds) room.removeComputer(id);
    },
    removeRoom: (roomId) => state.removeRoom(roomId),
    setRooms: (newRooms) => state.setRooms(newRooms),
  };
}
