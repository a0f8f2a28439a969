import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { createDoorSign } from '@/domain/doorSign';
import { useConnection } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';

import { RoomCodeExport } from './RoomCodeExport';

export function RoomCodeScreen({ route }: ScreenProps<'RoomCode'>): ReactElement | null {
  const { t } = useTranslation();
  const connection = useConnection(route.params.connectionId);
  if (!connection) return null;

  const sign = createDoorSign(connection, route.params.room);
  return (
    <Screen hasGlow>
      <ScreenHeader title={t('roomCode.title')} />
      {sign ? (
        <RoomCodeExport sign={sign} />
      ) : (
        <MessageView
          icon="qrcode-remove"
          tone="error"
          title={t('roomCode.idTooLong.title')}
          message={t('roomCode.idTooLong.message')}
        />
      )}
    </Screen>
  );
}
