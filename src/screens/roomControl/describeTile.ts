import type { TFunction } from 'i18next';

import { isPowerAction } from '@/domain/command';
import { type Computer, LOCK_KINDS } from '@/domain/computer';
import { getLostLocks } from '@/domain/lostLocks';
import { isFailed, isPending, type TrackedAction } from '@/domain/trackedAction';
import type { TrackedActions } from '@/domain/tracking';
import { type IconName, LOCK_ICONS } from '@/theme/icons';
import type { ColorName } from '@/theme/theme';

export interface TileDescription {
  status: string;
  statusColor: ColorName;
  hasProblem: boolean;
  isBusy: boolean;
  icons: { name: IconName; color: ColorName }[];
  accessibilityLabel: string;
}

/** What a tile shows for `computer`, in words and icons. */
export function describeTile(
  t: TFunction,
  computer: Computer,
  actions: TrackedActions,
): TileDescription {
  const lostLocks = getLostLocks(computer, actions);
  const pendingActions = actions.filter(isPending).map(({ action }) => action);
  const pendingPower = pendingActions.find((action) => action.type === 'power');
  const failure = actions.findLast(isFailed);

  const lostLockText = lostLocks.length > 0 ? t('room.tile.lostLock') : undefined;
  const problem = failure ? describeFailure(t, failure) : lostLockText;
  const progress = pendingPower && t(`power.${pendingPower.power}.progress`);
  const presence = computer.online
    ? (computer.loggedInUser ?? t('room.tile.noUser'))
    : t('room.tile.off');
  const presenceColor = computer.online && computer.loggedInUser ? 'bodyText' : 'secondaryText';

  const activeLocks = LOCK_KINDS.filter((lock) => computer.locks[lock] === 'on');
  const icons = LOCK_KINDS.flatMap((lock): TileDescription['icons'] => {
    const name = LOCK_ICONS[lock].on;
    if (activeLocks.includes(lock)) return [{ name, color: 'lock' }];
    if (lostLocks.includes(lock)) return [{ name, color: 'error' }];
    return [];
  });
  const hasUnknownLock =
    computer.online && LOCK_KINDS.some((lock) => computer.locks[lock] === 'unknown');
  if (hasUnknownLock) icons.push({ name: 'help-circle-outline', color: 'secondaryText' });

  return {
    status: progress ?? problem ?? presence,
    statusColor: (progress && 'accent') || (problem && 'error') || presenceColor,
    hasProblem: problem !== undefined,
    isBusy: pendingActions.length > 0,
    icons,
    accessibilityLabel: [
      computer.name,
      computer.isTeacher && t('room.tile.teacher'),
      presence,
      progress,
      problem,
      ...activeLocks.map((lock) => t(`locks.${lock}.on.done`)),
      hasUnknownLock && t('room.tile.unknownLocks'),
    ]
      .filter(Boolean)
      .join(', '),
  };
}

export function describeFailure(t: TFunction, { action, status }: TrackedAction): string {
  if (status === 'rejected') return t('room.tile.rejected');
  return t(isPowerAction(action, 'wake') ? 'room.tile.notStarted' : 'room.tile.unconfirmed');
}
