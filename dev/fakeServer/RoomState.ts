import type { DelayedUpdate } from './commands';
import { applyComputerUpdate, type ComputerUpdate, type FakeComputer } from './computer';
import type { FakeRoom } from './school';

export type RoomSummary = Omit<FakeRoom, 'computers'> & { computerCount: number };

interface ScheduledUpdate {
  dueAt: number;
  computerId: string;
  update: ComputerUpdate;
}

/**
 * The mutable state of one room. Scheduled updates are applied on access, from `Date.now()`,
 * so the room holds no timers.
 */
export class RoomState {
  private readonly room: FakeRoom;
  private readonly computersById: Map<string, FakeComputer>;
  private scheduledUpdates: ScheduledUpdate[] = [];

  constructor(room: FakeRoom) {
    this.room = room;
    this.computersById = new Map(room.computers.map((computer) => [computer.id, computer]));
  }

  getSummary(): RoomSummary {
    const { id, name, building } = this.room;
    return { id, name, building, computerCount: this.computersById.size };
  }

  getComputers(): FakeComputer[] {
    this.applyDueUpdates();
    return [...this.computersById.values()];
  }

  updateComputer(computerId: string, update: ComputerUpdate): void {
    this.applyDueUpdates();
    this.applyUpdate(computerId, update);
  }

  scheduleUpdates(computerIds: string[], delayedUpdates: DelayedUpdate[]): void {
    for (const { delayMs, update } of delayedUpdates) {
      const dueAt = Date.now() + delayMs;
      for (const computerId of computerIds) {
        this.scheduledUpdates.push({ dueAt, computerId, update });
      }
    }
    this.scheduledUpdates.sort((first, second) => first.dueAt - second.dueAt);
  }

  removeComputer(computerId: string): void {
    this.computersById.delete(this.getComputer(computerId).id);
    this.scheduledUpdates = this.scheduledUpdates.filter((item) => item.computerId !== computerId);
  }

  private applyDueUpdates(): void {
    const now = Date.now();
    const dueUpdates = this.scheduledUpdates.filter(({ dueAt }) => dueAt <= now);
    this.scheduledUpdates = this.scheduledUpdates.filter(({ dueAt }) => dueAt > now);
    for (const { computerId, update } of dueUpdates) this.applyUpdate(computerId, update);
  }

  private applyUpdate(computerId: string, update: ComputerUpdate): void {
    this.computersById.set(computerId, applyComputerUpdate(this.getComputer(computerId), update));
  }

  private getComputer(computerId: string): FakeComputer {
    const computer = this.computersById.get(computerId);
    if (!computer) {
      throw new RangeError(`Unknown computerId "${computerId}" in roomId "${this.room.id}"`);
    }
    return computer;
  }
}
