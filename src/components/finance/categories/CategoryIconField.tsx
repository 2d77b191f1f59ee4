import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { FieldProps } from '@/hooks/useValidatedForm';

import { CATEGORY_ICONS, type CategoryIcon } from './categoryIcons';

export function CategoryIconField({ value, onChange }: FieldProps<CategoryIcon>): ReactElement {
  const { t } = useTranslation();
  const label = t('finance.categories.icon');
  return (
    <View className="gap-1">
      <Text variant="detail" weight="medium" color="muted" aria-hidden>
        {label}
      </Text>
      <View role="radiogroup" accessibilityLabel={label} className="-mx-[3px] flex-row flex-wrap">
        {CATEGORY_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-checked={icon === value}
            accessibilityLabel={t(`finance.iconNames.${icon}`)}
            onPress={() => onChange(icon)}
            className="w-[16.66%] p-[3px]"
          >
            <View
              className={`h-11 items-center justify-center rounded-xl ${icon === value ? 'bg-accent' : 'bg-field'}`}
            >
              <Icon name={icon} color={icon === value ? 'onAccent' : 'muted'} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
