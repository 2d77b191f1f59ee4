import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  /** Beside the title: "1 of 3 done". */
  status?: string;
  /** Under the title. */
  subtitle?: string;
}

/** A card's title, with `children` as its actions on the right. */
export function CardHeader({ title, status, subtitle, children }: Props): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-1 py-2">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="cardTitle" role="heading" className="shrink">
            {title}
          </Text>
          {status !== undefined && (
            <Text variant="detail" color="muted">
              {status}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
