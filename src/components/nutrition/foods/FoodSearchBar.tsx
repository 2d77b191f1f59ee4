import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { useIsCompact } from '@/hooks/useIsCompact';

interface Props {
  searchText: string;
  onChangeSearchText: (text: string) => void;
  onCreateFood: () => void;
  onScan: () => void;
}

/** Floats at the bottom of Add food. The buttons drop their labels when the field needs the room. */
export function FoodSearchBar(props: Props): ReactElement {
  const { searchText, onChangeSearchText, onCreateFood, onScan } = props;
  const { t } = useTranslation();
  const isLabelHidden = useIsCompact() || searchText !== '';
  const buttonProps = { shape: 'capsule', isLabelHidden, className: 'px-[15px]' } as const;
  return (
    <View className="flex-row gap-2">
      <SearchField
        accessibilityLabel={t('nutrition.searchLabel')}
        value={searchText}
        onChange={onChangeSearchText}
        className="flex-1"
      />
      <Button
        {...buttonProps}
        icon="add"
        variant="tinted"
        label={t('nutrition.new')}
        accessibilityLabel={t('nutrition.newFood')}
        onPress={onCreateFood}
      />
      <Button
        {...buttonProps}
        icon="barcode-outline"
        label={t('scanner.scan')}
        accessibilityLabel={t('scanner.title')}
        onPress={onScan}
      />
    </View>
  );
}
