import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { SheetHeader } from '@/components/SheetHeader';
import { resolveRoomScope } from '@/domain/scope';
import { useSetting } from '@/hooks/useAppContext';
import { POWER_ICONS } from '@/theme/icons';

import { ResultNotice } from '../ResultNotice';
import { useRoomControl, useRoomState } from '../roomContext';
import { LessonReport } from './LessonReport';
import { useScopeText } from './useScopeText';

/** Offers the ways to end a lesson, then reports on the chosen one. */
export function EndLesson({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const control = useRoomControl();
  const notice = useRoomState((state) => state.notice);
  const computers = useRoomState((state) => state.computers);
  const scopeText = useScopeText(resolveRoomScope(computers, useSetting('excludeTeacher')));

  if (notice?.type === 'batch' && notice.batch.kind === 'endLesson') {
    return <LessonReport batch={notice.batch} onClose={onClose} />;
  }
  return (
    <>
      <SheetHeader
        title={t('batches.endLesson.command')}
        subtitle={scopeText}
        message={t('room.endLesson.message')}
      />
      <ResultNotice />
      <ListCard
        surface="sheet"
        icon="lock-open-variant-outline"
        title={t('room.endLesson.releaseOnly')}
        onPress={() => control.endLesson(null)}
      />
      {(['logoff', 'shutdown'] as const).map((power) => (
        <ListCard
          key={power}
          surface="sheet"
          icon={POWER_ICONS[power]}
          tone={power === 'shutdown' ? 'error' : 'primary'}
          title={t(`room.endLesson.${power}`)}
          onPress={() => control.endLesson(power)}
        />
      ))}
    </>
  );
}
