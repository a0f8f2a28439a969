import { memo, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Computer } from '@/domain/computer';
import type { TileLabel } from '@/domain/tileLabels';
import { getTrackedActions, type TrackedActions } from '@/domain/tracking';
import { playSelectionHaptic } from '@/lib/device/haptics';
import { type ColorName, colors, layout, radii } from '@/theme/theme';

import { describeTile } from './describeTile';
import { useRoomControl, useRoomState } from './roomContext';
import type { RoomSheet } from './sheets/RoomSheets';

interface ComputerTileProps extends TileLabel {
  width: number;
  height: number;
  onOpenSheet(sheet: RoomSheet): void;
}

const PADDING = 9;
const LOCK_ICON_SIZE = 16;

export const ComputerTile = memo(function ComputerTile(
  props: ComputerTileProps,
): ReactElement | null {
  const { computerId } = props;
  const computer = useRoomState(({ computers }) => computers.get(computerId));
  const latestActions = useRoomState(({ tracking }) => getTrackedActions(tracking, computerId));
  // A room command marks every tile as pending. Deferring that keeps the tap's own frame free for
  // the toggle, while a state from the server shows at once.
  const deferredActions = useDeferredValue(latestActions);
  const actions = useDeferredValue(computer) === computer ? deferredActions : latestActions;
  const isSelected = useRoomState(({ selectedIds }) => selectedIds.has(computerId));

  if (!computer) return null;
  return <TileView {...props} computer={computer} actions={actions} isSelected={isSelected} />;
});

interface TileViewProps extends ComputerTileProps {
  computer: Computer;
  actions: TrackedActions;
  isSelected: boolean;
}

const TileView = memo(function TileView({
  computerId,
  label,
  width,
  height,
  onOpenSheet,
  computer,
  actions,
  isSelected,
}: TileViewProps): ReactElement {
  const { t } = useTranslation();
  const control = useRoomControl();

  const tile = describeTile(t, computer, actions);
  const iconSize = Math.min(LOCK_ICON_SIZE, (width - 2 * PADDING) / tile.icons.length - 1);

  function toggleSelection(): void {
    playSelectionHaptic();
    control.toggleSelection(computerId);
  }
  const showDetails = (): void => onOpenSheet({ type: 'details', computerId });

  return (
    <Touchable
      role="checkbox"
      aria-label={tile.accessibilityLabel}
      aria-checked={isSelected}
      aria-busy={tile.isBusy}
      accessibilityActions={[{ name: 'showDetails', label: t('room.tile.showDetails') }]}
      onAccessibilityAction={showDetails}
      onPress={toggleSelection}
      onLongPress={showDetails}
      style={[
        styles.tile,
        { width, height },
        !computer.online && styles.offline,
        isSelected && styles.selected,
        tile.hasProblem && styles.problem,
      ]}
    >
      <View style={styles.row}>
        <Text
          variant="bodyStrong"
          color={computer.online || isSelected ? 'text' : 'secondaryText'}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.text}
        >
          {label}
        </Text>
        {isSelected && <Icon name="check-circle" size={16} color="accent" />}
        {tile.isBusy ? (
          <Icon name="timer-sand" size={12} color="accent" />
        ) : (
          <View style={computer.online ? styles.onlineDot : styles.offlineDot} />
        )}
      </View>
      <StatusLine isTeacher={computer.isTeacher} status={tile.status} color={tile.statusColor} />
      <View style={styles.icons}>
        {tile.icons.map(({ name, color }) => (
          <Icon key={name} name={name} size={iconSize} color={color} />
        ))}
      </View>
    </Touchable>
  );
});

interface StatusLineProps {
  isTeacher: boolean;
  status: string;
  color: ColorName;
}

const StatusLine = memo(function StatusLine({
  isTeacher,
  status,
  color,
}: StatusLineProps): ReactElement {
  return (
    <View style={styles.row}>
      {isTeacher && <Icon name="school-outline" size={14} color="accent" />}
      <Text variant="small" color={color} numberOfLines={1} style={styles.text}>
        {status}
      </Text>
    </View>
  );
});

const DOT = { width: 8, height: 8, marginLeft: 1, borderRadius: 4 };

const styles = StyleSheet.create({
  tile: {
    marginRight: layout.gap,
    marginBottom: layout.gap,
    paddingHorizontal: PADDING,
    paddingVertical: 7,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  offline: {
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.selectedBorder, backgroundColor: colors.selectedFill },
  problem: { borderColor: colors.error },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  text: { flex: 1 },
  onlineDot: { ...DOT, backgroundColor: colors.success },
  offlineDot: { ...DOT, borderWidth: 1, borderColor: colors.secondaryText },
  icons: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
});
