import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Confirmation } from '@/components/Confirmation';
import { Text } from '@/components/Text';
import type { Command } from '@/domain/command';
import { describeNames } from '@/i18n/describeAction';
import { POWER_ICONS } from '@/theme/icons';
import { colors, radii } from '@/theme/theme';

import { useRoomControl } from '../roomContext';

interface PowerConfirmationProps {
  roomName: string;
  commands: Command[];
}

export function PowerConfirmation({
  roomName,
  commands,
}: PowerConfirmationProps): ReactElement | null {
  const { t } = useTranslation();
  const control = useRoomControl();
  const command = commands.find(({ action }) => action.type === 'power');
  if (command?.action.type !== 'power' || command.action.power === 'wake') return null;

  const { power } = command.action;
  const names = command.targets.map(({ name }) => name);
  return (
    <Confirmation
      icon={POWER_ICONS[power]}
      title={t(`room.confirm.${power}`, { count: names.length })}
      message={t('room.confirm.message')}
      confirmLabel={t(`power.${power}.command`)}
      onConfirm={control.acceptConfirmation}
      onCancel={control.cancelConfirmation}
    >
      <View style={styles.targets} accessible>
        <Text variant="heading">{roomName}</Text>
        <Text variant="caption" color="bodyText">
          {describeNames(t, names)}
        </Text>
      </View>
    </Confirmation>
  );
}

const styles = StyleSheet.create({
  targets: {
    gap: 2,
    marginBottom: 4,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
});
