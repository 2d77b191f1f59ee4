import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  footnote?: string;
}

/** Content under an upper-case caption. */
export function Section({ title, footnote, children }: Props): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <Text variant="caption" color="muted" role="heading">
        {title}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="detail" color="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}
