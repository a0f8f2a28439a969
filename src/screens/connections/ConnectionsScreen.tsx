import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppShortcuts } from '@/components/AppShortcuts';
import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { Screen, ScreenFooter } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useConnection, useConnections } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme/theme';

import { ClassroomIllustration } from './ClassroomIllustration';
import { ConnectionCard } from './ConnectionCard';
import { ConnectionOptionsSheet } from './ConnectionOptionsSheet';

export function ConnectionsScreen({ navigation }: ScreenProps<'Connections'>): ReactElement {
  const { t } = useTranslation();
  const connections = useConnections();
  const [optionsId, setOptionsId] = useState<string>();
  const optionsConnection = useConnection(optionsId);

  return (
    <Screen hasGlow>
      <ScreenHeader title="Raumpult" leading={null}>
        <AppShortcuts />
      </ScreenHeader>

      {connections.length === 0 ? (
        <MessageView
          icon={<ClassroomIllustration />}
          title={t('connections.empty.title')}
          message={t('connections.empty.message')}
        />
      ) : (
        <FlatList
          data={connections}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text variant="display" role="heading" style={styles.title}>
              {t('connections.title')}
            </Text>
          }
          renderItem={({ item }) => (
            <ConnectionCard
              connection={item}
              onOpen={() => navigation.navigate('RoomPicker', { connectionId: item.id })}
              onShowOptions={() => setOptionsId(item.id)}
            />
          )}
        />
      )}

      <ScreenFooter>
        <Button
          icon="plus"
          label={t('connections.add')}
          onPress={() => navigation.navigate('ConnectionEditor', {})}
        />
        <Button
          variant="secondary"
          icon="qrcode-scan"
          label={t('common.scanQr')}
          onPress={() => navigation.navigate('Scanner', {})}
        />
      </ScreenFooter>

      {optionsConnection && (
        <ConnectionOptionsSheet
          connection={optionsConnection}
          onClose={() => setOptionsId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: layout.gap, padding: layout.screenMargin },
  title: { marginBottom: 8 },
});
