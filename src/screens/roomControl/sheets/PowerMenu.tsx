import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { SheetHeader } from '@/components/SheetHeader';
import { createPowerCommand, hasTargets } from '@/domain/command';
import { POWER_ACTIONS, type PowerAction } from '@/domain/computer';
import { describeWakeExclusions } from '@/i18n/describeAction';
import { POWER_ICONS } from '@/theme/icons';

import { describeMissingTargets } from '../describeBatch';
import { useRoomControl, useScope } from '../roomContext';
import { useScopeText } from './useScopeText';

export function PowerMenu({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const control = useRoomControl();
  const scope = useScope();
  const scopeText = useScopeText(scope);

  function describeTargets(power: PowerAction): string {
    const command = createPowerCommand(scope, power);
    if (!hasTargets(command)) return describeMissingTargets(t, command);
    return [
      t('common.computerCount', { count: command.targets.length }),
      ...describeWakeExclusions(t, { ...command, alreadyOnCount: 0 }),
    ].join(' · ');
  }

  return (
    <>
      <SheetHeader title={t('power.title')} subtitle={scopeText} />
      {POWER_ACTIONS.map((power) => (
        <ListCard
          key={power}
          surface="sheet"
          icon={POWER_ICONS[power]}
          tone={power === 'shutdown' ? 'error' : 'primary'}
          title={t(`power.${power}.command`)}
          subtitle={describeTargets(power)}
          onPress={() => {
            control.requestPowerAction(power);
            onClose();
          }}
        />
      ))}
    </>
  );
}
