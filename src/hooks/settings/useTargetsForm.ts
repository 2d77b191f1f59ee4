import { createTargetsSchema, type TargetsInput } from '@/domain/targets';
import { convertFromMl, convertEditedVolume } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { useValidatedForm, type ValidatedForm } from '@/hooks/useValidatedForm';
import { saveTargets } from '@/storage/settings/targets';

import { useProfile } from './useProfile';
import { useTargets } from './useTargets';

export type TargetsForm = ValidatedForm<Record<keyof TargetsInput, string>>;

/** Edits the targets that apply from `effectiveDate` on. */
export function useTargetsForm(effectiveDate: string, onSaved: () => void): TargetsForm {
  const { language, unitVolume } = useProfile();
  const { formatInput } = useFormatter();
  const targets = useTargets(effectiveDate);
  const writeStore = useStoreWrite();

  return useValidatedForm({
    defaultValues: {
      kcalTarget: formatInput(targets.kcalTarget),
      proteinTargetG: formatInput(targets.proteinTargetG),
      waterTarget: formatInput(convertFromMl(targets.waterTargetMl, unitVolume)),
      stepTarget: formatInput(targets.stepTarget),
    },
    schema: createTargetsSchema(language, unitVolume),
    onSubmit: ({ waterTarget, ...otherTargets }) => {
      const waterTargetMl = convertEditedVolume(waterTarget, unitVolume, targets.waterTargetMl);
      return writeStore((store) =>
        saveTargets(store, effectiveDate, { ...otherTargets, waterTargetMl }),
      );
    },
    onSaved,
  });
}
