import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

interface Props extends PropsWithChildren {
  index: number;
  count: number;
}

/** One row of a virtualised list. The `count` rows together look like a card. */
export function CardSegment({ index, count, children }: Props): ReactElement {
  const topClass = index === 0 ? 'rounded-t-card border-t pt-1' : '';
  const bottomClass = index === count - 1 ? 'rounded-b-card border-b pb-1' : '';
  return (
    <View className={`border-x border-border bg-surface px-4 ${topClass} ${bottomClass}`}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}
