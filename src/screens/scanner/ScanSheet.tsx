import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { SheetHeader } from '@/components/SheetHeader';
import { Text } from '@/components/Text';
import { formatAccount } from '@/domain/connection';
import { formatServerAddress } from '@/domain/serverAddress';
import { useRootNavigation } from '@/navigation/routes';
import { colors, radii } from '@/theme/theme';

import type { RoomScan } from './useRoomScan';

/** The question that a code raises: whether to add its server, or which connection to use. */
export function ScanSheet({ scan }: { scan: RoomScan }): ReactElement | null {
  const { state, openRoom, resumeScanning } = scan;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (state.status !== 'unknownServer' && state.status !== 'choosingConnection') return null;

  return (
    <BottomSheet onDismiss={resumeScanning}>
      {state.status === 'unknownServer' ? (
        <>
          <SheetHeader icon="shield-alert-outline" title={t('scanner.unknownServer.title')} />
          <View accessible style={styles.host}>
            <Text variant="caption" color="secondaryText">
              {t('editor.address')}
            </Text>
            {/* Never truncated or hyphenated: the end of a host name says whose it is. */}
            <Text variant="title" android_hyphenationFrequency="none">
              {formatServerAddress(state.reference.address)}
            </Text>
          </View>
          <Text color="bodyText" style={styles.caution}>
            {t('scanner.unknownServer.caution')}
          </Text>
          <Button
            label={t('connections.add')}
            onPress={() => {
              resumeScanning();
              navigation.navigate('ConnectionEditor', { scannedRoom: state.reference });
            }}
          />
        </>
      ) : (
        <>
          <SheetHeader
            title={t('scanner.chooseConnection.title')}
            message={t('scanner.chooseConnection.message')}
          />
          {state.candidates.map((connection) => (
            <ListCard
              key={connection.id}
              surface="sheet"
              icon="server-outline"
              title={connection.label}
              subtitle={formatAccount(connection)}
              trailing={<Icon name="chevron-right" color="secondaryText" />}
              onPress={() => openRoom(connection.id, state.serverRoomId)}
            />
          ))}
        </>
      )}
      <Button variant="secondary" label={t('common.cancel')} onPress={resumeScanning} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  host: { gap: 2, padding: 14, borderRadius: radii.card, backgroundColor: colors.control },
  caution: { paddingHorizontal: 4, paddingVertical: 6 },
});
