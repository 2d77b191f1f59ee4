import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useNutrientFormatter } from '@/hooks/nutrition/useNutrientFormatter';
import { useIsCompact } from '@/hooks/useIsCompact';

const PRESET_AMOUNTS_G = [50, 100, 200];

interface Props {
  amountG: number | null;
  lastAmountG?: number;
  onSelect: (amountG: number) => void;
}

export function AmountChips({ amountG, lastAmountG, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatGrams } = useNutrientFormatter();
  const maxChipCount = useIsCompact() ? 3 : 4;
  const options = lastAmountG ? [...new Set([lastAmountG, ...PRESET_AMOUNTS_G])] : PRESET_AMOUNTS_G;
  return (
    <ChipGroup>
      {options.slice(0, maxChipCount).map((option) => {
        const amount = formatGrams(option);
        return (
          <Chip
            key={option}
            label={option === lastAmountG ? t('nutrition.lastAmount', { amount }) : amount}
            isSelected={option === amountG}
            onPress={() => onSelect(option)}
          />
        );
      })}
    </ChipGroup>
  );
}
