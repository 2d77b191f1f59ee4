import {
  createTargetsSchema,
  findTargets,
  getSuggestedTargets,
  toTargetsInput,
  type TargetsInput,
} from '@/domain/targets';
import { convertEditedVolume } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { useValidatedForm, type ValidatedForm } from '@/hooks/useValidatedForm';
import { saveTargets } from '@/storage/settings/targets';

import { useProfile } from './useProfile';
import { useTargetHistory } from './useTargets';

export type TargetsForm = ValidatedForm<Record<keyof TargetsInput, string>>;

/** Edits the targets that apply from `effectiveDate` on. */
export function useTargetsForm(effectiveDate: string, onSaved: () => void): TargetsForm {
  const { language, unitVolume } = useProfile();
  const { formatInput } = useFormatter();
  const history = useTargetHistory();
  const targets =
    history.length > 0 ? findTargets(history, effectiveDate) : getSuggestedTargets(unitVolume);
  const values = toTargetsInput(targets, unitVolume);
  const writeStore = useStoreWrite();

  return useValidatedForm({
    defaultValues: {
      kcalTarget: formatInput(values.kcalTarget),
      proteinTargetG: formatInput(values.proteinTargetG),
      waterTarget: formatInput(values.waterTarget),
      stepTarget: formatInput(values.stepTarget),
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
