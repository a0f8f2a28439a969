import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { SheetHeader } from '@/components/SheetHeader';
import { Text } from '@/components/Text';
import { LOCK_KINDS } from '@/domain/computer';
import { getLostLocks } from '@/domain/lostLocks';
import { isFailed } from '@/domain/trackedAction';
import { getTrackedActions } from '@/domain/tracking';
import { useIsOnline } from '@/hooks/useAppContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { describeAction } from '@/i18n/describeAction';
import { type IconName, LOCK_ICONS } from '@/theme/icons';
import { type ColorName, colors, radii } from '@/theme/theme';

import { describeFailure } from '../describeTile';
import { useRoomControl, useRoomState } from '../roomContext';

interface ComputerDetailsProps {
  computerId: string;
  onClose(): void;
}

export function ComputerDetails({ computerId, onClose }: ComputerDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const control = useRoomControl();
  const isOnline = useIsOnline();
  const computer = useRoomState(({ computers }) => computers.get(computerId));
  const actions = useRoomState(({ tracking }) => getTrackedActions(tracking, computerId));
  if (!computer) return <SheetHeader icon="monitor-off" title={t('room.details.gone')} />;

  const lostLocks = getLostLocks(computer, actions);
  const failure = actions.findLast(isFailed);
  const powerState = t(computer.online ? 'room.details.on' : 'room.tile.off');

  return (
    <>
      <SheetHeader
        title={computer.name}
        subtitle={computer.isTeacher ? `${t('room.tile.teacher')} · ${powerState}` : powerState}
      />
      {failure && (
        <ListCard
          surface="sheet"
          icon="alert-circle-outline"
          tone="error"
          title={t('room.details.lastFailure')}
          subtitle={[
            formatDateTime(failure.sentAt),
            describeAction(t, failure.action, 'command'),
            describeFailure(t, failure),
          ].join(' · ')}
        />
      )}
      <View style={styles.group}>
        <DetailRow
          icon="account-outline"
          name={t('room.details.user')}
          value={computer.loggedInUser ?? t('room.tile.noUser')}
        />
        <DetailRow
          icon="ethernet"
          name={t('room.details.mac')}
          value={computer.mac ?? t('room.details.noMac')}
        />
      </View>
      <View style={styles.group}>
        {LOCK_KINDS.map((lock) => {
          const state = computer.locks[lock];
          const row = { icon: LOCK_ICONS[lock].off, name: t(`locks.${lock}.name`) };
          if (lostLocks.includes(lock)) {
            return <DetailRow key={lock} {...row} value={t('room.tile.lostLock')} color="error" />;
          }
          if (state === 'unknown')
            return <DetailRow key={lock} {...row} value={t('locks.unknown')} />;
          return (
            <DetailRow
              key={lock}
              {...row}
              icon={LOCK_ICONS[lock][state]}
              value={t(`locks.${lock}.${state}.state`)}
              color={state === 'on' ? 'lock' : undefined}
            />
          );
        })}
      </View>
      {lostLocks.length > 0 && (
        <Button
          label={t('batches.relock.command')}
          disabled={!isOnline}
          onPress={() => {
            control.restoreLostLocks([computer]);
            onClose();
          }}
        />
      )}
    </>
  );
}

interface DetailRowProps {
  icon: IconName;
  name: string;
  value: string;
  color?: ColorName;
}

function DetailRow({ icon, name, value, color }: DetailRowProps): ReactElement {
  return (
    <View style={styles.row} accessible aria-label={`${name}: ${value}`}>
      <Icon name={icon} size={20} color={color ?? 'secondaryText'} />
      <Text color="bodyText">{name}</Text>
      <Text variant="bodyStrong" color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    paddingVertical: 7,
  },
  value: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
});
