import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/theme/icons';
import { type ColorName, colors, layout, radii } from '@/theme/theme';

const TILE_SIZE = 68;
const IDLE_TILE = { icon: 'monitor', fill: 'surface', color: 'accent' } as const;
const TILES: { icon: IconName; fill: ColorName; color: ColorName }[] = [
  IDLE_TILE,
  { icon: 'monitor-lock', fill: 'lock', color: 'onLock' },
  IDLE_TILE,
  { icon: 'web-off', fill: 'lock', color: 'onLock' },
  { icon: 'power', fill: 'primary', color: 'text' },
  IDLE_TILE,
];

export function ClassroomIllustration(): ReactElement {
  return (
    <View style={styles.grid} aria-hidden>
      {TILES.map(({ icon, fill, color }, index) => (
        <View key={index} style={[styles.tile, { backgroundColor: colors[fill] }]}>
          <Icon name={icon} size={30} color={color} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: 3 * (TILE_SIZE + layout.gap),
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: layout.gap,
    marginBottom: 8,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.translucentControl,
  },
});
