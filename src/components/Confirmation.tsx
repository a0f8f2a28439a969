import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/theme/icons';

import { Button } from './Button';
import { SheetHeader } from './SheetHeader';

interface ConfirmationProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** The content of a BottomSheet that asks before a destructive action. */
export function Confirmation({
  confirmLabel,
  onConfirm,
  onCancel,
  children,
  ...header
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeader tone="error" {...header} />
      {children}
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
