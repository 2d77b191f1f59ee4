import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/context/appearance';
import { useIsCompact } from '@/hooks/useIsCompact';

interface Props {
  searchText: string;
  onChangeSearchText: (text: string) => void;
  onSubmitSearch: () => void;
  onCreateFood: () => void;
  onScan: () => void;
}

/** Floats over the list. The buttons drop their labels when the field needs the room. */
export function FoodSearchBar(props: Props): ReactElement {
  const { searchText, onChangeSearchText, onSubmitSearch, onCreateFood, onScan } = props;
  const { t } = useTranslation();
  const { background } = useColors();
  const isLabelHidden = useIsCompact() || searchText !== '';
  const buttonProps = { shape: 'capsule', isLabelHidden, className: 'px-[15px]' } as const;
  return (
    <View className="absolute inset-x-0 bottom-0 flex-row gap-2 px-4 pb-3 pt-6">
      <LinearGradient
        colors={[applyOpacity(background, 0), background]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <SearchField
        accessibilityLabel={t('nutrition.searchLabel')}
        value={searchText}
        onChange={onChangeSearchText}
        onSubmitEditing={onSubmitSearch}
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
