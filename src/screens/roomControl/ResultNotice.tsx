import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerAction } from '@/components/Banner';
import { type Batch, isBatchSending } from '@/domain/batch';
import { createUndoCommands } from '@/domain/undo';
import { useIsOnline } from '@/hooks/useAppContext';

import { describeBatch, describeMissingTargets } from './describeBatch';
import { useBatchReport, useRoomControl, useRoomState } from './roomContext';
import { useResultHaptic } from './useResultHaptic';

/** Long enough to look up at the class and still reach Undo. Failures stay until dismissed. */
const SUCCESS_NOTICE_DURATION_MS = 15_000;

/** The outcome of the latest tap. */
export function ResultNotice(): ReactElement | null {
  const { t } = useTranslation();
  const control = useRoomControl();
  const notice = useRoomState((state) => state.notice);
  const isSelectionGone = useRoomState(
    ({ selectedIds, computers }) =>
      selectedIds.size > 0 && ![...selectedIds].some((id) => computers.has(id)),
  );

  if (isSelectionGone && (notice === null || notice.type === 'batch')) {
    return (
      <Banner
        tone="primary"
        title={t('room.notice.computersGone')}
        onDismiss={control.clearSelection}
      />
    );
  }
  if (notice === null) return null;
  if (notice.type === 'batch') return <BatchNotice key={notice.batch.id} batch={notice.batch} />;

  if (notice.type === 'undoCheck') {
    const { batch, error } = notice;
    const action = t('batches.undo.command');
    if (!error) {
      return <Banner tone="primary" isBusy title={action} message={t('room.notice.checking')} />;
    }
    return (
      <Banner
        tone="error"
        title={t(`errors.${error.kind}.title`)}
        message={t('room.notice.notRun', { action })}
        actions={[{ label: t('common.retry'), onPress: () => control.undoBatch(batch) }]}
        onDismiss={control.dismissNotice}
      />
    );
  }

  return (
    <Banner
      tone="primary"
      title={t('room.notice.nothingSent')}
      message={
        notice.type === 'noTargets'
          ? describeMissingTargets(t, notice.command)
          : t(`room.notice.${notice.type}`)
      }
      onDismiss={control.dismissNotice}
    />
  );
}

const STATUS_TONES = {
  pending: 'primary',
  done: 'success',
  noEffect: 'primary',
  failed: 'error',
} as const;

function BatchNotice({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const control = useRoomControl();
  const isOnline = useIsOnline();
  const report = useBatchReport(batch);
  const tracking = useRoomState((state) => state.tracking);
  const isSending = useRoomState(({ sendingChannels }) => isBatchSending(batch, sendingChannels));
  const canUndo = useMemo(() => createUndoCommands(batch, tracking).length > 0, [batch, tracking]);
  const { status } = report;
  const isTemporary = (status === 'done' || status === 'noEffect') && !batch.hasLogError;
  useResultHaptic(status);

  useEffect(() => {
    if (!isTemporary) return;
    const timer = setTimeout(() => control.expireNotice(batch), SUCCESS_NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [batch, control, isTemporary]);

  const actions: BannerAction[] = [];
  if (isOnline && report.retryCommands.length > 0) {
    actions.push({ label: t('common.retry'), onPress: () => control.retryBatch(batch) });
  }
  if (isOnline && canUndo && !isSending) {
    actions.push({ label: t('batches.undo.command'), onPress: () => control.undoBatch(batch) });
  }

  // A notice that ends by itself gives the width of the close button to its action.
  const isDismissible = actions.length === 0 || !(isTemporary || status === 'pending');

  return (
    <Banner
      tone={STATUS_TONES[status]}
      isBusy={status === 'pending'}
      {...describeBatch(t, batch, report)}
      actions={actions}
      onDismiss={isDismissible ? control.dismissNotice : undefined}
    />
  );
}
