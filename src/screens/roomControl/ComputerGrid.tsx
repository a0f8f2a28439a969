import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { layout } from '@/theme/theme';

import { ComputerTile } from './ComputerTile';
import { useRoomState } from './roomContext';
import type { RoomSheet } from './sheets/RoomSheets';
import { useRoomLayout } from './useRoomLayout';

const MAX_SKELETON_TILE_COUNT = 36;

/** Renders again only when the set of computers changes; each tile follows its own state. */
export const ComputerGrid = memo(function ComputerGrid({
  onOpenSheet,
}: {
  onOpenSheet(sheet: RoomSheet): void;
}): ReactElement {
  const tiles = useRoomState((state) => state.tiles);
  const { tileColumnCount, tileWidth, tileHeight } = useRoomLayout();
  const rowHeight = tileHeight + layout.gap;

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={tileColumnCount}
      numColumns={tileColumnCount}
      data={tiles}
      keyExtractor={({ computerId }) => computerId}
      renderItem={({ item }) => (
        <ComputerTile {...item} width={tileWidth} height={tileHeight} onOpenSheet={onOpenSheet} />
      )}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      contentContainerStyle={styles.list}
      initialNumToRender={12}
      windowSize={3}
    />
  );
});

export function ComputerGridSkeleton({ computerCount }: { computerCount: number }): ReactElement {
  const { tileWidth, tileHeight } = useRoomLayout();
  return (
    <View style={styles.skeleton}>
      <Skeleton
        itemCount={Math.min(Math.max(computerCount, 3), MAX_SKELETON_TILE_COUNT)}
        itemWidth={tileWidth}
        itemHeight={tileHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the notices.
  list: { paddingLeft: layout.screenMargin, paddingBottom: 180 },
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: layout.screenMargin },
});
