import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { openMetric } from '@/components/metrics/openMetric';
import { Card } from '@/components/ui/Card';
import { CardCaption } from '@/components/ui/CardCaption';
import { Figure } from '@/components/ui/Figure';
import { Touchable } from '@/components/ui/Touchable';
import { METRIC_STYLES } from '@/constants/metrics';
import type { Period } from '@/domain/periods';
import type { HealthMetric } from '@/hooks/health/useHealthSeries';

/** Keeps the card from dimming when a scroll starts on it. */
const PRESS_DELAY_MS = 120;

interface Props extends PropsWithChildren {
  metric: HealthMetric;
  /** The period on which the detail screen opens. */
  period: Period;
  value: string;
  description?: string;
  /** A button beside the value. */
  action?: ReactNode;
  /** Rows with their own gestures, outside the area that opens the detail screen. */
  footer?: ReactNode;
}

/** A metric's caption and main figure. A tap anywhere on the card opens its detail screen. */
export function HealthCard({
  metric,
  period,
  value,
  description,
  action,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = t(`metrics.names.${metric}`);

  function openDetail(): void {
    openMetric(metric, period.endDate, period.length);
  }

  // Screen readers get the caption as the button, so that they still reach the card's content.
  return (
    <Card padding="none" className="grow">
      <Pressable
        accessible={false}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPress={openDetail}
        className="grow gap-2 p-4 active:opacity-60"
      >
        <Touchable
          accessibilityLabel={[name, value, description].filter(Boolean).join(', ')}
          onPress={openDetail}
          className="-mb-4 -mt-3.5 justify-center py-3.5"
        >
          <CardCaption {...METRIC_STYLES[metric]} label={name} />
        </Touchable>
        <View className="flex-row items-center gap-2">
          <View className="flex-1" aria-hidden>
            <Figure value={value} description={description} />
          </View>
          {action}
        </View>
        {children}
      </Pressable>
      {footer}
    </Card>
  );
}
