import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  color: ColorName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A card that only leads to another screen. */
export function LinkCard({ icon, color, title, subtitle, onPress }: Props): ReactElement {
  return (
    <Card padding="none">
      <Touchable
        accessibilityLabel={`${title}, ${subtitle}`}
        onPress={() => onPress()}
        className="flex-row items-center gap-3 p-4"
      >
        <IconBadge icon={icon} color={color} size={42} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Touchable>
    </Card>
  );
}
