import { canReceiveCommand, getDelayedUpdates, type Command, type CommandDelays } from './commands';
import { NO_FAULTS, type Faults } from './faults';
import { RoomState } from './RoomState';
import type { FakeRoom } from './school';
import { SessionStore } from './SessionStore';

export interface RecordedRequest {
  method: string;
  /** As received, so ids are URL-encoded. */
  path: string;
  /** The parsed JSON body; null if it is absent or not JSON. */
  body: unknown;
}

/** Everything that the API routes and the test controls share. */
export class ServerState {
  readonly sessions = new SessionStore();
  readonly requests: RecordedRequest[] = [];
  readonly executedCommands: Command[] = [];
  roomsById = new Map<string, RoomState>();
  faults = NO_FAULTS;
  private readonly delays: CommandDelays;

  constructor(rooms: FakeRoom[], delays: CommandDelays) {
    this.delays = delays;
    this.setRooms(rooms);
  }

  setRooms(rooms: FakeRoom[]): void {
    this.roomsById = new Map(rooms.map((room) => [room.id, new RoomState(room)]));
  }

  getRoom(roomId: string): RoomState {
    const room = this.roomsById.get(roomId);
    if (!room) throw new RangeError(`Unknown roomId "${roomId}"`);
    return room;
  }

  removeRoom(roomId: string): void {
    if (!this.roomsById.delete(roomId)) throw new RangeError(`Unknown roomId "${roomId}"`);
  }

  /** Schedules the effects of `command` and returns the ids of the computers that failed. */
  executeCommand(command: Command, faults: Faults): string[] {
    const room = this.getRoom(command.roomId);
    const acceptingIds = new Set(
      room
        .getComputers()
        .filter((computer) => canReceiveCommand(computer, command))
        .map((computer) => computer.id)
        .filter((id) => !faults.failingComputerIds.includes(id)),
    );
    const affectedIds = command.computerIds.filter(
      (id) => acceptingIds.has(id) && !faults.ignoringComputerIds.includes(id),
    );
    room.scheduleUpdates(affectedIds, getDelayedUpdates(command, this.delays));
    this.executedCommands.push(command);
    return command.computerIds.filter((id) => !acceptingIds.has(id));
  }
}
