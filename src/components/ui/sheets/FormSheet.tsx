import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScrollToFirstError } from '@/components/ui/ScrollToFirstError';
import { useCurrentSheet, useSheets } from '@/context/sheets';
import type { FormStatus } from '@/hooks/useValidatedForm';

import { DiscardSheet } from './DiscardSheet';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends Pick<SheetProps, 'title' | 'subtitle' | 'children'> {
  form: FormStatus;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Adds a Delete button, which closes the sheet and then calls this. */
  onDelete?: () => void;
}

/** A sheet with a Save button. It asks before it discards what was typed. */
export function FormSheet({
  form,
  submitLabel,
  onDelete,
  children,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { closeSheet } = useCurrentSheet();

  function confirmDiscard(): void {
    openSheet(<DiscardSheet onDiscard={closeSheet} />);
  }

  function handleDelete(): void {
    closeSheet();
    onDelete?.();
  }

  return (
    <Sheet
      {...sheetProps}
      onRequestClose={form.hasChanges ? confirmDiscard : undefined}
      footer={
        <View className="flex-row gap-2">
          {onDelete && (
            <Button label={t('common.delete')} variant="danger" onPress={handleDelete} />
          )}
          <Button
            label={submitLabel ?? t('common.save')}
            onPress={form.submit}
            isLoading={form.isSubmitting}
            className="flex-1"
          />
        </View>
      }
    >
      {children}
      <ScrollToFirstError form={form} />
    </Sheet>
  );
}
