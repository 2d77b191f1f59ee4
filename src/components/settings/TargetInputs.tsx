import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { NumberField } from '@/components/ui/NumberField';
import { METRIC_STYLES } from '@/constants/metrics';
import type { TargetsInput } from '@/domain/targets';
import { useProfile } from '@/hooks/settings/useProfile';
import type { TargetsForm } from '@/hooks/settings/useTargetsForm';
import { useIsCompact } from '@/hooks/useIsCompact';

import { listTargetFields } from './targetFields';

interface Props {
  form: TargetsForm;
  focusedName?: keyof TargetsInput;
}

/** Two columns, so that all four fields stay above the keyboard. */
export function TargetInputs({ form, focusedName }: Props): ReactElement {
  const { t } = useTranslation();
  const { unitVolume } = useProfile();
  const isCompact = useIsCompact();
  return (
    <View className="flex-row flex-wrap gap-3">
      {listTargetFields(unitVolume).map(({ name, metric, unit }) => {
        const { icon, color } = METRIC_STYLES[metric];
        return (
          <NumberField
            key={name}
            label={t(`metrics.names.${metric}`)}
            unit={unit}
            leading={!isCompact && <Icon name={icon} color={color} size={18} />}
            inputMode={unit === 'oz' ? 'decimal' : 'numeric'}
            autoFocus={name === focusedName}
            onSubmitEditing={form.submit}
            className="grow basis-2/5"
            {...form.getFieldProps(name)}
          />
        );
      })}
    </View>
  );
}
