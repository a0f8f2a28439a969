import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Confirmation } from '@/components/Confirmation';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { StorageFailureBanner } from '@/components/StorageFailureBanner';
import { groupEntriesByDay } from '@/domain/actionLog';
import { useStores } from '@/hooks/useAppContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useStorageWrite } from '@/hooks/useStorageWrite';
import { layout } from '@/theme/theme';

import { LogEntryCard } from './LogEntryCard';

export function ActivityLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useDateFormat();
  const entries = useStore(useStores().log, (state) => state.entries);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const sections = useMemo(
    () => groupEntriesByDay(entries).map((day) => ({ at: day.at, data: day.entries })),
    [entries],
  );

  return (
    <Screen>
      <ScreenHeader title={t('log.title')}>
        {entries.length > 0 && (
          <Button
            variant="link"
            label={t('log.clear')}
            onPress={() => setIsConfirmingClear(true)}
          />
        )}
      </ScreenHeader>
      {entries.length === 0 ? (
        <MessageView icon="history" title={t('log.empty.title')} message={t('log.empty.message')} />
      ) : (
        <SectionList
          sections={sections}
          renderItem={({ item }) => <LogEntryCard entry={item} time={formatTime(item.at)} />}
          renderSectionHeader={({ section }) => (
            <SectionLabel>{formatDay(section.at)}</SectionLabel>
          )}
          contentContainerStyle={styles.list}
          stickySectionHeadersEnabled={false}
          initialNumToRender={12}
          windowSize={5}
        />
      )}
      {isConfirmingClear && <ClearLogSheet onClose={() => setIsConfirmingClear(false)} />}
    </Screen>
  );
}

function ClearLogSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { clearEntries } = useStores().log.getState();
  const { hasFailed, trackWrite } = useStorageWrite();
  return (
    <BottomSheet onDismiss={onClose}>
      <Confirmation
        icon="trash-can-outline"
        title={t('log.confirmClear.title')}
        message={t('log.confirmClear.message')}
        confirmLabel={t('log.confirmClear.confirm')}
        onConfirm={() => trackWrite(clearEntries(), onClose)}
        onCancel={onClose}
      >
        {hasFailed && <StorageFailureBanner />}
      </Confirmation>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: layout.screenMargin, paddingTop: 0 },
});
