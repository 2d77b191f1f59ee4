import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  value: string;
  /** Follows the value in smaller text, and wraps under it when there is no room. */
  description?: string;
  variant?: 'heading' | 'title';
}

/** A card's main figure. */
export function Figure({ value, description, variant = 'heading' }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant={variant} className="shrink">
        {value}
      </Text>
      {description !== undefined && (
        <Text variant="detail" color="muted" className="shrink">
          {description}
        </Text>
      )}
    </View>
  );
}
