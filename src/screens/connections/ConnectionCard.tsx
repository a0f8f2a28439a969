import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { type Connection, formatAccount } from '@/domain/connection';
import { useDateFormat } from '@/hooks/useDateFormat';

interface ConnectionCardProps {
  connection: Connection;
  onOpen(): void;
  onShowOptions(): void;
}

export function ConnectionCard({
  connection,
  onOpen,
  onShowOptions,
}: ConnectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { label, lastUsedAt, isDefault } = connection;

  return (
    <View>
      <ListCard
        icon="server-outline"
        title={label}
        subtitle={formatAccount(connection)}
        trailing={<View style={styles.optionsSpace} />}
        onPress={onOpen}
      >
        <Text variant="caption" color="secondaryText">
          {lastUsedAt === null
            ? t('connections.neverUsed')
            : t('connections.lastUsed', { time: formatDateTime(lastUsedAt) })}
        </Text>
        {isDefault && (
          <View style={styles.marker}>
            <StatusPill tone="primary" icon="star" label={t('connections.default')} />
          </View>
        )}
      </ListCard>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      <View style={styles.options}>
        <IconButton
          variant="plain"
          icon="dots-horizontal"
          label={t('connections.options', { label })}
          onPress={onShowOptions}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { flexDirection: 'row', marginTop: 5 },
  optionsSpace: { width: 26 },
  options: {
    position: 'absolute',
    top: 0,
    right: 6,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
