import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/hooks/useAppContext';
import { useErrorText } from '@/hooks/useErrorText';
import { useFontScale } from '@/hooks/useFontScale';
import { getErrorIcon } from '@/theme/icons';

import type { RoomScan } from './useRoomScan';

/** In larger text the hint would cover the viewfinder. */
const MAX_HINT_FONT_SCALE = 1.4;

/** What became of the latest code, or else how to scan one. */
export function ScanNotice({ scan }: { scan: RoomScan }): ReactElement | null {
  const { state, openRoom, resumeScanning } = scan;
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const fontScale = useFontScale();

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
  if (fontScale > MAX_HINT_FONT_SCALE) return null;
  return <Banner tone="primary" icon="qrcode-scan" title={t('scanner.hint')} />;
}
