import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCurrentSheet } from '@/context/sheets';

import { Sheet } from './Sheet';

interface Props extends PropsWithChildren {
  title: string;
  /** Says what goes and what stays. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();

  function handleConfirm(): void {
    closeSheet();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button label={confirmLabel} variant="danger" onPress={handleConfirm} />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={closeSheet}
          />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      {children}
    </Sheet>
  );
}
