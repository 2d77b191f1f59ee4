import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
  /** "screen" is larger and centres itself in the free space. */
  size?: 'card' | 'screen';
}

/** First use, no results or a failure: an icon, a line or two, and `children` as the action. */
export function EmptyState({
  icon,
  color = 'calories',
  title,
  message,
  size = 'card',
  children,
}: Props): ReactElement {
  const isScreen = size === 'screen';
  return (
    <View className={`items-center justify-center gap-2 py-3 ${isScreen ? 'grow px-4' : ''}`}>
      <IconBadge icon={icon} color={color} size={isScreen ? 84 : 52} />
      <Text
        variant={isScreen ? 'heading' : 'cardTitle'}
        role="heading"
        className={`text-center ${isScreen ? 'mt-4' : 'mt-1'}`}
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text variant={isScreen ? 'body' : 'detail'} color="muted" className="text-center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}
