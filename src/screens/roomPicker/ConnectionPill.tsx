import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Connection } from '@/domain/connection';
import { useConnectionBlock, useConnectionRooms, useIsOnline } from '@/hooks/useAppContext';
import { colors, radii } from '@/theme/theme';

interface ConnectionPillProps {
  connection: Connection;
  onPress(): void;
}

export function ConnectionPill({ connection, onPress }: ConnectionPillProps): ReactElement {
  const { t } = useTranslation();
  const { error, hasServerAnswered } = useConnectionRooms(connection.id);
  const block = useConnectionBlock(connection.id);
  const hasProblem = !useIsOnline() || block !== null || error !== null;

  return (
    <Touchable
      aria-label={`${t('connections.switch')}: ${connection.label}`}
      style={styles.pill}
      onPress={onPress}
    >
      {hasProblem ? (
        <Icon name="alert-circle" size={14} color="error" />
      ) : (
        <Icon name="circle" size={10} color={hasServerAnswered ? 'success' : 'secondaryText'} />
      )}
      <Text variant="captionStrong" numberOfLines={1} style={styles.label}>
        {connection.label}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.translucentControl,
  },
  label: { flexShrink: 1 },
});
