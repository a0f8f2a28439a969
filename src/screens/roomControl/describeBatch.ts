import type { TFunction } from 'i18next';

import { isOutcomeUnknown } from '@/domain/apiResult';
import type { Batch, BatchReport } from '@/domain/batch';
import { type Command, isPowerAction } from '@/domain/command';
import { describeAction, describeNames, describeWakeExclusions } from '@/i18n/describeAction';

/** The texts of a batch's result notice. */
export function describeBatch(
  t: TFunction,
  batch: Batch,
  report: BatchReport,
): { title: string; message: string } {
  const { status, error, doneCount, targetCount } = report;
  const action = getBatchName(t, batch, 'command');
  const progress = t('room.notice.progress', { count: doneCount, total: targetCount });
  const notes = [
    ...batch.commands.flatMap((command) => describeWakeExclusions(t, command)),
    ...describeOfflineTargets(t, batch, report),
    ...(batch.hasLogError ? [t('room.notice.logFailure')] : []),
  ];
  const appendNotes = (text: string): string => [text, ...notes].join(' · ');

  if (status === 'pending') {
    return {
      title: action,
      message: appendNotes(doneCount > 0 ? progress : t('room.notice.waiting')),
    };
  }
  if (status === 'noEffect') return { title: action, message: appendNotes(progress) };
  if (status === 'done') {
    return {
      title: getBatchName(t, batch, 'done'),
      message: appendNotes(t('common.computerCount', { count: doneCount })),
    };
  }
  if (error) {
    const outcome = isOutcomeUnknown(error) ? 'room.notice.mayHaveRun' : 'room.notice.notRun';
    const reason = 'reason' in error ? error.reason : null;
    // In a preset, the other requests may have succeeded.
    const failedActions = report.retryCommands.map((command) =>
      describeAction(t, command.action, 'command'),
    );
    const isPartlySent = failedActions.length > 0 && failedActions.length < batch.commands.length;
    return {
      title: t(`errors.${error.kind}.title`),
      message: [
        t(outcome, { action: isPartlySent ? failedActions.join(', ') : action }),
        ...(reason ? [t('common.serverReason', { reason })] : []),
      ].join('\n'),
    };
  }
  const names = describeNames(
    t,
    report.failedComputers.map(({ name }) => name),
  );
  const failureKey = batch.commands.some(isWake) ? 'room.notice.notOn' : 'room.notice.failedNames';
  return { title: `${action}: ${progress}`, message: appendNotes(t(failureKey, { names })) };
}

/** Why `command` has no targets. */
export function describeMissingTargets(t: TFunction, command: Command): string {
  const exclusions = describeWakeExclusions(t, command);
  if (exclusions.length > 0) return exclusions.join(' · ');
  const needsOnlineTargets = command.action.type === 'power' && !isWake(command);
  return t(needsOnlineTargets ? 'room.notice.noneOn' : 'room.notice.onlyTeacher');
}

function describeOfflineTargets(t: TFunction, batch: Batch, report: BatchReport): string[] {
  const { offlineCount: count, offlineLocks } = report;
  if (count === 0) return [];
  if (offlineLocks.length === batch.commands.length) {
    return [t('room.notice.offNotLocked', { count })];
  }
  const locks = offlineLocks.map((lock) => t(`locks.${lock}.name`)).join(', ');
  return [t('room.notice.offPartlyLocked', { count, locks })];
}

function getBatchName(t: TFunction, { kind, commands }: Batch, form: 'command' | 'done'): string {
  if (kind !== 'single') return t(`batches.${kind}.${form}`);
  return commands.map(({ action }) => describeAction(t, action, form)).join(', ');
}

function isWake({ action }: Command): boolean {
  return isPowerAction(action, 'wake');
}
