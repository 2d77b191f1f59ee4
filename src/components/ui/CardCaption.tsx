import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  color: ColorName;
  label: string;
}

/** The first line of a card that opens a detail screen: icon, caption and chevron. */
export function CardCaption({ icon, color, label }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} color={color} size={15} />
      <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" color="muted" size={15} />
    </View>
  );
}
