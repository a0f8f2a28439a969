import { createStore } from 'zustand';

import type { Batch } from '@/domain/batch';
import { removeLostLocks } from '@/domain/lostLocks';
import { resolveRoomScope } from '@/domain/scope';

import { type CommandActions, createCommandActions } from './commandActions';
import type { Poller } from './poller';
import { createRoomPoller } from './roomPoller';
import {
  CLOSED_ROOM_STATE,
  type RoomDependencies,
  type RoomState,
  type RoomStore,
} from './roomState';

/** One room's state and everything that the user can do to it. */
export interface RoomControl extends CommandActions, Pick<Poller, 'startPolling' | 'stopPolling'> {
  store: RoomStore;
  openRoom(roomName: string): void;
  closeRoom(): void;
  retryPoll(): void;
  toggleSelection(computerId: string): void;
  selectAll(): void;
  clearSelection(): void;
  dismissNotice(): void;
  /** Dismisses the notice only if it still shows `batch`, so that a newer failure stays. */
  expireNotice(batch: Batch): void;
  dismissLostLocks(): void;
}

export function createRoomControl(dependencies: RoomDependencies): RoomControl {
  const store = createStore<RoomState>(() => ({
    ...CLOSED_ROOM_STATE,
    roomName: '',
    tracking: new Map(),
    sendingChannels: [],
  }));
  const poller = createRoomPoller(store, dependencies);

  return {
    ...createCommandActions(store, poller, dependencies),
    store,
    startPolling: poller.startPolling,
    stopPolling: poller.stopPolling,

    openRoom: (roomName) => store.setState({ roomName }),
    closeRoom: () => store.setState(CLOSED_ROOM_STATE),

    retryPoll() {
      store.setState({ pollError: null, isOutdated: true });
      void poller.pollNow();
    },

    toggleSelection(computerId) {
      const { computers, selectedIds } = store.getState();
      const nextIds = new Set([...selectedIds].filter((id) => computers.has(id)));
      if (!nextIds.delete(computerId)) nextIds.add(computerId);
      store.setState({ selectedIds: nextIds });
    },

    selectAll() {
      const { excludeTeacher } = dependencies.settings.getState().settings;
      const { computers } = resolveRoomScope(store.getState().computers, excludeTeacher);
      store.setState({
        selectedIds: new Set(computers.map(({ serverComputerId }) => serverComputerId)),
      });
    },

    clearSelection: () => store.setState({ selectedIds: new Set() }),
    dismissNotice: () => store.setState({ notice: null }),

    expireNotice(batch) {
      const { notice } = store.getState();
      if (notice?.type === 'batch' && notice.batch === batch) store.setState({ notice: null });
    },

    dismissLostLocks: () =>
      store.setState(({ computers, tracking }) => ({
        tracking: removeLostLocks(computers, tracking),
      })),
  };
}
