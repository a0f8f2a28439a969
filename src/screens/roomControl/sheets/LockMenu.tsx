import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { SheetHeader } from '@/components/SheetHeader';
import type { LockKind } from '@/domain/computer';
import { LOCK_ICONS } from '@/theme/icons';

import { useRoomControl, useScope } from '../roomContext';
import { useScopeText } from './useScopeText';

/** Offers both directions, since a tap on a mixed toggle can only lock. */
export function LockMenu({ lock, onClose }: { lock: LockKind; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const control = useRoomControl();
  const scopeText = useScopeText(useScope());

  return (
    <>
      <SheetHeader title={t(`locks.${lock}.name`)} subtitle={scopeText} />
      {(['on', 'off'] as const).map((state) => (
        <ListCard
          key={state}
          surface="sheet"
          icon={LOCK_ICONS[lock][state]}
          tone={state === 'on' ? 'lock' : 'primary'}
          title={t(`locks.${lock}.${state}.command`)}
          onPress={() => {
            control.setLock(lock, state === 'on');
            onClose();
          }}
        />
      ))}
    </>
  );
}
