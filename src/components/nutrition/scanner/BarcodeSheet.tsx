import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useCurrentSheet } from '@/context/sheets';
import { barcodeSchema } from '@/domain/barcodes';
import { useValidatedForm } from '@/hooks/useValidatedForm';

/** Takes a barcode's number in place of a scan. */
export function BarcodeSheet({ onSubmit }: { onSubmit: (barcode: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const form = useValidatedForm({
    defaultValues: { barcode: '' },
    schema: barcodeSchema,
    onSubmit: ({ barcode }) => {
      onSubmit(barcode);
      return true;
    },
    onSaved: closeSheet,
  });
  return (
    <FormSheet
      title={t('scanner.typeNumber')}
      subtitle={t('scanner.numberHint')}
      form={form}
      submitLabel={t('scanner.lookUp')}
    >
      <TextField
        {...form.getFieldProps('barcode')}
        label={t('scanner.number')}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
