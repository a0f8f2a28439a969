import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import type { Room } from '@/domain/room';
import { layout } from '@/theme/theme';

export interface RoomCardProps {
  room: Room;
  disabled: boolean;
  onOpen(room: Room): void;
}

export const RoomCard = memo(function RoomCard({
  room,
  disabled,
  onOpen,
}: RoomCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ListCard
        icon="monitor-multiple"
        title={room.name}
        subtitle={t('common.computerCount', { count: room.computerCount })}
        trailing={<Icon name="chevron-right" color="secondaryText" />}
        disabled={disabled}
        onPress={() => onOpen(room)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: layout.gap },
});
