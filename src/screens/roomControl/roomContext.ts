import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import { type Batch, type BatchReport, getBatchReport } from '@/domain/batch';
import { resolveScope, type Scope } from '@/domain/scope';
import { useSetting } from '@/hooks/useAppContext';
import type { RoomControl } from '@/stores/roomControl/createRoomControl';
import type { RoomState } from '@/stores/roomControl/roomState';

export const RoomControlContext = createContext<RoomControl | null>(null);

export function useRoomControl(): RoomControl {
  const control = use(RoomControlContext);
  if (control === null) throw new Error('RoomControlContext has no provider');
  return control;
}

export function useRoomState<Value>(selector: (state: RoomState) => Value): Value {
  return useStore(useRoomControl().store, selector);
}

export function useIsRoomLoaded(): boolean {
  return useRoomState(({ fetchedAt }) => fetchedAt !== null);
}

export function useScope(): Scope {
  const computers = useRoomState((state) => state.computers);
  const selectedIds = useRoomState((state) => state.selectedIds);
  const excludeTeacher = useSetting('excludeTeacher');
  return useMemo(
    () => resolveScope(computers, selectedIds, excludeTeacher),
    [computers, excludeTeacher, selectedIds],
  );
}

export function useBatchReport(batch: Batch): BatchReport {
  const computers = useRoomState((state) => state.computers);
  const tracking = useRoomState((state) => state.tracking);
  return useMemo(() => getBatchReport(batch, tracking, computers), [batch, computers, tracking]);
}
