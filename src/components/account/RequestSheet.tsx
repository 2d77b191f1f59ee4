import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentSheet } from '@/context/sheets';
import { useAccountRequest } from '@/hooks/account/useAccountRequest';

import { FailureNotice } from './FailureNotice';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  variant: 'danger' | 'primary';
  onConfirm: () => Promise<void>;
}

/** A confirmation that stays open while its request runs, and shows its failure. */
export function RequestSheet({
  title,
  message,
  confirmLabel,
  variant,
  onConfirm,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { runRequest, isPending, failure } = useAccountRequest();

  async function handleConfirm(): Promise<void> {
    if (await runRequest(onConfirm)) closeSheet();
  }

  return (
    <Sheet
      title={title}
      // Closing would look like cancelling a request that can no longer be stopped.
      onRequestClose={isPending ? () => undefined : undefined}
      footer={
        <>
          {failure && <FailureNotice message={failure.message} />}
          <Button
            label={confirmLabel}
            variant={variant}
            isLoading={isPending}
            onPress={() => void handleConfirm()}
          />
          <Button
            label={t('common.cancel')}
            variant="neutral"
            isDisabled={isPending}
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
