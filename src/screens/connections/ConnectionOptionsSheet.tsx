import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Confirmation } from '@/components/Confirmation';
import { ListCard } from '@/components/ListCard';
import { SheetHeader } from '@/components/SheetHeader';
import { StorageFailureBanner } from '@/components/StorageFailureBanner';
import { type Connection, formatAccount } from '@/domain/connection';
import { useStores } from '@/hooks/useAppContext';
import { useStorageWrite } from '@/hooks/useStorageWrite';
import { useRootNavigation } from '@/navigation/routes';

interface ConnectionOptionsSheetProps {
  connection: Connection;
  onClose(): void;
}

export function ConnectionOptionsSheet({
  connection,
  onClose,
}: ConnectionOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { removeConnection, setDefaultConnection } = useStores().connections.getState();
  const { hasFailed, trackWrite } = useStorageWrite();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id, label } = connection;

  function openEditor(): void {
    onClose();
    navigation.navigate('ConnectionEditor', { connectionId: id });
  }

  return (
    <BottomSheet onDismiss={onClose}>
      {hasFailed && <StorageFailureBanner />}
      {isConfirmingDelete ? (
        <Confirmation
          icon="trash-can-outline"
          title={t('connections.confirmDelete.title', { label })}
          message={t('connections.confirmDelete.message')}
          confirmLabel={t('connections.confirmDelete.confirm')}
          onConfirm={() => trackWrite(removeConnection(id))}
          onCancel={onClose}
        />
      ) : (
        <>
          <SheetHeader title={label} subtitle={formatAccount(connection)} />
          <ListCard
            surface="sheet"
            icon="pencil-outline"
            title={t('connections.edit')}
            onPress={openEditor}
          />
          {!connection.isDefault && (
            <ListCard
              surface="sheet"
              icon="star-outline"
              title={t('connections.makeDefault')}
              subtitle={t('connections.makeDefaultHint')}
              onPress={() => trackWrite(setDefaultConnection(id), onClose)}
            />
          )}
          <ListCard
            surface="sheet"
            icon="trash-can-outline"
            tone="error"
            title={t('connections.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </>
      )}
    </BottomSheet>
  );
}
