import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomOverlay } from '@/components/BottomOverlay';
import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { useRefreshError } from '@/hooks/useAppContext';
import { useErrorText } from '@/hooks/useErrorText';
import { useRootNavigation } from '@/navigation/routes';
import { getErrorIcon } from '@/theme/icons';

import { ActionBar } from './ActionBar';
import { ComputerGrid, ComputerGridSkeleton } from './ComputerGrid';
import { ResultNotice } from './ResultNotice';
import { useIsRoomLoaded, useRoomControl, useRoomState } from './roomContext';
import { RoomSummary } from './RoomSummary';
import { RoomWarning } from './RoomWarning';
import type { RoomSheet } from './sheets/RoomSheets';

interface RoomContentProps {
  expectedComputerCount: number;
  /** While a sheet shows the result itself. */
  isResultHidden: boolean;
  onOpenSheet(sheet: RoomSheet): void;
}

export function RoomContent({
  expectedComputerCount,
  isResultHidden,
  onOpenSheet,
}: RoomContentProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const navigation = useRootNavigation();
  const control = useRoomControl();
  const isLoaded = useIsRoomLoaded();
  const isEmpty = useRoomState(({ tiles }) => tiles.length === 0);
  const error = useRefreshError(useRoomState((state) => state.pollError));
  const isRoomGone = error?.kind === 'roomNotFound';

  const backButton = (
    <Button variant="secondary" label={t('room.chooseAnother')} onPress={navigation.goBack} />
  );
  if (error && (isEmpty || isRoomGone)) {
    return (
      <MessageView icon={getErrorIcon(error)} tone="error" {...getErrorText(error)}>
        {!isRoomGone && error.kind !== 'offline' && (
          <Button label={t('common.retry')} onPress={control.retryPoll} />
        )}
        {backButton}
      </MessageView>
    );
  }
  if (isLoaded && isEmpty) {
    return (
      <MessageView
        icon="monitor-off"
        title={t('room.empty.title')}
        message={t('room.empty.message')}
      >
        {backButton}
      </MessageView>
    );
  }

  return (
    <>
      <RoomSummary />
      <View style={styles.grid}>
        {isLoaded ? (
          <ComputerGrid onOpenSheet={onOpenSheet} />
        ) : (
          <ComputerGridSkeleton computerCount={expectedComputerCount} />
        )}
        <BottomOverlay>
          <RoomWarning />
          {isLoaded && !isResultHidden && <ResultNotice />}
        </BottomOverlay>
      </View>
      <ActionBar onOpenSheet={onOpenSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
});
