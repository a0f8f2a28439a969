import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LockKind } from '@/domain/computer';
import type { AggregateLockState } from '@/domain/lockState';
import { useFontScale } from '@/hooks/useFontScale';
import { playSelectionHaptic } from '@/lib/device/haptics';
import { LOCK_ICONS } from '@/theme/icons';
import { type ColorName, colors, radii } from '@/theme/theme';

import { useRoomControl } from './roomContext';
import type { RoomSheet } from './sheets/RoomSheets';

interface LockToggleProps extends AggregateLockState {
  lock: LockKind;
  isPending: boolean;
  disabled: boolean;
  width: number;
  onOpenSheet(sheet: RoomSheet): void;
}

const STATE_COLORS: Record<
  AggregateLockState['state'],
  Record<'icon' | 'name' | 'state', ColorName>
> = {
  on: { icon: 'onLock', name: 'onLock', state: 'onLock' },
  mixed: { icon: 'lock', name: 'text', state: 'lock' },
  off: { icon: 'text', name: 'text', state: 'secondaryText' },
  unknown: { icon: 'secondaryText', name: 'text', state: 'secondaryText' },
};

/** Below this width the name uses the smaller type. */
const NARROW_WIDTH = 76;
/** The average character width of the state line, for deciding whether the count fits in it. */
const STATE_CHARACTER_WIDTH = 6.7;

export const LockToggle = memo(function LockToggle({
  lock,
  state,
  lockedCount,
  isPending,
  disabled,
  width,
  onOpenSheet,
}: LockToggleProps): ReactElement {
  const { t } = useTranslation();
  const control = useRoomControl();
  const unscaledWidth = width / useFontScale();
  const stateColors = STATE_COLORS[state];

  const name = t(`locks.${lock}.name`);
  const stateWord =
    state === 'on' || state === 'off' ? t(`locks.${lock}.${state}.state`) : t(`locks.${state}`);
  const stateText = state === 'mixed' ? `${stateWord} · ${lockedCount}` : stateWord;
  const isCountBesideIcon =
    state === 'mixed' && stateText.length * STATE_CHARACTER_WIDTH > unscaledWidth;
  const icon = LOCK_ICONS[lock][lockedCount > 0 ? 'on' : 'off'];

  function toggleLock(): void {
    if (!isPending) playSelectionHaptic();
    control.toggleLock(lock);
  }

  return (
    <Touchable
      role="switch"
      aria-label={`${name}, ${stateText}`}
      aria-checked={state === 'on'}
      aria-busy={isPending}
      accessibilityHint={t('room.toggleHint')}
      accessibilityActions={[
        { name: 'lock', label: t(`locks.${lock}.on.command`) },
        { name: 'release', label: t(`locks.${lock}.off.command`) },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        control.setLock(lock, nativeEvent.actionName === 'lock')
      }
      disabled={disabled}
      onPress={toggleLock}
      onLongPress={() => onOpenSheet({ type: 'lock', lock })}
      style={[toggleStyle, styles[state], isPending && styles.pending, { width }]}
    >
      <View style={styles.iconRow}>
        {isPending ? (
          <Spinner color={stateColors.icon} />
        ) : (
          <Icon name={icon} color={stateColors.icon} />
        )}
        {isCountBesideIcon && (
          <Text variant="smallStrong" color="lock">
            {lockedCount}
          </Text>
        )}
      </View>
      <Text
        variant={unscaledWidth < NARROW_WIDTH ? 'smallStrong' : 'captionStrong'}
        color={stateColors.name}
        isCentered
        style={styles.text}
      >
        {name}
      </Text>
      <Text variant="small" color={stateColors.state} isCentered style={styles.text}>
        {isCountBesideIcon ? stateWord : stateText}
      </Text>
    </Touchable>
  );
});

/** The shape of every button in the action bar. */
export const toggleStyle: ViewStyle = {
  alignItems: 'center',
  justifyContent: 'center',
  paddingVertical: 7,
  borderRadius: radii.card,
  borderWidth: 1,
  borderStyle: 'solid',
};

const styles = StyleSheet.create({
  on: { backgroundColor: colors.lock, borderColor: colors.lock },
  mixed: { backgroundColor: colors.lockTint, borderColor: colors.lock },
  off: { backgroundColor: colors.control, borderColor: colors.control },
  unknown: { borderStyle: 'dashed', borderColor: colors.inputBorder },
  pending: { borderColor: colors.selectedBorder },
  text: { letterSpacing: -0.2 },
  iconRow: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 3 },
});
