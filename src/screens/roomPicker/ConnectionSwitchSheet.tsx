import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { SheetHeader } from '@/components/SheetHeader';
import { formatAccount } from '@/domain/connection';
import { useConnections } from '@/hooks/useAppContext';
import { useRootNavigation } from '@/navigation/routes';

interface ConnectionSwitchSheetProps {
  activeId: string;
  onClose(): void;
}

export function ConnectionSwitchSheet({
  activeId,
  onClose,
}: ConnectionSwitchSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const connections = useConnections();

  function switchConnection(connectionId: string): void {
    onClose();
    if (connectionId !== activeId) navigation.replace('RoomPicker', { connectionId });
  }

  function openConnections(): void {
    onClose();
    navigation.popTo('Connections');
  }

  return (
    <BottomSheet onDismiss={onClose}>
      <SheetHeader title={t('connections.switch')} />
      {connections.map((connection) => (
        <ListCard
          key={connection.id}
          surface="sheet"
          role="radio"
          aria-checked={connection.id === activeId}
          icon="server-outline"
          title={connection.label}
          subtitle={formatAccount(connection)}
          trailing={connection.id === activeId && <Icon name="check-circle" color="accent" />}
          onPress={() => switchConnection(connection.id)}
        />
      ))}
      <Button variant="secondary" label={t('connections.manage')} onPress={openConnections} />
    </BottomSheet>
  );
}
