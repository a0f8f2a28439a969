import { useRef, useState } from 'react';

import { type ApiError, isBlockingError } from '@/domain/apiResult';
import type { Connection } from '@/domain/connection';
import { matchConnections } from '@/domain/connectionMatch';
import {
  parseRoomQrPayload,
  type PayloadProblem,
  type RoomReference,
} from '@/domain/roomQrPayload';
import { useStores } from '@/hooks/useAppContext';
import { playFailureHaptic, playSuccessHaptic } from '@/lib/device/haptics';
import { createConnectionStack, useRootNavigation } from '@/navigation/routes';

export type ScanState =
  | { status: 'scanning' | 'opening' }
  | { status: 'rejected'; problem: PayloadProblem }
  | { status: 'failed'; error: ApiError; connectionId: string; serverRoomId: string }
  | { status: 'unknownServer'; reference: RoomReference }
  | { status: 'choosingConnection'; serverRoomId: string; candidates: Connection[] };

export interface RoomScan {
  state: ScanState;
  handleScan(text: string): void;
  openRoom(connectionId: string, serverRoomId: string): Promise<void>;
  resumeScanning(): void;
}

/** A handled code counts as new again once it has been out of view for this long. */
export const RESCAN_DELAY_MS = 3000;
const ACCEPTING_STATUSES: ScanState['status'][] = ['scanning', 'rejected', 'failed'];

export function useRoomScan(activeConnectionId: string | undefined): RoomScan {
  const navigation = useRootNavigation();
  const { connections, rooms } = useStores();
  const [state, setState] = useState<ScanState>({ status: 'scanning' });
  // The camera can report the next code before React has rendered the new state.
  const isAccepting = useRef(true);
  const lastSeenAtByText = useRef(new Map<string, number>());

  function updateState(nextState: ScanState): void {
    isAccepting.current = ACCEPTING_STATUSES.includes(nextState.status);
    setState(nextState);
  }

  async function openRoom(connectionId: string, serverRoomId: string): Promise<void> {
    updateState({ status: 'opening' });
    const result = await rooms.getState().findRoom(connectionId, serverRoomId);
    if (!navigation.isFocused()) return;

    if (result.ok) {
      navigation.reset(createConnectionStack({ connectionId }, result.value));
    } else if (isBlockingError(result.error)) {
      navigation.reset(createConnectionStack({ connectionId }));
    } else {
      playFailureHaptic();
      updateState({ status: 'failed', error: result.error, connectionId, serverRoomId });
    }
  }

  function handleNewCode(text: string): void {
    const payload = parseRoomQrPayload(text);
    if (!payload.ok) {
      playFailureHaptic();
      updateState({ status: 'rejected', problem: payload.problem });
      return;
    }

    playSuccessHaptic();
    const { address, serverRoomId } = payload.reference;
    const savedConnections = connections.getState().connections;
    const candidates = matchConnections(address, savedConnections, activeConnectionId);
    if (!candidates[0]) updateState({ status: 'unknownServer', reference: payload.reference });
    else if (candidates.length === 1) void openRoom(candidates[0].id, serverRoomId);
    else updateState({ status: 'choosingConnection', serverRoomId, candidates });
  }

  function handleScan(text: string): void {
    const lastSeenAt = lastSeenAtByText.current.get(text);
    // An unhandled code stays unrecorded, so that it is handled once scanning resumes.
    if (lastSeenAt === undefined && !isAccepting.current) return;
    lastSeenAtByText.current.set(text, Date.now());
    const isNew = lastSeenAt === undefined || Date.now() - lastSeenAt >= RESCAN_DELAY_MS;
    if (isNew && isAccepting.current) handleNewCode(text);
  }

  return { state, handleScan, openRoom, resumeScanning: () => updateState({ status: 'scanning' }) };
}
