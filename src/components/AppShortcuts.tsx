import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnections } from '@/hooks/useAppContext';
import { useRootNavigation } from '@/navigation/routes';

import { IconButton } from './IconButton';

/** The header buttons of the top-level screens. Without a connection there is no log. */
export function AppShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasConnections = useConnections().length > 0;
  return (
    <>
      {hasConnections && (
        <IconButton
          icon="history"
          label={t('log.title')}
          onPress={() => navigation.navigate('ActivityLog')}
        />
      )}
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
