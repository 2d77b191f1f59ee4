import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { useToday } from '@/context/selectedDate';
import { useCurrentSheet } from '@/context/sheets';
import type { TargetsInput } from '@/domain/targets';
import { useTargetsForm } from '@/hooks/settings/useTargetsForm';

import { TargetInputs } from './TargetInputs';

export function TargetsSheet({ focusedName }: { focusedName: keyof TargetsInput }): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const form = useTargetsForm(useToday(), closeSheet);
  return (
    <FormSheet title={t('settings.targets')} subtitle={t('settings.targetsNote')} form={form}>
      <TargetInputs form={form} focusedName={focusedName} />
    </FormSheet>
  );
}
