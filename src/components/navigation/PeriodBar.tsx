import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCompact } from '@/hooks/useIsCompact';

interface Props {
  label: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (direction: -1 | 1) => void;
  isNextDisabled?: boolean;
  /** Opens a picker. */
  onPressLabel: () => void;
  /** Adds a "Today" button. Pass it while the period is not the current one. */
  onReset?: () => void;
}

/** Steps through days, months or ranges. The chevrons never move. */
export function PeriodBar({
  label,
  previousLabel,
  nextLabel,
  onStep,
  isNextDisabled,
  onPressLabel,
  onReset,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isCrowded = useIsCompact() && onReset !== undefined;
  return (
    <Card padding="none" className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        color="accent"
        accessibilityLabel={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Touchable
        accessibilityLabel={`${label}, ${t('common.chooseDate')}`}
        onPress={() => onPressLabel()}
        className="flex-1 flex-row items-center justify-center gap-2"
      >
        <Text variant={isCrowded ? 'label' : 'body'} weight="medium" className="shrink text-center">
          {label}
        </Text>
        {!isCrowded && <Icon name="calendar-outline" size={16} color="muted" />}
      </Touchable>
      {onReset && (
        <PillButton
          label={t('common.today')}
          accessibilityLabel={t('common.goToToday')}
          onPress={onReset}
        />
      )}
      <IconButton
        icon="chevron-forward"
        color="accent"
        accessibilityLabel={nextLabel}
        isDisabled={isNextDisabled}
        onPress={() => onStep(1)}
      />
    </Card>
  );
}
