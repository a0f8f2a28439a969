import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/hooks/useAppContext';
import { useErrorText } from '@/hooks/useErrorText';
import { getErrorIcon } from '@/theme/icons';

import type { RoomScan } from './useRoomScan';

/** What became of the latest code, or else how to scan one. */
export function ScanNotice({ scan }: { scan: RoomScan }): ReactElement {
  const { state, openRoom, resumeScanning } = scan;
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();

  if (state.status === 'opening') {
    return <Banner tone="primary" isBusy title={t('scanner.opening')} />;
  }
  if (state.status === 'rejected') {
    return (
      <Banner
        tone="error"
        icon={state.problem === 'newerVersion' ? 'update' : 'qrcode-remove'}
        title={t(`scanner.${state.problem}.title`)}
        message={t(`scanner.${state.problem}.message`)}
        onDismiss={resumeScanning}
      />
    );
  }
  if (state.status === 'failed') {
    const retryAction = {
      label: t('common.retry'),
      onPress: () => openRoom(state.connectionId, state.serverRoomId),
    };
    return (
      <Banner
        tone="error"
        icon={getErrorIcon(state.error)}
        {...getErrorText(state.error)}
        actions={state.error.kind === 'roomNotFound' ? [] : [retryAction]}
        onDismiss={resumeScanning}
      />
    );
  }
  if (!isOnline)
    return <Banner tone="error" icon="wifi-off" {...getErrorText({ kind: 'offline' })} />;
  return <Banner tone="primary" icon="qrcode-scan" title={t('scanner.hint')} />;
}
