import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { SheetHeader } from '@/components/SheetHeader';
import { Spinner } from '@/components/Spinner';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { Text } from '@/components/Text';
import type { Batch } from '@/domain/batch';
import { useIsOnline, useRefreshError } from '@/hooks/useAppContext';
import { describeAction } from '@/i18n/describeAction';
import { getActionIcon, type IconName } from '@/theme/icons';

import { useBatchReport, useRoomControl, useRoomState } from '../roomContext';
import { useResultHaptic } from '../useResultHaptic';

const FAILED_HEADER = {
  icon: 'alert-circle-outline',
  tone: 'error',
  titleKey: 'room.endLesson.failed',
} as const;
const HEADERS = {
  pending: { icon: 'flag-checkered', tone: 'primary', titleKey: 'room.endLesson.pending' },
  done: { icon: 'check', tone: 'success', titleKey: 'batches.endLesson.done' },
  noEffect: FAILED_HEADER,
  failed: FAILED_HEADER,
} as const;

export function LessonReport({ batch, onClose }: { batch: Batch; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const control = useRoomControl();
  const isOnline = useIsOnline();
  const pollError = useRoomState((state) => state.pollError);
  const fetchedAt = useRoomState((state) => state.fetchedAt);
  const { status, retryCommands } = useBatchReport(batch);
  const { icon, tone, titleKey } = HEADERS[status];
  const refreshError = useRefreshError(pollError);
  const lockCommands = batch.commands.filter(({ action }) => action.type === 'lock');
  const powerCommand = batch.commands.find(({ action }) => action.type === 'power');
  useResultHaptic(status);

  function closeReport(): void {
    if (status === 'done') control.dismissNotice();
    onClose();
  }

  return (
    <>
      <SheetHeader icon={icon} tone={tone} title={t(titleKey)} />
      <ReportStep
        icon="lock-open-variant-outline"
        title={t('room.endLesson.release')}
        batch={{ ...batch, commands: lockCommands }}
      />
      {powerCommand && (
        <ReportStep
          icon={getActionIcon(powerCommand.action)}
          title={describeAction(t, powerCommand.action, 'command')}
          batch={{ ...batch, commands: [powerCommand] }}
        />
      )}
      {status === 'pending' && refreshError && fetchedAt !== null && (
        <StaleDataBanner error={refreshError} fetchedAt={fetchedAt} onRetry={control.retryPoll} />
      )}
      {retryCommands.length > 0 && (
        <Button
          label={t('common.retry')}
          disabled={!isOnline}
          onPress={() => control.retryBatch(batch)}
        />
      )}
      <Button
        variant={status === 'done' ? 'primary' : 'secondary'}
        label={t(status === 'done' ? 'common.done' : 'room.endLesson.backToRoom')}
        onPress={closeReport}
      />
    </>
  );
}

interface ReportStepProps {
  icon: IconName;
  title: string;
  /** The batch, narrowed to the commands of this step. */
  batch: Batch;
}

function ReportStep({ icon, title, batch }: ReportStepProps): ReactElement {
  const { t } = useTranslation();
  const { status, doneCount, targetCount, failedComputers, error } = useBatchReport(batch);
  const statusIcons = {
    pending: <Spinner />,
    done: <Icon name="check-circle" color="success" />,
    noEffect: null,
    failed: <Icon name="alert-circle" color="error" />,
  };
  const names = failedComputers.map(({ name }) => name).join(', ');

  return (
    <ListCard
      surface="sheet"
      icon={icon}
      title={title}
      subtitle={t('room.notice.progress', { count: doneCount, total: targetCount })}
      trailing={statusIcons[status]}
    >
      {status === 'failed' && (
        <Text variant="caption" color="error">
          {error && `${t(`errors.${error.kind}.title`)}\n`}
          {t('room.endLesson.notDone', { names })}
        </Text>
      )}
    </ListCard>
  );
}
