import { useTranslation } from 'react-i18next';

import type { Scope } from '@/domain/scope';

import { useRoomState } from '../roomContext';

/** Names the computers that a sheet's actions apply to. */
export function useScopeText({ kind, computers }: Scope): string {
  const { t } = useTranslation();
  const roomComputerCount = useRoomState((state) => state.computers.size);
  if (kind === 'selection') return t('common.selectedCount', { count: computers.length });
  if (computers.length < roomComputerCount) return t('room.scopeWithoutTeacher');
  return `${t('room.scope')} · ${t('common.computerCount', { count: computers.length })}`;
}
