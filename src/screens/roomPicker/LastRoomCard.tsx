import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, layout, radii } from '@/theme/theme';

import type { RoomCardProps } from './RoomCard';

export function LastRoomCard({ room, disabled, onOpen }: RoomCardProps): ReactElement {
  const { t } = useTranslation();
  const computerCount = t('common.computerCount', { count: room.computerCount });
  const subtitle = room.building ? `${room.building} · ${computerCount}` : computerCount;

  return (
    <View style={styles.section}>
      <SectionLabel>{t('rooms.lastOpened')}</SectionLabel>
      <Touchable
        aria-label={`${t('rooms.lastOpened')}: ${room.name}, ${subtitle}`}
        disabled={disabled}
        onPress={() => onOpen(room)}
      >
        <LinearGradient
          colors={[colors.primary, colors.primaryGradientEnd]}
          start={{ x: 0, y: 0.3 }}
          end={{ x: 1, y: 0.7 }}
          style={styles.card}
        >
          <View style={styles.texts}>
            <Text variant="title">{room.name}</Text>
            <Text variant="caption">{subtitle}</Text>
          </View>
          <View style={styles.arrow}>
            <Icon name="arrow-right" />
          </View>
        </LinearGradient>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: layout.gap },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 18,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
  arrow: { padding: 11, borderRadius: radii.pill, backgroundColor: colors.translucentControl },
});
