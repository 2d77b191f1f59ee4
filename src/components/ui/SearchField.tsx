import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SHADOWS } from '@/constants/layout';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface Props extends Omit<TextInputProps, 'onChange'> {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ onChange, className = '', ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2 rounded-full border border-border bg-surface pl-4 pr-1 ${className}`}
      style={SHADOWS.card}
    >
      <Icon name="search" size={18} color="muted" />
      <TextInput
        placeholder={t('common.search')}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
