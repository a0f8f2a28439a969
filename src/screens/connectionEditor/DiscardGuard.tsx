import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Confirmation } from '@/components/Confirmation';
import { useRootNavigation } from '@/navigation/routes';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** A ref, because the editor navigates in the same tick in which it saves. */
  isSaved: RefObject<boolean>;
}

/** Asks before typed text is lost by leaving the screen. */
export function DiscardGuard({ hasChanges, isSaved }: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    if (isSaved.current) navigation.dispatch(data.action);
    else setPreventedAction(data.action);
  });

  if (preventedAction === null) return null;
  const closeSheet = (): void => setPreventedAction(null);
  return (
    <BottomSheet onDismiss={closeSheet}>
      <Confirmation
        icon="pencil-off-outline"
        title={t('editor.discard.title')}
        message={t('editor.discard.message')}
        confirmLabel={t('editor.discard.confirm')}
        onConfirm={() => {
          closeSheet();
          navigation.dispatch(preventedAction);
        }}
        onCancel={closeSheet}
      />
    </BottomSheet>
  );
}
