import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useWaterActions } from '@/hooks/nutrition/useWater';
import { useFormatter } from '@/hooks/useFormatter';

interface Props extends Pick<ComponentProps<typeof Button>, 'shape' | 'icon' | 'className'> {
  date: string;
  amountMl: number;
}

export function QuickWaterButton({ date, amountMl, ...buttonProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { logWater } = useWaterActions();
  const amount = useFormatter().formatVolume(amountMl);
  return (
    <Button
      {...buttonProps}
      variant="water"
      label={`+${amount}`}
      accessibilityLabel={t('water.quickAdd', { amount })}
      onPress={() => logWater({ date, amountMl })}
    />
  );
}
