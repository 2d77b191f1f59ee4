import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

interface Props {
  icon: IconName;
  label: string;
  valueText: string;
  error?: string;
  onPress: () => void;
  /** Adds a button that removes an optional value. */
  onClear?: () => void;
}

/** A form row that shows a value and opens its picker. */
export function PickerField({
  icon,
  label,
  valueText,
  error,
  onPress,
  onClear,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View className="flex-row items-center">
        <View className="flex-1">
          <ListRow
            leading={<Icon name={icon} color="muted" />}
            title={label}
            value={valueText}
            valueColor="muted"
            hasChevron={!onClear}
            onPress={onPress}
          />
        </View>
        {onClear && (
          <View className="-mr-3">
            <IconButton
              icon="close-circle"
              color="muted"
              accessibilityLabel={t('common.clearField', { label })}
              onPress={onClear}
            />
          </View>
        )}
      </View>
      <FieldError error={error} />
    </View>
  );
}
