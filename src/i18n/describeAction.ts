import type { TFunction } from 'i18next';

import type { Action } from '@/domain/command';
import { toLockState } from '@/domain/lockState';

const MAX_LISTED_NAME_COUNT = 5;

/** `command` is what a button says ("Block internet"), `done` the result ("Internet blocked"). */
export function describeAction(t: TFunction, action: Action, form: 'command' | 'done'): string {
  return action.type === 'lock'
    ? t(`locks.${action.lock}.${toLockState(action.enabled)}.${form}`)
    : t(`power.${action.power}.${form}`);
}

/** The first five names, and how many follow. */
export function describeNames(t: TFunction, names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const count = names.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t('common.andMore', { names: listedNames, count }) : listedNames;
}

/** The computers that Wake left out, one text for each cause. */
export function describeWakeExclusions(
  t: TFunction,
  { skippedCount, alreadyOnCount }: { skippedCount: number; alreadyOnCount: number },
): string[] {
  return [
    ...(skippedCount > 0 ? [t('power.skipped', { count: skippedCount })] : []),
    ...(alreadyOnCount > 0 ? [t('power.alreadyOn', { count: alreadyOnCount })] : []),
  ];
}
