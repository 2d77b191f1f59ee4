import { useTranslation } from 'react-i18next';

import type { ManualSample, ManualSampleInput } from '@/domain/health/samples';
import { useFormatter } from '@/hooks/useFormatter';
import { useLogConfirmation } from '@/hooks/useLogConfirmation';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import { useUndoToast } from '@/hooks/useUndoToast';
import {
  addManualSample,
  deleteManualSample,
  insertManualSample,
  updateManualSample,
} from '@/storage/health/manualSamples';

interface ManualSampleActions {
  /** Updates `sample`, or adds a new one when it is undefined. */
  saveSample: (input: ManualSampleInput, sample: ManualSample | undefined) => boolean;
  deleteSample: (sample: ManualSample) => boolean;
}

export function useManualSampleActions(): ManualSampleActions {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const writeStore = useStoreWrite();
  const confirmLogged = useLogConfirmation(deleteManualSample);
  const showUndoToast = useUndoToast();

  function getName({ workoutType, value }: ManualSample): string {
    return workoutType ? t(`health.workoutTypes.${workoutType}`) : formatWeight(value);
  }

  function confirmAddition(sample: ManualSample): void {
    confirmLogged([sample], t('health.logged', { name: getName(sample) }));
  }

  function confirmDeletion(sample: ManualSample): void {
    showUndoToast(t('health.deleted', { name: getName(sample) }), (store) =>
      insertManualSample(store, sample),
    );
  }

  return {
    saveSample: (input, sample) =>
      sample
        ? writeStore((store) => updateManualSample(store, sample, input))
        : writeStore((store) => addManualSample(store, input), confirmAddition),
    deleteSample: (sample) =>
      writeStore(
        (store) => deleteManualSample(store, sample.id),
        () => confirmDeletion(sample),
      ),
  };
}
