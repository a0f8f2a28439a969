import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { Screen, ScreenFooter } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { StorageFailureBanner } from '@/components/StorageFailureBanner';
import { Text } from '@/components/Text';
import { useConnections, useStores } from '@/hooks/useAppContext';
import { useStorageWrite } from '@/hooks/useStorageWrite';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme/theme';

import { LanguagePicker } from './LanguagePicker';
import { SettingSwitch } from './SettingSwitch';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { changeSetting } = useStores().settings.getState();
  const connectionCount = useConnections().length;
  const { hasFailed, trackWrite } = useStorageWrite();

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <SectionLabel>{t('settings.language')}</SectionLabel>
        <LanguagePicker onChange={(language) => trackWrite(changeSetting('language', language))} />

        <SectionLabel>{t('settings.roomControl')}</SectionLabel>
        <SettingSwitch
          name="excludeTeacher"
          icon="school-outline"
          onChange={(value) => trackWrite(changeSetting('excludeTeacher', value))}
        />
        <SettingSwitch
          name="confirmPower"
          icon="restart"
          onChange={(value) => trackWrite(changeSetting('confirmPower', value))}
        />

        <SectionLabel>{t('settings.server')}</SectionLabel>
        <ListCard
          icon="server-outline"
          title={t('connections.title')}
          subtitle={t('settings.savedCount', { count: connectionCount })}
          trailing={<Icon name="chevron-right" color="secondaryText" />}
          onPress={() => navigation.popTo('Connections')}
        />

        <Text variant="caption" color="secondaryText" isCentered style={styles.version}>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollView>
      {hasFailed && (
        <ScreenFooter>
          <StorageFailureBanner />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: layout.gap, padding: layout.screenMargin, paddingTop: 0 },
  version: { marginTop: 20 },
});
